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

interface PickerState {
  date: string;
  /** The rule's dates when the picker opened. */
  otherDates: string[];
}

export function SweepDateFields({
  draft,
  onChange,
}: RuleFieldProps): ReactNode {
  const { sweepDates } = draft;
  const { now, timezone } = useTimeContext();
  const [picker, setPicker] = useState<PickerState | null>(null);

  function openPicker(): void {
    const today = moment.tz(now, timezone).format('YYYY-MM-DD');
    setPicker({ date: sweepDates.at(-1) ?? today, otherDates: sweepDates });
  }

  /** Each pick replaces the previous one, so closing the sheet loses nothing. */
  function pickDate({ date, otherDates }: PickerState): void {
    setPicker({ date, otherDates });
    onChange({ sweepDates: [...new Set([...otherDates, date])].sort() });
  }

  function removeDate(date: string): void {
    setPicker(null);
    onChange({ sweepDates: sweepDates.filter(other => other !== date) });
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
              onPress={() => removeDate(date)}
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
      {picker && (
        <PickerPanel
          mode="date"
          label="Sweep date"
          value={picker.date}
          onChange={date => pickDate({ ...picker, date })}
          onClose={() => setPicker(null)}
        />
      )}
    </Section>
  );
}
