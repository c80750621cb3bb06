import type { Property } from '../../types/property.types';
import type { PublicData } from '../../types/publicData.types';
import type { NotebookState } from '../../types/stores.types';

interface PropertyRecords {
  property: Property;
  publicData: PublicData;
}

export function findPropertyRecords(state: NotebookState, propertyId: string): PropertyRecords | null {
  const property = state.properties[propertyId];
  const publicData = state.publicData[propertyId];
  return property && publicData ? { property, publicData } : null;
}
