export interface SerialRunner {
  /** Resolves after a run that started after this call. Calls during a run share the next one. */
  requestRun: () => Promise<void>;
  /** Waits for the run in progress, and starts no more. */
  stop: () => Promise<void>;
}

/** Runs `execute` on request, never twice at once. */
export function createSerialRunner(
  execute: () => Promise<void>,
  onError: (error: unknown) => void,
): SerialRunner {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;
  return {
    requestRun(): Promise<void> {
      if (isRunQueued) return lastRun;
      isRunQueued = true;
      lastRun = lastRun.then(async () => {
        isRunQueued = false;
        if (!isStopped) await execute().catch(onError);
      });
      return lastRun;
    },
    stop(): Promise<void> {
      isStopped = true;
      return lastRun;
    },
  };
}
