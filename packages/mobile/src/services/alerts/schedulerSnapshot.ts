/** What the OS reports at the start of a reconcile. */
export interface SchedulerSnapshot {
  now: Date;
  isPermissionGranted: boolean;
  /** Permission is granted and the channel in use is not blocked. */
  canDisplay: boolean;
  pendingIds: ReadonlySet<string>;
  /** The notifications whose delivery an event has confirmed. */
  confirmedIds: ReadonlySet<string>;
}
