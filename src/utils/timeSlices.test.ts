import { mapInSteps, runInSlices } from './timeSlices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Logs each item as it is mapped, and "touch" when a timer that was already due gets to run. */
async function logEvents(items, itemDurationMs) {
  const events = [];
  setTimeout(() => events.push('touch'), 0);
  const steps = mapInSteps(items, (item) => {
    jest.setSystemTime(Date.now() + itemDurationMs);
    events.push(item);
  });
  await Promise.all([runInSlices(steps), jest.runAllTimersAsync()]);
  return events;
}

it('maps every item in order when the last step is partial', async () => {
  expect(await runInSlices(mapInSteps([1, 2, 3, 4, 5], (item) => item * 10, 2))).toEqual([
    10, 20, 30, 40, 50,
  ]);
});

it('does not pause within one slice', async () => {
  expect(await logEvents(['a', 'b', 'c'], 5)).toEqual(['a', 'b', 'c', 'touch']);
});

it('lets a timer run once the slice is used up', async () => {
  expect(await logEvents(['a', 'b', 'c'], 15)).toEqual(['a', 'b', 'touch', 'c']);
});

it('rejects with the error of a step', async () => {
  await expect(runInSlices(mapInSteps(['{'], (text) => JSON.parse(text)))).rejects.toThrow(SyntaxError);
});
