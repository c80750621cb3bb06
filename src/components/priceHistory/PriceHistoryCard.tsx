import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import type { PriceEntry } from '../../types/property.types';
import type { Assessment } from '../../types/score.types';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { ListingCheckButton } from './ListingCheckButton';
import { PriceChangeTag } from './PriceChangeTag';
import { PriceHistorySheet } from './PriceHistorySheet';

function LatestChange({ priceHistory }: { priceHistory: PriceEntry[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatter();
  const latestEntry = priceHistory.at(-1);
  const previousEntry = priceHistory.at(-2);
  if (!latestEntry) return null;

  const date = formatDate(latestEntry.recordedAt);
  if (!previousEntry) return <Text tone="muted">{t('priceHistory.unchanged', { date })}</Text>;

  const previousPrice = formatPrice(previousEntry.priceYen);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <Text variant="figure">{formatPrice(latestEntry.priceYen)}</Text>
        <Text
          tone="muted"
          className="line-through"
          accessibilityLabel={t('priceHistory.previousPrice', { price: previousPrice })}
        >
          {previousPrice}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <PriceChangeTag differenceYen={latestEntry.priceYen - previousEntry.priceYen} />
        <Text variant="caption" tone="muted">
          {t('priceHistory.changedOn', { date })}
        </Text>
      </View>
    </View>
  );
}

export function PriceHistoryCard({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const historySheet = useDisclosure();
  const { id, priceHistory, listingUrl } = assessment.property;
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="cardTitle" role="heading">
            {t('priceHistory.title')}
          </Text>
          {priceHistory.length > 1 && (
            <TextLink
              label={t('priceHistory.showAll', { entryCount: priceHistory.length })}
              onPress={historySheet.open}
              className="-my-2.5"
            />
          )}
        </View>
        <LatestChange priceHistory={priceHistory} />
      </View>
      {listingUrl === null ? (
        <Footnote icon="link-variant" text={t('priceHistory.noListing')} />
      ) : (
        <ListingCheckButton propertyId={id} listingUrl={listingUrl} />
      )}
      <PriceHistorySheet
        propertyId={id}
        priceHistory={priceHistory}
        isOpen={historySheet.isOpen}
        onClose={historySheet.close}
      />
    </Card>
  );
}
