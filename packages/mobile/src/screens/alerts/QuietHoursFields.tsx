import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { SwitchRow } from '../../components/SwitchRow';
import { TimeRangeField } from '../../components/TimeRangeField';
import type { AlertSettings } from '../../domain/alerts/alertSettings';
import { spacing } from '../../theme/tokens';

const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

interface QuietHoursFieldsProps {
  settings: AlertSettings;
  onChange: (changes: Partial<AlertSettings>) => void;
}

export function QuietHoursFields({
  settings,
  onChange,
}: QuietHoursFieldsProps): ReactNode {
  const isEnabled = settings.quietStart !== null;
  return (
    <>
      <SwitchRow
        title="Quiet hours"
        isOn={isEnabled}
        onChange={isOn => onChange(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
      />
      {isEnabled && (
        <View style={styles.times}>
          <TimeRangeField
            start={{
              label: 'From',
              value: settings.quietStart,
              onChange: quietStart => onChange({ quietStart }),
            }}
            end={{
              label: 'Until',
              value: settings.quietEnd,
              onChange: quietEnd => onChange({ quietEnd }),
            }}
          />
          {settings.quietStart === settings.quietEnd && (
            <FieldError message="With the same start and end, no hours are quiet." />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { gap: spacing.sm, paddingBottom: spacing.lg },
});
