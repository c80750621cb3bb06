import { z } from 'zod';
import { findFeaturesAt } from '../../domain/hazards/geometry';
import { findUseDistrictId, getUseDistrict } from '../../domain/hazards/zoningGroup';
import type { TileFeature, ZoningReading } from '../../types/hazard.types';
import type { Coordinates } from '../../types/location.types';
import { PublicDataError } from '../../utils/errors';
import { parseTile } from './parseTile';

const MAX_DISTRICT_NAME_LENGTH = 40;

/** `"60%"` or `"60.0%"`. An empty string or zero is unknown. */
const percentageSchema = z
  .string()
  .regex(/^[1-9]\d{0,3}(\.\d{1,2})?%$/)
  .transform((text) => Math.round(parseFloat(text)))
  .nullable()
  .catch(null);

const zoningPropertiesSchema = z.object({
  youto_id: z.number().nullable().catch(null),
  use_area_ja: z.string().min(1).max(MAX_DISTRICT_NAME_LENGTH).nullable().catch(null),
  u_building_coverage_ratio_ja: percentageSchema,
  u_floor_area_ratio_ja: percentageSchema,
});

const NO_DISTRICT: ZoningReading = {
  useDistrictId: null,
  useDistrict: null,
  buildingCoverage: null,
  floorAreaRatio: null,
};

function readDistrict(feature: TileFeature): ZoningReading | null {
  const properties = zoningPropertiesSchema.safeParse(feature.properties).data;
  if (!properties) return null;
  const { youto_id: statedId, use_area_ja: name } = properties;
  const useDistrictId = getUseDistrict(statedId) ? statedId : findUseDistrictId(name ?? '');
  const useDistrict = name ?? getUseDistrict(useDistrictId)?.name;
  if (!useDistrict) return null;
  return {
    useDistrictId,
    useDistrict,
    buildingCoverage: properties.u_building_coverage_ratio_ja,
    floorAreaRatio: properties.u_floor_area_ratio_ja,
  };
}

export function parseZoningTile(body: string, point: Coordinates): ZoningReading {
  const matches = findFeaturesAt(parseTile(body), point);
  if (matches.length === 0) return NO_DISTRICT;

  const district = matches.map(readDistrict).find((reading) => reading !== null);
  if (district) return district;
  throw new PublicDataError('malformed', 'Zoning feature at the point has no valid youto_id or use_area_ja.');
}
