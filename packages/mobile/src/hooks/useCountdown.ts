import { useAdapters } from '../context/DependencyContext';
import { getTickDelayMs } from '../domain/format/formatCountdown';
import type { Occurrence } from '../domain/schedule/occurrences';
import { useRenderAt } from './useRenderAt';

interface Countdown {
  hasStarted: boolean;
  /** Until the occurrence starts or, once it has started, until it ends. */
  remainingMs: number;
}

/** Renders the caller on each tick, so call it in a leaf component. */
export function useCountdown({ start, end }: Occurrence): Countdown {
  const nowMs = useAdapters().clock.getNow().getTime();
  const hasStarted = nowMs >= Date.parse(start);
  const remainingMs = Math.max(0, Date.parse(hasStarted ? end : start) - nowMs);
  useRenderAt(nowMs + getTickDelayMs(remainingMs));
  return { hasStarted, remainingMs };
}
