import { createUnreadGrid, isGridComplete, summarizeNearby } from './hazardGrid';

/** `cellsByOffset` holds [cells east of the centre, cells south of it, value]. A cell is 12 m. */
function buildGrid(background, ...cellsByOffset) {
  const cells = Array(55 * 55).fill(background);
  for (const [east, south, value] of cellsByOffset) cells[(27 + south) * 55 + 27 + east] = value;
  return { cells: cells.join('') };
}

describe('summarizeNearby', () => {
  it('returns the worst level within 300 m', () => {
    expect(summarizeNearby(buildGrid('1', [25, 0, '3'], [0, 5, '2']))).toEqual({
      worstLevel: 3,
      isComplete: true,
    });
  });

  it('ignores a level 340 m away', () => {
    expect(summarizeNearby(buildGrid('0', [20, 20, '4']))).toEqual({ worstLevel: 0, isComplete: true });
  });

  it('keeps a known level while other cells are unread', () => {
    expect(summarizeNearby(buildGrid('?', [0, 0, '2']))).toEqual({ worstLevel: 2, isComplete: false });
  });

  it('does not return level 0 while a cell within 300 m is unread', () => {
    expect(summarizeNearby(buildGrid('0', [10, 0, '?']))).toEqual({ worstLevel: null, isComplete: false });
  });

  it('does not return level 0 when a cell within 300 m is unclassified', () => {
    expect(summarizeNearby(buildGrid('0', [10, 0, 'u']))).toEqual({ worstLevel: null, isComplete: true });
  });

  it('returns no level for a layer that is not published', () => {
    expect(summarizeNearby(buildGrid('n'))).toEqual({ worstLevel: null, isComplete: true });
  });

  it('treats a grid of another size as unread', () => {
    expect(summarizeNearby({ cells: '0000' })).toEqual({ worstLevel: null, isComplete: false });
  });
});

describe('isGridComplete', () => {
  it('is false for a new grid', () => {
    expect(isGridComplete(createUnreadGrid())).toBe(false);
  });

  it('is false while one corner is unread', () => {
    expect(isGridComplete(buildGrid('0', [27, 27, '?']))).toBe(false);
  });

  it('is true when every cell is read, known or not', () => {
    expect(isGridComplete(buildGrid('n', [0, 0, 'u']))).toBe(true);
  });
});
