import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { tabContentStyle, TabScreen } from '../../components/TabScreen';
import { TextButton } from '../../components/TextButton';
import { sortByNextSweep } from '../../domain/parking/sortStatuses';
import { useLocationStatuses } from '../../hooks/useLocationStatuses';
import { useStoreState } from '../../hooks/useStoreState';
import type { TabScreenProps } from '../../navigation/routes';
import { AlertsDisabledBanner } from './AlertsDisabledBanner';
import { LocationList } from './LocationList';
import { SignIllustration } from './SignIllustration';
import { UnreadableDataBanner } from './UnreadableDataBanner';

export function SavedScreen({
  navigation,
}: TabScreenProps<'Saved'>): ReactNode {
  const locations = useStoreState(state => state.locations);
  const statuses = sortByNextSweep(useLocationStatuses(locations));

  function openScan(): void {
    navigation.navigate('Scan');
  }

  if (statuses.length > 0) {
    return (
      <TabScreen
        title="Saved"
        headerAction={
          <IconButton
            icon={Plus}
            color="accent"
            label="Add a spot"
            onPress={openScan}
          />
        }
      >
        <LocationList statuses={statuses} />
      </TabScreen>
    );
  }
  return (
    <TabScreen title="Saved">
      <ScrollView contentContainerStyle={tabContentStyle}>
        <UnreadableDataBanner />
        <AlertsDisabledBanner />
        <EmptyState
          renderIllustration={size => <SignIllustration height={size * 0.72} />}
          title="No saved spots yet"
          message="Scan the sign where you park and we’ll remind you before the sweeper comes."
        >
          <Button label="Scan a sign" icon={ScanLine} onPress={openScan} />
          <TextButton
            label="Enter a schedule by hand"
            onPress={() =>
              navigation.navigate('Review', { source: { kind: 'manual' } })
            }
          />
        </EmptyState>
      </ScrollView>
    </TabScreen>
  );
}
