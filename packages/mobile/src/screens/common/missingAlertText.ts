import type { MissingAlertCause } from '../../services/alerts/alertCoverage';

export const MISSING_ALERT_TITLES: Record<MissingAlertCause, string> = {
  permissionUndetermined: 'Notifications aren’t on yet',
  permissionDenied: 'Notifications are off',
  channelBlocked: 'Sweep alerts are blocked',
  muted: 'This spot is muted',
  quietHours: 'Quiet hours block this alert',
  tooLate: 'The sweep is about to start',
  alertLimit: 'Too many spots have alerts on',
  schedulingError: 'The alert couldn’t be set',
};

/** Returns one line for a layout too small for the banner. */
export function describeMissingAlert(cause: MissingAlertCause): string {
  return `No alert: ${MISSING_ALERT_TITLES[cause].toLowerCase()}`;
}
