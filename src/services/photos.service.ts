import { getPhotoFileName } from '../domain/records/photoFileName';
import type { Photo } from '../types/property.types';
import type { Services } from '../types/services.types';

export type PhotoServices = Pick<Services, 'propertyStore' | 'photoFiles'>;

/**
 * Deletes the files that no stored photo record names. It goes by storage keys, not by loaded records, so
 * the file of an unreadable record stays. Never rejects: the next start repeats it.
 */
export async function removeOrphanFiles({ photoFiles, propertyStore }: PhotoServices): Promise<void> {
  try {
    const fileNames = await photoFiles.listFileNames();
    const usedFileNames = new Set((await propertyStore.listPhotoIds()).map(getPhotoFileName));
    const orphanFileNames = fileNames.filter((fileName) => !usedFileNames.has(fileName));
    await Promise.allSettled(orphanFileNames.map((fileName) => photoFiles.deleteFile(fileName)));
  } catch {
    // An orphan file only occupies space.
  }
}

/** Runs `write`, which stores files and then their records, and removes the files again if it fails. */
export async function writeWithFileRollback(
  services: PhotoServices,
  write: () => Promise<void>,
): Promise<void> {
  try {
    await write();
  } catch (error) {
    await removeOrphanFiles(services);
    throw error;
  }
}

/** Never rewrites the file of a stored photo, which an interruption would truncate. Restores a missing one. */
export async function writeImportedFiles(
  { photoFiles, propertyStore }: PhotoServices,
  photos: Photo[],
  photoContents: Map<string, string>,
): Promise<void> {
  const storedIds = new Set(await propertyStore.listPhotoIds());
  const storedFileNames = new Set(await photoFiles.listFileNames());
  for (const { id } of photos) {
    const base64 = photoContents.get(id);
    const fileName = getPhotoFileName(id);
    const isStored = storedIds.has(id) && storedFileNames.has(fileName);
    if (base64 !== undefined && !isStored) await photoFiles.writeBase64(fileName, base64);
  }
}
