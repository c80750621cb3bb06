import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeUseDistrict } from '../../domain/hazards/describeHazard';
import { getUseDistrict } from '../../domain/hazards/zoningGroup';
import { useLanguage } from '../../hooks/useFormatter';
import { formatNumber } from '../../i18n/formatNumber';
import type { ZoningReading } from '../../types/hazard.types';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { MessageCard } from '../ui/MessageCard';
import { Text } from '../ui/Text';

const GROUP_ICONS = {
  residential: 'home-city-outline',
  commercial: 'storefront-outline',
  industrial: 'factory',
} as const;

interface RatioProps {
  name: 'buildingCoverage' | 'floorAreaRatio';
  percent: number | null;
}

function Ratio({ name, percent }: RatioProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-1 justify-between rounded-field bg-field px-3 py-2.5">
      <Text variant="caption" tone="muted">
        {t(`zoning.${name}`)}
      </Text>
      <Text variant="cardTitle">{percent === null ? t('common.unknown') : `${formatNumber(percent)}%`}</Text>
    </View>
  );
}

export function ZoningCard({ zoning }: { zoning: ZoningReading }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = describeUseDistrict(zoning, t);
  const district = getUseDistrict(zoning.useDistrictId);
  if (name === null)
    return <MessageCard icon="map-outline" title={t('zoning.none')} message={t('zoning.noneMessage')} />;

  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={district ? GROUP_ICONS[district.group] : 'map-outline'} />
        <View className="flex-1">
          <Text variant="bodyLarge" isBold>
            {name}
          </Text>
          {district && (
            <Text variant="caption" tone="muted">
              {language === 'ja' ? t(`zoning.groups.${district.group}`) : district.name}
            </Text>
          )}
        </View>
      </View>
      {district && <Text>{t(`zoning.districts.${district.key}.meaning`)}</Text>}
      <View className="flex-row gap-2.5">
        <Ratio name="buildingCoverage" percent={zoning.buildingCoverage} />
        <Ratio name="floorAreaRatio" percent={zoning.floorAreaRatio} />
      </View>
    </Card>
  );
}
