import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateSaleUnitPriceYen } from '../../domain/market/comparables';
import { isPossiblySameBuilding } from '../../domain/market/similarity';
import { useFormatter } from '../../hooks/useFormatter';
import { formatArea } from '../../i18n/formatNumber';
import type { MarketSubject, Sale } from '../../types/market.types';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

interface SaleRowProps {
  sale: Sale;
  subject: MarketSubject;
}

export function SaleRow({ sale, subject }: SaleRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatQuarter, formatUnitPrice } = useFormatter();
  const unitFacts = [sale.district, formatArea(sale.areaM2), sale.layout];
  const dateFacts = [
    t('market.sale.built', { builtYear: sale.builtYear }),
    t('market.sale.sold', { quarter: formatQuarter(sale.quarter) }),
  ];
  const isSameBuilding = isPossiblySameBuilding(sale, subject);

  return (
    <View accessible className="gap-1.5 py-3">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text>{compact(unitFacts).join(' · ')}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            {dateFacts.map((fact) => (
              <Text key={fact} variant="caption" tone="muted">
                {fact}
              </Text>
            ))}
          </View>
        </View>
        <View className="items-end">
          <Text isBold>{formatPrice(sale.priceYen)}</Text>
          <Text variant="caption" tone="muted">
            {formatUnitPrice(calculateSaleUnitPriceYen(sale))}
          </Text>
        </View>
      </View>
      {(isSameBuilding || sale.isRenovated) && (
        <View className="flex-row flex-wrap gap-1.5">
          {isSameBuilding && (
            <Tag tone="accent" icon="office-building-outline" label={t('market.sale.sameBuilding')} />
          )}
          {sale.isRenovated && <Tag label={t('market.sale.renovated')} />}
        </View>
      )}
    </View>
  );
}
