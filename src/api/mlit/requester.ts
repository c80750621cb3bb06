import { delay } from 'es-toolkit';
import { PublicDataError } from '../../utils/errors';
import { createRequestQueue } from './requestQueue';
import type { RequestPriority } from './requestQueue';
import { sendRequest } from './sendRequest';
import type { MinistryRequest, MinistryResponse, TransportOptions } from './sendRequest';

const MAX_RETRY_COUNT = 2;
/** A longer `Retry-After` fails the requests until it has passed, so that nothing stays pending for minutes. */
const MAX_RETRY_WAIT_MS = 30_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

export interface RequesterOptions extends TransportOptions {
  requestIntervalMs: number;
  /** The delay before the first retry. It doubles for the second. */
  retryDelayMs: number;
}

type Requester = (request: MinistryRequest, priority?: RequestPriority) => Promise<MinistryResponse>;

/** The ministry's gateway answers 403 to an exhausted quota. */
function isThrottled(status: number): boolean {
  return status === 429 || status === 403;
}

function isRetryable(status: number): boolean {
  return isThrottled(status) || status >= 500;
}

/** `Retry-After` is a number of seconds or an HTTP date. */
export function parseRetryAfterMs(header: string | null, nowMs: number): number {
  if (header === null) return 0;
  const durationMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - nowMs;
  return durationMs > 0 ? Math.min(durationMs, MAX_RETRY_AFTER_MS) : 0;
}

/** Sends every request, retries included, through one paced queue. */
export function createRequester(options: RequesterOptions): Requester {
  const queue = createRequestQueue(options.requestIntervalMs);
  let blockedUntilMs = 0;

  function sendUnlessBlocked(request: MinistryRequest): Promise<MinistryResponse> {
    const remainingMs = blockedUntilMs - Date.now();
    if (remainingMs <= 0) return sendRequest(request, options);
    return Promise.reject(new PublicDataError('refused', `Retry-After has ${remainingMs} ms remaining.`));
  }

  return async (request, priority = 'normal') => {
    for (let retryCount = 0; ; retryCount++) {
      const response = await queue.schedule(() => sendUnlessBlocked(request), priority);
      if (!isRetryable(response.status)) return response;

      const retryAfterMs = parseRetryAfterMs(response.retryAfter, Date.now());
      if (retryAfterMs > MAX_RETRY_WAIT_MS) {
        blockedUntilMs = Date.now() + retryAfterMs;
        return response;
      }
      const waitMs = Math.max(retryAfterMs, options.retryDelayMs * 2 ** retryCount);
      // The limit applies to the key, so the other requests wait too.
      if (isThrottled(response.status)) queue.pause(waitMs);
      if (retryCount === MAX_RETRY_COUNT) return response;
      await delay(waitMs);
    }
  };
}
