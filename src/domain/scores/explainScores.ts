import type { TFunction } from 'i18next';
import { formatArea, formatNumber, formatSign, formatSignedPercent } from '../../i18n/formatNumber';
import type { Formatter } from '../../i18n/formatters';
import { HAZARD_KINDS } from '../../types/hazard.types';
import type { Assessment, ScoreAxis } from '../../types/score.types';
import { describeHazardZone, describeUseDistrict } from '../hazards/describeHazard';
import { getZoningGroup } from '../hazards/zoningGroup';
import {
  calculateBuildingSubScores,
  calculateLocationSubScores,
  POINTS_PER_HAZARD_LEVEL,
} from './axisScores';

/** One input of an axis. */
export interface ScoreLine {
  name: string;
  /** This property's value, where `result` is not that value itself. */
  input?: string | null;
  rule?: string;
  /** `null` when the input is unknown. */
  result: string | null;
}

type ExplainAxis = (assessment: Assessment, t: TFunction, formatter: Formatter) => ScoreLine[];

function formatSubScore(subScore: number | null): string | null {
  return subScore === null ? null : formatNumber(subScore, 1);
}

const explainValue: ExplainAxis = ({ unitPriceYen, publicData, deviationPct }, t, { formatUnitPrice }) => {
  const { medianUnitPriceYen } = publicData.market;
  return [
    { name: t('scores.value.unitPrice'), result: formatUnitPrice(unitPriceYen) },
    {
      name: t('scores.value.median'),
      result: medianUnitPriceYen === null ? null : formatUnitPrice(medianUnitPriceYen),
    },
    {
      name: t('scores.value.deviation'),
      result: deviationPct === null ? null : formatSignedPercent(deviationPct),
    },
  ];
};

const explainBuilding: ExplainAxis = ({ property, ageYears }, t, { formatAge }) => {
  const subScores = calculateBuildingSubScores(property, ageYears);
  const inputs = {
    age: formatAge(ageYears),
    structure: property.structure && t(`common.structure.${property.structure}`),
    seismic: t('detail.facts.built', { builtYear: property.builtYear }),
    area: formatArea(property.areaM2),
  };
  return (['age', 'structure', 'seismic', 'area'] as const).map((part) => ({
    name: t(`scores.building.${part}`),
    input: inputs[part],
    rule: t(`scores.building.${part}Rule`),
    result: formatSubScore(subScores[part]),
  }));
};

const explainLocation: ExplainAxis = (
  { property: { walkMinutes }, publicData: { zoning } },
  t,
  { formatMinutes },
) => {
  const subScores = calculateLocationSubScores(walkMinutes, getZoningGroup(zoning.useDistrictId));
  const inputs = {
    walk: walkMinutes === null ? null : formatMinutes(walkMinutes),
    zoning: describeUseDistrict(zoning, t),
  };
  return (['walk', 'zoning'] as const).map((part) => ({
    name: t(`scores.location.${part}`),
    input: inputs[part],
    rule: t(`scores.location.${part}Rule`),
    result: formatSubScore(subScores[part]),
  }));
};

const explainDisaster: ExplainAxis = ({ publicData }, t) =>
  HAZARD_KINDS.map((hazard) => {
    const info = publicData.hazards[hazard];
    const { level } = info;
    return {
      name: t(`hazards.names.${hazard}`),
      input: level === null ? null : t('scores.disaster.level', { level }),
      rule: info.zone === null ? undefined : describeHazardZone(info, t),
      result: level === null ? null : `${formatSign(-level)}${level * POINTS_PER_HAZARD_LEVEL}`,
    };
  });

export const AXIS_EXPLAINERS: Record<ScoreAxis, ExplainAxis> = {
  value: explainValue,
  building: explainBuilding,
  location: explainLocation,
  disaster: explainDisaster,
};
