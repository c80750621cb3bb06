import axios from 'axios';
import type { AxiosAdapter, AxiosResponse } from 'axios';
import { MAX_MINISTRY_BODY_LENGTH } from '../../config/limits';
import { PublicDataError } from '../../utils/errors';
import { getFinalUrl } from '../finalUrl';
import { API_KEY_HEADER, ENDPOINTS } from './endpoints';
import type { EndpointName } from './endpoints';

export interface TransportOptions {
  /** Replaces the platform's HTTP transport. */
  adapter?: AxiosAdapter;
  baseUrl: string;
  timeoutMs: number;
}

export interface MinistryRequest {
  apiKey: string;
  endpoint: EndpointName;
  params: Record<string, string | number>;
}

export interface MinistryResponse {
  status: number;
  body: string;
  /** The `Retry-After` header. */
  retryAfter: string | null;
}

const HEADER_VALUE_PATTERN = /^[!-~]+$/;

function convertTransportError(error: unknown, endpoint: EndpointName, timeoutMs: number): PublicDataError {
  if (axios.isCancel(error)) {
    return new PublicDataError('timeout', `The ${endpoint} request exceeded its timeout of ${timeoutMs} ms.`);
  }
  if (axios.isAxiosError(error) && error.response) {
    return new PublicDataError('malformed', `The ${endpoint} response ended before its body was complete.`);
  }
  return new PublicDataError('unreachable', `The ${endpoint} request received no response.`);
}

/** React Native follows redirects whatever `maxRedirects` says, so the final URL is checked as well. */
function wasRedirectedAway(response: AxiosResponse, baseUrl: string): boolean {
  const finalUrl = getFinalUrl(response);
  return finalUrl !== null && !finalUrl.startsWith(`${baseUrl}/`);
}

function readResponse(
  response: AxiosResponse<unknown>,
  endpoint: EndpointName,
  baseUrl: string,
): MinistryResponse {
  if (wasRedirectedAway(response, baseUrl)) {
    throw new PublicDataError('refused', `The ${endpoint} request was redirected away from ${baseUrl}.`);
  }
  const body = typeof response.data === 'string' ? response.data : '';
  if (body.length > MAX_MINISTRY_BODY_LENGTH) {
    const message = `The ${endpoint} body has ${body.length} characters; the limit is ${MAX_MINISTRY_BODY_LENGTH}.`;
    throw new PublicDataError('tooLarge', message);
  }
  const retryAfter: unknown = response.headers['retry-after'];
  return { status: response.status, body, retryAfter: typeof retryAfter === 'string' ? retryAfter : null };
}

/** Sends one request and resolves for any HTTP status. */
export async function sendRequest(
  { apiKey, endpoint, params }: MinistryRequest,
  { adapter, baseUrl, timeoutMs }: TransportOptions,
): Promise<MinistryResponse> {
  if (!HEADER_VALUE_PATTERN.test(apiKey)) {
    throw new PublicDataError(
      'keyRejected',
      'apiKey is empty or contains a character outside printable ASCII.',
    );
  }
  // axios's `timeout` is an idle timeout on iOS, which a slowly arriving body never reaches.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const response = await axios
    .get<unknown>(`${baseUrl}/${ENDPOINTS[endpoint]}`, {
      adapter,
      params,
      headers: { [API_KEY_HEADER]: apiKey, 'Cache-Control': 'no-store' },
      maxRedirects: 0,
      responseType: 'text',
      signal: controller.signal,
      validateStatus: null,
      withCredentials: false,
    })
    .catch((error: unknown) => {
      throw convertTransportError(error, endpoint, timeoutMs);
    })
    .finally(() => clearTimeout(timer));
  return readResponse(response, endpoint, baseUrl);
}
