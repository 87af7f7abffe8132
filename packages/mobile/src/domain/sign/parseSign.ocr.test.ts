import { getWarningKinds, readSign } from '../../../test/sign/readSign';

test.each([
  ['9AMT012NOON', '09:00', '12:00'],
  ['6PM108AM', '18:00', '08:00'],
  ['7AM 1O 9AM', '07:00', '09:00'],
  ['7T09AM', '07:00', '09:00'],
  ['1OAM-llAM', '10:00', '11:00'],
  ['BAM-|1AM', '08:00', '11:00'],
  ['830AM-10AM', '08:30', '10:00'],
  ['8AM-1 1AM', '08:00', '11:00'],
  ['8 10AM', '08:00', '10:00'],
  ['8AN-10AM', '08:00', '10:00'],
  ['10AM-1 M', '10:00', '13:00'],
  ['9AM-12N00N', '09:00', '12:00'],
  ['8AM 12PM', '08:00', '12:00'],
])('repairs the time %s with a warning', (text, startTime, endTime) => {
  const reading = readSign(`FRI ${text}`);

  expect(reading.rules).toMatchObject([{ weekdays: [5], startTime, endTime }]);
  expect(getWarningKinds(reading)).toContain('repairedTime');
});

test.each([
  ['TUESDAV', { weekdays: [2] }],
  ['M0N', { weekdays: [1] }],
  ['FRl', { weekdays: [5] }],
  ['THURDAY', { weekdays: [4] }],
  ['VEDNESOAY', { weekdays: [3] }],
  ['WEDNE SOAY', { weekdays: [3] }],
  ['MON 8 THU', { weekdays: [1, 4] }],
  ['MON 10 WED', { weekdays: [1, 2, 3] }],
  ['TUESDAVFRIDAY', { weekdays: [2, 5] }],
  ['EXCFPT SUNDAY', { weekdays: [1, 2, 3, 4, 5, 6] }],
  ['|ST MON', { weeksOfMonth: [1] }],
  ['IST MON', { weeksOfMonth: [1] }],
  ['MON 0CT-DEC', { months: [10, 11, 12] }],
  ['MON MAYI-JUNE 30', { months: [5, 6] }],
])('repairs the word in %s with a warning', (text, fields) => {
  expect(readSign(`5AM-7AM ${text}`)).toMatchObject({
    rules: [fields],
    warnings: [{ kind: 'repairedWord', ruleId: 'rule-1' }],
  });
});

test('repairs a misread MIDNIGHT', () => {
  expect(readSign('FRI MIDNIGT TO 4AM')).toMatchObject({
    rules: [{ startTime: '00:00', endTime: '04:00' }],
    warnings: [{ kind: 'repairedWord' }],
  });
});

test.each([
  'NOPARKING1AMTO10AM2NDFRIDAYSTREETCLEANING',
  '2NDFRI1AM-10AM',
  '2 ND FRI DAY 1 A M - 1 0 A M',
])('reads the spacing of %s without a warning', text => {
  expect(readSign(text)).toMatchObject({
    rules: [
      {
        weekdays: [5],
        weeksOfMonth: [2],
        startTime: '01:00',
        endTime: '10:00',
      },
    ],
    warnings: [],
  });
});

test.each(['MUNDAY', 'THUESDAY', 'SON', 'THUE'])(
  'does not repair %s, which is as close to two weekdays',
  text => {
    const reading = readSign(`${text} 5AM-7AM`);

    expect(reading.rules).toEqual([]);
    expect(reading.warnings).toContainEqual({
      kind: 'unparsedText',
      text,
      ruleId: null,
    });
  }
);

test.each([
  'MON WXX FRI',
  'PT SUNDAY',
  '& THURSDAY',
  'MON THRU',
  'ON WED FRI',
  'TUE THU ST',
  'ND MONDAY',
  'ST MONDAY',
  'MON TOW ZONE MAK 12',
  '星期二 & FRI',
])('warns about what is missing from %s', text => {
  expect(
    getWarningKinds(readSign(`5AM-7AM STREET CLEANING ${text}`))
  ).toContain('unparsedText');
});

test('attaches a repair to the rule that it affects', () => {
  expect(readSign('MON 5AM-7AM | FRIDAV 1PM-3PM').warnings).toEqual([
    {
      kind: 'repairedWord',
      text: 'FRIDAV',
      replacement: 'Friday',
      ruleId: 'rule-2',
    },
  ]);
});
