import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

interface IconLabelProps {
  icon: IconSource;
  text: string;
  color?: ColorName;
  variant?: TextVariant;
}

export function IconLabel({
  icon,
  text,
  color = 'textSecondary',
  variant = 'secondary',
}: IconLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon source={icon} size={14} color={color} />
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1 },
  text: { flexShrink: 1 },
});
