// Tests on wording, for the layouts that geometry alone leaves ambiguous.

import { hasKind } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import type { FramedLine } from './geometry';

export function hasHeading(lines: FramedLine[]): boolean {
  return tokenize(lines.map(line => line.text)).some(token =>
    hasKind(
      token,
      'sweeping',
      'noParking',
      'noStopping',
      'timeLimit',
      'restriction'
    )
  );
}

export function hasDayAndTime(lines: FramedLine[]): boolean {
  const tokens = tokenize(lines.map(line => line.text));
  return (
    tokens.some(token => hasKind(token, 'timeRange')) &&
    tokens.some(token => hasKind(token, 'weekday', 'weekdaySet'))
  );
}
