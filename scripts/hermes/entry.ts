// Runs one task on the Hermes VM and prints a JSON line. The VM's only clock is Date.now().
import { calculateChecksum } from './checksum';
import { prepareTask, type Task } from './tasks';

/** Defined by the file that is compiled in front of the bundle. */
declare const task: Task;
declare function print(line: string): void;

async function measureTask(): Promise<void> {
  const runTask = await prepareTask(task);
  const timings = { totalMs: 0, longestSliceMs: 0, jsonParseMs: 0, longestJsonParseMs: 0 };
  const startMs = Date.now();
  let sliceStartMs = startMs;

  function endSlice(): void {
    timings.longestSliceMs = Math.max(timings.longestSliceMs, Date.now() - sliceStartMs);
    sliceStartMs = Date.now();
  }

  // Only a timer ends a slice. Promise callbacks are microtasks on the phone, so no touch is handled between them.
  const { setTimeout } = globalThis;
  Object.assign(globalThis, {
    setTimeout: (callback: () => void) =>
      setTimeout(() => {
        endSlice();
        callback();
      }, 0),
  });

  const { parse } = JSON;
  JSON.parse = (text: string): unknown => {
    const parseStartMs = Date.now();
    const value: unknown = parse(text);
    const durationMs = Date.now() - parseStartMs;
    timings.jsonParseMs += durationMs;
    timings.longestJsonParseMs = Math.max(timings.longestJsonParseMs, durationMs);
    return value;
  };

  const result = await runTask();
  endSlice();
  timings.totalMs = Date.now() - startMs;
  print(JSON.stringify({ timings, checksum: calculateChecksum(result) }));
}

measureTask().catch((error: unknown) =>
  print(JSON.stringify({ error: error instanceof Error ? error.stack : error })),
);
