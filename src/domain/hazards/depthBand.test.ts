import fc from 'fast-check';
import { getDepthLevel, parseDepthBand } from './depthBand';

describe('parseDepthBand', () => {
  it.each([
    ['0.3m未満', 0, 0.3],
    ['0.3m以上0.5m未満', 0.3, 0.5],
    ['0.5m以上1m未満', 0.5, 1],
    ['1m以上3m未満', 1, 3],
    ['3m以上5m未満', 3, 5],
    ['5m以上10m未満', 5, 10],
    ['10m以上20m未満', 10, 20],
    ['20m以上', 20, null],
    ['0.01m以上 ～ 0.3m未満', 0.01, 0.3],
    ['0.3m以上 ～ 1.0m未満', 0.3, 1],
    ['1m以上 ～ 3m未満', 1, 3],
    ['3m以上 〜 5m未満', 3, 5],
    ['0.01m以上 0.3m未満', 0.01, 0.3],
    ['0.01m以上～0.3m未満\n', 0.01, 0.3],
    ['0.3～0.5m', 0.3, 0.5],
    ['1.0～2.0m', 1, 2],
    ['1～3m', 1, 3],
    ['～0.3m', 0, 0.3],
    ['～ 0.3m未満', 0, 0.3],
    ['5m以上', 5, null],
    ['5m～', 5, null],
    ['２ｍ以上　５ｍ未満', 2, 5],
    ['2m～5m未満', 2, 5],
  ])('reads the depth spelling %j', (label, minDepthM, maxDepthM) => {
    expect(parseDepthBand(label)).toEqual({ minDepthM, maxDepthM });
  });

  it.each(['', '浸水区域', '3m', '30cm未満', '5m以上3m未満', '0m未満', '-1m以上'])(
    'returns null for %j',
    (label) => {
      expect(parseDepthBand(label)).toBeNull();
    },
  );

  it('returns null for a label over 100 characters', () => {
    expect(parseDepthBand(`${'1'.repeat(100)}m以上`)).toBeNull();
  });

  it('returns null or an ascending finite band for any label', () => {
    const token = fc.constantFrom('0', '1', '20', '.', '5', 'm', '以上', '未満', '～', '〜', ' ');
    fc.assert(
      fc.property(fc.string({ unit: token }), (label) => {
        const band = parseDepthBand(label);
        return band === null || (band.minDepthM >= 0 && band.minDepthM < (band.maxDepthM ?? Infinity));
      }),
      { seed: 1, numRuns: 2_000 },
    );
  });
});

describe('getDepthLevel', () => {
  it.each([
    [0, 0.3, 1],
    [0.3, 0.5, 1],
    [0.3, 1, 2],
    [2, 3, 2],
    [3, 4, 3],
    [2, 5, 3],
    [5, 10, 4],
    [20, 50, 4],
    [5, null, 4],
  ])('gives the band %d to %p m level %d', (minDepthM, maxDepthM, level) => {
    expect(getDepthLevel({ minDepthM, maxDepthM })).toBe(level);
  });
});
