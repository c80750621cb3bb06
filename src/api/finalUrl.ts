import type { AxiosResponse } from 'axios';
import { z } from 'zod';

const xhrSchema = z.object({ responseURL: z.string().min(1) });

/** The URL after redirects, which React Native always follows. `null` if the transport reports none. */
export function getFinalUrl(response: AxiosResponse): string | null {
  return xhrSchema.safeParse(response.request).data?.responseURL ?? null;
}
