import { formatLocalTime, parseLocalTime } from '../../../test/builders';
import { DEFAULT_ALERT_SETTINGS } from './alertSettings';
import { getAlertTimes } from './alertTimes';

const QUIET_NIGHT = { quietStart: '22:00', quietEnd: '07:00' };

/** Returns each alert as "HH:mm reason". */
function listAlerts(
  start,
  {
    now = '2026-01-01 12:00',
    timezone = 'America/Los_Angeles',
    ...settings
  } = {}
) {
  return getAlertTimes(
    parseLocalTime(start, timezone).getTime(),
    timezone,
    { ...DEFAULT_ALERT_SETTINGS, ...settings },
    parseLocalTime(now, timezone).getTime()
  ).map(
    ({ fireMs, reason }) =>
      `${formatLocalTime(new Date(fireMs), timezone).slice(-5)} ${reason}`
  );
}

describe('lead times', () => {
  test('give one alert each, earliest first', () => {
    expect(
      listAlerts('2026-05-14 08:00', { leadMinutes: [30, 720, 120] })
    ).toEqual(['20:00 leadTime', '06:00 leadTime', '07:30 leadTime']);
  });

  test('are dropped once they have passed', () => {
    expect(listAlerts('2026-05-14 08:00', { now: '2026-05-13 20:00' })).toEqual(
      ['07:00 leadTime']
    );
  });

  test('count elapsed time across a daylight-saving change', () => {
    expect(listAlerts('2026-03-08 08:00')).toEqual([
      '19:00 leadTime',
      '07:00 leadTime',
    ]);
  });
});

describe('the evening alert', () => {
  test.each(['00:00', '05:59'])('precedes a sweep at %s', startTime => {
    expect(listAlerts(`2026-05-14 ${startTime}`)).toContain('21:00 evening');
  });

  test('does not precede a sweep at 06:00', () => {
    expect(listAlerts('2026-05-14 06:00')).toEqual([
      '18:00 leadTime',
      '05:00 leadTime',
    ]);
  });

  test('can be turned off', () => {
    expect(
      listAlerts('2026-05-14 02:00', { eveningAlertEnabled: false })
    ).toEqual(['14:00 leadTime', '01:00 leadTime']);
  });
});

describe('quiet hours from 22:00 to 07:00', () => {
  test.each([
    ['08:00', [720], ['07:00 quietHours']],
    ['08:00', [720, 60], ['20:00 leadTime', '07:00 leadTime']],
    ['06:00', [720, 60], ['18:00 leadTime', '22:00 quietHours']],
    ['07:30', [120, 60], ['22:00 quietHours', '07:00 quietHours']],
    ['07:29', [120, 60], ['22:00 quietHours']],
    ['23:00', [30, 60], ['22:00 leadTime']],
  ])(
    'give a %s sweep with lead minutes %j the alerts %j',
    (startTime, leadMinutes, expected) => {
      expect(
        listAlerts(`2026-05-14 ${startTime}`, { ...QUIET_NIGHT, leadMinutes })
      ).toEqual(expected);
    }
  );

  test('apply in the location’s zone', () => {
    expect(
      listAlerts('2026-05-14 06:00', { ...QUIET_NIGHT, timezone: 'Asia/Tokyo' })
    ).toEqual(['18:00 leadTime', '22:00 quietHours']);
  });

  test('end at 07:00 on the day that daylight saving ends', () => {
    expect(
      listAlerts('2026-11-01 08:00', { ...QUIET_NIGHT, leadMinutes: [120] })
    ).toEqual(['07:00 quietHours']);
  });
});

describe('other quiet hours', () => {
  test('may start and end on the same day', () => {
    expect(
      listAlerts('2026-05-14 15:00', { quietStart: '13:00', quietEnd: '16:00' })
    ).toEqual(['03:00 leadTime', '13:00 quietHours']);
  });

  test('are off when their bounds are equal', () => {
    expect(
      listAlerts('2026-05-14 08:00', {
        quietStart: '07:00',
        quietEnd: '07:00',
        leadMinutes: [720],
      })
    ).toEqual(['20:00 leadTime']);
  });
});

describe('the fallback alert', () => {
  test('fires 10 minutes before a sweep that has no alert left', () => {
    expect(listAlerts('2026-05-14 08:00', { now: '2026-05-14 07:20' })).toEqual(
      ['07:50 fallback']
    );
  });

  test('is omitted once its time has passed', () => {
    expect(listAlerts('2026-05-14 08:00', { now: '2026-05-14 07:50' })).toEqual(
      []
    );
  });

  test('is omitted inside quiet hours', () => {
    expect(
      listAlerts('2026-05-14 06:00', {
        ...QUIET_NIGHT,
        now: '2026-05-13 23:00',
      })
    ).toEqual([]);
  });
});
