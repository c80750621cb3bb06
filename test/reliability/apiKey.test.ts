import { buildPropertyDetails } from '../factories';
import { createSimulatedPhone, getTestId, listStates, settleBackgroundWork } from './simulatedPhone';

jest.useFakeTimers();

const ID = getTestId(1);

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

  it('the sections stay pending and nothing is requested', () => {
    expect(app.getConnection()).toMatchObject({ apiKeyStatus: 'missing', apiKeySource: null });
    expect(listStates(app.getPublicData(ID))).toEqual(['pending']);
    expect(phone.ministry.requests).toEqual([]);
  });

  it('saving a key stores it trimmed and starts the pending fetches', async () => {
    expect(await app.saveApiKey(' new-key\n')).toBe('saved');
    await settleBackgroundWork();
    expect(phone.userApiKey).toBe('new-key');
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

  it('is reported and leaves the sections pending', () => {
    expect(app.getConnection().apiKeyStatus).toBe('rejected');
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
