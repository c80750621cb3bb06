import type { TFunction } from 'i18next';
import { formatArea } from '../../i18n/formatNumber';
import type { Formatter } from '../../i18n/formatters';
import type { CheckResults, Flag, MissingInput } from '../../types/flag.types';
import type { HazardKind } from '../../types/hazard.types';
import type { PublicData } from '../../types/publicData.types';
import { listHazardsOfUnknownDepth } from './flags';

interface FlagText {
  title: string;
  reason: string;
  question: string;
}

function joinHazardNames(hazards: HazardKind[], t: TFunction): string {
  return hazards.map((hazard) => t(`hazards.names.${hazard}`)).join(t('compare.listSeparator'));
}

function getFigures(flag: Flag, t: TFunction, formatter: Formatter): Record<string, string | number> {
  switch (flag.kind) {
    case 'waterReach':
      return {
        floor: formatter.formatFloor(flag.floor),
        hazards: joinHazardNames(flag.hazards, t),
      };
    case 'nearTaxArea':
      return { area: formatArea(flag.areaM2), thresholdM2: flag.thresholdM2 };
    default:
      return flag;
  }
}

export function describeFlag(flag: Flag, t: TFunction, formatter: Formatter): FlagText {
  const options = { replace: getFigures(flag, t, formatter) };
  return {
    title: t(`flags.kinds.${flag.kind}.title`, options),
    reason: t(`flags.kinds.${flag.kind}.reason`, options),
    question: t(`flags.kinds.${flag.kind}.question`),
  };
}

export function describeUnknownChecks(unknownChecks: CheckResults['unknownChecks'], t: TFunction): string {
  const topics = unknownChecks.map(({ topic }) => t(`flags.topics.${topic}`));
  return t('flags.unknownSummary', { topics: topics.join(t('compare.listSeparator')) });
}

export function describeMissingInput(
  missingInput: MissingInput,
  publicData: PublicData,
  t: TFunction,
): string {
  if (missingInput !== 'hazardData') return t(`flags.missingInputs.${missingInput}`);
  return t('flags.missingInputs.hazardData', {
    hazards: joinHazardNames(listHazardsOfUnknownDepth(publicData), t),
  });
}
