import type { AlertSettings } from '../../domain/alerts/alertSettings';
import {
  FALLBACK_LEAD_MS,
  getAlertTimes,
} from '../../domain/alerts/alertTimes';
import type { ScheduledAlert } from '../../domain/alerts/scheduledAlert';
import type { LocationStatus } from '../../domain/schedule/status';
import type { AlertState, Reconciliation } from './alertState';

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
  | { kind: 'missing'; cause: MissingAlertCause };

export interface AlertCoverageInput {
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
  if (
    !occurrence ||
    !location.parkedHere ||
    status === 'moved' ||
    status === 'sweeping'
  ) {
    return { kind: 'notNeeded' };
  }
  if (location.muted) {
    return { kind: 'missing', cause: 'muted' };
  }
  return (
    findUnauthorizedCoverage(input.alertState) ??
    getSweepCoverage(input, occurrence.start)
  );
}

function findUnauthorizedCoverage({
  authorization,
  isRequestingPermission,
}: AlertState): AlertCoverage | null {
  if (authorization?.permission === 'undetermined') {
    return isRequestingPermission
      ? { kind: 'pending' }
      : { kind: 'missing', cause: 'permissionUndetermined' };
  }
  if (authorization?.permission === 'denied') {
    return { kind: 'missing', cause: 'permissionDenied' };
  }
  return authorization?.isChannelBlocked
    ? { kind: 'missing', cause: 'channelBlocked' }
    : null;
}

function getSweepCoverage(
  input: AlertCoverageInput,
  occurrenceStart: string
): AlertCoverage {
  const { location } = input.locationStatus;
  const { lastReconciliation, unsavedAlerts } = input.alertState;
  // A screen's `now` can predate the reconcile that caused it to render.
  const nowMs = Math.max(
    input.now.getTime(),
    lastReconciliation?.plannedAtMs ?? 0
  );
  const alerts = (unsavedAlerts ?? input.scheduledAlerts).filter(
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
    return { kind: 'missing', cause };
  }
  const alert = alerts.filter(({ status }) => status === 'delivered').at(-1);
  if (alert) {
    return { kind: 'delivered', alert };
  }
  const cause = startMs - nowMs <= FALLBACK_LEAD_MS ? 'tooLate' : 'quietHours';
  return { kind: 'missing', cause };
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
