import { getWarningKinds, readSign } from '../../../test/sign/readSign';

test('reads every field of a rule', () => {
  const reading = readSign(
    'STREET CLEANING | 2ND & 4TH THU | 8AM-10AM | APR 1 - JUN 30 | THIS SIDE | EXCEPT HOLIDAYS'
  );

  expect(reading.rules).toEqual([
    {
      id: 'rule-1',
      weekdays: [4],
      weeksOfMonth: [2, 4],
      startTime: '08:00',
      endTime: '10:00',
      months: [4, 5, 6],
      side: 'thisSide',
      excludeHolidays: true,
      sweepDates: [],
    },
  ]);
});

describe('days', () => {
  test.each([
    ['TUES.', [2]],
    ['Fridays', [5]],
    ["Thursday's", [4]],
    ['TUESDAY ONLY', [2]],
    ['MON THRU THURS', [1, 2, 3, 4]],
    ['FRI-MON', [1, 5, 6, 7]],
    ['M-F', [1, 2, 3, 4, 5]],
    ['MON-WED-FRI', [1, 3, 5]],
    ['MON-WED & SAT', [1, 2, 3, 6]],
    ['MON TO WED', [1, 2, 3]],
    ['TUES & FRI', [2, 5]],
    ['MON THU', [1, 4]],
    ['WEEKENDS', [6, 7]],
    ['EXCEPT SUNDAY', [1, 2, 3, 4, 5, 6]],
    ['SAT & SUN EXCEPTED', [1, 2, 3, 4, 5]],
    ['MON-FRI EXCEPT WED', [1, 2, 4, 5]],
    ['NIGHTLY', [1, 2, 3, 4, 5, 6, 7]],
    ['INCLUDING SUNDAY', [1, 2, 3, 4, 5, 6, 7]],
  ])('reads %s', (text, weekdays) => {
    expect(readSign(`NO PARKING 5A-7A ${text}`)).toMatchObject({
      rules: [{ weekdays }],
      warnings: [],
    });
  });

  test.each(['MON FRI', 'MON-WED FRI'])(
    'warns that %s may have lost a dash',
    text => {
      expect(getWarningKinds(readSign(`${text} 5AM-7AM`))).toEqual([
        'ambiguousRange',
      ]);
    }
  );

  test.each(['SUNSET', 'MONICA', 'SATIN', 'TOWED'])(
    'finds no weekday in %s',
    word => {
      expect(readSign(`${word} 5AM-7AM`).rules).toEqual([]);
    }
  );
});

describe('weeks', () => {
  test.each([
    ['SECOND MONDAY EACH MONTH', [2]],
    ['1st, 3rd & 5th Monday', [1, 3, 5]],
    ['2ND/4TH MON', [2, 4]],
    ['1ST THRU 3RD MON', [1, 2, 3]],
    ['MONDAY 1ST & 3RD WEEK', [1, 3]],
    ['MON WEEKS 2 & 4', [2, 4]],
    ['LAST MONDAY of the month', [-1]],
    ['THE 2ND AND LAST MON', [2, -1]],
    ['EVERY MONDAY', []],
    ['MONDAY APRIL 1ST TO OCTOBER 2ND', []],
    ['APRIL 1ST TO OCTOBER 2ND MONDAY', []],
    ['APRIL-OCTOBER 2ND MONDAY', [2]],
  ])('reads %s', (text, weeksOfMonth) => {
    expect(readSign(`${text} 5AM-7AM`)).toMatchObject({
      rules: [{ weekdays: [1], weeksOfMonth }],
      warnings: [],
    });
  });

  test('does not read a street name as a week', () => {
    expect(readSign('3RD AVE | NO PARKING MON 5AM-7AM').rules).toMatchObject([
      { weeksOfMonth: [] },
    ]);
  });

  test.each(['BETWEEN 1ST & 3RD', 'THE 2ND BLOCK'])(
    'warns that %s may name streets',
    text => {
      expect(getWarningKinds(readSign(`MON 5AM-7AM | ${text}`))).toEqual([
        'ambiguousGrouping',
      ]);
    }
  );

  test('warns when a monthly sign has no readable week', () => {
    expect(getWarningKinds(readSign('MONDAY OF THE MONTH 5AM-7AM'))).toEqual([
      'missingWeeks',
    ]);
  });
});

describe('times', () => {
  test.each([
    ['9A.M. TO 11A.M.', '09:00', '11:00'],
    ['9A-1P', '09:00', '13:00'],
    ['8-10 AM', '08:00', '10:00'],
    ['11:30-1PM', '11:30', '13:00'],
    ['12-3pm', '12:00', '15:00'],
    ['8.30am — 10.15am', '08:30', '10:15'],
    ['9AM TO 12NOON', '09:00', '12:00'],
    ['7PM-MIDNIGHT', '19:00', '00:00'],
    ['9-MIDNIGHT', '21:00', '00:00'],
    ['12-2AM', '00:00', '02:00'],
    ['12-12:30AM', '00:00', '00:30'],
    ['12:01AM-5AM', '00:01', '05:00'],
    ['10PM-6AM', '22:00', '06:00'],
    ['08:00 to 10:00', '08:00', '10:00'],
    ['9:00-14:00', '09:00', '14:00'],
    ['22:00-24:00', '22:00', '00:00'],
    ['0800-1000 HRS', '08:00', '10:00'],
    ['BETWEEN 8AM AND 10AM', '08:00', '10:00'],
    ['8AM | TO | 10AM', '08:00', '10:00'],
    ['8AM 10 AM', '08:00', '10:00'],
    ['8AM10AM', '08:00', '10:00'],
  ])('reads %s', (text, startTime, endTime) => {
    expect(readSign(`${text} MON`)).toMatchObject({
      rules: [{ startTime, endTime }],
      warnings: [],
    });
  });

  test.each(['9-3', '9:00 TO 3:00'])('warns that %s has no AM or PM', text => {
    expect(readSign(`MON ${text}`)).toMatchObject({
      rules: [{ startTime: '09:00', endTime: '15:00' }],
      warnings: [{ kind: 'missingMeridiem' }],
    });
  });

  test.each([
    ['9-12AM', '09:00', '12:00'],
    ['8-12 AM', '08:00', '12:00'],
    ['10 TO 12 A.M.', '10:00', '12:00'],
    ['11-12:30AM', '11:00', '12:30'],
    ['11:00-01:00', '11:00', '13:00'],
    ['12:00-02:00', '12:00', '14:00'],
    ['10-2AM', '22:00', '02:00'],
  ])(
    'warns that %s could be by day or by night',
    (text, startTime, endTime) => {
      expect(readSign(`MON ${text}`)).toMatchObject({
        rules: [{ startTime, endTime }],
        warnings: [{ kind: 'missingMeridiem' }],
      });
    }
  );

  test('warns about a range that one misread AM or PM would explain', () => {
    expect(getWarningKinds(readSign('MON 8AM-10PM'))).toEqual(['unusualTime']);
  });

  test.each(['8AM-8AM', '8AM-25PM', '8:75AM-10AM'])(
    'gives no rule for %s',
    text => {
      expect(readSign(`MON ${text}`).rules).toEqual([]);
    }
  );
});

test.each([
  ['MAY 15 - JULY 15', [5, 6, 7]],
  ['NOV THRU FEB', [1, 2, 11, 12]],
  ['9/1-11/30', [9, 10, 11]],
  ['1 SEPT - 30 NOV', [9, 10, 11]],
  ['BETWEEN MAY 1 AND JULY 31', [5, 6, 7]],
  ['APR, JUL & OCT', [4, 7, 10]],
  ['APR-MAY & OCT-NOV', [4, 5, 10, 11]],
])('reads the season %s', (text, months) => {
  expect(readSign(`MON 5AM-7AM ${text}`)).toMatchObject({
    rules: [{ months, sweepDates: [] }],
    warnings: [],
  });
});

test.each([
  ['EVEN', 'even'],
  ['ODD SIDE', 'odd'],
  ['THIS SIDE OF STREET', 'thisSide'],
  ['BOTH SIDES', 'both'],
  ['NORTH SIDE', 'unknown'],
])('reads the side %s', (text, side) => {
  expect(readSign(`${text} MON 5AM-7AM`)).toMatchObject({
    rules: [{ side }],
    warnings: [],
  });
});

test.each([
  ['MON-FRI EXCEPT HOLIDAYS', true],
  ['MON-FRI - HOLIDAYS EXCEPTED', true],
  ['EXCEPT SAT, SUN, HOLIDAYS', true],
  ['MON-FRI INCLUDING HOLIDAYS', false],
  ['MON-FRI', false],
])('reads the holiday wording of %s', (text, excludeHolidays) => {
  expect(readSign(`5AM-7AM ${text}`)).toMatchObject({
    rules: [{ weekdays: [1, 2, 3, 4, 5], excludeHolidays }],
    warnings: [],
  });
});

describe('several rules on one sign', () => {
  test.each(['MON 8AM-10AM | THU 1PM-4PM', '8AM-10AM | MON | 1PM-4PM | THU'])(
    'pairs the days and times of %s',
    text => {
      expect(readSign(`STREET CLEANING | ${text}`)).toMatchObject({
        rules: [
          { weekdays: [1], startTime: '08:00' },
          { weekdays: [4], startTime: '13:00' },
        ],
        warnings: [],
      });
    }
  );

  test.each([
    'ODD SIDE MON 8-10AM | EVEN SIDE TUE 8-10AM',
    'MON 8-10AM ODD SIDE | TUE 8-10AM EVEN SIDE',
    '8-10AM | ODD SIDE MON | EVEN SIDE TUE',
    'ODD SIDE NO PARKING MON 8-10AM | EVEN SIDE NO PARKING TUE 8-10AM',
  ])('gives each rule its side in %s', text => {
    expect(readSign(text).rules).toMatchObject([
      { weekdays: [1], side: 'odd' },
      { weekdays: [2], side: 'even' },
    ]);
  });

  test.each(['1ST MON & 3RD TUE', 'MON 1ST | TUE 3RD'])(
    'gives each weekday its week in %s',
    text => {
      expect(readSign(`${text} 8-10AM`).rules).toMatchObject([
        { weekdays: [1], weeksOfMonth: [1] },
        { weekdays: [2], weeksOfMonth: [3] },
      ]);
    }
  );

  test('applies a season at the end to every rule', () => {
    expect(readSign('MON 8-10AM | THU 1-3PM | MAY-JUNE').rules).toMatchObject([
      { months: [5, 6] },
      { months: [5, 6] },
    ]);
  });

  test.each(['EVERY MON 8-10AM', 'WEEKLY MON 8-10AM', 'MON 8-10AM EVERY WEEK'])(
    'keeps %s weekly beside a rule with weeks',
    text => {
      expect(
        readSign(`${text} | THU 1-3PM 2ND & 4TH WEEK`).rules
      ).toMatchObject([
        { weekdays: [1], weeksOfMonth: [] },
        { weekdays: [4], weeksOfMonth: [2, 4] },
      ]);
    }
  );

  test.each(['MON 8-10AM ALL YEAR', 'YEAR-ROUND MON 8-10AM'])(
    'keeps %s in every month beside a rule with a season',
    text => {
      expect(readSign(`${text} | THU 8-10AM MAY-JUNE`)).toMatchObject({
        rules: [{ months: [] }, { months: [5, 6] }],
        warnings: [],
      });
    }
  );

  test.each([
    'MON 8-10AM | THU 1-3PM 2ND & 4TH WEEK',
    'MON 8-10AM | THU 1-3PM APR-NOV',
    'MON 8-10AM | THU 1-3PM EXCEPT JULY',
    '8-10AM | EVERY MON | 1ST THU APR-NOV',
    '8-10AM | 2ND MONDAY | THURSDAYS',
  ])('warns that the weeks or season of %s may govern one day', text => {
    expect(getWarningKinds(readSign(text))).toContain('ambiguousGrouping');
  });

  test('warns when days and times may be the columns of a table', () => {
    expect(getWarningKinds(readSign('MON THU | 8-10AM 1-3PM'))).toContain(
      'ambiguousGrouping'
    );
  });

  test('warns when a weekday is printed both with and without weeks', () => {
    expect(getWarningKinds(readSign('8-10AM MON | 1ST & 3RD MON'))).toEqual([
      'ambiguousGrouping',
    ]);
  });

  test('returns a repeated rule once', () => {
    expect(readSign('MON 8-10AM | MON 8-10AM').rules).toHaveLength(1);
  });
});

describe('wording that a rule cannot hold', () => {
  test.each([
    'ODD DATES 8AM-10AM',
    'EVEN TUESDAYS 8AM-10AM',
    'EVERY OTHER TUESDAY 8AM-10AM',
    '1ST & 15TH OF THE MONTH 8AM-10AM',
    'SECOND LAST FRIDAY 8AM-10AM',
    'TUESDAY AFTER THE 1ST MONDAY 8AM-10AM',
    'MON 8AM-10AM EXCEPT 5TH MONDAY',
    'MON 8AM-10AM EXCEPT JULY 4',
    'THIS THURSDAY 8AM-10AM',
    'EVERY 2ND WEEK TUE 8AM-10AM',
    'FIRST WEEKDAY OF THE MONTH 8AM-10AM',
  ])('warns about %s', text => {
    expect(getWarningKinds(readSign(text))).toContain('unsupportedWording');
  });

  test.each([
    'NO PARKING EXCEPT THURSDAY 9-3',
    'NO PARKING EXCEPT 9AM-3PM THURSDAY',
    'NO ESTACIONARSE MARTES 8AM-10AM',
  ])('gives no rule for %s', text => {
    expect(readSign(text).rules).toEqual([]);
  });

  test('warns about holiday hours without applying them to the weekdays', () => {
    expect(
      readSign('STREET CLEANING MON 2AM-6AM | HOLIDAYS 4 TO 6AM')
    ).toMatchObject({
      rules: [{ startTime: '02:00' }],
      warnings: [
        { kind: 'unparsedText', text: 'HOLIDAYS 4 TO 6AM', ruleId: null },
      ],
    });
  });
});
