import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, Text } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { shadows } from '../../theme/tokens';

const LINES = [
  { text: 'NO', y: 38, fontSize: 30 },
  { text: 'PARKING', y: 58, fontSize: 17 },
  { text: '8AM – 10AM', y: 76, fontSize: 11 },
  { text: '2ND & 4TH THU', y: 91, fontSize: 10 },
  { text: 'STREET CLEANING', y: 111, fontSize: 8 },
];

export function SignIllustration({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.sign}>
      <Svg width={(height * 100) / 126} height={height} viewBox="0 0 100 126">
        <Rect width={100} height={126} rx={8} fill={colors.onFill} />
        <Rect
          x={4}
          y={4}
          width={92}
          height={118}
          rx={5}
          fill="none"
          stroke={colors.dangerFill}
          strokeWidth={1.5}
        />
        {LINES.map(({ text, ...position }) => (
          <Text
            key={text}
            {...position}
            x={50}
            textAnchor="middle"
            fontWeight="700"
            fill={colors.dangerFill}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    borderRadius: 8,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-6deg' }],
  },
});
