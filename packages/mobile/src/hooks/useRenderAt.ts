import { useEffect, useReducer } from 'react';
import { useAdapters } from '../context/DependencyContext';
import { useIsForeground } from './useIsForeground';

/**
 * Renders the calling component again at `instantMs` (never, if it is Infinity)
 * and on each return to the foreground. No timer runs in the background.
 */
export function useRenderAt(instantMs: number): void {
  const { clock } = useAdapters();
  const isForeground = useIsForeground();
  const [renderCount, requestRender] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (isForeground && Number.isFinite(instantMs)) {
      const delayMs = instantMs - clock.getNow().getTime();
      return clock.setTimeout(requestRender, delayMs);
    }
    // `renderCount` restarts a timer that fired slightly before `instantMs`.
  }, [clock, instantMs, isForeground, renderCount]);
}
