import { delay } from 'es-toolkit';
import PQueue from 'p-queue';

/** Bounds memory: each response in flight can be several megabytes. */
const MAX_CONCURRENT_REQUESTS = 3;
const PRIORITIES = { low: 0, normal: 1, pause: 2 };

export type RequestPriority = 'low' | 'normal';

interface RequestQueue {
  schedule: <Result>(sendRequest: () => Promise<Result>, priority: RequestPriority) => Promise<Result>;
  /** Starts no request for `durationMs`. */
  pause: (durationMs: number) => void;
}

/**
 * Starts requests at least `intervalMs` apart. p-queue's own `interval` is not used: it counts fixed windows,
 * which lets two requests start together, and it stalls when the clock is set back.
 */
export function createRequestQueue(intervalMs: number): RequestQueue {
  const concurrencyQueue = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });
  const startQueue = new PQueue({ concurrency: 1 });

  function waitForStart(priority: number): Promise<void> {
    return new Promise((resolve) => {
      const holdInterval = (): Promise<void> => {
        resolve();
        return delay(intervalMs);
      };
      void startQueue.add(holdInterval, { priority });
    });
  }

  return {
    schedule(sendRequest, priorityName) {
      const priority = PRIORITIES[priorityName];
      // `throwOnTimeout` selects the overload whose result excludes `void`.
      return concurrencyQueue.add(() => waitForStart(priority).then(sendRequest), {
        priority,
        throwOnTimeout: true,
      });
    },
    pause(durationMs) {
      // The delay starts now, so that the pauses of several throttled requests overlap and do not add up.
      const resumption = delay(durationMs);
      void startQueue.add(() => resumption, { priority: PRIORITIES.pause });
    },
  };
}
