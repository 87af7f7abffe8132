import { parseSign } from '../../src/domain/sign/parseSign';
import type { SignReading } from '../../src/domain/sign/signReading';

/** Friday, 2026-04-10, at noon in the device's zone. */
export const NOW = new Date(2026, 3, 10, 12);

/** Parses `text`, in which " | " separates lines. */
export function readSign(text: string, now = NOW): SignReading {
  return parseSign(
    text.split(' | ').map(line => ({ text: line })),
    now
  );
}

export function getWarningKinds(reading: SignReading): string[] {
  return reading.warnings.map(warning => warning.kind);
}
