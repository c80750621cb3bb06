import { screen } from '@testing-library/react-native';
import { PublicDataError } from '../../src/utils/errors';
import { buildProperty } from '../factories';
import { createFakeApiKeyStorage } from '../fakes/services';
import { enterText, pressButton, pressByRole, renderSettings } from '../support/renderApp';

describe('API key', () => {
  async function openApiKey({ storedKey = null, ...options } = {}) {
    const result = await renderSettings({ apiKeyStorage: createFakeApiKeyStorage(storedKey), ...options });
    await pressButton(/^Ministry API key/);
    return result;
  }

  async function submitKey(text) {
    await enterText(/^(New )?API key$/, text);
    await pressButton('Check and save');
  }

  it("has no row in a build with the publisher's key", async () => {
    await renderSettings({ buildConfig: { appVersion: '1.0.0', publisherApiKey: 'publisher-key' } });

    expect(screen.queryByText('Ministry API key')).toBeNull();
  });

  it('links to the application form', async () => {
    const { services } = await openApiKey();

    await pressByRole('link', 'Open the application form');

    expect(services.links.openUrl).toHaveBeenCalledWith('https://www.reinfolib.mlit.go.jp/api/request/');
  });

  it('is masked until the user reveals it', async () => {
    await openApiKey();
    expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', true);

    await pressButton('Show the key');

    expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', false);
  });

  it('is saved without pasted whitespace or full-width characters', async () => {
    const { services } = await openApiKey();

    await submitKey(' ａｂｃ１２３\n');

    expect(await services.apiKeyStorage.readKey()).toBe('abc123');
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  });

  it('starts the pending fetches once saved', async () => {
    const { services } = await openApiKey({ properties: [buildProperty()] });

    await submitKey('abc123');

    expect(services.publicDataClient.fetchZoning).toHaveBeenCalledWith('abc123', {
      lat: 35.673,
      lon: 139.806,
    });
  });

  it('is not sent when blank', async () => {
    const { services } = await openApiKey();

    await submitKey('  ');

    expect(screen.getByRole('alert', { name: /Paste the key/ })).toBeOnTheScreen();
    expect(services.publicDataClient.verifyApiKey).not.toHaveBeenCalled();
  });

  it('shows that it is being checked', async () => {
    const { services } = await openApiKey();
    services.publicDataClient.verifyApiKey.mockReturnValue(new Promise(() => {}));

    await submitKey('abc123');

    expect(screen.getByRole('button', { name: 'Checking' })).toBeBusy();
  });

  it.each([
    ['keyRejected', /did not accept this key/],
    ['unreachable', /Couldn’t reach the ministry/],
  ])('keeps the previous key when the check fails with %s', async (reason, expectedMessage) => {
    const { services } = await openApiKey({ storedKey: 'previous-key' });
    services.publicDataClient.verifyApiKey.mockRejectedValue(new PublicDataError(reason, 'Check failed.'));

    await submitKey('abc123');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(await services.apiKeyStorage.readKey()).toBe('previous-key');
  });

  it('is removed after a confirmation', async () => {
    const { services } = await openApiKey({ storedKey: 'previous-key' });

    await pressButton('Remove key');
    await pressButton('Remove');

    expect(await services.apiKeyStorage.readKey()).toBeNull();
  });
});
