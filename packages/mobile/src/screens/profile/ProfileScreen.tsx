import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { tabContentStyle, TabScreen } from '../../components/TabScreen';
import { useStoreState } from '../../hooks/useStoreState';
import { spacing } from '../../theme/tokens';
import { AccountCard } from './AccountCard';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { GuestCard } from './GuestCard';
import { PermissionsSection } from './PermissionsSection';

export function ProfileScreen(): ReactNode {
  const isSignedIn = useStoreState(state => state.account?.signedIn);
  return (
    <TabScreen title="Profile">
      <ScrollView contentContainerStyle={tabContentStyle}>
        {isSignedIn ? <AccountCard /> : <GuestCard />}
        <PermissionsSection />
        <AppearanceSection />
        <DataSection />
        <AppText variant="secondary" align="center" style={styles.version}>
          CurbClock {version}
        </AppText>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.xl },
});
