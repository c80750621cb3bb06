import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPoint } from '../../domain/geo/point';
import { describeNearby } from '../../domain/hazards/describeHazard';
import { explainHazard } from '../../domain/hazards/explainHazard';
import { getOfficialMapUrl } from '../../domain/hazards/officialMap';
import { isWorseNearby } from '../../domain/hazards/pointAccuracy';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Property } from '../../types/property.types';
import type { HazardInfo } from '../../types/publicData.types';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

export interface HazardProps {
  property: Property;
  info: HazardInfo;
}

export function HazardMeaning({ property, info }: HazardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openUrl = useOpenUrl();
  const point = getPoint(property);
  // The row's header already states a worse level nearby.
  const showsNearby = !isWorseNearby(info, property.locationPrecision);
  const nearbyText = showsNearby && info.nearby ? describeNearby(info.hazard, info.nearby, t) : null;
  return (
    <View className="gap-1.5">
      <Text>{explainHazard(info, property.floor, t, formatter)}</Text>
      {nearbyText !== null && (
        <Text variant="caption" tone="muted">
          {nearbyText}
        </Text>
      )}
      {point && (
        <TextLink
          label={t('hazards.map.official')}
          icon="open-in-new"
          className="-my-2.5 self-start"
          onPress={() => openUrl(getOfficialMapUrl(point))}
        />
      )}
    </View>
  );
}
