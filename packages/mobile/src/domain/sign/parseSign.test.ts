import { getWarningKinds, readSign } from '../../../test/sign/readSign';
import { MAX_RECOGNIZED_TEXT_LENGTH, MAX_RULE_COUNT } from '../limits';
import { parseSign } from './parseSign';

test('returns an empty reading for a blank wall', () => {
  expect(parseSign([])).toEqual({
    rules: [],
    warnings: [],
    lines: [],
    hasOtherSigns: false,
  });
});

test('marks only the lines that produced the rules', () => {
  const { lines } = readSign(
    'Street cleaning | 8am to | 10am | Tue | May-Oct | 2 hour parking | 9am-5pm'
  );

  expect(lines.filter(line => line.isSchedule).map(line => line.text)).toEqual([
    '8am to',
    '10am',
    'Tue',
    'May-Oct',
  ]);
});

test('splits at line breaks and drops blank lines', () => {
  const { lines } = parseSign([{ text: 'No parking\r\n \nTue' }, { text: '' }]);

  expect(lines.map(line => line.text)).toEqual(['No parking', 'Tue']);
});

test('reads text at the length limit', () => {
  expect(
    readSign('TUE 8AM-10AM'.padEnd(MAX_RECOGNIZED_TEXT_LENGTH, '.')).rules
  ).toHaveLength(1);
});

test('rejects text that its line breaks take over the length limit', () => {
  const text = 'TUE 8AM-10AM'.padEnd(MAX_RECOGNIZED_TEXT_LENGTH / 2, '.');

  expect(parseSign([{ text }, { text }])).toEqual({
    rules: [],
    warnings: [{ kind: 'textTooLong', ruleId: null }],
    lines: [],
    hasOtherSigns: false,
  });
});

test.each(['', 'STREET CLEANING'])(
  'limits the rule count when each rule is headed "%s"',
  heading => {
    const lines = Array.from(
      { length: MAX_RULE_COUNT + 1 },
      (_, index) => `${heading} TUE 8:${10 + index}AM-10AM`
    );

    const reading = readSign(lines.join(' | '));

    expect(reading.rules).toHaveLength(MAX_RULE_COUNT);
    expect(getWarningKinds(reading)).toEqual(['tooManyRules']);
  }
);
