// Implements the rules in docs/alerts.md.

import type { Location } from '../location';
import { DAY_MS } from '../time';
import { createAlertId } from './alertId';
import {
  hasAlertsEnabled,
  listStartsAfter,
  listStartsBetween,
} from './alertOccurrences';
import type { AlertSettings } from './alertSettings';
import { type AlertTime, getAlertTimes } from './alertTimes';
import type { AlertKind, PlannedAlert } from './scheduledAlert';

interface AlertPlan {
  alerts: PlannedAlert[];
  /** When the first alert fires or the first sweep starts; Infinity if none does. */
  expiryMs: number;
}

interface Sweep {
  location: Location;
  startMs: number;
  alertTimes: AlertTime[];
}

interface Candidate {
  sweep: Sweep;
  time: AlertTime;
}

const WINDOW_MS = 14 * DAY_MS;
// Their sum, with a test alert, is below the 64 notifications that iOS holds.
const MAX_SWEEP_ALERT_COUNT = 57;
const MAX_REFRESH_ALERT_COUNT = 3;

/** Returns at most 60 alerts, sorted by `fireAt`. */
export function planAlerts(
  locations: Location[],
  settings: AlertSettings,
  now: Date
): PlannedAlert[] {
  return createAlertPlan(locations, settings, now).alerts;
}

export function createAlertPlan(
  locations: Location[],
  settings: AlertSettings,
  now: Date
): AlertPlan {
  const nowMs = now.getTime();
  const createSweeps = (location: Location, startsMs: number[]): Sweep[] =>
    startsMs.map(startMs => ({
      location,
      startMs,
      alertTimes: getAlertTimes(startMs, location.timezone, settings, nowMs),
    }));

  const nextSweeps = locations
    .filter(hasAlertsEnabled)
    .flatMap(location =>
      createSweeps(location, listStartsAfter(location, nowMs, 1))
    );
  const nextAlerts = selectNearestAlerts(nextSweeps, MAX_SWEEP_ALERT_COUNT);

  // Once next sweeps alone fill the plan, nothing after the last refresh alert's
  // sweep can enter it, so most locations of a long list need no further search.
  const searchEndMs =
    selectRefreshAlerts(nextSweeps, nextAlerts)[MAX_REFRESH_ALERT_COUNT - 1]
      ?.sweep.startMs ?? Infinity;
  const laterSweeps = nextSweeps
    .filter(({ startMs }) => startMs < searchEndMs)
    .flatMap(sweep =>
      createSweeps(sweep.location, listLaterStarts(sweep, nowMs + WINDOW_MS))
    );
  const laterAlerts = selectNearestAlerts(
    laterSweeps.filter(({ startMs }) => startMs <= nowMs + WINDOW_MS),
    MAX_SWEEP_ALERT_COUNT - nextAlerts.length
  );

  const sweepAlerts = [...nextAlerts, ...laterAlerts];
  const refreshAlerts = selectRefreshAlerts(
    [...nextSweeps, ...laterSweeps],
    sweepAlerts
  );
  const alerts = [
    ...sweepAlerts.map(candidate => createAlert('sweep', candidate)),
    ...refreshAlerts.map(candidate => createAlert('refresh', candidate)),
  ].sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
  const expiryMs = Math.min(
    ...alerts.map(({ fireAt }) => Date.parse(fireAt)),
    ...nextSweeps.map(({ startMs }) => startMs)
  );
  return { alerts, expiryMs };
}

/** Returns the rest of the window's starts, then enough for every refresh alert. */
function listLaterStarts(
  { location, startMs }: Sweep,
  windowEndMs: number
): number[] {
  return [
    ...listStartsBetween(location, startMs, windowEndMs),
    ...listStartsAfter(
      location,
      Math.max(startMs, windowEndMs),
      MAX_REFRESH_ALERT_COUNT
    ),
  ];
}

function selectNearestAlerts(sweeps: Sweep[], maxCount: number): Candidate[] {
  return sweeps
    .flatMap(listCandidates)
    .sort(
      (a, b) => a.time.fireMs - b.time.fireMs || compareSweeps(a.sweep, b.sweep)
    )
    .slice(0, maxCount);
}

/** Returns the first alert of the first sweeps that have none in `sweepAlerts`. */
function selectRefreshAlerts(
  sweeps: Sweep[],
  sweepAlerts: Candidate[]
): Candidate[] {
  const coveredSweeps = new Set(sweepAlerts.map(({ sweep }) => sweep));
  return sweeps
    .filter(sweep => !coveredSweeps.has(sweep) && sweep.alertTimes.length > 0)
    .sort(compareSweeps)
    .slice(0, MAX_REFRESH_ALERT_COUNT)
    .flatMap(sweep => listCandidates(sweep).slice(0, 1));
}

function listCandidates(sweep: Sweep): Candidate[] {
  return sweep.alertTimes.map(time => ({ sweep, time }));
}

/** Breaks ties by id, so the plan does not depend on the order of locations. */
function compareSweeps(a: Sweep, b: Sweep): number {
  return a.startMs - b.startMs || (a.location.id < b.location.id ? -1 : 1);
}

function createAlert(
  kind: AlertKind,
  { sweep, time }: Candidate
): PlannedAlert {
  return {
    id: createAlertId(sweep.location.id, sweep.startMs, time.fireMs),
    kind,
    reason: time.reason,
    locationId: sweep.location.id,
    occurrenceStart: new Date(sweep.startMs).toISOString(),
    fireAt: new Date(time.fireMs).toISOString(),
  };
}
