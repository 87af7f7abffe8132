import { useAdapters } from '../context/DependencyContext';
import { MINUTE_MS } from '../domain/time';
import { useRenderAt } from './useRenderAt';

export function useRenderEachMinute(): void {
  const nowMs = useAdapters().clock.getNow().getTime();
  useRenderAt(nowMs - (nowMs % MINUTE_MS) + MINUTE_MS);
}
