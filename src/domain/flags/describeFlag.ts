import type { TFunction } from 'i18next';
import { formatArea } from '../../i18n/formatNumber';
import type { Formatter } from '../../i18n/formatters';
import type { CheckResults, Flag } from '../../types/flag.types';

export interface FlagText {
  title: string;
  reason: string;
  question: string;
}

function getFigures(flag: Flag, t: TFunction, formatter: Formatter): Record<string, string | number> {
  switch (flag.kind) {
    case 'waterReach':
      return {
        floor: formatter.formatFloor(flag.floor),
        hazards: flag.hazards.map((hazard) => t(`hazards.names.${hazard}`)).join(t('compare.listSeparator')),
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
