import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment-timezone';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Option, OptionGroup } from '../../../components/Option';
import { SwitchRow } from '../../../components/SwitchRow';
import {
  formatMonth,
  formatMonths,
  SIDE_LABELS,
} from '../../../domain/format/formatRule';
import { STREET_SIDES } from '../../../domain/sweepRule';
import { toggleValue } from '../../../domain/toggleValue';
import { spacing } from '../../../theme/tokens';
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

interface ExpandableOptionsProps {
  title: string;
  value: string;
  children: ReactNode;
}

function ExpandableOptions({
  title,
  value,
  children,
}: ExpandableOptionsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <View style={styles.trailing}>
            <AppText
              variant="callout"
              color="textSecondary"
              align="right"
              style={styles.value}
            >
              {value}
            </AppText>
            <Icon source={isExpanded ? ChevronDown : ChevronRight} />
          </View>
        }
      />
      {isExpanded && (
        <View style={styles.options}>
          <OptionGroup>{children}</OptionGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trailing: {
    maxWidth: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  value: { flexShrink: 1 },
  options: { paddingBottom: spacing.lg },
});
