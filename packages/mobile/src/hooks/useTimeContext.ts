import { useAdapters } from '../context/DependencyContext';
import type { TimeContext } from '../domain/format/formatTime';

/** Returns the context for formatting times in `timezone`, or the device's zone. */
export function useTimeContext(timezone?: string): TimeContext {
  const { clock } = useAdapters();
  const deviceTimezone = clock.getTimezone();
  return {
    now: clock.getNow(),
    timezone: timezone ?? deviceTimezone,
    deviceTimezone,
  };
}
