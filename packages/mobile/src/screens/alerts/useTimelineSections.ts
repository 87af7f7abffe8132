import moment from 'moment-timezone';
import { useStore } from 'zustand';
import { useServices } from '../../context/DependencyContext';
import type { ScheduledAlert } from '../../domain/alerts/scheduledAlert';
import {
  countDaysUntil,
  formatDate,
  type TimeContext,
} from '../../domain/format/formatTime';
import { useRenderAt } from '../../hooks/useRenderAt';
import { useStoreState } from '../../hooks/useStoreState';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getCurrentAlerts } from '../../services/alerts/alertState';

interface TimelineSection {
  title: string;
  data: ScheduledAlert[];
}

const DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Groups alerts by the device's days: upcoming ones first, then the latest delivered. */
export function useTimelineSections(): TimelineSection[] {
  const storedAlerts = useStoreState(state => state.scheduledAlerts);
  const alertState = useStore(useServices().alerts.state);
  const context = useTimeContext();
  useRenderAt(
    moment
      .tz(context.now, context.timezone)
      .add(1, 'day')
      .startOf('day')
      .valueOf()
  );

  const alerts = getCurrentAlerts(alertState, storedAlerts).filter(
    ({ kind }) => kind === 'sweep'
  );
  const sections: TimelineSection[] = [];
  for (const alert of [
    ...alerts.filter(({ status }) => status === 'scheduled'),
    ...alerts.filter(({ status }) => status === 'delivered').reverse(),
  ]) {
    const title = getSectionTitle(alert, context);
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) {
      lastSection.data.push(alert);
    } else {
      sections.push({ title, data: [alert] });
    }
  }
  return sections;
}

function getSectionTitle(
  { fireAt, status }: ScheduledAlert,
  context: TimeContext
): string {
  const day =
    DAY_NAMES.get(countDaysUntil(fireAt, context)) ??
    formatDate(fireAt, context);
  return status === 'delivered' ? `Delivered · ${day}` : day;
}
