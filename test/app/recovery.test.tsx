import { screen } from '@testing-library/react-native';
import { createPropertyStore } from '../../src/services/propertyStore.service';
import { buildPhoto, buildProperty, PROPERTY_IDS } from '../factories';
import { createFakeKeyValueStorage } from '../fakes/keyValueStorage';
import { createFakePhotoFiles } from '../fakes/photoFiles';
import { pressButton, renderApp } from '../support/renderApp';

const PROPERTY_KEY = `property:${PROPERTY_IDS[0]}`;
const DAMAGED_KEY = `property:${PROPERTY_IDS[1]}`;
const PROPERTY_CARD = { name: /パークサイド木場/ };

function createStorage(entries = {}) {
  const propertyValue = JSON.stringify({ version: 1, data: buildProperty() });
  return createFakeKeyValueStorage({ [PROPERTY_KEY]: propertyValue, ...entries });
}

/** Makes the operations that satisfy `shouldFail` throw. Returns a function that ends the failures. */
function failOperations(storage, shouldFail) {
  storage.beforeOperation = (operation) => {
    if (shouldFail(operation)) throw new Error('SQLITE_IOERR');
  };
  return () => (storage.beforeOperation = () => {});
}

function readExport(services) {
  return JSON.parse(services.sharing.shareFile.mock.calls[0][0].text);
}

describe('storage that cannot be opened', () => {
  let restoreStorage;

  beforeEach(async () => {
    const storage = createStorage();
    restoreStorage = failOperations(storage, ({ name }) => name === 'getAllKeys');
    await renderApp({ propertyStore: createPropertyStore(storage) });
  });

  it('is not shown as an empty notebook', () => {
    expect(screen.getByRole('heading', { name: 'Can’t open your notebook' })).toBeOnTheScreen();
    expect(screen.queryByText('No properties yet')).toBeNull();
  });

  it('says that a retry failed', async () => {
    await pressButton('Try again');
    expect(screen.getByText('Your notebook still can’t be opened.')).toBeOnTheScreen();
  });

  it('shows the list after a successful retry', async () => {
    restoreStorage();
    await pressButton('Try again');
    expect(screen.getByRole('button', PROPERTY_CARD)).toBeOnTheScreen();
  });
});

describe('unreadable records', () => {
  let services;

  beforeEach(async () => {
    const storage = createStorage({ [DAMAGED_KEY]: '{"trunc', settings: '{"version":2,"data":{}}' });
    ({ services } = await renderApp({ propertyStore: createPropertyStore(storage) }));
  });

  it('are counted above the properties that loaded', () => {
    expect(screen.getByText('2 saved items couldn’t be read')).toBeOnTheScreen();
    expect(screen.getByRole('button', PROPERTY_CARD)).toBeOnTheScreen();
  });

  it('are explained by kind and cause', async () => {
    await pressButton('What you can do');
    expect(screen.getByText('1 property')).toBeOnTheScreen();
    expect(screen.getByText('Saved by a newer version of Sumikurabe. Update the app.')).toBeOnTheScreen();
  });

  it('are exported as they are', async () => {
    await pressButton('What you can do');
    await pressButton('Export all data');
    const expected = { key: DAMAGED_KEY, reason: 'corrupt', rawValue: '{"trunc' };
    expect(readExport(services).unreadableRecords).toContainEqual(expected);
  });

  it('can be hidden', async () => {
    await pressButton('What you can do');
    await pressButton('Hide for now');
    expect(screen.queryByText('2 saved items couldn’t be read')).toBeNull();
  });
});

it('shows a property whose read failed after a successful retry', async () => {
  const storage = createStorage();
  const restoreStorage = failOperations(storage, ({ keys }) => keys.includes(PROPERTY_KEY));
  await renderApp({ propertyStore: createPropertyStore(storage) });
  await pressButton('What you can do');
  restoreStorage();
  await pressButton('Try again');
  expect(screen.getByRole('button', PROPERTY_CARD)).toBeOnTheScreen();
  expect(screen.queryByText('1 saved item couldn’t be read')).toBeNull();
});

describe('a render error', () => {
  let services;
  let getUri;

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const photoFiles = createFakePhotoFiles();
    getUri = jest.spyOn(photoFiles, 'getUri').mockImplementation(() => {
      throw new Error('getUri failed');
    });
    ({ services } = await renderApp({ properties: [buildProperty()], photos: [buildPhoto()], photoFiles }));
  });

  afterEach(() => console.error.mockRestore());

  it('shows a plain message without the error text', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    expect(screen.queryByText(/getUri/)).toBeNull();
  });

  it('still lets the notebook be exported', async () => {
    await pressButton('Export all data');
    expect(readExport(services).properties).toMatchObject([{ name: 'パークサイド木場' }]);
  });

  it('returns to the list on a retry', async () => {
    getUri.mockRestore();
    await pressButton('Try again');
    expect(screen.getByRole('button', PROPERTY_CARD)).toBeOnTheScreen();
  });
});
