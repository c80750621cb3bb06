import { StorageError } from '../../src/utils/errors';
import { buildUuid } from '../backupFactories';
import { buildNote, buildPhoto, buildProperty, buildPropertyDetails } from '../factories';
import { createSimulatedPhone, listStates, settleBackgroundWork } from './simulatedPhone';

jest.useFakeTimers();

const [FIRST_ID, SECOND_ID, NEW_ID, NOTE_ID, PHOTO_ID] = [1, 2, 3, 4, 5].map(buildUuid);
const LATER = '2026-09-01T00:00:00.000Z';

const buildImage = (uri) => ({ uri, width: 1600, height: 1200 });

async function createPopulatedPhone() {
  const phone = createSimulatedPhone();
  const app = await phone.startApp();
  await app.addProperty(FIRST_ID, buildPropertyDetails({ name: 'First' }));
  await app.addProperty(SECOND_ID, buildPropertyDetails({ name: 'Second', lat: 35.68 }));
  for (const [index, propertyId] of [FIRST_ID, SECOND_ID].entries()) {
    await app.saveNote(propertyId, buildUuid(10 + index), `Note ${index}`);
    await app.addPhotos(propertyId, [buildImage(`kitchen-${index}`), buildImage(`view-${index}`)]);
    await app.toggleCompare(propertyId);
  }
  return { phone, app };
}

/** What the user entered, without generated ids. A photo without its file has an undefined `content`. */
function describeNotebook(state, phone) {
  const properties = Object.values(state.properties).map(({ id, name, status, priceHistory }) => ({
    name,
    status,
    prices: priceHistory.map(({ priceYen }) => priceYen),
    notes: (state.notes[id] ?? []).map(({ text }) => text).sort(),
    photos: (state.photos[id] ?? []).map(({ fileName }) => ({
      content: phone.photoFiles.files.get(fileName),
    })),
  }));
  return { properties, compareIds: state.settings.compareIds };
}

function setInterceptor(phone, interceptOperation) {
  phone.storage.beforeOperation = interceptOperation;
  phone.photoFiles.beforeOperation = interceptOperation;
}

const OPERATIONS = {
  'saving a new property': (app) =>
    app.createProperty(NEW_ID, buildPropertyDetails({ name: 'New', lat: 35.7 })),
  'saving an edit': (app) => app.updateProperty(FIRST_ID, { askingPriceYen: 48_000_000, lat: 35.7 }),
  archiving: (app) => app.updateProperty(FIRST_ID, { status: 'archived' }),
  'saving a note': (app) => app.saveNote(FIRST_ID, NOTE_ID, 'New note'),
  'adding photos': (app) => app.addPhotos(FIRST_ID, [buildImage('hall'), buildImage('bath')]),
  'deleting a photo': (app) => app.deletePhoto(app.getState().photos[FIRST_ID][0]),
  'deleting a property': (app) => app.deleteProperty(FIRST_ID),
  importing: (app) =>
    app.mergeRecords(
      {
        properties: [
          buildProperty({ id: NEW_ID, name: 'Imported' }),
          buildProperty({ id: FIRST_ID, name: 'Renamed', updatedAt: LATER }),
        ],
        notes: [buildNote({ id: NOTE_ID, propertyId: NEW_ID })],
        photos: [buildPhoto({ id: PHOTO_ID, propertyId: NEW_ID })],
        publicData: [],
        settings: { ...app.getState().settings, compareIds: [NEW_ID], updatedAt: LATER },
      },
      new Map([[PHOTO_ID, 'aW1wb3J0ZWQ=']]),
    ),
  'clearing the cache': (app) => app.clearCache(),
};

function throwDiskFull() {
  throw new StorageError('diskFull', 'No space left on device');
}

/** Each takes the number of operations since the faulty one: negative before it, 0 at it. */
const FAULTS = {
  'one operation fails': (offset) => offset === 0 && throwDiskFull(),
  'every further operation fails': (offset) => offset >= 0 && throwDiskFull(),
  'the process stops': (offset) => offset >= 0 && new Promise(() => {}),
};

async function runWithFault(runOperation, injectFault, faultIndex) {
  const { phone, app } = await createPopulatedPhone();
  const before = describeNotebook(app.getState(), phone);
  let operationCount = 0;
  setInterceptor(phone, () => injectFault(operationCount++ - faultIndex));

  let outcome = 'unfinished';
  runOperation(app).then(
    () => (outcome = 'confirmed'),
    (error) => (outcome = error instanceof StorageError ? 'rejected' : error),
  );
  await settleBackgroundWork();

  setInterceptor(phone, () => {});
  const state = (await phone.startApp()).getState();
  return { phone, before, outcome, operationCount, state, after: describeNotebook(state, phone) };
}

describe.each(Object.entries(OPERATIONS))('interrupted writes: %s', (_, runOperation) => {
  it.each(Object.entries(FAULTS))('leaves a consistent notebook when %s', async (_, injectFault) => {
    const complete = await runWithFault(runOperation, injectFault, Infinity);
    expect(complete.outcome).toBe('confirmed');
    expect(complete.operationCount).toBeGreaterThan(0);

    for (let faultIndex = 0; faultIndex < complete.operationCount; faultIndex += 1) {
      const { phone, before, after, outcome, state } = await runWithFault(
        runOperation,
        injectFault,
        faultIndex,
      );
      const allowedNotebooks = {
        confirmed: [complete.after],
        rejected: [before],
        unfinished: [before, complete.after],
      };
      const photoFileNames = Object.values(state.photos).flatMap((photos) =>
        photos.map((photo) => photo.fileName),
      );

      expect(allowedNotebooks[outcome]).toContainEqual(after);
      expect(state.unreadableRecords).toEqual([]);
      expect([...phone.photoFiles.files.keys()].sort()).toEqual(photoFileNames.sort());
      for (const publicData of Object.values(state.publicData)) {
        expect(listStates(publicData)).toEqual(['ok']);
        expect(publicData.hazards.flood.level).toBe(3);
      }
    }
  });
});
