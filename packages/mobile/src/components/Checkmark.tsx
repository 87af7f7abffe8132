import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAdapters } from '../context/DependencyContext';
import { useTheme } from '../context/ThemeContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const PATH_LENGTH = 58;

interface CheckmarkProps {
  size: number;
  /** Read by screen readers when the checkmark appears. */
  announcement: string;
}

/** Draws itself once, with a haptic. Reanimated skips the drawing under reduced motion. */
export function Checkmark({ size, announcement }: CheckmarkProps): ReactNode {
  const { colors } = useTheme();
  const { hapticFeedback } = useAdapters();
  const dashOffset = useSharedValue(PATH_LENGTH);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: dashOffset.get(),
  }));

  useEffect(() => {
    dashOffset.set(withDelay(120, withTiming(0, { duration: 360 })));
    hapticFeedback.playSuccess();
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, dashOffset, hapticFeedback]);

  return (
    <View accessible role="img" aria-label="Checkmark">
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={60} fill={colors.successTint} />
        <Circle cx={60} cy={60} r={48} fill={colors.successFill} />
        <AnimatedPath
          d="M41 61l13 13 26-27"
          fill="none"
          stroke={colors.onFill}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={[PATH_LENGTH, PATH_LENGTH]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}
