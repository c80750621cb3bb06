import { fireEvent, screen } from '@testing-library/react-native';
import { StorageError } from '../../src/utils/errors';
import { buildProperty } from '../factories';
import {
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  renderSettings,
  settleApp,
} from '../support/renderApp';
import { loadSettings } from '../support/storedRecords';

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
