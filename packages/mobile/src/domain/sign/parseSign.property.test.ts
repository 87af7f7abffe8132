import fc from 'fast-check';
import { hasSameSweeps } from '../../../test/sign/hasSameSweeps';
import { ocrError } from '../../../test/sign/ocrError';
import { NOW } from '../../../test/sign/readSign';
import {
  otherSignLines,
  printedRule,
} from '../../../test/sign/signArbitraries';
import { sweepRuleSchema } from '../sweepRule';
import { parseSign } from './parseSign';
import type { RecognizedLine } from './recognizedLine';

const PARAMETERS = { seed: 20260513, numRuns: 1_000 };

function parseText(text: string) {
  return parseSign([{ text }], NOW);
}

function expectValidRules(lines: RecognizedLine[]) {
  const { rules } = parseSign(lines, NOW);

  expect(new Set(rules.map(rule => rule.id)).size).toBe(rules.length);
  for (const rule of rules) {
    expect(sweepRuleSchema.parse(rule)).toEqual(rule);
    expect(rule.startTime).not.toBe(rule.endTime);
    expect([...rule.weekdays, ...rule.sweepDates]).not.toEqual([]);
  }
}

test('a printed rule parses back to itself without a warning', () => {
  fc.assert(
    fc.property(printedRule, ({ rule, lines }) => {
      expect(parseText(lines.join('\n'))).toMatchObject({
        rules: [rule],
        warnings: [],
      });
    }),
    PARAMETERS
  );
});

test('letter case, spacing and line ends never change the result', () => {
  const restyledText = fc
    .tuple(
      printedRule,
      otherSignLines,
      fc.constantFrom(' ', '   ', '\t', '\u00a0', '\n', ' \r\n', '\r')
    )
    .chain(([{ lines }, otherLines, whitespace]) => {
      const text = [...lines, ...otherLines].join('\n');
      return fc.tuple(
        fc.constant(text),
        fc.mixedCase(fc.constant(text.replace(/\s/g, whitespace)))
      );
    });

  fc.assert(
    fc.property(restyledText, ([original, restyled]) => {
      const { rules, warnings, hasOtherSigns } = parseText(original);

      expect(parseText(restyled)).toMatchObject({
        rules,
        warnings,
        hasOtherSigns,
      });
    }),
    PARAMETERS
  );
});

test('OCR errors on a pole never give a wrong rule without a warning', () => {
  const optionalSign = fc.oneof(fc.constant([]), otherSignLines);
  const errors = fc.array(ocrError, { minLength: 1, maxLength: 2 });

  fc.assert(
    fc.property(
      optionalSign,
      printedRule,
      optionalSign,
      errors,
      (above, { rule, lines }, below, applyErrors) => {
        const text = applyErrors.reduce(
          (result, applyError) => applyError(result),
          [...above, ...lines, ...below].join('\n')
        );
        const { rules, warnings } = parseText(text);

        return (
          rules.length === 0 ||
          warnings.length > 0 ||
          hasSameSweeps(rules, [rule])
        );
      }
    ),
    PARAMETERS
  );
});

test('arbitrary Unicode never throws or gives an invalid rule', () => {
  const unicodeText = fc.string({ unit: 'binary' });

  fc.assert(
    fc.property(
      printedRule,
      unicodeText,
      fc.nat(80),
      ({ lines }, noise, offset) => {
        const text = lines.join('\n');

        expectValidRules([
          { text: text.slice(0, offset) + noise + text.slice(offset) },
        ]);
      }
    ),
    PARAMETERS
  );
});

test('shuffled sign words never give an invalid rule', () => {
  const shuffledWords = fc
    .array(printedRule, { minLength: 1, maxLength: 3 })
    .chain(signs =>
      fc.shuffledSubarray(
        signs.flatMap(({ lines }) => lines.join(' ').split(' '))
      )
    );

  fc.assert(
    fc.property(shuffledWords, words =>
      expectValidRules([{ text: words.join(' ') }])
    ),
    PARAMETERS
  );
});

test('arbitrary frames never lose or repeat a line', () => {
  const frame = fc.record({
    left: fc.nat(1_000),
    top: fc.nat(400),
    width: fc.integer({ min: 1, max: 400 }),
    height: fc.integer({ min: 1, max: 60 }),
  });

  fc.assert(
    fc.property(fc.array(frame), frames => {
      const lines = frames.map((lineFrame, index) => ({
        text: `NO PARKING ${index}`,
        frame: lineFrame,
      }));

      const texts = parseSign(lines, NOW).lines.map(line => line.text);

      expect(texts.sort()).toEqual(lines.map(line => line.text).sort());
    }),
    PARAMETERS
  );
});
