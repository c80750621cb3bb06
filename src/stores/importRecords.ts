import { keyBy } from 'es-toolkit';
import { selectNewerRecords } from '../domain/records/mergeRecords';
import { pruneCompareIds } from '../domain/records/settings';
import { writeImportedFiles, writeWithFileRollback } from '../services/photos.service';
import type { NotebookRecords } from '../types/notebook.types';
import type { Services } from '../types/services.types';
import type { Notebook } from '../types/stores.types';
import { selectRecords } from './selectRecords';

/** Writes the photo files, then every record in one batch, so a failed import changes nothing. */
export function importRecords(
  services: Services,
  notebook: Notebook,
  incoming: NotebookRecords,
  photoContents: Map<string, string>,
): Promise<void> {
  return notebook.runWrite((state) =>
    writeWithFileRollback(services, async () => {
      const newer = selectNewerRecords(selectRecords(state), incoming);
      const properties = { ...state.properties, ...keyBy(newer.properties, ({ id }) => id) };
      const photos = incoming.photos.filter(({ propertyId }) => propertyId in properties);
      await writeImportedFiles(services, photos, photoContents);
      const settings = newer.settings && pruneCompareIds(newer.settings, properties);
      await notebook.commitRecords({ ...newer, settings });
    }),
  );
}
