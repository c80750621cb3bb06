import { parseEnv } from 'node:util';

const EMBEDDED_VARIABLE = 'MLIT_API_KEY';

/** react-native-config compiles every variable of `.env` into the app, whether or not the app reads it. */
export function findUnexpectedVariables(envText: string): string[] {
  return Object.keys(parseEnv(envText)).filter((name) => name !== EMBEDDED_VARIABLE);
}
