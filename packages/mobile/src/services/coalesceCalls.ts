import pLimit from 'p-limit';

/**
 * Wraps `task` so that it runs one at a time. Calls made during a run share one
 * further run, so each caller awaits a run that starts after its call.
 */
export function coalesceCalls<Result>(
  task: () => Promise<Result>
): () => Promise<Result> {
  const runSerially = pLimit(1);
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= runSerially(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
