import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getUsualErrorM } from '../../domain/hazards/pointAccuracy';
import type { Property } from '../../types/property.types';
import { Footnote } from '../ui/Footnote';

/** States the point at which zoning and hazards were read. */
export function PointFootnote({
  property: { locationPrecision, town },
}: {
  property: Property;
}): ReactElement | null {
  const { t } = useTranslation();
  if (locationPrecision === 'listingPin' || locationPrecision === 'userCoordinates') {
    return <Footnote icon="crosshairs-gps" text={t(`hazards.point.${locationPrecision}`)} />;
  }
  const distanceM = getUsualErrorM(locationPrecision);
  if (distanceM === null) return null;
  return (
    <Footnote icon="map-marker-radius-outline" text={t('hazards.point.approximate', { town, distanceM })} />
  );
}
