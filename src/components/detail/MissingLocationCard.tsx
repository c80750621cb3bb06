import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Property } from '../../types/property.types';
import { MessageCard } from '../ui/MessageCard';

/** Stands in for a section that cannot be fetched from the property's address, with the reason. */
export function MissingLocationCard({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id: propertyId, address, addressIssue, municipalityName } = property;
  return (
    <MessageCard
      icon="map-marker-question-outline"
      title={t('detail.location.missing')}
      message={addressIssue === null ? undefined : t(`detail.location.${addressIssue}`, { municipalityName })}
      action={{
        label: t(address === '' ? 'detail.location.add' : 'detail.location.correct'),
        onPress: () =>
          navigation.navigate('Edit', { mode: 'existing', propertyId, initialSection: 'location' }),
      }}
    />
  );
}
