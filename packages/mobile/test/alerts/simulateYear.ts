// Checks the coverage that docs/alerts.md states. It reads only what a driver
// can see, and does not use the planner to decide what to expect.

import { parseAlertId } from '../../src/domain/alerts/alertId';
import type { AlertNotification } from '../../src/domain/alerts/alertNotification';
import {
  getOccurrencesUntil,
  type Occurrence,
} from '../../src/domain/schedule/occurrences';
import { DAY_MS } from '../../src/domain/time';
import { formatLocalTime } from '../builders';
import { type AlertHarness, launchHarness } from './AlertHarness';
import { flushPromises } from '../flushPromises';
import { generateSteps, runStep } from './simulationSteps';

interface SimulationOptions {
  platform: 'android' | 'ios';
  maxLocationCount: number;
  seed: number;
}

export async function simulateYear({
  platform,
  maxLocationCount,
  seed,
}: SimulationOptions) {
  const harness = await launchHarness('2026-01-01 09:00');
  const { alertScheduler: scheduler, clock } = harness;
  scheduler.shouldReportDeliveries = platform === 'android';
  const report = {
    notifiedCount: 0,
    warnedCount: 0,
    maxPendingCount: 0,
    missedSweeps: [] as Occurrence[],
    quietHourDeliveries: [] as AlertNotification[],
    falseHistoryIds: [] as string[],
    deliveredIds: [] as string[],
  };
  const notifiedSweepKeys = new Set<string>();

  const schedule = scheduler.schedule.bind(scheduler);
  scheduler.schedule = async notification => {
    const result = await schedule(notification);
    const pendingCount = (await scheduler.listPending()).length;
    report.maxPendingCount = Math.max(report.maxPendingCount, pendingCount);
    return result;
  };

  for (const step of generateSteps(seed, 365 * DAY_MS)) {
    await runStep(harness, step, maxLocationCount);
    report.falseHistoryIds.push(...listFalseHistoryIds(harness));

    const endMs = clock.getNow().getTime() + step.backgroundDurationMs;
    const sweeps = listCoveredSweeps(harness, endMs);
    const warnedSweeps = sweeps.filter(sweep => hasWarning(harness, sweep));
    await harness.setForeground(false);

    for (const notification of await deliverUntil(harness, endMs)) {
      const { locationId, occurrenceStart } = parseAlertId(notification.id)!;
      report.deliveredIds.push(notification.id);
      if (notification.fireAt < occurrenceStart) {
        notifiedSweepKeys.add(locationId + occurrenceStart);
      }
      if (isInsideQuietHours(harness, locationId, notification.fireAt)) {
        report.quietHourDeliveries.push(notification);
      }
    }
    for (const sweep of sweeps) {
      if (notifiedSweepKeys.has(sweep.locationId + sweep.start)) {
        report.notifiedCount += 1;
      } else if (warnedSweeps.includes(sweep)) {
        report.warnedCount += 1;
      } else {
        report.missedSweeps.push(sweep);
      }
    }
  }
  return report;
}

/** Returns the sweeps up to `endMs` that must get a notification or a warning. */
function listCoveredSweeps(harness: AlertHarness, endMs: number) {
  const nowMs = harness.clock.getNow().getTime();
  const coveredCount = countCoveredSweeps(harness);
  return listSweeps(harness, endMs).filter(
    (sweep, index, sweeps) =>
      sweeps.find(({ locationId }) => locationId === sweep.locationId) ===
        sweep ||
      (index < coveredCount && Date.parse(sweep.start) > nowMs + DAY_MS)
  );
}

function countCoveredSweeps(harness: AlertHarness) {
  const { alertScheduler: scheduler, clock, store } = harness;
  if (
    scheduler.permission !== 'granted' ||
    scheduler.isChannelBlocked ||
    scheduler.shouldFailSchedule
  ) {
    return 0;
  }
  if (scheduler.shouldReportDeliveries) {
    return Infinity;
  }
  const { locations, alertSettings } = store.getState();
  const windowSweeps = listSweeps(
    harness,
    clock.getNow().getTime() + 14 * DAY_MS
  );
  const distantLocationCount =
    locations.length -
    new Set(windowSweeps.map(sweep => sweep.locationId)).size;
  const maxAlertCount =
    (windowSweeps.length + distantLocationCount) *
    (alertSettings.leadMinutes.length + 1);
  return maxAlertCount <= 57 ? windowSweeps.length + 3 : 3;
}

/** Returns the future sweeps at parked, unmuted, unmoved locations, in order. */
function listSweeps({ store, clock }: AlertHarness, endMs: number) {
  const now = clock.getNow();
  return store
    .getState()
    .locations.filter(({ parkedHere, muted }) => parkedHere && !muted)
    .flatMap(location =>
      getOccurrencesUntil(location, now, new Date(endMs)).filter(
        ({ start }) =>
          start > now.toISOString() && start !== location.movedForOccurrence
      )
    )
    .sort((a, b) => (a.start + a.locationId < b.start + b.locationId ? -1 : 1));
}

function hasWarning(harness: AlertHarness, sweep: Occurrence) {
  const coverage = harness.getCoverage(sweep.locationId);
  return (
    coverage.kind === 'missing' && coverage.occurrenceStart === sweep.start
  );
}

/** Stops at each delivery, so that a background reconcile runs at its own time. */
async function deliverUntil(
  { alertScheduler, clock }: AlertHarness,
  endMs: number
) {
  const previousCount = alertScheduler.deliveredNotifications.length;
  while (clock.getNow().getTime() < endMs) {
    const [next] = alertScheduler.pendingNotifications;
    clock.setNow(
      new Date(next ? Math.min(endMs, Date.parse(next.fireAt)) : endMs)
    );
    await flushPromises();
  }
  return alertScheduler.deliveredNotifications.slice(previousCount);
}

function isInsideQuietHours(
  harness: AlertHarness,
  locationId: string,
  instant: string
) {
  const { quietStart, quietEnd } = harness.store.getState().alertSettings;
  if (!quietStart || !quietEnd) {
    return false;
  }
  const { timezone } = harness.getLocation(locationId);
  const time = formatLocalTime(instant, timezone).slice(-5);
  return quietStart < quietEnd
    ? time > quietStart && time < quietEnd
    : time > quietStart || time < quietEnd;
}

function listFalseHistoryIds({ store, alertScheduler }: AlertHarness) {
  const deliveredIds = new Set(
    alertScheduler.deliveredNotifications.map(({ id }) => id)
  );
  return store
    .getState()
    .scheduledAlerts.filter(
      ({ id, status }) => status === 'delivered' && !deliveredIds.has(id)
    )
    .map(({ id }) => id);
}
