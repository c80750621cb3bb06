import { execFile, execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { z } from 'zod';
import type { Task } from './tasks';

const OUTPUT_DIRECTORY = '.cache/hermes';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/bundle.js`;
const VM_PATH = 'node_modules/hermes-engine-cli/linux64-bin/hermes';
const PEAK_RSS_PATTERN = /"Peak RSS": (\d+)/;
const BYTES_PER_MB = 1_000_000;

const execFileAsync = promisify(execFile);

const reportSchema = z.object({ timings: z.record(z.string(), z.number()), checksum: z.number() });

export interface VmRun {
  figures: Record<string, number>;
  checksum: number;
}

export function buildBundle(): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const options = {
    '--config': 'scripts/hermes/metro.config.js',
    '--entry-file': 'scripts/hermes/entry.ts',
    '--platform': 'android',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': BUNDLE_PATH,
    '--assets-dest': OUTPUT_DIRECTORY,
  };
  const cliArguments = ['node_modules/react-native/cli.js', 'bundle', ...Object.entries(options).flat()];
  execFileSync(process.execPath, cliArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
}

/** The VM reads no files and takes no arguments, so each task is a program of its own. Resolves with its path. */
export async function compileTask(taskName: string, task: Task): Promise<string> {
  const sourcePath = `${OUTPUT_DIRECTORY}/${taskName}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${taskName}.hbc`;
  const sources = [
    readFileSync('scripts/hermes/polyfills.js', 'utf8'),
    `var task = ${JSON.stringify(task)};`,
    readFileSync(BUNDLE_PATH, 'utf8'),
  ];
  writeFileSync(sourcePath, sources.join('\n'));
  await execFileAsync(VM_PATH, ['-w', '-O', '-emit-binary', '-out', bytecodePath, sourcePath]);
  return bytecodePath;
}

export async function runBytecode(bytecodePath: string): Promise<VmRun> {
  // A process inherits its parent's peak RSS. The second command makes the shell fork, so the parent is small.
  const { stdout, stderr } = await execFileAsync('sh', [
    '-c',
    `${VM_PATH} -gc-print-stats ${bytecodePath}; exit`,
  ]);
  const report = reportSchema.safeParse(JSON.parse(stdout)).data;
  if (!report) throw new Error(`${bytecodePath} failed: ${stdout}`);
  const peakMemoryMb = Math.round(Number(PEAK_RSS_PATTERN.exec(stderr)?.[1]) / BYTES_PER_MB);
  return { figures: { ...report.timings, peakMemoryMb }, checksum: report.checksum };
}
