import { openSettingsRow, setEveryWeightToZero } from '../support/journeySteps';

const ABOUT_HEIGHTS = { privacy: 1500, disclaimer: 1400, credits: 1400, licences: 844 };

async function submitApiKey(preview) {
  const { page, pressButton, t } = preview;
  await openSettingsRow(preview, 'settings.apiKey.title');
  await page.getByLabel(t('settings.apiKey.field'), { exact: true }).fill('mistyped-key');
  await pressButton(t('settings.apiKey.submit'));
}

export const states = [
  { name: 'fresh', scenario: 'no-key', steps: ({ openTab }) => openTab('Settings') },
  { name: 'populated', scenario: 'edge-cases', height: 1560, steps: ({ openTab }) => openTab('Settings') },
  {
    name: 'zero-weights',
    scenario: 'populated',
    steps: setEveryWeightToZero,
  },
  { name: 'language-sheet', steps: (preview) => openSettingsRow(preview, 'settings.language.title') },
  { name: 'clear-cache-dialog', steps: (preview) => openSettingsRow(preview, 'settings.cache.title') },
  { name: 'loan', steps: (preview) => openSettingsRow(preview, 'settings.loan.title') },
  {
    name: 'loan-invalid',
    steps: async (preview) => {
      const { fillField, pressButton, t } = preview;
      await openSettingsRow(preview, 'settings.loan.title');
      await fillField(t('settings.loan.fields.annualRatePercent.label'), '25');
      await fillField(t('settings.loan.fields.termYears.label'), '');
      await pressButton(t('common.save'));
    },
  },
  {
    name: 'key-missing',
    scenario: 'no-key',
    steps: (preview) => openSettingsRow(preview, 'settings.apiKey.title'),
  },
  { name: 'key-saved', steps: (preview) => openSettingsRow(preview, 'settings.apiKey.title') },
  { name: 'key-checking', scenario: 'no-key,ministry-stalled', steps: submitApiKey },
  { name: 'key-refused', scenario: 'no-key', steps: submitApiKey },
  { name: 'key-unreachable', scenario: 'no-key,offline', steps: submitApiKey },
  {
    name: 'key-withdrawn',
    scenario: 'unfetched,rejected-key',
    steps: (preview) => openSettingsRow(preview, 'settings.apiKey.title'),
  },
  {
    name: 'key-remove-dialog',
    steps: async (preview) => {
      await openSettingsRow(preview, 'settings.apiKey.title');
      await preview.pressButton(preview.t('settings.apiKey.remove'));
    },
  },
  ...Object.entries(ABOUT_HEIGHTS).map(([topic, height]) => ({
    name: `about-${topic}`,
    height,
    steps: (preview) => openSettingsRow(preview, `about.titles.${topic}`),
  })),
  {
    name: 'about-licence-text',
    steps: async (preview) => {
      await openSettingsRow(preview, 'about.titles.licences');
      await preview.pressButton(preview.t('about.licences.show'));
    },
  },
];
