import { mapValues } from 'es-toolkit';
import { reconcilePublicData } from '../domain/publicData/pendingPublicData';
import type { Services } from '../types/services.types';
import type { Notebook } from '../types/stores.types';

/** Only removes values, so it also works on a full disk. A property without results is pending. */
export function clearCache({ propertyStore }: Services, notebook: Notebook): Promise<void> {
  return notebook.runWrite(async ({ properties }) => {
    await propertyStore.cache.retainEntries(new Set());
    await propertyStore.removeRecords({ publicDataIds: Object.keys(properties) });
    notebook.store.setState({
      publicData: mapValues(properties, (property) => reconcilePublicData(property, undefined)),
    });
  });
}
