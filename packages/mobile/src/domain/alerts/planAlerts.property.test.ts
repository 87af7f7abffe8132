import fc from 'fast-check';
import { buildLocation, buildRule } from '../../../test/builders';
import { getUpcomingOccurrences } from '../schedule/occurrences';
import { DAY_MS } from '../time';
import { LEAD_MINUTES_OPTIONS } from './alertSettings';
import { getAlertTimes } from './alertTimes';
import { planAlerts } from './planAlerts';

const locationArbitrary = fc
  .record({
    id: fc.uuid(),
    weekdays: fc.subarray([1, 2, 3, 4, 5], { minLength: 1, maxLength: 2 }),
    weeksOfMonth: fc.constantFrom([], [2, 4], [5]),
    startTime: fc.constantFrom('02:00', '06:00', '08:00', '23:00'),
  })
  .map(({ id, ...rule }) => buildLocation({ id, rules: [buildRule(rule)] }));

const inputArbitrary = fc.record({
  locations: fc.uniqueArray(locationArbitrary, {
    maxLength: 70,
    size: 'max',
    selector: ({ id }) => id,
  }),
  settings: fc.record({
    leadMinutes: fc.subarray(LEAD_MINUTES_OPTIONS, { minLength: 1 }),
    quietStart: fc.constantFrom(null, '22:00'),
    quietEnd: fc.constant('07:00'),
  }),
  nowMs: fc.integer({
    min: Date.parse('2026-01-01'),
    max: Date.parse('2027-01-01'),
  }),
});

/** Applies the window, the cap and the refresh rule with no early exit. */
function planExhaustively({ locations, settings, nowMs }) {
  const sweeps = locations
    .flatMap(location =>
      getUpcomingOccurrences(location, new Date(nowMs), 10)
        .map(({ start }) => Date.parse(start))
        .filter(startMs => startMs > nowMs)
        .map((startMs, index) => ({
          key: `${startMs} ${location.id}`,
          rank: index === 0 ? 0 : 1,
          isEligible: index === 0 || startMs <= nowMs + 14 * DAY_MS,
          times: getAlertTimes(startMs, location.timezone, settings, nowMs),
        }))
    )
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  const keptAlerts = sweeps
    .filter(({ isEligible }) => isEligible)
    .flatMap(({ key, rank, times }) =>
      times.map(({ fireMs }) => ({ key, rank, fireMs }))
    )
    .sort((a, b) => a.rank - b.rank || a.fireMs - b.fireMs)
    .slice(0, 57);
  const refreshSweeps = sweeps
    .filter(
      ({ key, times }) =>
        times.length > 0 && keptAlerts.every(alert => alert.key !== key)
    )
    .slice(0, 3);
  return [
    ...keptAlerts.map(({ key, fireMs }) => `sweep ${key} ${fireMs}`),
    ...refreshSweeps.map(
      ({ key, times }) => `refresh ${key} ${times[0].fireMs}`
    ),
  ];
}

test('planAlerts agrees with an exhaustive search', () => {
  fc.assert(
    fc.property(inputArbitrary, input => {
      const alerts = planAlerts(
        input.locations,
        input.settings,
        new Date(input.nowMs)
      ).map(
        ({ kind, occurrenceStart, locationId, fireAt }) =>
          `${kind} ${Date.parse(occurrenceStart)} ${locationId} ${Date.parse(fireAt)}`
      );

      expect(alerts.sort()).toEqual(planExhaustively(input).sort());
    }),
    { seed: 20260513, numRuns: 100 }
  );
});
