import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import { radii, shadows } from '../theme/tokens';
import { ListRow } from './ListRow';

const THUMB_OFFSET = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  accessibilityLabel?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because a bare switch is under 44 points tall. */
export function SwitchRow({
  title,
  subtitle,
  accessibilityLabel,
  isOn,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 150 }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      title={title}
      titleVariant="body"
      subtitle={subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? colors.primary : colors.track },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: colors.onFill },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: radii.pill },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
