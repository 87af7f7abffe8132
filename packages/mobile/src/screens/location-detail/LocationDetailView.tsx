import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { SHEET_APPEARANCE_PROPS } from '../../components/sheet/sheetAppearance';
import type { Location } from '../../domain/location';
import { useLocationStatus } from '../../hooks/useLocationStatuses';
import { useStackNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { MoveCarButton } from '../move-car/MoveCarButton';
import { ExactAlarmBanner } from '../common/ExactAlarmBanner';
import { MissingAlertBanner } from '../common/MissingAlertBanner';
import { DetailSheetHandle } from './DetailSheetHandle';
import { LocationHeading } from './LocationHeading';
import { LocationMap } from './LocationMap';
import { ParkingOptions } from './ParkingOptions';
import { SignSection } from './SignSection';
import { StatusCard } from './StatusCard';
import { UpcomingSweeps } from './UpcomingSweeps';

const MAP_HEIGHT_FRACTION = 0.19;

interface LocationDetailViewProps {
  location: Location;
  onDelete: () => void;
}

export function LocationDetailView({
  location,
  onDelete,
}: LocationDetailViewProps): ReactNode {
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const locationStatus = useLocationStatus(location);
  const isCarHere = location.parkedHere && locationStatus.status !== 'moved';
  const toolbarHeight = insets.top + MIN_TOUCH_SIZE + 2 * spacing.md;
  const mapHeight = insets.top + Math.round(height * MAP_HEIGHT_FRACTION);
  // This much of the collapsed sheet is below the screen.
  const offscreenHeight = mapHeight - toolbarHeight;

  return (
    <View style={styles.screen}>
      <LocationMap locationStatus={locationStatus} visibleHeight={mapHeight} />
      <View style={[styles.toolbar, { top: insets.top + spacing.md }]}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <View style={styles.spacer} />
        <IconButton
          icon={Pencil}
          label="Edit spot"
          onPress={() =>
            navigation.navigate('EditLocation', { locationId: location.id })
          }
        />
        <IconButton icon={Trash} label="Delete spot" onPress={onDelete} />
      </View>
      <BottomSheet
        {...SHEET_APPEARANCE_PROPS}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableOverDrag={false}
        handleComponent={DetailSheetHandle}
        snapPoints={[height - mapHeight, height - toolbarHeight]}
      >
        <BottomSheetScrollView>
          <View
            style={[
              styles.content,
              { paddingBottom: offscreenHeight + spacing.lg },
            ]}
          >
            <View style={styles.summary}>
              <LocationHeading location={location} />
              <StatusCard locationStatus={locationStatus} />
              <MissingAlertBanner statuses={[locationStatus]} />
              {isCarHere && <ExactAlarmBanner />}
              {location.parkedHere && locationStatus.occurrence && (
                <MoveCarButton
                  locationStatus={locationStatus}
                  variant={isCarHere ? 'primary' : 'secondary'}
                />
              )}
              <ParkingOptions locationStatus={locationStatus} />
            </View>
            <UpcomingSweeps location={location} />
            <SignSection location={location} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  spacer: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
  summary: { gap: spacing.md },
});
