import ICAL from 'ical.js';
import {
  buildLocation,
  buildRule,
  formatLocalTime,
  parseLocalTime,
} from '../../../test/builders';
import { getUpcomingOccurrences } from '../schedule/occurrences';
import { buildCalendar } from './buildCalendar';

const NOW = parseLocalTime('2026-10-20 12:00');

function exportEvents(location, now = NOW) {
  const calendar = new ICAL.Component(
    ICAL.parse(buildCalendar(location, [720, 60], now))
  );
  return calendar
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
}

test('the events are the occurrences of the next 12 months', () => {
  const location = buildLocation();

  const occurrences = exportEvents(location).map(({ startDate, endDate }) => ({
    locationId: location.id,
    start: startDate.toJSDate().toISOString(),
    end: endDate.toJSDate().toISOString(),
  }));

  expect(occurrences).toEqual(getUpcomingOccurrences(location, NOW, 24));
});

test('events keep their local time across a daylight-saving change', () => {
  const starts = exportEvents(buildLocation()).map(event =>
    formatLocalTime(event.startDate.toJSDate())
  );

  expect(starts.slice(0, 2)).toEqual(['2026-10-22 08:00', '2026-11-12 08:00']);
});

test('every event has an alarm at each lead time', () => {
  const triggers = exportEvents(buildLocation()).map(({ component }) =>
    component
      .getAllSubcomponents('valarm')
      .map(alarm => alarm.getFirstPropertyValue('trigger').toString())
  );

  expect(triggers).toEqual(Array(24).fill(['-PT12H', '-PT1H']));
});

test('a later export of a renamed location repeats the id of the same sweep', () => {
  const location = buildLocation();
  const [, secondEvent] = exportEvents(location);

  const [laterEvent] = exportEvents(
    { ...location, nickname: 'Studio' },
    parseLocalTime('2026-11-01 12:00')
  );

  expect(laterEvent.uid).toBe(secondEvent.uid);
});

test('ids differ between sweeps and between locations', () => {
  const events = [
    ...exportEvents(buildLocation()),
    ...exportEvents(buildLocation()),
  ];

  expect(new Set(events.map(({ uid }) => uid)).size).toBe(48);
});

test.each([
  'Home, sweet; home',
  'A\nEND:VEVENT\nBEGIN:VEVENT',
  'C:\\new "lot"',
  '🚗'.repeat(20),
])('the nickname %j stays text', nickname => {
  const [event] = exportEvents(buildLocation({ nickname }));

  expect(event.summary).toBe(`Street sweeping: ${nickname}`);
});

test('there is no file without an upcoming sweep', () => {
  const location = buildLocation({
    rules: [buildRule({ sweepDates: ['2026-04-15'] })],
  });

  expect(buildCalendar(location, [60], NOW)).toBeNull();
});
