import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { formatTimeOfDay } from '../domain/format/formatTime';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { PickerPanel } from './PickerPanel';
import { Touchable } from './Touchable';

interface TimeField {
  label: string;
  /** "HH:mm", or null until the driver sets it. */
  value: string | null;
  /** The picker's initial time while `value` is null. */
  defaultValue?: string;
  onChange: (value: string) => void;
}

interface TimeRangeFieldProps {
  start: TimeField;
  end: TimeField;
}

export function TimeRangeField({ start, end }: TimeRangeFieldProps): ReactNode {
  const { colors } = useTheme();
  const [activeLabel, setActiveLabel] = useState<string | null>(null);
  const activeField = [start, end].find(({ label }) => label === activeLabel);

  return (
    <View>
      <View style={styles.tiles}>
        {[start, end].map(({ label, value }) => {
          const isActive = label === activeLabel;
          const valueText = value ? formatTimeOfDay(value) : 'Set time';
          return (
            <Touchable
              key={label}
              aria-label={`${label}, ${valueText}`}
              aria-expanded={isActive}
              onPress={() => setActiveLabel(isActive ? null : label)}
              style={[
                styles.tile,
                {
                  backgroundColor: colors.field,
                  borderColor: isActive ? colors.accent : colors.field,
                },
              ]}
            >
              <AppText variant="secondary">{label}</AppText>
              <AppText variant="rowTitle" color={value ? 'text' : 'accent'}>
                {valueText}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {activeField && (
        <PickerPanel
          key={activeField.label}
          mode="time"
          label={activeField.label}
          value={activeField.value ?? activeField.defaultValue ?? '08:00'}
          onChange={activeField.onChange}
          onClose={() => setActiveLabel(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    alignItems: 'center',
    padding: 10,
    borderWidth: 1,
    borderRadius: radii.option,
  },
});
