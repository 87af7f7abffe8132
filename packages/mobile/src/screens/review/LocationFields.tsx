import type { ReactNode } from 'react';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { MAX_NICKNAME_LENGTH } from '../../domain/limits';
import type { SignWarning } from '../../domain/sign/signReading';
import { AddressSection } from './address/AddressSection';
import { RulesSection } from './rules/RulesSection';
import type { LocationDraft } from './useLocationDraft';

interface LocationFieldsProps {
  draft: LocationDraft;
  warnings?: SignWarning[];
  isAddressExpanded?: boolean;
}

export function LocationFields({
  draft,
  warnings = [],
  isAddressExpanded,
}: LocationFieldsProps): ReactNode {
  return (
    <>
      <RulesSection locationDraft={draft} warnings={warnings} />
      <AddressSection draft={draft} isInitiallyExpanded={isAddressExpanded} />
      <Section title="Nickname">
        <TextField
          aria-label="Nickname"
          autoCapitalize="words"
          maxLength={MAX_NICKNAME_LENGTH}
          placeholder="Home, Work…"
          selectTextOnFocus
          value={draft.nickname}
          errorMessage={
            draft.location.nickname === '' ? 'Give this spot a name' : null
          }
          onChangeText={draft.setNickname}
        />
      </Section>
    </>
  );
}
