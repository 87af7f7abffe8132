import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../components/FieldError';
import { Section } from '../../../components/Section';
import { TextButton } from '../../../components/TextButton';
import { TimeRangeField } from '../../../components/TimeRangeField';
import { getDefaultEndTime } from '../../../domain/review/ruleDraft';
import { OvernightConfirmation } from './OvernightConfirmation';
import { RecurringDayFields } from './RecurringDayFields';
import { RuleDetailFields } from './RuleDetailFields';
import { RULE_ERROR_MESSAGES } from './ruleErrorMessages';
import type { RuleFieldProps } from './RuleFieldProps';
import { SweepDateFields } from './SweepDateFields';

interface RuleEditorProps extends RuleFieldProps {
  areDetailsInitiallyShown: boolean;
}

export function RuleEditor({
  areDetailsInitiallyShown,
  ...fieldProps
}: RuleEditorProps): ReactNode {
  const { draft, onChange } = fieldProps;
  const [areDetailsShown, setAreDetailsShown] = useState(
    areDetailsInitiallyShown
  );
  const hasEqualTimes =
    draft.startTime !== null && draft.startTime === draft.endTime;

  return (
    <View>
      {draft.isDated ? (
        <SweepDateFields {...fieldProps} />
      ) : (
        <RecurringDayFields {...fieldProps} />
      )}
      <Section title="Time">
        <TimeRangeField
          start={{
            label: 'Starts',
            value: draft.startTime,
            onChange: startTime =>
              onChange({ startTime, isOvernightConfirmed: false }),
          }}
          end={{
            label: 'Ends',
            value: draft.endTime,
            defaultValue: getDefaultEndTime(draft),
            onChange: endTime =>
              onChange({ endTime, isOvernightConfirmed: false }),
          }}
        />
        {hasEqualTimes && (
          <FieldError message={RULE_ERROR_MESSAGES.equalTimes} />
        )}
        <OvernightConfirmation {...fieldProps} />
        {areDetailsShown ? (
          <RuleDetailFields {...fieldProps} />
        ) : (
          <TextButton
            label="Months, side and holidays"
            textVariant="label"
            icon={ChevronDown}
            onPress={() => setAreDetailsShown(true)}
            style={styles.disclosure}
          />
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  disclosure: { alignSelf: 'flex-start', marginVertical: -10 },
});
