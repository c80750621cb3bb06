import { PublicDataError } from '../../utils/errors';

export function parseJsonBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw new PublicDataError('malformed', `Response body of ${body.length} characters is not valid JSON.`);
  }
}
