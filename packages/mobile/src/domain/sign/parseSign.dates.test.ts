import { getWarningKinds, readSign } from '../../../test/sign/readSign';

test.each([
  ['WED APR 15', ['2026-04-15']],
  ['Wednesday, April 15th, 2026', ['2026-04-15']],
  ['15 APRIL', ['2026-04-15']],
  ['4/15/27', ['2027-04-15']],
  ['2026-04-15', ['2026-04-15']],
  ['4/15 & 4/16', ['2026-04-15', '2026-04-16']],
  ['WED & THU APR 15 & 16', ['2026-04-15', '2026-04-16']],
  ['WED 4/15 | THU 4/16', ['2026-04-15', '2026-04-16']],
  ['APR 15 & JUL 15', ['2026-04-15', '2026-07-15']],
  ['APR 15-17', ['2026-04-15', '2026-04-16', '2026-04-17']],
  ['WED APR 29 THRU FRI MAY 1', ['2026-04-29', '2026-04-30', '2026-05-01']],
  ['TUESDAYS APR 13 - APR 24', ['2026-04-14', '2026-04-21']],
])('reads the dates of %s', (text, sweepDates) => {
  expect(readSign(`STREET CLEANING ${text} 9AM-2PM`)).toMatchObject({
    rules: [{ sweepDates, weekdays: [], months: [] }],
    warnings: [],
  });
});

test.each([
  'WED 9AM-2PM APR 15',
  '9AM-2PM | WEDNESDAY | STREET CLEANING | APRIL 15',
  'NO PARKING | TEMPORARY | 4/15 | 9AM-2PM | STREET SWEEPING',
])('gives one dated rule for %s', text => {
  expect(readSign(text).rules).toMatchObject([
    { sweepDates: ['2026-04-15'], weekdays: [] },
  ]);
});

test.each([
  ['JAN 2', new Date(2026, 11, 30), '2027-01-02'],
  ['DEC 30', new Date(2027, 0, 2), '2026-12-30'],
  ['FEB 29', new Date(2027, 11, 1), '2028-02-29'],
])('resolves %s to the nearest such date', (text, now, date) => {
  expect(readSign(`${text} 9AM-2PM`, now).rules).toMatchObject([
    { sweepDates: [date] },
  ]);
});

test('warns when a date contradicts its weekday', () => {
  expect(readSign('THU APR 15 9AM-2PM').warnings).toEqual([
    { kind: 'weekdayMismatch', date: '2026-04-15', ruleId: 'rule-1' },
  ]);
});

test('warns when a date has passed', () => {
  expect(readSign('APR 9 9AM-2PM').warnings).toEqual([
    { kind: 'pastDate', date: '2026-04-09', ruleId: 'rule-1' },
  ]);
});

test('does not count a sweep dated today as passed', () => {
  expect(
    readSign('APR 10 9AM-2PM', new Date(2026, 3, 10, 23, 59))
  ).toMatchObject({ rules: [{ sweepDates: ['2026-04-10'] }], warnings: [] });
});

test.each(['APR I5', '4/I5'])('repairs the date %s with a warning', text => {
  expect(readSign(`WED ${text} 9AM-2PM`)).toMatchObject({
    rules: [{ sweepDates: ['2026-04-15'] }],
    warnings: [{ kind: 'repairedWord' }],
  });
});

test.each(['APR 31', 'APR', '4/45', '4/1X', 'THE 15TH', '4-15'])(
  'does not turn the unreadable date %s into a weekly rule',
  text => {
    expect(readSign(`STREET CLEANING WED ${text} 9AM-2PM`).rules).toEqual([]);
  }
);

test.each([
  'APR 1 NOV 30',
  'APR 1 10 NOV 30',
  'APR 1 - NXX 30',
  'EFFECTIVE APR 14',
  'THRU NOV 24',
  'PERMITS NOT VALID APR-NOV',
])('keeps the weekly rule and warns about %s', text => {
  const reading = readSign(`STREET CLEANING TUE 9AM-2PM ${text}`);

  expect(reading.rules).toMatchObject([{ weekdays: [2], sweepDates: [] }]);
  expect(reading.warnings).not.toEqual([]);
});

test('asks for the days of a season without weekdays', () => {
  const reading = readSign('STREET CLEANING APR 1 - NOV 30 9AM-2PM');

  expect(reading.rules).toEqual([]);
  expect(getWarningKinds(reading)).toEqual(['missingDays']);
});

test("ignores the print date in a sign's stock number", () => {
  expect(
    readSign('9AM-2PM TUE | STREET SWEEPING | RV5/12').rules
  ).toMatchObject([{ weekdays: [2], sweepDates: [] }]);
});

test.each([
  'TUE 8AM-10AM | FROM APRIL 14',
  'TUE 8AM-10AM | EFFECTIVE ON APRIL 14',
  'BEGINS TUESDAY APRIL 14 | 8AM-10AM',
  'EVERY TUESDAY 8AM-10AM | APRIL 14',
  'TUESDAYS 8AM-10AM | APRIL 14',
])('warns that %s may be a weekly sweep', text => {
  expect(readSign(text).warnings).toMatchObject([{ kind: 'unparsedText' }]);
});
