import Bell from 'lucide-react-native/icons/bell';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { tabContentStyle, TabScreen } from '../../components/TabScreen';
import { useAlertAuthorization } from '../../hooks/useAlertAuthorization';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { ExactAlarmBanner } from '../common/ExactAlarmBanner';
import { AlertSettingsRow } from './AlertSettingsRow';
import { AlertSettingsSheet } from './AlertSettingsSheet';
import { NotificationBanner } from './NotificationBanner';
import { TimelineRow } from './TimelineRow';
import { useTimelineSections } from './useTimelineSections';

export function AlertsScreen({
  navigation,
  route,
}: TabScreenProps<'Alerts'>): ReactNode {
  const sections = useTimelineSections();
  const isDenied = useAlertAuthorization()?.permission === 'denied';

  return (
    <TabScreen title="Alerts">
      <SectionList
        sections={sections}
        renderItem={({ item }) => <TimelineRow alert={item} />}
        renderSectionHeader={({ section }) => <Section title={section.title} />}
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        ListHeaderComponent={
          <View style={styles.header}>
            <NotificationBanner />
            <ExactAlarmBanner />
            <AlertSettingsRow
              onPress={() => navigation.setParams({ isSettingsOpen: true })}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Bell}
            title="No alerts scheduled"
            message={
              isDenied
                ? 'They appear here as soon as you allow notifications.'
                : 'Scan a sign, or tap “Parked here” on a saved spot, and its alerts appear here.'
            }
          >
            {!isDenied && (
              <Button
                label="Scan a sign"
                icon={ScanLine}
                onPress={() =>
                  navigation.navigate('Scan', { previousLocationId: undefined })
                }
              />
            )}
          </EmptyState>
        }
        contentContainerStyle={tabContentStyle}
      />
      {route.params?.isSettingsOpen && (
        <AlertSettingsSheet
          onClose={() => navigation.setParams({ isSettingsOpen: false })}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
