import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Checkmark } from '../../components/Checkmark';
import { Sheet } from '../../components/sheet/Sheet';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/DependencyContext';
import type { Location } from '../../domain/location';
import { useStackNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { useTransferParking } from '../common/useTransferParking';
import { ParkingCandidateList } from './ParkingCandidateList';
import type { CarMove } from './useMoveCarFlow';

interface ReparkingSheetProps {
  move: CarMove;
  onClose: () => void;
}

export function ReparkingSheet({
  move: { location },
  onClose,
}: ReparkingSheetProps): ReactNode {
  const { alerts } = useServices();
  const navigation = useStackNavigation();
  const transferParking = useTransferParking();

  function openScan(): void {
    onClose();
    navigation.popTo('Tabs', {
      screen: 'Scan',
      params: { previousLocationId: location.id },
    });
  }

  async function parkAtLocation(destination: Location): Promise<void> {
    onClose();
    navigation.popTo('Tabs', { screen: 'Saved' });
    await transferParking(location, destination);
    await alerts.requestPermission();
  }

  return (
    <Sheet onClose={onClose}>
      <View style={styles.header}>
        <Checkmark size={72} announcement="Car moved" />
        <AppText variant="label" color="success" align="center">
          Car moved from {location.nickname}
        </AppText>
        <AppText role="heading" variant="heading" align="center">
          Where did you park?
        </AppText>
        <AppText variant="callout" color="textSecondary" align="center">
          Tell us, and we’ll watch that curb instead.
        </AppText>
      </View>
      <Button label="Scan the new sign" icon={ScanLine} onPress={openScan} />
      <ParkingCandidateList
        excludedLocationId={location.id}
        onSelect={destination => void parkAtLocation(destination)}
      />
      <TextButton
        label="Not now"
        onPress={onClose}
        style={styles.closeButton}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  closeButton: { marginTop: spacing.sm },
});
