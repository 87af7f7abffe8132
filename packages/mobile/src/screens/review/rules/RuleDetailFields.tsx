import moment from 'moment-timezone';
import type { ReactNode } from 'react';
import { ExpandableOptions } from '../../../components/ExpandableOptions';
import { ListCard } from '../../../components/ListCard';
import { Option } from '../../../components/Option';
import { SwitchRow } from '../../../components/SwitchRow';
import {
  formatMonth,
  formatMonths,
  SIDE_LABELS,
} from '../../../domain/format/formatRule';
import { STREET_SIDES } from '../../../domain/sweepRule';
import { toggleValue } from '../../../domain/toggleValue';
import type { RuleFieldProps } from './RuleFieldProps';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export function RuleDetailFields({
  draft,
  onChange,
}: RuleFieldProps): ReactNode {
  return (
    <ListCard>
      {!draft.isDated && (
        <ExpandableOptions title="Months" value={formatMonths(draft.months)}>
          <Option
            role="checkbox"
            label="All year"
            isSelected={draft.months.length === 0}
            minWidth="100%"
            onPress={() => onChange({ months: [] })}
          />
          {MONTHS.map(month => (
            <Option
              key={month}
              role="checkbox"
              label={formatMonth(month)}
              accessibilityLabel={moment.months(month - 1)}
              isSelected={draft.months.includes(month)}
              minWidth="23%"
              onPress={() =>
                onChange({ months: toggleValue(draft.months, month) })
              }
            />
          ))}
        </ExpandableOptions>
      )}
      <ExpandableOptions
        title="Side of the street"
        value={SIDE_LABELS[draft.side]}
      >
        {STREET_SIDES.map(side => (
          <Option
            key={side}
            role="radio"
            label={SIDE_LABELS[side]}
            isSelected={draft.side === side}
            minWidth={side === 'unknown' ? '100%' : '48.5%'}
            onPress={() => onChange({ side })}
          />
        ))}
      </ExpandableOptions>
      <SwitchRow
        title="Except holidays"
        isOn={draft.excludeHolidays}
        onChange={excludeHolidays => onChange({ excludeHolidays })}
      />
    </ListCard>
  );
}
