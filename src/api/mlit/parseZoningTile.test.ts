import {
  buildFeature,
  buildPolygon,
  buildSquareRing,
  buildTileBody,
  TILE_CENTRE,
} from '../../../test/tileFactories';
import { parseZoningTile } from './parseZoningTile';

const COMMERCIAL = {
  youto_id: 10,
  use_area_ja: '商業地域',
  u_building_coverage_ratio_ja: '80%',
  u_floor_area_ratio_ja: '600.0%',
};
const DISTANT_DISTRICT = buildFeature({ youto_id: 12 }, buildPolygon(buildSquareRing({ eastM: 200 })));

function readZoning(...features) {
  return parseZoningTile(buildTileBody(...features), TILE_CENTRE);
}

it('reads the district that contains the point, not the first feature', () => {
  expect(readZoning(DISTANT_DISTRICT, buildFeature(COMMERCIAL))).toEqual({
    useDistrictId: 10,
    useDistrict: '商業地域',
    buildingCoverage: 80,
    floorAreaRatio: 600,
  });
});

it('reads an empty ratio as unknown', () => {
  expect(readZoning(buildFeature({ ...COMMERCIAL, u_floor_area_ratio_ja: '' })).floorAreaRatio).toBeNull();
});

it('finds the id from the name when youto_id is missing', () => {
  expect(readZoning(buildFeature({ use_area_ja: '第１種住居地域' })).useDistrictId).toBe(5);
});

it('keeps the name of a district that it does not know', () => {
  const zoning = readZoning(buildFeature({ youto_id: 99, use_area_ja: '不明' }));
  expect(zoning).toMatchObject({ useDistrictId: null, useDistrict: '不明' });
});

it('returns no district when none contains the point', () => {
  expect(readZoning(DISTANT_DISTRICT)).toEqual({
    useDistrictId: null,
    useDistrict: null,
    buildingCoverage: null,
    floorAreaRatio: null,
  });
});

it('throws malformed when the only feature at the point is unreadable', () => {
  expect(() => readZoning(buildFeature(COMMERCIAL, null))).toThrow(
    expect.objectContaining({ reason: 'malformed' }),
  );
});
