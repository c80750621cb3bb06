import type { Cell, ComparisonContext, RowDefinition } from '../../types/comparison.types';
import type { Assessment } from '../../types/score.types';
import { describeUseDistrict } from '../hazards/describeHazard';
import { getZoningGroup } from '../hazards/zoningGroup';
import {
  createFactCell,
  createNoDataCell,
  listOutOfDateCaveat,
  listPartialCaveat,
  listPointCaveats,
} from './cells';
import { listMissingHazards } from './scoreRows';

function createWorstHazardCell(assessment: Assessment, context: ComparisonContext): Cell {
  const { t } = context;
  const { worstHazard, publicData } = assessment;
  const hazards = Object.values(publicData.hazards);
  const missingInputs = listMissingHazards(assessment);
  if (worstHazard === null) return { ...createNoDataCell(hazards, context), missingInputs };

  const { level, hazard } = worstHazard;
  return {
    value: level,
    text: level === null ? t('compare.values.unknownLevel') : t('compare.values.level', { level }),
    detail: level === 0 ? undefined : t(`hazards.names.${hazard}`),
    missingInputs,
    caveats: [
      ...listPartialCaveat(missingInputs, context),
      ...listPointCaveats(assessment, hazards, context),
    ],
  };
}

function createZoningCell({ publicData: { zoning } }: Assessment, context: ComparisonContext): Cell {
  const { t } = context;
  const districtName = describeUseDistrict(zoning, t);
  if (districtName === null) return createNoDataCell([zoning], context);
  const group = getZoningGroup(zoning.useDistrictId);
  const text = group === null ? districtName : t(`zoning.groups.${group}`);
  return {
    value: text,
    text,
    detail: districtName === text ? undefined : districtName,
    caveats: listOutOfDateCaveat([zoning], context),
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
