import { getWarningKinds, readSign } from '../../../test/sign/readSign';
import { parseSign } from './parseSign';

const SWEEPING_RULE = { weekdays: [3], startTime: '09:00', endTime: '11:00' };
const OTHER_SIGNS = [
  '3 HOUR PARKING | 7AM-5PM | MON-SAT',
  '20 MIN | SATURDAY 8AM-NOON',
  'PAY TO PARK | MON-SAT 8AM-8PM',
  'TOW-AWAY | NO STOPPING | 4PM-6PM | EXCEPT SAT & SUN',
  'LOADING ZONE | FRI 6AM-9AM',
  'NO PARKING 6PM-10PM FRIDAY | PERMITS EXEMPT',
  'SNOW ROUTE | NO PARKING 2AM-6AM DAILY',
  'NO PARKING | ANY TIME',
];

/** Lays out the lines of `text` as a column with a pitch of 50 pixels. */
function buildColumn(text: string, left: number, top: number, width = 300) {
  return text.split(' | ').map((line, index) => ({
    text: line,
    frame: { left, top: top + index * 50, width, height: 40 },
  }));
}

describe.each(OTHER_SIGNS)('%s', otherSign => {
  test('gives no rule by itself', () => {
    expect(readSign(otherSign)).toMatchObject({
      rules: [],
      hasOtherSigns: true,
    });
  });

  test('is ignored below a sweeping sign', () => {
    expect(
      readSign(`NO PARKING | 9AM-11AM | WED | STREET CLEANING | ${otherSign}`)
    ).toMatchObject({
      rules: [SWEEPING_RULE],
      warnings: [],
      hasOtherSigns: true,
    });
  });

  test.each([
    'NO PARKING | 9AM-11AM | WED | STREET CLEANING',
    'STREET CLEANING | NO PARKING | WED 9AM-11AM',
    '9AM-11AM | WED | STREET SWEEPING',
  ])('is ignored above %s', sweepingSign => {
    expect(readSign(`${otherSign} | ${sweepingSign}`)).toMatchObject({
      rules: [SWEEPING_RULE],
      hasOtherSigns: true,
    });
  });
});

describe('without frames', () => {
  test('reports no other signs for a sweeping sign alone', () => {
    expect(
      readSign('TOW ZONE | NO PARKING WED 9AM-11AM | STREET CLEANING')
        .hasOtherSigns
    ).toBe(false);
  });

  test('reads a sweeping sign that is headed NO STOPPING', () => {
    expect(
      readSign('NO STOPPING | WED 9AM-11AM | STREET CLEANING').rules
    ).toMatchObject([SWEEPING_RULE]);
  });

  test.each([
    'STREET CLEANING WED | 2 HOUR PARKING 9AM-5PM',
    'STREET CLEANING WED | NO STOPPING 4PM-6PM',
    'STREET CLEANING WED | NO PARKING 2AM-6AM DAILY',
    '9AM-11AM STREET CLEANING | LOADING ZONE MON-FRI',
  ])('does not combine the two signs of %s', text => {
    expect(readSign(text).rules).toEqual([]);
  });

  test.each([
    'NO PARKING WED 9AM-11AM | NO PARKING MON-FRI 3PM-7PM',
    'NO PARKING MON-FRI 3PM-7PM | STREET CLEANING | NO PARKING WED 9AM-11AM',
    'STREET CLEANING WED 9AM-11AM | MON-FRI 9AM-5PM | 2 HOUR PARKING',
    '9AM-11AM WED | 2 HOUR PARKING',
    'BOOKMOBILE | NO PARKING WED 9AM-11AM',
    'CHURCH ST | NO PARKING WED 9AM-11AM',
    '9AM-11AM WED | 8AM-6PM EXCEPT SUNDAY',
  ])('warns that it had to choose in %s', text => {
    const reading = readSign(text);

    expect(reading.rules).toMatchObject([SWEEPING_RULE]);
    expect(getWarningKinds(reading)).toEqual(['ambiguousSign']);
  });

  test.each([
    'PERMIT HOLDERS NOT EXEMPT',
    'PARKING PERMITS DO NOT APPLY',
    'INCLUDING PERMIT VEHICLES',
  ])('reads the schedule below the note %s', note => {
    expect(
      readSign(
        `NO PARKING | STREET CLEANING | MON 9AM-11AM | ${note} | THU 9AM-11AM`
      ).rules
    ).toMatchObject([{ weekdays: [1] }, { weekdays: [4] }]);
  });

  test('ignores a note about permits below the footer', () => {
    expect(
      readSign('WED 9AM-11AM | STREET CLEANING | PERMITS NOT VALID')
    ).toMatchObject({
      rules: [SWEEPING_RULE],
      warnings: [],
      hasOtherSigns: false,
    });
  });

  test.each([
    ['RESIDENTS TAKE NOTE | THU 1PM-4PM', 'unparsedText'],
    ['EXCEPT BY PERMIT | THU 1PM-4PM', 'unparsedText'],
    ['COMMERCIAL AREA | THU 4AM-6AM', 'unparsedText'],
    ['PERMITS EXEMPT | NO PARKING THU 1PM-4PM', 'ambiguousSign'],
    ['NO PARKING THU 9AM-11AM | PERMITS EXEMPT', 'ambiguousSign'],
    ['THU 7AM-6PM', 'ambiguousSign'],
  ])('warns that %s may be a second sweep', (text, warningKind) => {
    const reading = readSign(
      `NO PARKING WED 9AM-11AM | STREET CLEANING | ${text}`
    );

    expect(getWarningKinds(reading)).toEqual([warningKind]);
  });

  test('does not take the season of a second NO PARKING sign', () => {
    expect(
      readSign(
        'NO PARKING WED 9AM-11AM | STREET CLEANING | NO PARKING MAY 15 - SEPT 15'
      )
    ).toMatchObject({
      rules: [{ months: [] }],
      warnings: [{ kind: 'unparsedText' }],
    });
  });

  test.each([
    'STREET CLEANING WED 9AM-11AM | DEC 1 - APR 1 | SNOW ROUTE',
    'STREET CLEANING WED 9AM-11AM | NO PARKING DEC 1 - APR 1',
    'NO PARKING DEC 1 - APR 1 | STREET CLEANING WED 9AM-11AM',
  ])('warns that the season of %s may be a winter ban', text => {
    expect(getWarningKinds(readSign(text))).toEqual(['unusualSeason']);
  });

  test('warns when one label follows a weekday ban and a sweep', () => {
    const reading = readSign(
      'NO PARKING 4PM-6PM MON-FRI | 9AM-11AM WED | STREET SWEEPING'
    );

    expect(getWarningKinds(reading)).toContain('ambiguousSign');
  });

  test.each(['BOOKMOBILE ONLY WED 9AM-11AM', 'OPEN MON-FRI 9AM-5PM'])(
    'gives no rule for the unknown subject of %s',
    text => {
      expect(readSign(text).rules).toEqual([]);
    }
  );
});

describe('with frames', () => {
  test('restores the order from top to bottom', () => {
    const lines = buildColumn('NO PARKING | 9AM | TO | 11AM | WED', 0, 0);

    expect(parseSign([...lines].reverse()).lines).toMatchObject(
      lines.map(({ text }) => ({ text }))
    );
  });

  test('reads the parts of one row from left to right', () => {
    const lines = [
      ...buildColumn('WEDNESDAY', 0, 0),
      ...buildColumn('11AM', 180, 48, 120),
      ...buildColumn('9AM', 0, 55, 120),
    ];

    expect(parseSign(lines).rules).toMatchObject([SWEEPING_RULE]);
  });

  test('separates adjacent signs below a wide one', () => {
    const lines = [
      ...buildColumn('SNOW ROUTE', 150, 0),
      ...buildColumn('2 HOUR PARKING | MON-FRI | 8AM-6PM', 0, 50),
      ...buildColumn('STREET CLEANING | 9AM-11AM | WED', 330, 50),
    ];

    expect(parseSign(lines)).toMatchObject({
      rules: [SWEEPING_RULE],
      warnings: [],
      hasOtherSigns: true,
    });
  });

  test('reads a table within one sign row by row', () => {
    const lines = [
      ...buildColumn('STREET CLEANING', 0, 0, 500),
      ...buildColumn('WED | FRI', 0, 50, 100),
      ...buildColumn('9AM-11AM | 1PM-3PM', 200, 50),
    ];

    expect(parseSign(lines).rules).toMatchObject([
      SWEEPING_RULE,
      { weekdays: [5], startTime: '13:00' },
    ]);
  });

  test.each([150, 400])(
    'separates a sign without a heading that starts at y = %d',
    top => {
      const lines = [
        ...buildColumn('2 HOUR PARKING | MON-FRI 8AM-6PM', 0, 0),
        ...buildColumn('WED | 9AM-11AM', 0, top),
      ];

      expect(parseSign(lines).rules).toMatchObject([SWEEPING_RULE]);
    }
  );

  test.each([
    [0, 600],
    [900, 50],
  ])('does not take a time from a sign at (%d, %d)', (left, top) => {
    const lines = [
      ...buildColumn('STREET CLEANING | WED', 0, 0),
      ...buildColumn('4PM-6PM', left, top),
    ];

    expect(parseSign(lines).rules).toEqual([]);
  });

  test('keeps the given order when a frame is unusable', () => {
    const lines = [
      ...buildColumn('WED 9AM', 0, 100),
      ...buildColumn('TO 11AM', 0, 0, 0),
    ];

    expect(parseSign(lines).rules).toMatchObject([SWEEPING_RULE]);
  });
});
