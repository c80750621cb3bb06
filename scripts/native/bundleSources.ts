import { relative, resolve } from 'node:path';

const TOOLING_PATH_PATTERN =
  /^(dev|test|scripts)\/|^src\/.*\.test\.tsx?$|^node_modules\/(react-dom|react-native-web)\//;

/** Returns the project-relative paths of the `sources` that belong to the preview, the tests or the scripts. */
export function findToolingSources(sources: string[], projectRoot: string): string[] {
  return sources
    .map((source) => relative(projectRoot, resolve(projectRoot, source)).replaceAll('\\', '/'))
    .filter((path) => TOOLING_PATH_PATTERN.test(path));
}
