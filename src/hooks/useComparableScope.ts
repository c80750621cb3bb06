import { useTranslation } from 'react-i18next';
import { BUILT_YEAR_TOLERANCE } from '../domain/market/comparables';
import type { Assessment } from '../types/score.types';
import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

interface ComparableScope {
  /** Such as "江東区, built 1995–2015". */
  units: string;
  /** Such as "2024 Q2 to 2026 Q1". `null` when nothing is published. */
  period: string | null;
  /** The price class in plain words. `null` without comparables. */
  source: string | null;
}

/** Describes which sales count as the property's comparables. */
export function useComparableScope({ property, publicData }: Assessment): ComparableScope {
  const { t } = useTranslation();
  const { formatQuarter } = useFormatter();
  const currentYear = useToday().getFullYear();
  const { trend, priceClass } = publicData.market;
  const [first, last] = [trend[0], trend.at(-1)];
  return {
    units: t('market.scope.units', {
      municipalityName: property.municipalityName,
      fromYear: property.builtYear - BUILT_YEAR_TOLERANCE,
      toYear: Math.min(property.builtYear + BUILT_YEAR_TOLERANCE, currentYear),
    }),
    period:
      first && last
        ? t('market.scope.period', { from: formatQuarter(first.quarter), to: formatQuarter(last.quarter) })
        : null,
    source: priceClass && t(priceClass === '02' ? 'market.scope.brokers' : 'market.scope.survey'),
  };
}
