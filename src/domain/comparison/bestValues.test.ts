import { findBestIndexes } from './bestValues';

function buildCandidate(rank, overrides = {}) {
  return {
    rank,
    text: rank === null ? 'Unknown' : String(Math.round(rank)),
    missingInputs: [],
    ...overrides,
  };
}

function buildCandidates(...ranks) {
  return ranks.map((rank) => buildCandidate(rank));
}

describe('findBestIndexes', () => {
  it('picks the lowest value when lower is better', () => {
    expect(findBestIndexes(buildCandidates(5, -3, 9), 'lower')).toEqual([1]);
  });

  it('picks the highest value when higher is better', () => {
    expect(findBestIndexes(buildCandidates(5, -3, 9), 'higher')).toEqual([2]);
  });

  it('treats 0 as a known value', () => {
    expect(findBestIndexes(buildCandidates(4, 0), 'lower')).toEqual([1]);
  });

  it('picks every value that ties at the displayed precision', () => {
    expect(findBestIndexes(buildCandidates(3.4, 9, 2.6), 'lower')).toEqual([0, 2]);
  });

  it('picks nothing when all known values display the same', () => {
    expect(findBestIndexes(buildCandidates(3.4, 2.6, null), 'lower')).toEqual([]);
  });

  it('picks nothing when only one value is known', () => {
    expect(findBestIndexes(buildCandidates(null, 3, null), 'lower')).toEqual([]);
  });

  it('never picks an unknown value', () => {
    expect(findBestIndexes(buildCandidates(null, 3, 4), 'lower')).toEqual([1]);
  });

  it('picks nothing when the best value lacks an input that another has', () => {
    const candidates = [buildCandidate(100, { missingInputs: ['flood'] }), ...buildCandidates(84, 60)];
    expect(findBestIndexes(candidates, 'higher')).toEqual([]);
  });

  it('picks nothing when one of the tied best values lacks such an input', () => {
    const candidates = [buildCandidate(84, { missingInputs: ['flood'] }), ...buildCandidates(84, 60)];
    expect(findBestIndexes(candidates, 'higher')).toEqual([]);
  });

  it('picks nothing when the values lack different inputs', () => {
    const candidates = [
      buildCandidate(100, { missingInputs: ['flood'] }),
      buildCandidate(84, { missingInputs: ['tsunami'] }),
    ];
    expect(findBestIndexes(candidates, 'higher')).toEqual([]);
  });

  it('picks the best value when all lack the same input', () => {
    const candidates = [100, 84].map((rank) => buildCandidate(rank, { missingInputs: ['tsunami'] }));
    expect(findBestIndexes(candidates, 'higher')).toEqual([0]);
  });

  it('picks a complete best value over a partial one', () => {
    const candidates = [buildCandidate(100), buildCandidate(84, { missingInputs: ['flood'] })];
    expect(findBestIndexes(candidates, 'higher')).toEqual([0]);
  });

  it('picks nothing when the best value is provisional', () => {
    const candidates = [0, 2].map((rank) => buildCandidate(rank, { isProvisional: true }));
    expect(findBestIndexes(candidates, 'lower')).toEqual([]);
  });
});
