import type { AlertAuthorization } from '../../adapters/AlertScheduler';
import type { AlertSettings } from '../../domain/alerts/alertSettings';
import type { ScheduledAlert } from '../../domain/alerts/scheduledAlert';
import type { LocationRecord } from '../../domain/sync/locationRecord';

/** The inputs and the outcome of one reconcile. */
export interface Reconciliation {
  records: ReadonlyMap<string, LocationRecord>;
  settings: AlertSettings;
  plannedAtMs: number;
  /** When the next reconcile is due if no input changes. */
  expiryMs: number;
  /** The locations with an alert that the OS did not accept. */
  failedLocationIds: ReadonlySet<string>;
}

export interface AlertState {
  /** Null until it is first read from the OS. */
  authorization: AlertAuthorization | null;
  isRequestingPermission: boolean;
  /** The location of a tapped notification, until its screen has opened. */
  pressedLocationId: string | null;
  lastReconciliation: Reconciliation | null;
  /** Supersedes the store's `scheduledAlerts` while writing them fails. */
  unsavedAlerts: ScheduledAlert[] | null;
}

export const INITIAL_ALERT_STATE: AlertState = {
  authorization: null,
  isRequestingPermission: false,
  pressedLocationId: null,
  lastReconciliation: null,
  unsavedAlerts: null,
};

export function getCurrentAlerts(
  { unsavedAlerts }: AlertState,
  storedAlerts: ScheduledAlert[]
): ScheduledAlert[] {
  return unsavedAlerts ?? storedAlerts;
}
