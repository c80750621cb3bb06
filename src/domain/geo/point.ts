import type { Coordinates, PropertyLocation } from '../../types/location.types';

export function getPoint({ lat, lon }: Pick<PropertyLocation, 'lat' | 'lon'>): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}
