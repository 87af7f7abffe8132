import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import moment from 'moment-timezone';
import { type ReactNode, useState } from 'react';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PickerPanel } from '../../../components/PickerPanel';
import { Section } from '../../../components/Section';
import { MAX_SWEEP_DATE_COUNT } from '../../../domain/limits';
import { useTimeContext } from '../../../hooks/useTimeContext';
import type { RuleFieldProps } from './RuleFieldProps';

export function SweepDateFields({
  draft,
  onChange,
}: RuleFieldProps): ReactNode {
  const { sweepDates } = draft;
  const { now, timezone } = useTimeContext();
  const [pickerDate, setPickerDate] = useState<string | null>(null);

  function openPicker(): void {
    setPickerDate(
      sweepDates.at(-1) ?? moment.tz(now, timezone).format('YYYY-MM-DD')
    );
  }

  return (
    <Section
      title="Dates"
      action={{
        label: 'Use weekdays',
        onPress: () => onChange({ isDated: false }),
      }}
    >
      <ListCard>
        {sweepDates.map(date => {
          const label = moment.utc(date).format('ddd, MMM D, YYYY');
          return (
            <ListRow
              key={date}
              title={label}
              aria-label={`Remove ${label}`}
              trailing={<Icon source={X} />}
              onPress={() =>
                onChange({
                  sweepDates: sweepDates.filter(other => other !== date),
                })
              }
            />
          );
        })}
        {sweepDates.length < MAX_SWEEP_DATE_COUNT ? (
          <ListRow
            title="Add a date"
            titleColor="accent"
            trailing={<Icon source={CalendarPlus} color="accent" />}
            onPress={openPicker}
          />
        ) : (
          <ListRow
            title={`A schedule holds up to ${MAX_SWEEP_DATE_COUNT} dates`}
            titleColor="textSecondary"
          />
        )}
      </ListCard>
      {pickerDate !== null && (
        <PickerPanel
          mode="date"
          label="Sweep date"
          value={pickerDate}
          onChange={setPickerDate}
          onConfirm={date =>
            onChange({ sweepDates: [...new Set([...sweepDates, date])].sort() })
          }
          onClose={() => setPickerDate(null)}
        />
      )}
    </Section>
  );
}
