import CarFront from 'lucide-react-native/icons/car-front';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAdapters } from '../../context/DependencyContext';
import { useTheme } from '../../context/ThemeContext';
import { getPosition } from '../../domain/position';
import type { LocationStatus, SweepStatus } from '../../domain/schedule/status';
import type { ColorName } from '../../theme/colors';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';

const PIN_COLORS: Record<SweepStatus, ColorName> = {
  clear: 'successFill',
  soon: 'warningFill',
  sweeping: 'dangerFill',
  moved: 'primary',
};

interface LocationMapProps {
  locationStatus: LocationStatus;
  /** From the top of the screen to the top of the sheet. */
  visibleHeight: number;
}

export function LocationMap({
  locationStatus: { location, status },
  visibleHeight,
}: LocationMapProps): ReactNode {
  const { StaticMap } = useAdapters();
  const { colors, colorScheme } = useTheme();
  const position = getPosition(location);
  const pinColor = colors[position ? PIN_COLORS[status] : 'neutralFill'];
  // The map extends under the sheet as far as under the status bar and toolbar,
  // which centers the pin in the area between them.
  const verticalInset = useSafeAreaInsets().top + radii.sheet;
  const hasMap = position !== null && StaticMap !== null;
  const pinIcon = location.parkedHere ? CarFront : MapPin;

  return (
    <View
      accessible
      role="img"
      aria-label={position ? `Map pin for ${location.nickname}` : 'No map pin'}
      style={[
        styles.map,
        {
          height: visibleHeight + verticalInset,
          backgroundColor: colors.accentTint,
        },
      ]}
    >
      {hasMap && (
        <View style={StyleSheet.absoluteFill}>
          <StaticMap
            position={position}
            colorScheme={colorScheme}
            verticalInset={verticalInset}
          />
        </View>
      )}
      <View style={styles.pinContainer}>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.halo,
            { backgroundColor: pinColor },
          ]}
        />
        <View
          style={[
            styles.pin,
            { backgroundColor: pinColor, borderColor: colors.onFill },
          ]}
        >
          <Icon source={position ? pinIcon : MapPinOff} color="onFill" />
        </View>
      </View>
      {!hasMap && (
        <AppText
          variant="secondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {position
            ? `${position.lat.toFixed(4)}, ${position.lon.toFixed(4)}`
            : 'No map pin for this spot'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { alignItems: 'center', justifyContent: 'center' },
  pinContainer: { padding: spacing.sm },
  halo: { borderRadius: radii.pill, opacity: 0.2 },
  pin: { padding: 9, borderWidth: 3, borderRadius: radii.pill },
});
