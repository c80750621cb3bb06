import { findBestCells } from './bestValues';

function buildCell(value, overrides = {}) {
  return {
    value,
    text: value === null ? 'Unknown' : String(Math.round(value)),
    ...overrides,
  };
}

function buildCells(...values) {
  return values.map((value) => buildCell(value));
}

function findBestIndexes(cells, direction) {
  return findBestCells(cells, direction).map((cell) => cells.indexOf(cell));
}

describe('findBestCells', () => {
  it('picks the lowest value when lower is better', () => {
    expect(findBestIndexes(buildCells(5, -3, 9), 'lower')).toEqual([1]);
  });

  it('picks the highest value when higher is better', () => {
    expect(findBestIndexes(buildCells(5, -3, 9), 'higher')).toEqual([2]);
  });

  it('treats 0 as a known value', () => {
    expect(findBestIndexes(buildCells(4, 0), 'lower')).toEqual([1]);
  });

  it('picks every value that ties at the displayed precision', () => {
    expect(findBestIndexes(buildCells(3.4, 9, 2.6), 'lower')).toEqual([0, 2]);
  });

  it('picks nothing when all known values display the same', () => {
    expect(findBestIndexes(buildCells(3.4, 2.6, null), 'lower')).toEqual([]);
  });

  it('picks nothing when only one value is known', () => {
    expect(findBestIndexes(buildCells(null, 3, null), 'lower')).toEqual([]);
  });

  it('never picks an unknown value', () => {
    expect(findBestIndexes(buildCells(null, 3, 4), 'lower')).toEqual([1]);
  });

  it('picks nothing when the best value lacks an input that another has', () => {
    const cells = [buildCell(100, { missingInputs: ['flood'] }), ...buildCells(84, 60)];
    expect(findBestIndexes(cells, 'higher')).toEqual([]);
  });

  it('picks nothing when one of the tied best values lacks such an input', () => {
    const cells = [buildCell(84, { missingInputs: ['flood'] }), ...buildCells(84, 60)];
    expect(findBestIndexes(cells, 'higher')).toEqual([]);
  });

  it('picks nothing when the values lack different inputs', () => {
    const cells = [
      buildCell(100, { missingInputs: ['flood'] }),
      buildCell(84, { missingInputs: ['tsunami'] }),
    ];
    expect(findBestIndexes(cells, 'higher')).toEqual([]);
  });

  it('picks the best value when all lack the same input', () => {
    const cells = [100, 84].map((value) => buildCell(value, { missingInputs: ['tsunami'] }));
    expect(findBestIndexes(cells, 'higher')).toEqual([0]);
  });

  it('picks a complete best value over a partial one', () => {
    const cells = [buildCell(100), buildCell(84, { missingInputs: ['flood'] })];
    expect(findBestIndexes(cells, 'higher')).toEqual([0]);
  });

  it('picks nothing when the best value is provisional', () => {
    const cells = [0, 2].map((value) => buildCell(value, { isProvisional: true }));
    expect(findBestIndexes(cells, 'lower')).toEqual([]);
  });
});
