import { buildComparisonContext } from '../../../test/comparisonFactories';
import { buildPublicData } from '../../../test/factories';
import { describeFlag, describeMissingInput } from './describeFlag';

describe('describeFlag', () => {
  it.each([
    [
      { kind: 'waterReach', floor: -1, hazards: ['flood', 'tsunami'] },
      'Flood, Tsunami: the mapped depth here may reach B1F.',
      '洪水、津波で想定される浸水深が地下1階',
    ],
    [{ kind: 'oldSeismicStandard', builtYear: 1979 }, 'Completed in 1979', '1979年完成'],
    [{ kind: 'uncertainSeismicStandard', builtYear: 1982 }, 'Completed in 1982', '1982年完成'],
    [
      { kind: 'lowReserve', yenPerM2: 200, guidelineMinYenPerM2: 240, guidelineMaxYenPerM2: 410 },
      '¥240–410',
      '240〜410円',
    ],
    [{ kind: 'nearTaxArea', areaM2: 42.5, thresholdM2: 40 }, 'under 40 m²', '広告の42.5 m²'],
  ])('puts the figures of %j into the reason', (flag, expectedEnglish, expectedJapanese) => {
    const reasons = ['en', 'ja'].map((language) => {
      const { t, formatter } = buildComparisonContext({ language });
      return describeFlag(flag, t, formatter).reason;
    });
    expect(reasons).toEqual([
      expect.stringContaining(expectedEnglish),
      expect.stringContaining(expectedJapanese),
    ]);
  });
});

describe('describeMissingInput', () => {
  it('names the water hazard whose depth is unknown', () => {
    const publicData = buildPublicData({ hazardLevels: { flood: 2, tsunami: null, landslide: null } });
    expect(describeMissingInput('hazardData', publicData, buildComparisonContext().t)).toBe(
      'Tsunami: no depth is known here. See the local hazard map.',
    );
  });
});
