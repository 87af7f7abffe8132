import type { ScheduledAlert } from '../../domain/alerts/scheduledAlert';
import { formatList } from '../../domain/format/formatList';
import {
  formatClockTime,
  formatDayAndTime,
  formatDayPhrase,
  formatInZone,
  type TimeContext,
} from '../../domain/format/formatTime';
import { getSweepingEnd } from '../../domain/schedule/adjacentSweeps';
import type { LocationStatus } from '../../domain/schedule/status';
import type { AlertCoverage } from '../../services/alerts/alertCoverage';

interface StatusText {
  headline: string;
  detail: string;
}

export function describeStatus(
  { location, status, occurrence }: LocationStatus,
  coverage: AlertCoverage,
  context: TimeContext
): StatusText {
  if (!occurrence) {
    return {
      headline: 'No upcoming sweeps',
      detail: 'Check the sign for a new schedule',
    };
  }
  const sweepingEnd = getSweepingEnd(location, occurrence);
  const endTime = formatClockTime(sweepingEnd, context);
  switch (status) {
    case 'moved':
      return {
        headline: 'You’re all set',
        detail: `Park here again ${formatDayPhrase(sweepingEnd, context)} after ${endTime}`,
      };
    case 'sweeping':
      return {
        headline: location.parkedHere
          ? 'Move your car now'
          : 'Don’t park here now',
        detail: `Sweeping until ${endTime}`,
      };
    default:
      return {
        headline: formatDayAndTime(occurrence.start, context),
        detail: describeCoverage(coverage, status === 'soon', context),
      };
  }
}

function describeCoverage(
  coverage: AlertCoverage,
  isSoon: boolean,
  context: TimeContext
): string {
  switch (coverage.kind) {
    case 'scheduled':
      return describeAlerts(coverage.alerts, isSoon, context);
    case 'delivered':
      return `Last alert sent at ${formatClockTime(coverage.alert.fireAt, context)}`;
    case 'pending':
      return 'Setting alerts…';
    case 'missing':
      return 'No alert before this sweep';
    case 'notNeeded':
      return 'Not parked, so no alerts';
  }
}

/** Within 24 hours a clock time is unambiguous; beyond that it needs its weekday. */
function describeAlerts(
  alerts: ScheduledAlert[],
  isSoon: boolean,
  context: TimeContext
): string {
  const times = alerts.map(({ fireAt }) => {
    const time = formatClockTime(fireAt, context);
    return isSoon
      ? time
      : `${time}\u00a0${formatInZone(fireAt, context.timezone, 'ddd')}`;
  });
  return `${alerts.length > 1 ? 'Alerts' : 'Alert'} at ${formatList(times, 'and')}`;
}
