import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { z } from 'zod';
import { findToolingSources } from './native/bundleSources';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function buildBundle(platform: string, directory: string): void {
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': `${directory}/index.js`,
    '--sourcemap-output': `${directory}/index.js.map`,
    '--assets-dest': directory,
  };
  const cliArguments = [REACT_NATIVE_CLI, 'bundle', ...Object.entries(options).flat()];
  execFileSync(process.execPath, cliArguments, { stdio: 'inherit' });
}

function assertNoToolingSources(sourceMapPath: string): void {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const toolingSources = findToolingSources(sources, process.cwd());
  if (toolingSources.length > 0) {
    throw new Error(`${sourceMapPath} lists modules that must not ship: ${toolingSources.join(', ')}.`);
  }
}

/** Each Metro process empties NativeWind's output file at start, so a concurrent one yields an unstyled bundle. */
function assertHasStyles(bundlePath: string): void {
  if (!readFileSync(bundlePath, 'utf8').includes('"flex-1":{')) {
    throw new Error(`${bundlePath} contains no NativeWind styles. Stop other Metro processes and retry.`);
  }
}

function compileBytecode(bundlePath: string, outputPath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermes-compiler has no binary for platform=${process.platform}.`);
  const hermescArguments = ['-w', '-O', '-emit-binary', '-out', outputPath, bundlePath];
  execFileSync(`node_modules/hermes-compiler/hermesc/${hermescPath}`, hermescArguments, { stdio: 'inherit' });
}

function buildPlatform(platform: string): { bundleBytes: number; bytecodeBytes: number } {
  const directory = `${OUTPUT_DIRECTORY}/${platform}`;
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  buildBundle(platform, directory);
  assertNoToolingSources(`${directory}/index.js.map`);
  assertHasStyles(`${directory}/index.js`);
  compileBytecode(`${directory}/index.js`, `${directory}/index.hbc`);
  return {
    bundleBytes: statSync(`${directory}/index.js`).size,
    bytecodeBytes: statSync(`${directory}/index.hbc`).size,
  };
}

const sizesByPlatform = Object.fromEntries(PLATFORMS.map((platform) => [platform, buildPlatform(platform)]));
console.log(JSON.stringify(sizesByPlatform));
