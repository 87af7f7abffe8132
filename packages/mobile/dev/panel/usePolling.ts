import { useEffect, useReducer } from 'react';

/** Renders the caller twice a second, because the fakes emit no change events. */
export function usePolling(): void {
  const [, requestRender] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(requestRender, 500);
    return () => clearInterval(interval);
  }, []);
}
