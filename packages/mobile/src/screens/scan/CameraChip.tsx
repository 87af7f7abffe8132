import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconSource } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/colors';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';

interface CameraChipProps {
  label: string;
  icon?: IconSource;
  iconColor?: ColorName;
  color?: ColorName;
  backgroundColor?: ColorName;
}

/** A label that stays legible over the camera preview. */
export function CameraChip({
  label,
  icon,
  color = 'onFill',
  iconColor = color,
  backgroundColor = 'cameraControl',
}: CameraChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[backgroundColor] }]}>
      {icon && <Icon source={icon} size={18} color={iconColor} />}
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
