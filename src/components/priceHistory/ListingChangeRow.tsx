import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { ListingChange } from '../../domain/listing/listingChanges';
import { useFormatter } from '../../hooks/useFormatter';
import type { ListingReview } from '../../hooks/useListingCheck';
import { formatArea } from '../../i18n/formatNumber';
import type { Formatter } from '../../i18n/formatters';
import type { ListingFacts } from '../../types/listing.types';
import type { FactField } from '../../types/property.types';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

interface ListingChangeRowProps {
  review: ListingReview;
  change: ListingChange;
  isApproved: boolean;
  onToggle: () => void;
}

/** Returns `''` for a blank value. */
function formatFact(facts: ListingFacts, field: FactField, formatter: Formatter, t: TFunction): string {
  if (field === 'structure') return facts.structure ? t(`common.structure.${facts.structure}`) : '';
  if (field === 'landTenure') return facts.landTenure ? t(`common.tenure.${facts.landTenure}`) : '';

  const value = facts[field];
  if (typeof value !== 'number') return value ?? '';
  const formatsByField: Partial<Record<FactField, (value: number) => string>> = {
    askingPriceYen: formatter.formatPrice,
    areaM2: formatArea,
    floor: formatter.formatFloor,
    walkMinutes: formatter.formatMinutes,
    mgmtFeeYen: formatter.formatYen,
    repairFundYen: formatter.formatYen,
    groundRentYen: formatter.formatYen,
  };
  return (formatsByField[field] ?? String)(value);
}

export function ListingChangeRow({
  review,
  change,
  isApproved,
  onToggle,
}: ListingChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const label = t(`edit.fields.${change.field}`);
  const savedValue = formatFact(review.property, change.field, formatter, t);
  const savedText = savedValue || t('priceHistory.check.blank');
  const listedValue = formatFact(review.listing, change.field, formatter, t);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isApproved}
      aria-label={t('priceHistory.check.change', { label, savedValue: savedText, listedValue })}
      onPress={() => onToggle()}
      className="min-h-16 flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" isBold tone="muted">
            {label}
          </Text>
          {change.replacesUserValue && <Tag tone="accent" label={t('priceHistory.check.userValue')} />}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text
            tone="muted"
            className={`shrink ${isApproved && savedValue ? 'line-through' : 'no-underline'}`}
          >
            {savedText}
          </Text>
          <Icon name="arrow-right" size={16} color="muted" />
          <Text variant="bodyLarge" isBold className="shrink">
            {listedValue}
          </Text>
        </View>
      </View>
      <Icon
        name={isApproved ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={isApproved ? 'primary' : 'outline'}
      />
    </Pressable>
  );
}
