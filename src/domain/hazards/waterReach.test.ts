import { canWaterReachFloor } from './waterReach';

it.each([
  [0.5, -1, true],
  [0.5, 1, false],
  [1, 1, true],
  [3, 1, true],
  [3, 2, false],
  [5, 2, true],
  [5, 3, false],
  [10, 4, true],
  [10, 5, false],
])('with a depth of up to %d m on floor %d returns %p', (maxDepthM, floor, expected) => {
  expect(canWaterReachFloor({ kind: 'depth', minDepthM: 0, maxDepthM }, floor)).toBe(expected);
});

it('excludes no floor when the depth has no upper bound', () => {
  expect(canWaterReachFloor({ kind: 'depth', minDepthM: 5, maxDepthM: null }, 12)).toBe(true);
});

it('returns false outside the zones', () => {
  expect(canWaterReachFloor({ kind: 'outside' }, -1)).toBe(false);
});
