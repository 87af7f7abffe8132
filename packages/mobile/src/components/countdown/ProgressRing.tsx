import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/colors';

const SIZE = 84;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

interface ProgressRingProps {
  /** The filled part of the ring, from 0 to 1. */
  fraction: number;
  color: ColorName;
  trackColor?: ColorName;
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  color,
  trackColor = 'border',
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors[trackColor]} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle's stroke starts at 3 o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
