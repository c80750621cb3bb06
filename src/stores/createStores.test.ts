import { buildRecords, buildUuid } from '../../test/backupFactories';
import { buildNote, buildPhoto, buildProperty, buildPropertyDetails, NOW } from '../../test/factories';
import { createSimulatedPhone } from '../../test/reliability/simulatedPhone';
import { DEFAULT_SETTINGS } from '../domain/records/settings';
import { selectRecords } from './selectRecords';

jest.useFakeTimers();

const [ID, SECOND_ID, NOTE_ID, SECOND_NOTE_ID] = [1, 2, 3, 4].map(buildUuid);
const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-09-01T00:00:00.000Z';
const IMAGE = { uri: 'kitchen', width: 1600, height: 1200 };

let phone;
let app;

beforeEach(async () => {
  phone = createSimulatedPhone();
  app = await phone.startApp();
  await app.addProperty(ID, buildPropertyDetails());
});

const getProperty = () => app.getState().properties[ID];
const listPrices = () => getProperty().priceHistory.map(({ priceYen }) => priceYen);

function importRecords(records, photoContents = []) {
  return app.mergeRecords(buildRecords(records), new Map(photoContents));
}

it('loads after a restart exactly what it held before', async () => {
  await app.saveNote(ID, NOTE_ID, '南向き 🌞');
  await app.addPhotos(ID, [IMAGE, IMAGE]);
  await app.setPhotoCaption(app.getState().photos[ID][1], 'Kitchen');
  await app.setChecklistMark(ID, 'noise', 'concern');
  await app.toggleCompare(ID);
  expect((await phone.startApp()).getState()).toEqual(app.getState());
});

it('refuses to write a record that it could not read back', async () => {
  await expect(app.updateProperty(ID, { areaM2: NaN })).rejects.toThrow('areaM2');
  expect(getProperty().areaM2).toBe(70);
});

it('removes a checklist mark', async () => {
  await app.setChecklistMark(ID, 'noise', 'concern');
  await app.setChecklistMark(ID, 'noise', null);
  expect(getProperty().checklist).toStrictEqual({});
});

describe('price history', () => {
  it('records each changed price', async () => {
    await app.updateProperty(ID, { askingPriceYen: 48_000_000 });
    await app.updateProperty(ID, { askingPriceYen: 48_000_000, name: 'Renamed' });
    expect(listPrices()).toEqual([50_400_000, 48_000_000]);
  });

  it('restores the earlier price when the latest entry is removed', async () => {
    await app.updateProperty(ID, { askingPriceYen: 4_800_000 });
    await app.removePriceEntry(ID, getProperty().priceHistory[1].id);
    expect(getProperty().askingPriceYen).toBe(50_400_000);
  });

  it('shows no change after a corrected typing mistake is removed', async () => {
    await app.updateProperty(ID, { askingPriceYen: 4_800_000 });
    await app.updateProperty(ID, { askingPriceYen: 50_400_000 });
    await app.removePriceEntry(ID, getProperty().priceHistory[1].id);
    expect(listPrices()).toEqual([50_400_000]);
  });

  it('keeps the only entry', async () => {
    await app.removePriceEntry(ID, getProperty().priceHistory[0].id);
    expect(listPrices()).toEqual([50_400_000]);
  });
});

describe('notes', () => {
  it('stay newest first when an older one is edited', async () => {
    await app.saveNote(ID, NOTE_ID, 'First');
    phone.now = LATER;
    await app.saveNote(ID, SECOND_NOTE_ID, 'Second');
    await app.saveNote(ID, NOTE_ID, 'First, edited');
    expect(app.getState().notes[ID]).toMatchObject([
      { text: 'Second' },
      { text: 'First, edited', createdAt: NOW, updatedAt: LATER },
    ]);
  });

  it('are deleted from storage', async () => {
    await app.saveNote(ID, NOTE_ID, 'First');
    await app.deleteNote(app.getState().notes[ID][0]);
    expect(app.getState().notes[ID]).toEqual([]);
    expect(phone.listKeys('note:')).toEqual([]);
  });
});

describe('Compare', () => {
  it('refuses a fifth property', async () => {
    const outcomes = [];
    for (const id of [11, 12, 13, 14, 15].map(buildUuid)) {
      await app.addProperty(id, buildPropertyDetails());
      outcomes.push(await app.toggleCompare(id));
    }
    expect(outcomes).toEqual(['added', 'added', 'added', 'added', 'full']);
  });

  it('refuses an archived property', async () => {
    await app.updateProperty(ID, { status: 'archived' });
    expect(await app.toggleCompare(ID)).toBe('unavailable');
  });

  it('does not reselect an archived property when it is restored', async () => {
    await app.toggleCompare(ID);
    await app.updateProperty(ID, { status: 'archived' });
    await app.updateProperty(ID, { status: 'viewed' });
    expect((await phone.startApp()).getState().settings.compareIds).toEqual([]);
  });
});

it('deletes a property with its notes, photos, files, results and Compare selection', async () => {
  await app.saveNote(ID, NOTE_ID, 'First');
  await app.addPhotos(ID, [IMAGE, IMAGE]);
  await app.toggleCompare(ID);
  await app.deleteProperty(ID);
  expect(phone.listKeys('')).toEqual(['settings']);
  expect(phone.photoFiles.files.size).toBe(0);
  expect(app.getState().settings.compareIds).toEqual([]);
});

describe('mergeRecords', () => {
  const photo = buildPhoto({ propertyId: ID });

  it.each([
    [LATER, 'Imported'],
    [NOW, 'パークサイド木場'],
    [EARLIER, 'パークサイド木場'],
  ])('given a property updated at %s, keeps the name %s', async (updatedAt, expected) => {
    await importRecords({ properties: [buildProperty({ id: ID, name: 'Imported', updatedAt })] });
    expect(getProperty().name).toBe(expected);
  });

  it('gives a fresh install the same records without a request', async () => {
    await app.toggleCompare(ID);
    const records = selectRecords(app.getState());
    phone = createSimulatedPhone();
    phone.now = '2026-08-16T00:00:00.000Z';
    app = await phone.startApp();
    await app.updateSettings({ language: 'ja' });
    await importRecords(records);
    expect(selectRecords((await phone.startApp()).getState())).toEqual(records);
    expect(phone.ministry.requests).toEqual([]);
  });

  it('drops unknown and repeated ids from compareIds', async () => {
    await importRecords({
      settings: { ...DEFAULT_SETTINGS, compareIds: [SECOND_ID, ID, ID], updatedAt: LATER },
    });
    expect(app.getState().settings.compareIds).toEqual([ID]);
  });

  it('permanently removes from Compare a property that the import archives', async () => {
    await app.toggleCompare(ID);
    await importRecords({ properties: [buildProperty({ id: ID, status: 'archived', updatedAt: LATER })] });
    await app.updateProperty(ID, { status: 'viewed' });
    expect((await phone.startApp()).getState().settings.compareIds).toEqual([]);
  });

  it('keeps the results when newer imported ones belong to an address that lost the merge', async () => {
    await phone.setOnline(false);
    const publicData = { ...app.getPublicData(ID), pointKey: '35,139,13101', updatedAt: LATER };
    await importRecords({ publicData: [publicData] });
    expect(app.getPublicData(ID).hazards.flood.level).toBe(3);
  });

  it('lists a note once when the import assigns it to another property', async () => {
    await app.saveNote(ID, NOTE_ID, 'First');
    await importRecords({
      properties: [buildProperty({ id: SECOND_ID })],
      notes: [buildNote({ id: NOTE_ID, propertyId: SECOND_ID, updatedAt: LATER })],
    });
    expect(selectRecords(app.getState()).notes).toHaveLength(1);
  });

  it('skips a note and a photo of an unknown property', async () => {
    const records = {
      notes: [buildNote({ propertyId: SECOND_ID })],
      photos: [buildPhoto({ propertyId: SECOND_ID })],
    };
    await importRecords(records, [[photo.id, 'bmV3']]);
    expect(selectRecords(app.getState())).toMatchObject({ notes: [], photos: [] });
    expect(phone.photoFiles.files.size).toBe(0);
  });

  it('does not rewrite the file of a stored photo', async () => {
    await importRecords({ photos: [photo] }, [[photo.id, 'b2xk']]);
    await importRecords({ photos: [{ ...photo, updatedAt: LATER }] }, [[photo.id, 'bmV3']]);
    expect(phone.photoFiles.files.get(photo.fileName)).toBe('b2xk');
  });

  it('restores the missing file of a stored photo', async () => {
    await importRecords({ photos: [photo] });
    await importRecords({ photos: [photo] }, [[photo.id, 'bmV3']]);
    expect(phone.photoFiles.files.get(photo.fileName)).toBe('bmV3');
  });
});
