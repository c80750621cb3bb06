import { fireEvent, screen } from '@testing-library/react-native';
import { PublicDataError, StorageError } from '../../src/utils/errors';
import { buildProperty } from '../factories';
import { createFakeApiKeyStorage } from '../fakes/services';
import { openDetail, openTab, pressButton, pressByRole, renderApp, settleApp } from '../support/renderApp';

async function renderSettings(options) {
  const result = await renderApp(options);
  await openTab('Settings');
  return result;
}

async function loadSettings(services) {
  return (await services.propertyStore.loadRecords()).records.settings;
}

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

describe('score weights', () => {
  async function dragSlider(axis, value) {
    const slider = screen.getByTestId(`weight-slider-${axis}`, { includeHiddenElements: true });
    fireEvent(slider, 'valueChange', value);
    await settleApp();
  }

  async function adjustSlider(name, actionName) {
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await settleApp();
  }

  it('updates the overall score as a slider moves', async () => {
    await renderSettings({ properties: [buildProperty()] });
    expect(screen.getByRole('img', { name: /88/ })).toBeOnTheScreen();

    await dragSlider('value', 3);

    expect(screen.getByRole('img', { name: /83/ })).toBeOnTheScreen();
  });

  it('lets a screen reader raise a weight', async () => {
    const { services } = await renderSettings();

    await adjustSlider('Disaster weight', 'increment');

    expect(screen.getByRole('adjustable', { name: 'Disaster weight' })).toHaveAccessibilityValue({
      text: '2 of 3',
    });
    expect((await loadSettings(services)).weights).toEqual({
      value: 1,
      building: 1,
      location: 1,
      disaster: 2,
    });
  });

  it('keeps a weight of 3 when a screen reader raises it', async () => {
    const weights = { value: 3, building: 1, location: 1, disaster: 1 };
    const { services } = await renderSettings({ settings: { weights } });

    await adjustSlider('Value weight', 'increment');

    expect((await loadSettings(services)).weights.value).toBe(3);
  });

  it('explains why there is no overall score when every weight is 0', async () => {
    await renderSettings({ settings: { weights: { value: 1, building: 0, location: 0, disaster: 0 } } });

    await adjustSlider('Value weight', 'decrement');

    expect(screen.getByText(/Every weight is 0/)).toBeOnTheScreen();
  });

  it('reports a weight that could not be saved', async () => {
    const { services } = await renderSettings();
    jest
      .spyOn(services.propertyStore, 'saveRecords')
      .mockRejectedValue(new StorageError('diskFull', 'ENOSPC'));

    await dragSlider('value', 3);

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('adjustable', { name: 'Value weight' })).toHaveAccessibilityValue({ now: 1 });
  });
});

describe('language', () => {
  it('switches to Japanese', async () => {
    await renderSettings();

    await pressButton(/^Language/);
    await pressByRole('radio', '日本語');

    expect(screen.getByText('スコアの重み')).toBeOnTheScreen();
  });

  it('returns to the language of the phone', async () => {
    await renderApp({ settings: { language: 'ja' } });
    await openTab('設定');

    await pressButton(/^言語/);
    await pressByRole('radio', '端末の設定に合わせる');

    expect(screen.getByText('Score weights')).toBeOnTheScreen();
  });
});

describe('cached public data', () => {
  it('is fetched again after clearing', async () => {
    const { services } = await renderSettings({ properties: [buildProperty()] });

    await pressButton(/^Clear cached public data/);
    await pressButton('Clear');

    expect(services.publicDataClient.fetchZoning).toHaveBeenCalledTimes(2);
  });

  it('is kept when the confirmation is cancelled', async () => {
    const { services } = await renderSettings({ properties: [buildProperty()] });

    await pressButton(/^Clear cached public data/);
    await pressButton('Cancel');

    expect(services.publicDataClient.fetchZoning).toHaveBeenCalledTimes(1);
  });
});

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

describe('about', () => {
  it('shows the app version', async () => {
    await renderSettings({ buildConfig: { appVersion: '2.3.4', publisherApiKey: null } });

    expect(screen.getByText('Sumikurabe · Version 2.3.4')).toBeOnTheScreen();
  });

  it.each([
    ['Privacy', /sends www\.reinfolib\.mlit\.go\.jp the property’s municipality, the map tiles/],
    ['Privacy', /opens that one URL on suumo\.jp/],
    ['Disclaimer', /operated by its developer, who is responsible for it/],
    ['Data sources', /^このサービスは、国土交通省の不動産情報ライブラリのAPI機能を使用していますが/],
    ['Data sources', /^「大字・町丁目レベル位置参照情報\s国土交通省」（2025年、19\.0b版/],
  ])('%s states %s', async (title, expectedText) => {
    await renderSettings();

    await pressButton(new RegExp(`^${title}`));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the text of the font licence', async () => {
    const { user } = await renderSettings();
    await pressButton(/^Licences/);

    await user.press(screen.getAllByRole('button', { name: 'Read the licence' })[0]);

    expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
  });
});

describe('loan', () => {
  async function openLoan() {
    const result = await renderSettings();
    await pressButton(/^Loan/);
    return result;
  }

  it('is labelled as an example until the user saves one', async () => {
    await renderSettings();

    expect(screen.getByText('Example: 35 years · 1.5% · 10% down')).toBeOnTheScreen();
  });

  it('previews the payment while the user types', async () => {
    await openLoan();

    await enterText('Interest rate', '１');
    await enterText('Down payment', '40');

    expect(screen.getByText('¥84,686')).toBeOnTheScreen();
  });

  it('shows the saved terms in Settings', async () => {
    await openLoan();

    await enterText('Term', '30年');
    await pressButton('Save');

    expect(screen.getByText('30 years · 1.5% · 10% down')).toBeOnTheScreen();
  });

  it('blocks Save for a rate above 15%', async () => {
    const { services } = await openLoan();

    await enterText('Interest rate', '16');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Rate must be 0–15%' })).toBeOnTheScreen();
    expect(await loadSettings(services)).toBeNull();
  });

  it('asks before discarding changed terms', async () => {
    await openLoan();

    await enterText('Term', '30');
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('monthly cost', () => {
  const loan = { annualRatePercent: 1, termYears: 35, downPaymentPercent: 10 };

  async function openMonthlyCost(overrides = {}) {
    await renderApp({
      properties: [buildProperty({ askingPriceYen: 49_800_000, ...overrides })],
      settings: { loan },
    });
    await openDetail();
    await pressButton(/^Monthly cost/);
  }

  it('is the loan payment plus the fees on Detail', async () => {
    await renderApp({ properties: [buildProperty({ askingPriceYen: 49_800_000 })], settings: { loan } });

    await openDetail();

    expect(screen.getByRole('button', { name: /^Monthly cost/ })).toHaveTextContent(/¥155,520/);
  });

  it('is also shown at a rate one point higher', async () => {
    await openMonthlyCost();

    expect(screen.getByText('At 2%')).toBeOnTheScreen();
    expect(screen.getByText('¥177,472')).toBeOnTheScreen();
  });

  it('comes with the cash needed at purchase', async () => {
    await openMonthlyCost();

    expect(screen.getByText('About ¥8,960,000')).toBeOnTheScreen();
  });

  it('is a lower bound while a fee is missing', async () => {
    await openMonthlyCost({ repairFundYen: null });

    expect(screen.getByText('incomplete')).toBeOnTheScreen();
    expect(screen.queryByText('¥141,520')).toBeNull();
    expect(screen.getAllByText('At least ¥141,520')).toHaveLength(2);
  });

  it('names the ground rent that a leasehold lacks', async () => {
    await openMonthlyCost({ landTenure: 'leasehold' });

    expect(screen.getByText('Not included: ground rent.')).toBeOnTheScreen();
  });

  it('opens Edit to add a missing fee', async () => {
    await openMonthlyCost({ repairFundYen: null });

    await pressButton('Add the missing fees');

    expect(screen.getByLabelText('Repair reserve')).toHaveDisplayValue('');
  });

  it("previews a changed loan at the property's price", async () => {
    await openMonthlyCost();

    await pressButton(/^Change the loan/);

    expect(screen.getByText('Loan payment on a ¥49.8M home')).toBeOnTheScreen();
  });
});
