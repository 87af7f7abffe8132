import { getWarningKinds, readSign } from '../../../test/sign/readSign';

const WEEKLY_SIGN = 'NO PARKING | TUE 8-10AM | STREET CLEANING';
const SIGN_WITHOUT_DAYS = 'NO PARKING | 2AM-6AM | STREET CLEANING';
const APRIL_TO_NOVEMBER = [4, 5, 6, 7, 8, 9, 10, 11];
const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];

describe('excepted days', () => {
  test.each([
    'EXCEPT FOR SUNDAY',
    'EXCEPT - SUNDAY',
    'ALL BUT SUNDAY',
    'NO SWEEPING ON SUNDAYS',
    'EXCEPT ON HOLIDAYS AND ON SUNDAYS',
  ])('reads %s', text => {
    expect(readSign(`${SIGN_WITHOUT_DAYS} | ${text}`)).toMatchObject({
      rules: [{ weekdays: MONDAY_TO_SATURDAY }],
      warnings: [],
    });
  });

  test.each([
    ['NOT ENFORCED SUNDAYS', 'unparsedText'],
    ['SUNDAYS NOT ENFORCED', 'unparsedText'],
    ['EXCEPT HOLIDAYS, SUNDAYS', 'ambiguousGrouping'],
    ['EXCEPT SUNDAY | MON-SAT', 'ambiguousGrouping'],
  ])('reads %s with a warning', (text, kind) => {
    expect(readSign(`${SIGN_WITHOUT_DAYS} | ${text}`)).toMatchObject({
      rules: [{ weekdays: MONDAY_TO_SATURDAY }],
      warnings: [{ kind }],
    });
  });

  test.each([
    'SUNDAYS, HOLIDAYS EXCEPTED',
    'EXCEPT JULY AND SUNDAYS',
    'EXCEPT HOLIDAYS SAT SUN',
    'NO SUNDAYS',
  ])('warns that %s may except Sunday', text => {
    expect(getWarningKinds(readSign(`${SIGN_WITHOUT_DAYS} | ${text}`))).toEqual(
      ['unparsedText']
    );
  });

  test('warns when an excepted day has its own time', () => {
    expect(
      getWarningKinds(readSign('MON 8-10AM | NOT ON THU 1-3PM'))
    ).toContain('ambiguousGrouping');
  });
});

describe('excepted seasons', () => {
  test.each([
    'EXCEPT DEC-MAR',
    'EXCEPT DURING DEC-MAR',
    'EXCEPT FROM DEC 1 TO MAR 31',
    'EXCEPT BETWEEN DEC 1 AND MAR 31',
    'EXCEPT FOR DEC, JAN, FEB & MARCH',
    'EXCEPT IN THE MONTHS OF DEC THRU MAR',
    'EXCEPT 12/1-3/31',
    'NOT ENFORCED DEC-MAR',
    'NOT IN EFFECT DEC 1 - MAR 31',
    'NO CLEANING DEC-MAR',
    'NO SWEEPING DEC-MAR',
    'SUSPENDED DEC-MAR',
  ])('reads %s', text => {
    expect(readSign(`${WEEKLY_SIGN} | ${text}`)).toMatchObject({
      rules: [{ weekdays: [2], months: APRIL_TO_NOVEMBER }],
      warnings: [],
    });
  });

  test.each([
    ['NOV 15 - APR 15', APRIL_TO_NOVEMBER],
    ['DEC 1 - APR 1', APRIL_TO_NOVEMBER],
    ['DEC - APR 15', APRIL_TO_NOVEMBER],
    ['DEC 15 - JAN 15', []],
  ])('keeps the months that %s excepts only in part', (text, months) => {
    expect(readSign(`${WEEKLY_SIGN} | EXCEPT ${text}`).rules).toMatchObject([
      { months },
    ]);
  });

  test('removes an excepted month from the printed season', () => {
    expect(readSign(`${WEEKLY_SIGN} | MAY-AUG EXCEPT JULY`)).toMatchObject({
      rules: [{ months: [5, 6, 8] }],
      warnings: [],
    });
  });

  test('warns when a negation is between two seasons', () => {
    expect(
      getWarningKinds(readSign(`${WEEKLY_SIGN} | APR-NOV NO SWEEPING DEC-MAR`))
    ).toEqual(['unparsedText']);
  });
});

test.each([
  'EXCEPT FOR THE 5TH WEEK',
  '5TH WEEK EXCLUDED',
  'DEC-MAR NOT ENFORCED',
  'DEC-MAR SWEEPING IS SUSPENDED',
  'EXCEPT HOLIDAYS, JULY & AUGUST',
  'EXCEPT HOLIDAYS AND DURING JUL-AUG',
  'EXCEPT JULY | APR-NOV',
  'SUSPENDED DEC 1, 2026 - MAR 31, 2027',
  'NO SWEEPING ON APR 14',
])('warns about %s and keeps every week and month', text => {
  expect(readSign(`${WEEKLY_SIGN} | ${text}`)).toMatchObject({
    rules: [{ weekdays: [2], weeksOfMonth: [], months: [] }],
    warnings: [{ kind: 'unsupportedWording' }],
  });
});

test.each([
  'HALTED FROM JUL TO AUG',
  'CITY HALTS SWEEPING JUL-AUG',
  'JUL-AUG PROGRAM INACTIVE',
  'NO TOWING JUL-AUG',
  'OMITTED IN THE 5TH WEEK',
])('warns about the unknown word that governs %s', text => {
  expect(getWarningKinds(readSign(`${WEEKLY_SIGN} | ${text}`))).toContain(
    'unparsedText'
  );
});
