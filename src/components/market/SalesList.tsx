import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SALE_SORTS, type SaleSort, sortSales } from '../../domain/market/sortSales';
import { useComparableScope } from '../../hooks/useComparableScope';
import { formatNumber } from '../../i18n/formatNumber';
import { PAGE_PADDING } from '../../theme/tokens';
import type { Sale } from '../../types/market.types';
import type { Assessment } from '../../types/score.types';
import { OutOfDateNotice } from '../detail/SnapshotAge';
import { Disclaimer } from '../property/Disclaimer';
import { ChipGroup } from '../ui/ChipGroup';
import { Divider } from '../ui/Divider';
import { Footnote } from '../ui/Footnote';
import { Text } from '../ui/Text';
import { SaleRow } from './SaleRow';
import { SalesChartCard } from './SalesChartCard';

interface SalesListProps {
  assessment: Assessment;
  /** At least one. */
  sales: Sale[];
}

export function SalesList({ assessment, sales }: SalesListProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { source } = useComparableScope(assessment);
  const { property, publicData } = assessment;
  const [sort, setSort] = useState<SaleSort>('closest');
  const sortedSales = useMemo(() => sortSales(sales, sort, property), [sales, sort, property]);

  // The rows together form one card.
  function renderSale({ item, index }: ListRenderItemInfo<Sale>): ReactElement {
    const topClass = index === 0 ? 'rounded-t-card border-t pt-1.5' : '';
    const bottomClass = index === sales.length - 1 ? 'rounded-b-card border-b pb-1.5' : '';
    return (
      <View className={`mx-5 border-x border-border bg-card px-[18px] ${topClass} ${bottomClass}`}>
        {index > 0 && <Divider />}
        <SaleRow sale={item} subject={property} />
      </View>
    );
  }

  return (
    <FlashList
      data={sortedSales}
      renderItem={renderSale}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="pb-2 pt-1">
          <View className="gap-3.5 px-5">
            <OutOfDateNotice propertyId={property.id} snapshot={publicData.market} />
            <SalesChartCard assessment={assessment} sales={sales} />
            <Footnote icon="information-outline" text={t('market.sales.note', { source })} />
            <Text variant="section" role="heading" className="px-1 pb-1">
              {t('market.sales.count', { count: sales.length, total: formatNumber(sales.length) })}
            </Text>
          </View>
          <ChipGroup
            label={t('market.sales.sortLabel')}
            options={SALE_SORTS.map((value) => ({ value, label: t(`market.sales.sort.${value}`) }))}
            value={sort}
            onChange={setSort}
          />
        </View>
      }
      ListFooterComponent={
        <View className="px-5 pt-2" style={{ paddingBottom: bottom + PAGE_PADDING }}>
          <Disclaimer />
        </View>
      }
    />
  );
}
