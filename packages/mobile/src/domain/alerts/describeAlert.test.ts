import { parseLocalTime } from '../../../test/builders';
import { describeAlert } from './describeAlert';

const CONTEXT = {
  now: parseLocalTime('2026-05-13 12:00'),
  timezone: 'America/Los_Angeles',
  deviceTimezone: 'America/Los_Angeles',
};

test.each([
  [
    'leadTime',
    '13 20:00',
    '14 08:00',
    '12 hours before the 8:00\u00a0AM sweep',
  ],
  ['leadTime', '14 07:00', '14 08:00', '1 hour before the 8:00\u00a0AM sweep'],
  ['leadTime', '14 18:00', '15 06:00', '12 hours before Friday’s sweep'],
  [
    'fallback',
    '14 07:50',
    '14 08:00',
    '10 minutes before the 8:00\u00a0AM sweep',
  ],
  [
    'evening',
    '14 21:00',
    '15 02:00',
    'The evening before the 2:00\u00a0AM sweep',
  ],
  ['quietHours', '14 22:00', '15 06:00', 'Moved for quiet hours'],
])(
  'a %s alert on May %s for May %s reads "%s"',
  (reason, fireTime, startTime, expected) => {
    const alert = {
      reason,
      fireAt: parseLocalTime(`2026-05-${fireTime}`).toISOString(),
      occurrenceStart: parseLocalTime(`2026-05-${startTime}`).toISOString(),
    };

    expect(describeAlert(alert, CONTEXT)).toBe(expected);
  }
);
