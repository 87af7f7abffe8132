import moment from 'moment-timezone';
import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Option, OptionGroup } from '../../../components/Option';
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
  const { width } = useSafeAreaFrame();
  const minWidth = width < MIN_SINGLE_LINE_WIDTH ? '22%' : undefined;
  return (
    <>
      <Section
        title="Days"
        action={{
          label: 'Use dates',
          onPress: () => onChange({ isDated: true }),
        }}
      >
        <OptionGroup>
          {WEEKDAYS.map(weekday => (
            <Option
              key={weekday}
              role="checkbox"
              label={moment.weekdaysMin(weekday % 7)}
              accessibilityLabel={moment.weekdays(weekday % 7)}
              isSelected={weekdays.includes(weekday)}
              minWidth={minWidth}
              onPress={() =>
                onChange({ weekdays: toggleValue(weekdays, weekday) })
              }
            />
          ))}
        </OptionGroup>
      </Section>
      <Section title="Weeks of the month">
        <OptionGroup>
          <Option
            role="checkbox"
            label="Every"
            accessibilityLabel="Every week"
            isSelected={weeksOfMonth.length === 0}
            minWidth={minWidth}
            onPress={() => onChange({ weeksOfMonth: [] })}
          />
          {WEEKS_OF_MONTH.map(week => (
            <Option
              key={week}
              role="checkbox"
              label={formatWeekOfMonth(week)}
              accessibilityLabel={`${formatWeekOfMonth(week)} week`}
              isSelected={weeksOfMonth.includes(week)}
              minWidth={minWidth}
              onPress={() =>
                onChange({ weeksOfMonth: toggleValue(weeksOfMonth, week) })
              }
            />
          ))}
        </OptionGroup>
      </Section>
    </>
  );
}
