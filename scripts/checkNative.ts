import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { z } from 'zod';
import { findUnreviewedPermissions } from './native/androidPermissions';
import { findUnexpectedVariables } from './native/envVariables';

const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const CODEGEN_DIRECTORY = 'dist/codegen';
const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const librarySchema = z.object({
  name: z.string(),
  platforms: z.object({
    android: z.object({ sourceDir: z.string() }).nullish(),
    ios: z.object({ podspecPath: z.string() }).nullish(),
  }),
});
type Library = z.infer<typeof librarySchema>;

function runNodeScript(scriptArguments: string[]): string {
  return execFileSync(process.execPath, scriptArguments, { encoding: 'utf8' });
}

function listLinkedLibraries(): Library[] {
  const configSchema = z.object({ dependencies: z.record(z.string(), librarySchema) });
  const config = configSchema.parse(JSON.parse(runNodeScript([REACT_NATIVE_CLI, 'config'])));
  return Object.values(config.dependencies);
}

function readAndroidManifests({ platforms }: Library): string[] {
  if (!platforms.android) return [];
  const mainDirectory = `${platforms.android.sourceDir}/src/main`;
  return readdirSync(mainDirectory)
    .filter((fileName) => fileName.startsWith('AndroidManifest'))
    .map((fileName) => readFileSync(`${mainDirectory}/${fileName}`, 'utf8'));
}

/** Returns the number of generated files. Codegen exits with a non-zero status for an invalid spec. */
function runCodegen(): number {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runNodeScript([
    CODEGEN_SCRIPT,
    '--path',
    '.',
    '--targetPlatform',
    'all',
    '--outputPath',
    CODEGEN_DIRECTORY,
  ]);
  const entries = readdirSync(CODEGEN_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

function assertEmpty(description: string, names: string[]): void {
  if (names.length > 0) throw new Error(`${description}: ${names.join(', ')}.`);
}

const libraries = listLinkedLibraries();
assertEmpty(
  'Libraries that are not linked on both platforms',
  libraries.filter(({ platforms }) => !platforms.android || !platforms.ios).map(({ name }) => name),
);
assertEmpty(
  `Library permissions that ${APP_MANIFEST_PATH} neither declares nor removes`,
  findUnreviewedPermissions(readFileSync(APP_MANIFEST_PATH, 'utf8'), libraries.flatMap(readAndroidManifests)),
);
assertEmpty(
  'Variables in .env that would be compiled into the app',
  existsSync('.env') ? findUnexpectedVariables(readFileSync('.env', 'utf8')) : [],
);
console.log(JSON.stringify({ linkedLibraryCount: libraries.length, codegenFileCount: runCodegen() }));
