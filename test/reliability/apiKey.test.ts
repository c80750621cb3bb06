import { buildUuid } from '../backupFactories';
import { buildPropertyDetails } from '../factories';
import { createSimulatedPhone, listStates, settleBackgroundWork } from './simulatedPhone';

jest.useFakeTimers();

const ID = buildUuid(1);

let phone;
let app;

async function startWithProperty(phoneOptions, failureReason) {
  phone = createSimulatedPhone(phoneOptions);
  if (failureReason) phone.ministry.failRequests(failureReason);
  app = await phone.startApp();
  await app.addProperty(ID, buildPropertyDetails());
  phone.ministry.restoreService();
}

describe('without a key', () => {
  beforeEach(() => startWithProperty({ userApiKey: null }));

  it('the key is reported as missing', () => {
    expect(app.getConnection()).toMatchObject({ apiKeyStatus: 'missing', apiKeySource: null });
  });

  it('the sections stay pending', () => {
    expect(listStates(app.getPublicData(ID))).toEqual(['pending']);
  });

  it('nothing is requested', () => {
    expect(phone.ministry.requests).toEqual([]);
  });

  it('saving a key stores it trimmed', async () => {
    expect(await app.saveApiKey(' new-key\n')).toBe('saved');
    expect(phone.userApiKey).toBe('new-key');
  });

  it('saving a key starts the pending fetches', async () => {
    await app.saveApiKey('new-key');
    await settleBackgroundWork();
    expect(listStates(app.getPublicData(ID))).toEqual(['ok']);
  });

  it.each([
    ['keyRejected', 'rejected'],
    ['timeout', 'unreachable'],
  ])('a check that fails with %s reports %s and stores nothing', async (reason, expected) => {
    phone.ministry.failRequests(reason);
    expect(await app.saveApiKey('new-key')).toBe(expected);
    expect(phone.userApiKey).toBeNull();
  });
});

describe('a rejected key', () => {
  beforeEach(() => startWithProperty({}, 'keyRejected'));

  it('is reported', () => {
    expect(app.getConnection().apiKeyStatus).toBe('rejected');
  });

  it('leaves the sections pending', () => {
    expect(listStates(app.getPublicData(ID))).toEqual(['pending']);
  });

  it('is not sent again automatically', async () => {
    phone.clearLogs();
    await phone.enterForeground();
    expect(phone.ministry.requests).toEqual([]);
  });

  it('is tried again by Refresh', async () => {
    await app.refreshProperty(ID);
    expect(app.getConnection().apiKeyStatus).toBe('available');
    expect(listStates(app.getPublicData(ID))).toEqual(['ok']);
  });
});

it("prefers the publisher's key to the keychain's", async () => {
  await startWithProperty({ publisherApiKey: 'publisher-key' });
  expect(app.getConnection().apiKeySource).toBe('publisher');
  expect(new Set(phone.ministry.requests.map(({ apiKey }) => apiKey))).toEqual(new Set(['publisher-key']));
});

it('sends no request after the key is deleted', async () => {
  await startWithProperty();
  await app.deleteApiKey();
  phone.clearLogs();
  await app.refreshProperty(ID);
  expect(phone.ministry.requests).toEqual([]);
  expect(app.getConnection().apiKeyStatus).toBe('missing');
});

it('treats an unreadable keychain as a missing key', async () => {
  app = await createSimulatedPhone().startApp({
    apiKeyStorage: { readKey: () => Promise.reject(new Error()) },
  });
  expect(app.getConnection().apiKeyStatus).toBe('missing');
});

it('never writes the key to storage', async () => {
  await startWithProperty();
  expect(JSON.stringify([...phone.storage.entries])).not.toContain('user-key');
});
