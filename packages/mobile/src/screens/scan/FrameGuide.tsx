import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { DetectionArea } from '../../adapters/CameraPreview';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/tokens';

const CORNER_STYLES: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

interface FrameGuideProps {
  isSignDetected: boolean;
  onLayout: (area: DetectionArea) => void;
}

export function FrameGuide({
  isSignDetected,
  onLayout,
}: FrameGuideProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  return (
    <View
      aria-hidden
      onLayout={event => onLayout(event.nativeEvent.layout)}
      style={[styles.guide, isCompact && styles.compactGuide]}
    >
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]}>
          <Svg width={60} height={60}>
            <Path
              d="M3 57V25A22 22 0 0 1 25 3H57"
              fill="none"
              stroke={isSignDetected ? colors.successBright : colors.onFill}
              strokeWidth={5}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    flex: 1,
    marginHorizontal: '13%',
    marginTop: spacing.xl,
    marginBottom: spacing.md,
  },
  // Keeps the guide taller than it is wide, as signs are.
  compactGuide: {
    marginHorizontal: '18%',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
  corner: { position: 'absolute' },
});
