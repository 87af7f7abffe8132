// Generates a driver's random visits to the app.

import fc from 'fast-check';
import { LEAD_MINUTES_OPTIONS } from '../../src/domain/alerts/alertSettings';
import { getUpcomingOccurrences } from '../../src/domain/schedule/occurrences';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { buildRule } from '../builders';
import { type AlertHarness } from './AlertHarness';
import { flushPromises } from '../flushPromises';

const ruleArbitrary = fc
  .record({
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], {
      minLength: 1,
      maxLength: 3,
    }),
    weeksOfMonth: fc.constantFrom([], [], [1, 3], [2, 4], [5], [-1]),
    months: fc.constantFrom([], [], [4, 5, 6, 7, 8, 9, 10, 11]),
    excludeHolidays: fc.boolean(),
    times: fc.constantFrom(
      ['00:00', '02:00'],
      ['02:30', '06:00'],
      ['06:00', '08:00'],
      ['07:15', '09:00'],
      ['08:00', '10:00'],
      ['12:30', '14:00'],
      ['19:00', '00:00'],
      ['22:30', '06:00']
    ),
  })
  .map(({ times: [startTime, endTime], ...fields }) =>
    buildRule({ ...fields, startTime, endTime })
  );

const settingsArbitrary = fc
  .record({
    leadMinutes: fc.subarray(LEAD_MINUTES_OPTIONS, { minLength: 1 }),
    eveningAlertEnabled: fc.boolean(),
    sound: fc.boolean(),
    quietHours: fc.constantFrom(
      [null, null],
      ['22:00', '07:00'],
      ['20:00', '09:00'],
      ['00:00', '06:00'],
      ['09:00', '17:00']
    ),
  })
  .map(({ quietHours: [quietStart, quietEnd], ...fields }) => ({
    ...fields,
    quietStart,
    quietEnd,
  }));

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'view',
    'save',
    'save',
    'edit',
    'move',
    'park',
    'park',
    'unpark',
    'mute',
    'delete',
    'changeSettings'
  ),
  isColdStart: fc.boolean(),
  schedulerFault: fc.oneof(
    { weight: 6, arbitrary: fc.constant({}) },
    {
      weight: 1,
      arbitrary: fc.constantFrom(
        { permission: 'denied' },
        { isChannelBlocked: true },
        { shouldFailSchedule: true }
      ),
    }
  ),
  locationIndex: fc.nat(),
  newLocationId: fc.uuid({ version: 4 }),
  timezone: fc.constantFrom(
    'America/Los_Angeles',
    'America/New_York',
    'Australia/Sydney'
  ),
  rules: fc.array(ruleArbitrary, { minLength: 1, maxLength: 2 }),
  settings: settingsArbitrary,
  /** The time until the app is next opened. */
  backgroundDurationMs: fc.oneof(
    { weight: 30, arbitrary: fc.integer({ min: MINUTE_MS, max: 4 * HOUR_MS }) },
    { weight: 30, arbitrary: fc.integer({ min: HOUR_MS, max: 2 * DAY_MS }) },
    { weight: 1, arbitrary: fc.integer({ min: 10 * DAY_MS, max: 45 * DAY_MS }) }
  ),
});

type SimulationStep = ReturnType<typeof generateSteps>[number];

/** Returns steps whose background durations add up to at least `durationMs`. */
export function generateSteps(seed: number, durationMs: number) {
  const steps = fc.sample(stepArbitrary, {
    seed,
    numRuns: 1000,
    unbiased: true,
  });
  let elapsedMs = 0;
  for (const [index, step] of steps.entries()) {
    elapsedMs += step.backgroundDurationMs;
    if (elapsedMs >= durationMs) {
      return steps.slice(0, index + 1);
    }
  }
  throw new RangeError(`seed ${seed} does not fill durationMs ${durationMs}`);
}

/** Opens the app and performs the step's action. */
export async function runStep(
  harness: AlertHarness,
  step: SimulationStep,
  maxLocationCount: number
) {
  Object.assign(
    harness.alertScheduler,
    {
      permission: 'granted',
      isChannelBlocked: false,
      shouldFailSchedule: false,
    },
    step.schedulerFault
  );
  await (step.isColdStart ? harness.launchApp() : harness.setForeground(true));

  const { locations } = harness.store.getState();
  if (step.action === 'changeSettings') {
    await harness.updateSettings(step.settings);
  } else if (step.action === 'save' && locations.length < maxLocationCount) {
    const { newLocationId: id, rules, timezone } = step;
    await harness.saveLocation({ id, rules, timezone });
  } else if (locations.length > 0) {
    await changeLocation(
      harness,
      locations[step.locationIndex % locations.length].id,
      step
    );
    await flushPromises();
  }
}

async function changeLocation(
  harness: AlertHarness,
  id: string,
  step: SimulationStep
) {
  const { locationService, clock } = harness;
  switch (step.action) {
    case 'edit':
      return locationService.updateLocation(id, { rules: step.rules });
    case 'move': {
      const [{ start }] = getUpcomingOccurrences(
        harness.getLocation(id),
        clock.getNow(),
        1
      );
      return locationService.markMoved(id, start);
    }
    case 'park':
      await locationService.updateLocation(id, { muted: false });
      return locationService.setParkedHere(id, true);
    case 'unpark':
      return locationService.setParkedHere(id, false);
    case 'mute':
      return locationService.updateLocation(id, { muted: true });
    case 'delete':
      return locationService.deleteLocation(id);
  }
}
