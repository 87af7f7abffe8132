import { MAX_RECOGNIZED_TEXT_LENGTH } from '../limits';
import { DAY_MS } from '../time';
import { arrangeBlocks } from './layout/arrangeBlocks';
import { splitLines } from './layout/splitLines';
import { readPhrases } from './phrases/readPhrases';
import type { RecognizedLine } from './recognizedLine';
import { finalizeRules } from './rules/finalizeRules';
import { selectSigns } from './rules/selectSigns';
import { splitSigns } from './rules/splitSigns';
import type { SignReading } from './signReading';
import { tokenize } from './tokens/tokenize';

/**
 * Reads the sweeping rules from the recognized text of a sign or a whole pole.
 * The device's local date at `now` resolves dates without a year and decides
 * whether a date has passed. docs/sign-wording.md describes the stages.
 */
export function parseSign(
  lines: RecognizedLine[],
  now: Date = new Date()
): SignReading {
  const singleLines = splitLines(lines);
  if (
    singleLines.map(line => line.text).join('\n').length >
    MAX_RECOGNIZED_TEXT_LENGTH
  ) {
    return {
      rules: [],
      warnings: [{ kind: 'textTooLong', ruleId: null }],
      lines: [],
      hasOtherSigns: false,
    };
  }

  const today =
    Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()) / DAY_MS;
  const blocks = arrangeBlocks(singleLines);
  let firstLineIndex = 0;
  const signs = blocks.flatMap(texts => {
    const tokens = tokenize(texts, firstLineIndex);
    firstLineIndex += texts.length;
    return splitSigns(readPhrases(tokens, today));
  });
  const selection = selectSigns(signs, today);
  const { rules, warnings, scheduleLineIndexes } = finalizeRules(selection);

  return {
    rules,
    warnings,
    lines: blocks.flat().map((text, index) => ({
      text,
      isSchedule: scheduleLineIndexes.has(index),
    })),
    hasOtherSigns: selection.hasOtherSigns,
  };
}
