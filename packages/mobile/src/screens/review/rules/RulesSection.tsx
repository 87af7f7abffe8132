import { type ReactNode, useState } from 'react';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { showErrorToast } from '../../../components/toast/showToast';
import { MAX_RULE_COUNT } from '../../../domain/limits';
import {
  createEmptyRuleDraft,
  type RuleDraft,
} from '../../../domain/review/ruleDraft';
import type { SignWarning } from '../../../domain/sign/signReading';
import { listWarningMessages } from '../listWarningMessages';
import type { LocationDraft } from '../useLocationDraft';
import { NextSweepRow } from './NextSweepRow';
import { OvernightConfirmation } from './OvernightConfirmation';
import { RuleEditor } from './RuleEditor';
import type { RuleFieldProps } from './RuleFieldProps';
import { RuleRow } from './RuleRow';
import { RuleSheet } from './RuleSheet';

interface RulesSectionProps {
  locationDraft: LocationDraft;
  warnings: SignWarning[];
}

export function RulesSection({
  locationDraft,
  warnings,
}: RulesSectionProps): ReactNode {
  const { ruleDrafts, setRuleDrafts, location } = locationDraft;
  const [firstDraft] = ruleDrafts;
  // Without a rule to summarize, the editor is on the screen instead of in a sheet.
  const [isInline, setIsInline] = useState(firstDraft?.startTime === null);
  const [editedRuleId, setEditedRuleId] = useState<string | null>(null);
  const editedDraft = ruleDrafts.find(({ id }) => id === editedRuleId);
  const hasValidRule = location.rules.length > 0;

  function getFieldProps(draft: RuleDraft): RuleFieldProps {
    return {
      draft,
      onChange: changes =>
        setRuleDrafts(drafts =>
          drafts.map(other =>
            other.id === draft.id ? { ...other, ...changes } : other
          )
        ),
    };
  }

  function addRule(): void {
    if (ruleDrafts.length >= MAX_RULE_COUNT) {
      showErrorToast(`A spot can have up to ${MAX_RULE_COUNT} schedules.`);
      return;
    }
    const draft = createEmptyRuleDraft();
    setRuleDrafts([...ruleDrafts, draft]);
    setIsInline(false);
    setEditedRuleId(draft.id);
  }

  function removeEditedRule(): void {
    const remainingDrafts = ruleDrafts.filter(({ id }) => id !== editedRuleId);
    const isEmpty = remainingDrafts.length === 0;
    setRuleDrafts(isEmpty ? [createEmptyRuleDraft()] : remainingDrafts);
    setIsInline(isEmpty);
  }

  const addAction = { label: 'Add another', onPress: addRule };
  if (isInline && firstDraft) {
    return (
      <>
        <RuleEditor
          {...getFieldProps(firstDraft)}
          areDetailsInitiallyShown={false}
        />
        {hasValidRule && (
          <Section title="Schedule" action={addAction}>
            <ListCard>
              <NextSweepRow location={location} />
            </ListCard>
          </Section>
        )}
      </>
    );
  }
  return (
    <Section title="Schedule" action={addAction}>
      <ListCard>
        {ruleDrafts.map(draft => (
          <RuleRow
            key={draft.id}
            draft={draft}
            warningMessages={listWarningMessages(warnings, draft.id)}
            onPress={() => setEditedRuleId(draft.id)}
          />
        ))}
        {hasValidRule && <NextSweepRow location={location} />}
      </ListCard>
      {ruleDrafts.map(draft => (
        <OvernightConfirmation key={draft.id} {...getFieldProps(draft)} />
      ))}
      {editedDraft && (
        <RuleSheet
          {...getFieldProps(editedDraft)}
          onRemove={removeEditedRule}
          onClose={() => setEditedRuleId(null)}
        />
      )}
    </Section>
  );
}
