import { describeWarning } from '../../domain/sign/describeWarning';
import type { SignWarning } from '../../domain/sign/signReading';

const MAX_MESSAGE_COUNT = 3;

/** Returns the distinct messages for one rule or, if `ruleId` is null, the whole sign. */
export function listWarningMessages(
  warnings: SignWarning[],
  ruleId: string | null
): string[] {
  const messages = warnings
    .filter(warning => warning.ruleId === ruleId)
    .map(describeWarning);
  return [...new Set(messages)].slice(0, MAX_MESSAGE_COUNT);
}
