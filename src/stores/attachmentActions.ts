import { getPhotoFileName } from '../domain/records/photoFileName';
import { EPOCH_TIMESTAMP, getNextTimestamp } from '../domain/records/timestamps';
import { removeOrphanFiles, writeWithFileRollback } from '../services/photos.service';
import type { PickedImage } from '../types/device.types';
import type { Note, Photo } from '../types/property.types';
import type { Services } from '../types/services.types';
import type { Notebook, NotebookActions } from '../types/stores.types';
import { createId } from '../utils/createId';
import { StorageError } from '../utils/errors';
import { requireProperty } from './notebook.store';

type AttachmentActions = Pick<
  NotebookActions,
  'saveNote' | 'deleteNote' | 'addPhotos' | 'setPhotoCaption' | 'deletePhoto'
>;

function removeItem<Item extends Note | Photo>(
  lists: Record<string, Item[]>,
  { id, propertyId }: Item,
): Record<string, Item[]> {
  const items = lists[propertyId];
  return items ? { ...lists, [propertyId]: items.filter((item) => item.id !== id) } : lists;
}

export function createAttachmentActions(services: Services, notebook: Notebook): AttachmentActions {
  const { clock, photoFiles, propertyStore } = services;

  /** `createdAt` increases strictly, so the order and the cover survive a restart and a changed clock. */
  async function storeImage(propertyId: string, image: PickedImage, previous?: Photo): Promise<Photo> {
    const id = createId();
    const fileName = getPhotoFileName(id);
    await photoFiles.moveFile(image.uri, fileName);
    const createdAt = getNextTimestamp(previous?.createdAt ?? EPOCH_TIMESTAMP, clock.getNow());
    const { width, height } = image;
    return { id, propertyId, fileName, width, height, caption: null, createdAt, updatedAt: createdAt };
  }

  return {
    saveNote: (propertyId, noteId, text) =>
      notebook.runWrite(async (state) => {
        requireProperty(state, propertyId);
        const previous = state.notes[propertyId]?.find(({ id }) => id === noteId);
        if (previous?.text === text) return;
        const updatedAt = getNextTimestamp(previous?.updatedAt ?? EPOCH_TIMESTAMP, clock.getNow());
        const createdAt = previous?.createdAt ?? updatedAt;
        await notebook.commitRecords({ notes: [{ id: noteId, propertyId, text, createdAt, updatedAt }] });
      }),

    deleteNote: (note) =>
      notebook.runWrite(async (state) => {
        await propertyStore.removeRecords({ noteIds: [note.id] });
        notebook.store.setState({ notes: removeItem(state.notes, note) });
      }),

    addPhotos: (propertyId, images) =>
      notebook.runWrite((state) =>
        writeWithFileRollback(services, async () => {
          requireProperty(state, propertyId);
          const photos: Photo[] = [];
          for (const image of images) {
            photos.push(
              await storeImage(propertyId, image, photos.at(-1) ?? state.photos[propertyId]?.at(-1)),
            );
          }
          await notebook.commitRecords({ photos });
        }),
      ),

    setPhotoCaption: ({ id, propertyId }, caption) =>
      notebook.runWrite(async (state) => {
        const previous = state.photos[propertyId]?.find((photo) => photo.id === id);
        if (!previous) throw new StorageError('writeFailed', `No photo has the id ${id}`);
        const updatedAt = getNextTimestamp(previous.updatedAt, clock.getNow());
        await notebook.commitRecords({ photos: [{ ...previous, caption, updatedAt }] });
      }),

    deletePhoto: (photo) =>
      notebook.runWrite(async (state) => {
        await propertyStore.removeRecords({ photoIds: [photo.id] });
        notebook.store.setState({ photos: removeItem(state.photos, photo) });
        await removeOrphanFiles(services);
      }),
  };
}
