import { createLevelPath } from './levelPath';

const GRID = { cells: '00?nu12401'.padEnd(55 * 55, '?') };

it('leaves unread, not covered and unclassified cells out of level 0', () => {
  expect(createLevelPath(GRID, 0)).toBe('M0 0h2v1H0zM5 0h5v1H5z');
});

it('covers the cells of a level and those above it', () => {
  expect(createLevelPath(GRID, 2)).toBe('M6 0h2v1H6z');
});
