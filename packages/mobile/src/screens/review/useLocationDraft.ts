import { type Dispatch, type SetStateAction, useState } from 'react';
import type { Location } from '../../domain/location';
import { getPosition } from '../../domain/position';
import {
  buildValidRules,
  createEmptyRuleDraft,
  createRuleDraft,
  findRuleError,
  type RuleDraft,
} from '../../domain/review/ruleDraft';
import { sanitizeText } from '../../domain/text';
import { resolveTimezone } from '../../domain/timezone';
import type { LocationChanges } from '../../services/locations/LocationService';
import { type DraftAddress, useDraftAddress } from './address/useDraftAddress';
import type { DraftPosition } from './address/useDraftPosition';
import { RULE_ERROR_MESSAGES } from './rules/ruleErrorMessages';

export interface LocationDraft {
  /** `baseLocation` with `changes` applied. Valid only without a `validationMessage`. */
  location: Location;
  /** Omits untouched fields, so saving keeps what a sync or lookup changed meanwhile. */
  changes: LocationChanges;
  isEdited: boolean;
  /** Why Save is disabled. */
  validationMessage: string | null;
  nickname: string;
  setNickname: (nickname: string) => void;
  ruleDrafts: RuleDraft[];
  setRuleDrafts: Dispatch<SetStateAction<RuleDraft[]>>;
  setHasPin: (hasPin: boolean) => void;
  setTimezone: (timezone: string) => void;
  draftAddress: DraftAddress;
  draftPosition: DraftPosition;
}

interface LocationDraftOptions {
  baseLocation: Location;
  isNew: boolean;
  draftPosition: DraftPosition;
}

export function useLocationDraft({
  baseLocation,
  isNew,
  draftPosition,
}: LocationDraftOptions): LocationDraft {
  const { position } = draftPosition;
  const [initialRuleDrafts] = useState(() =>
    createRuleDrafts(baseLocation, isNew)
  );
  const [ruleDrafts, setRuleDrafts] = useState(initialRuleDrafts);
  const [typedNickname, setNickname] = useState<string | null>(null);
  const [hasPin, setHasPin] = useState(true);
  const [chosenTimezone, setTimezone] = useState<string | null>(null);
  const draftAddress = useDraftAddress(position, isNew ? null : baseLocation);
  const areRulesEdited = ruleDrafts !== initialRuleDrafts;

  const changes: LocationChanges = {};
  if (typedNickname !== null) {
    changes.nickname = sanitizeText(typedNickname);
  }
  if (areRulesEdited) {
    changes.rules = buildValidRules(ruleDrafts);
  }
  if (isNew || draftAddress.isTyped) {
    Object.assign(changes, draftAddress.address);
    changes.addressStatus = draftAddress.addressStatus;
  }
  if (!hasPin) {
    changes.lat = null;
    changes.lon = null;
  } else if (position && !getPosition(baseLocation)) {
    changes.lat = position.lat;
    changes.lon = position.lon;
    changes.timezone = resolveTimezone(position, baseLocation.timezone);
  }
  if (chosenTimezone !== null) {
    changes.timezone = chosenTimezone;
  }

  const location = { ...baseLocation, ...changes };
  return {
    location,
    changes,
    isEdited:
      typedNickname !== null ||
      areRulesEdited ||
      draftAddress.isTyped ||
      !hasPin ||
      chosenTimezone !== null,
    validationMessage: findValidationMessage(
      location,
      ruleDrafts,
      draftPosition
    ),
    nickname: typedNickname ?? baseLocation.nickname,
    setNickname,
    ruleDrafts,
    setRuleDrafts,
    setHasPin,
    setTimezone,
    draftAddress,
    draftPosition,
  };
}

function createRuleDrafts({ rules }: Location, isNew: boolean): RuleDraft[] {
  return rules.length > 0
    ? rules.map(rule => createRuleDraft(rule, { isOvernightConfirmed: !isNew }))
    : [createEmptyRuleDraft()];
}

function findValidationMessage(
  location: Location,
  ruleDrafts: RuleDraft[],
  { isLocating }: DraftPosition
): string | null {
  const ruleError = ruleDrafts.map(findRuleError).find(Boolean);
  if (ruleError) {
    return RULE_ERROR_MESSAGES[ruleError];
  }
  if (!getPosition(location) && !location.street) {
    return isLocating
      ? 'Waiting for your location…'
      : 'Enter the street address to save';
  }
  return location.nickname === '' ? 'Enter a nickname to save' : null;
}
