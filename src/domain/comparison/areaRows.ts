import type { Cell, ComparisonContext, RowDefinition } from '../../types/comparison.types';
import type { Assessment } from '../../types/score.types';
import { describeUseDistrict } from '../hazards/describeHazard';
import { isWorseNearby } from '../hazards/pointAccuracy';
import { getZoningGroup } from '../hazards/zoningGroup';
import { listMissingInputs } from '../scores/coverage';
import { createFactCell, createNoDataCell, listPartialCaveat, listPointCaveats } from './cells';

/** 0 unless the point is approximate and a higher level lies near it. */
function getWorstNearbyLevel({ property, publicData }: Assessment): number {
  const worseHazards = Object.values(publicData.hazards).filter((info) =>
    isWorseNearby(info, property.locationPrecision),
  );
  return Math.max(0, ...worseHazards.map(({ nearby }) => nearby?.worstLevel ?? 0));
}

function createWorstHazardCell(assessment: Assessment, context: ComparisonContext): Cell {
  const { t } = context;
  const { worstHazard, publicData } = assessment;
  const hazards = Object.values(publicData.hazards);
  const missingInputs = listMissingInputs('disaster', assessment);
  if (worstHazard === null) return { ...createNoDataCell(hazards, context), missingInputs };

  const { level, hazard } = worstHazard;
  const nearbyLevel = getWorstNearbyLevel(assessment);
  const isProvisional = nearbyLevel > (level ?? 0);
  return {
    value: level,
    text: level === null ? t('compare.values.unknownLevel') : t('compare.values.level', { level }),
    detail: level === 0 ? undefined : t(`hazards.names.${hazard}`),
    missingInputs,
    caveats: [
      ...listPartialCaveat(missingInputs, context),
      ...listPointCaveats(assessment, hazards, context),
      ...(isProvisional ? [t('compare.caveats.nearbyLevel', { level: nearbyLevel })] : []),
    ],
    isProvisional,
  };
}

function createZoningCell(assessment: Assessment, context: ComparisonContext): Cell {
  const { t } = context;
  const { zoning } = assessment.publicData;
  const districtName = describeUseDistrict(zoning, t);
  if (districtName === null) return createNoDataCell([zoning], context);
  const group = getZoningGroup(zoning.useDistrictId);
  const text = group === null ? districtName : t(`zoning.groups.${group}`);
  return {
    value: text,
    text,
    detail: districtName === text ? undefined : districtName,
    caveats: listPointCaveats(assessment, [zoning], context),
  };
}

export const AREA_ROWS: RowDefinition[] = [
  {
    id: 'walk',
    direction: 'lower',
    createCell: ({ property }, context) => ({
      ...createFactCell(property.walkMinutes, context.formatter.formatMinutes, context),
      detail: property.station ?? undefined,
    }),
  },
  { id: 'worstHazard', direction: 'lower', createCell: createWorstHazardCell },
  { id: 'zoning', createCell: createZoningCell },
];
