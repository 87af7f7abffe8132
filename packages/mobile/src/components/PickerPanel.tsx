import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAdapters } from '../context/DependencyContext';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme/tokens';
import { TextButton } from './TextButton';

interface PickerPanelProps {
  mode: 'time' | 'date';
  label: string;
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/**
 * Android's picker is a dialog with its own buttons. The inline picker gets a
 * confirm button, so that its initial value can be chosen without moving it.
 */
export function PickerPanel({
  mode,
  label,
  value,
  onChange,
  onClose,
}: PickerPanelProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const { colorScheme } = useTheme();
  const isDialog = Platform.OS === 'android';

  const picker = (
    <DateTimePicker
      mode={mode}
      value={value}
      accessibilityLabel={label}
      colorScheme={colorScheme}
      onChange={onChange}
      onClose={onClose}
    />
  );
  if (isDialog) {
    return picker;
  }
  return (
    <View style={styles.panel}>
      {picker}
      <TextButton
        label={`Use this ${mode}`}
        onPress={() => {
          onChange(value);
          onClose();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', paddingTop: spacing.sm },
});
