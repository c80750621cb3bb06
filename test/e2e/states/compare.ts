import { locateHeading } from '../support/stateSteps';

const openCompare = ({ openTab }) => openTab('Compare');

async function openSelection(preview) {
  await openCompare(preview);
  await preview.pressButton(preview.t('compare.choose'));
}

async function toggleProperties(preview, names) {
  await openSelection(preview);
  for (const name of names) await preview.findByRole('checkbox', new RegExp(name)).click();
}

function compareAfterToggling(names) {
  return async (preview) => {
    await toggleProperties(preview, names);
    await preview.pressButton(preview.t('common.done'));
    await preview.page
      .getByRole('dialog', { name: preview.t('compare.choose'), includeHidden: true })
      .waitFor({ state: 'detached' });
  };
}

export const states = [
  { name: 'empty', steps: openCompare },
  { name: 'one-selected', scenario: 'populated', steps: compareAfterToggling(['千歳烏山', '西葛西']) },
  { name: 'two', scenario: 'populated', steps: compareAfterToggling(['西葛西']) },
  { name: 'three', scenario: 'populated', steps: openCompare },
  { name: 'four', scenario: 'populated', steps: compareAfterToggling(['豊洲']), height: 2600 },
  {
    name: 'scrolled',
    scenario: 'populated',
    steps: openCompare,
    scrollTo: locateHeading('compare.groups.area'),
  },
  { name: 'edge-cases', scenario: 'edge-cases', steps: openCompare, height: 2600 },
  { name: 'out-of-date', scenario: 'populated,expired,offline', steps: openCompare },
  { name: 'loading', scenario: 'unfetched,ministry-stalled', steps: openCompare },
  {
    name: 'differences-only',
    scenario: 'twenty',
    steps: async (preview) => {
      await compareAfterToggling(['千歳烏山 2\\s*\\D', '西葛西 3\\s*\\D'])(preview);
      await preview.findByRole('switch', preview.t('compare.differencesOnly')).click();
    },
  },
  { name: 'selection-sheet', scenario: 'twenty', steps: openSelection },
  {
    name: 'selection-full',
    scenario: 'populated',
    steps: (preview) => toggleProperties(preview, ['豊洲', '駅前']),
  },
  {
    name: 'share-sheet',
    scenario: 'populated',
    steps: async (preview) => {
      await openCompare(preview);
      await preview.pressButton(preview.t('compare.share'));
    },
  },
  {
    name: 'share-property-sheet',
    scenario: 'populated',
    steps: async ({ openDetail, pressButton, t }) => {
      await openDetail();
      await pressButton(t('detail.share'));
    },
  },
];
