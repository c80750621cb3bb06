import { keyBy } from 'es-toolkit';
import { reconcilePublicData } from '../domain/publicData/pendingPublicData';
import { selectNewerById, selectNewerRecords } from '../domain/records/mergeRecords';
import { pruneCompareIds } from '../domain/records/settings';
import { type PhotoServices, writeImportedFiles, writeWithFileRollback } from '../services/photos.service';
import type { NotebookRecords } from '../types/notebook.types';
import type { PublicData } from '../types/publicData.types';
import type { Notebook, NotebookState } from '../types/stores.types';
import { selectRecords } from './selectRecords';

/** Results compete only if they were fetched for the inputs of the property that wins the merge. */
function selectNewerPublicData(
  existing: PublicData[],
  incoming: PublicData[],
  properties: NotebookState['properties'],
): PublicData[] {
  function matchesProperty(publicData: PublicData): boolean {
    const property = properties[publicData.propertyId];
    return property !== undefined && reconcilePublicData(property, publicData) === publicData;
  }
  return selectNewerById(
    existing.filter(matchesProperty),
    incoming.filter(matchesProperty),
    ({ propertyId }) => propertyId,
  );
}

/** Writes the photo files, then every record in one batch, so a failed import changes nothing. */
export function importRecords(
  services: PhotoServices,
  notebook: Notebook,
  incoming: NotebookRecords,
  photoContents: Map<string, string>,
): Promise<void> {
  return notebook.runWrite((state) =>
    writeWithFileRollback(services, async () => {
      const existing = selectRecords(state);
      const newer = selectNewerRecords(existing, incoming);
      const properties = { ...state.properties, ...keyBy(newer.properties, ({ id }) => id) };
      const publicData = selectNewerPublicData(existing.publicData, incoming.publicData, properties);
      const settings = pruneCompareIds(newer.settings ?? state.settings, properties);

      const photos = incoming.photos.filter(({ propertyId }) => propertyId in properties);
      await writeImportedFiles(services, photos, photoContents);
      await notebook.commitRecords({
        ...newer,
        publicData,
        settings: settings === state.settings ? null : settings,
      });
    }),
  );
}
