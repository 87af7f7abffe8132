import { listStartsAfter } from '../../domain/alerts/alertOccurrences';
import type { AlertSettings } from '../../domain/alerts/alertSettings';
import {
  FALLBACK_LEAD_MS,
  getAlertTimes,
} from '../../domain/alerts/alertTimes';
import type { ScheduledAlert } from '../../domain/alerts/scheduledAlert';
import type { LocationStatus } from '../../domain/schedule/status';
import {
  type AlertState,
  getCurrentAlerts,
  type Reconciliation,
} from './alertState';

export type MissingAlertCause =
  | 'permissionUndetermined'
  | 'permissionDenied'
  | 'channelBlocked'
  | 'muted'
  | 'quietHours'
  | 'tooLate'
  | 'alertLimit'
  | 'schedulingError';

export type AlertCoverage =
  /** `alerts` are the future ones that the OS accepted, earliest first. */
  | { kind: 'scheduled'; alerts: ScheduledAlert[] }
  /** `alert` was the sweep's last; no other will fire. */
  | { kind: 'delivered'; alert: ScheduledAlert }
  /** A reconcile or the permission prompt has not finished. */
  | { kind: 'pending' }
  /** Not parked, moved, sweeping now or no upcoming sweep. */
  | { kind: 'notNeeded' }
  | { kind: 'missing'; cause: MissingAlertCause; occurrenceStart: string };

interface AlertCoverageInput {
  locationStatus: LocationStatus;
  alertState: AlertState;
  /** The store's list, which is sorted by `fireAt`. */
  scheduledAlerts: ScheduledAlert[];
  /** The store's object, which is compared by identity. */
  settings: AlertSettings;
  now: Date;
}

/** Returns the alerts before a location's next sweep, or why none will fire. */
export function getAlertCoverage(input: AlertCoverageInput): AlertCoverage {
  const { location, status, occurrence } = input.locationStatus;
  if (!occurrence || !location.parkedHere) {
    return { kind: 'notNeeded' };
  }
  if (status === 'clear' || status === 'soon') {
    return getSweepCoverage(input, occurrence.start);
  }
  // The sweep on screen needs no alert, but the one after it may lack one.
  const [startMs] = listStartsAfter(location, input.now.getTime(), 1);
  const laterCoverage =
    startMs === undefined
      ? null
      : getSweepCoverage(input, new Date(startMs).toISOString());
  return laterCoverage?.kind === 'missing'
    ? laterCoverage
    : { kind: 'notNeeded' };
}

function getSweepCoverage(
  input: AlertCoverageInput,
  occurrenceStart: string
): AlertCoverage {
  const cause = findBlockingCause(input);
  if (cause === null) {
    return getScheduledCoverage(input, occurrenceStart);
  }
  const isPromptOpen =
    cause === 'permissionUndetermined' &&
    input.alertState.isRequestingPermission;
  return isPromptOpen
    ? { kind: 'pending' }
    : { kind: 'missing', cause, occurrenceStart };
}

function findBlockingCause({
  locationStatus: { location },
  alertState: { authorization },
}: AlertCoverageInput): MissingAlertCause | null {
  if (location.muted) {
    return 'muted';
  }
  if (authorization?.permission === 'undetermined') {
    return 'permissionUndetermined';
  }
  if (authorization?.permission === 'denied') {
    return 'permissionDenied';
  }
  return authorization?.isChannelBlocked ? 'channelBlocked' : null;
}

function getScheduledCoverage(
  input: AlertCoverageInput,
  occurrenceStart: string
): AlertCoverage {
  const { location } = input.locationStatus;
  const { lastReconciliation } = input.alertState;
  // A screen's `now` can predate the reconcile that caused it to render.
  const nowMs = Math.max(
    input.now.getTime(),
    lastReconciliation?.plannedAtMs ?? 0
  );
  const alerts = getCurrentAlerts(
    input.alertState,
    input.scheduledAlerts
  ).filter(
    alert =>
      alert.locationId === location.id &&
      alert.occurrenceStart === occurrenceStart
  );

  const futureAlerts = alerts.filter(
    ({ status, fireAt }) => status === 'scheduled' && Date.parse(fireAt) > nowMs
  );
  if (futureAlerts.length > 0) {
    return { kind: 'scheduled', alerts: futureAlerts };
  }
  if (!lastReconciliation || !isCurrent(lastReconciliation, input)) {
    return { kind: 'pending' };
  }

  const startMs = Date.parse(occurrenceStart);
  const times = getAlertTimes(
    startMs,
    location.timezone,
    input.settings,
    nowMs
  );
  if (times.length > 0) {
    const hasFailed = lastReconciliation.failedLocationIds.has(location.id);
    const cause = hasFailed ? 'schedulingError' : 'alertLimit';
    return { kind: 'missing', cause, occurrenceStart };
  }
  const alert = alerts.filter(({ status }) => status === 'delivered').at(-1);
  // An alert from before the driver last parked does not cover this stay.
  if (alert && alert.fireAt >= location.updatedAt) {
    return { kind: 'delivered', alert };
  }
  const cause = startMs - nowMs <= FALLBACK_LEAD_MS ? 'tooLate' : 'quietHours';
  return { kind: 'missing', cause, occurrenceStart };
}

function isCurrent(
  reconciliation: Reconciliation,
  { locationStatus: { location }, settings, now }: AlertCoverageInput
): boolean {
  const reconciledLocation = reconciliation.records.get(location.id)?.location;
  return (
    reconciledLocation?.updatedAt === location.updatedAt &&
    reconciliation.settings === settings &&
    now.getTime() < reconciliation.expiryMs
  );
}
