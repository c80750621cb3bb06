import type { PropertyDetails } from '../../types/property.types';

/** Has no words, because a stored name does not change with the app's language. */
export function generateName({
  town,
  areaM2,
  builtYear,
}: Pick<PropertyDetails, 'town' | 'areaM2' | 'builtYear'>): string {
  return `${town ?? `${areaM2} m²`} · ${builtYear}`;
}
