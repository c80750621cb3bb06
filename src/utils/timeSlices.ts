import { delay } from 'es-toolkit';

/** Short enough for a touch to feel immediate. Shorter slices cost time, because a timer may wait a frame. */
const SLICE_MS = 25;

/** A long computation. Each `yield` marks a point at which it may be paused. */
export type Steps<Result> = Generator<void, Result, void>;

/** Runs `steps`, and lets touches and rendering run whenever they have held the thread for `SLICE_MS`. */
export async function runInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  let sliceStartMs = Date.now();
  for (;;) {
    const step = steps.next();
    if (Date.now() - sliceStartMs >= SLICE_MS) {
      await delay(0);
      sliceStartMs = Date.now();
    }
    if (step.done) return step.value;
  }
}

/** `items.map(mapItem)` with a step for every `itemsPerStep` items. A step costs more than a cheap item does. */
export function* mapInSteps<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Result,
  itemsPerStep = 1,
): Steps<Result[]> {
  const results: Result[] = [];
  while (results.length < items.length) {
    const stepItems = items.slice(results.length, results.length + itemsPerStep);
    stepItems.forEach((item) => results.push(mapItem(item, results.length)));
    yield;
  }
  return results;
}
