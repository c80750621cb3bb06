const openManualForm = ({ pressButton, t }) => pressButton(t('list.enterManually'));
const openAddFromUrl = ({ pressButton, t }) => pressButton(t('list.pasteUrl'));

async function fetchClipboardUrl(preview) {
  await openAddFromUrl(preview);
  await preview.pressButton(preview.t('edit.url.fetch'));
}

function fetchTypedUrl(url) {
  return async (preview) => {
    await openAddFromUrl(preview);
    await preview.fillField(preview.t('edit.fields.listingUrl'), url);
    await preview.pressButton(preview.t('edit.url.fetch'));
  };
}

async function openAddFromUrlOnList({ pressButton, t }) {
  await pressButton(t('list.add'));
  await pressButton(new RegExp(t('list.pasteUrl')));
}

export const states = [
  { name: 'url-empty', scenario: 'empty-clipboard', steps: openAddFromUrl },
  { name: 'url-prefilled', steps: openAddFromUrl },
  { name: 'url-fetching', scenario: 'listing-stalled', steps: fetchClipboardUrl },
  { name: 'url-unsupported', steps: fetchTypedUrl('https://other.example/mansion/b-1234567/') },
  { name: 'url-rental', steps: fetchTypedUrl('https://suumo.jp/chintai/jnc_000012345678/') },
  { name: 'url-already-saved', scenario: 'populated', steps: openAddFromUrlOnList },
  { name: 'manual', steps: openManualForm, height: 2400 },
  { name: 'imported', steps: fetchClipboardUrl, height: 2400 },
  { name: 'import-failed', scenario: 'listing-unreachable', steps: fetchClipboardUrl },
  {
    name: 'errors',
    height: 2500,
    steps: async (preview) => {
      const { fillField, pressButton, t } = preview;
      const invalidTexts = {
        areaM2: '5',
        builtYear: '1927',
        builtMonth: '13',
        floor: '15',
        totalFloors: '14',
        walkMinutes: '200',
        mgmtFeeYen: '?',
        listingUrl: 'https://other.example/',
      };
      await openManualForm(preview);
      for (const [field, text] of Object.entries(invalidTexts))
        await fillField(t(`edit.fields.${field}`), text);
      await pressButton(t('common.save'));
    },
  },
  {
    name: 'longest',
    scenario: 'edge-cases',
    steps: async ({ openDetail, pressButton, t }) => {
      await openDetail('ザ・グランドパーク');
      await pressButton(t('common.edit'));
    },
  },
  {
    name: 'discard',
    steps: async (preview) => {
      await openManualForm(preview);
      await preview.fillField(preview.t('edit.fields.name'), '木場の角部屋');
      await preview.pressButton(preview.t('common.back'));
    },
  },
  {
    name: 'duplicate',
    scenario: 'populated',
    steps: async (preview) => {
      await openAddFromUrlOnList(preview);
      await preview.pressButton(preview.t('edit.url.fetch'));
      await preview.pressButton(preview.t('common.save'));
    },
  },
  {
    name: 'save-failed',
    scenario: 'disk-full',
    steps: async (preview) => {
      await fetchClipboardUrl(preview);
      await preview.pressButton(preview.t('common.save'));
    },
  },
];
