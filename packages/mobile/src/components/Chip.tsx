import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { type Tone, tones } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';
import type { IconSource } from './Icon';
import { IconLabel } from './IconLabel';

export interface ChipProps {
  icon: IconSource;
  label: string;
  tone: Tone;
}

export function Chip({ icon, label, tone }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <IconLabel icon={icon} text={label} color={foreground} variant="chip" />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
