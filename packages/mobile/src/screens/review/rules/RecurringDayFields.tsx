import moment from 'moment-timezone';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Option, OptionGroup } from '../../../components/Option';
import { OptionGrid } from '../../../components/OptionGrid';
import { Section } from '../../../components/Section';
import { formatWeekOfMonth } from '../../../domain/format/formatRule';
import { LAST_WEEK } from '../../../domain/sweepRule';
import { toggleValue } from '../../../domain/toggleValue';
import type { RuleFieldProps } from './RuleFieldProps';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const WEEKS_OF_MONTH = [1, 2, 3, 4, 5, LAST_WEEK];
/** Seven 44-point options need this window width to fit on one line. */
const MIN_SINGLE_LINE_WIDTH = 390;

export function RecurringDayFields({
  draft,
  onChange,
}: RuleFieldProps): ReactNode {
  const { weekdays, weeksOfMonth } = draft;
  const { width, fontScale } = useWindowDimensions();
  const OptionLayout =
    width / Math.max(1, fontScale) < MIN_SINGLE_LINE_WIDTH
      ? OptionGrid
      : OptionGroup;
  return (
    <>
      <Section
        title="Days"
        action={{
          label: 'Use dates',
          onPress: () => onChange({ isDated: true }),
        }}
      >
        <OptionLayout>
          {WEEKDAYS.map(weekday => (
            <Option
              key={weekday}
              role="checkbox"
              label={moment.weekdaysMin(weekday % 7)}
              accessibilityLabel={moment.weekdays(weekday % 7)}
              isSelected={weekdays.includes(weekday)}
              onPress={() =>
                onChange({ weekdays: toggleValue(weekdays, weekday) })
              }
            />
          ))}
        </OptionLayout>
      </Section>
      <Section title="Weeks of the month">
        <OptionLayout>
          <Option
            role="checkbox"
            label="Every"
            accessibilityLabel="Every week"
            isSelected={weeksOfMonth.length === 0}
            onPress={() => onChange({ weeksOfMonth: [] })}
          />
          {WEEKS_OF_MONTH.map(week => (
            <Option
              key={week}
              role="checkbox"
              label={formatWeekOfMonth(week)}
              accessibilityLabel={`${formatWeekOfMonth(week)} week`}
              isSelected={weeksOfMonth.includes(week)}
              onPress={() =>
                onChange({ weeksOfMonth: toggleValue(weeksOfMonth, week) })
              }
            />
          ))}
        </OptionLayout>
      </Section>
    </>
  );
}
