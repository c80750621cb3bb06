import { createMemoizedTable } from './memoizedTable';

const ENTRY = { value: 1, fetchedAt: '2026-08-15T03:00:00.000Z' };

async function listTableReads(cacheKeys, entry) {
  const readEntry = jest.fn(async () => entry);
  const table = createMemoizedTable({ readEntry }, 2);
  for (const cacheKey of cacheKeys) await table.readEntry(cacheKey);
  return readEntry.mock.calls.flat();
}

it('evicts the least recently used entry', async () => {
  expect(await listTableReads(['a', 'b', 'a', 'c', 'a', 'b'], ENTRY)).toEqual(['a', 'b', 'c', 'b']);
});

it('does not memoise a miss', async () => {
  expect(await listTableReads(['a', 'a'], null)).toEqual(['a', 'a']);
});
