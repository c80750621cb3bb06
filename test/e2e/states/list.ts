export const states = [
  { name: 'empty' },
  { name: 'skeleton', scenario: 'load-stalled' },
  { name: 'populated', scenario: 'populated' },
  { name: 'edge-cases', scenario: 'edge-cases', height: 1300 },
  { name: 'offline', scenario: 'unfetched,offline' },
  { name: 'loading', scenario: 'unfetched,ministry-stalled' },
  { name: 'out-of-date', scenario: 'populated,expired,offline' },
  { name: 'add-sheet', scenario: 'populated', steps: ({ pressButton, t }) => pressButton(t('list.add')) },
  {
    name: 'sort-sheet',
    scenario: 'populated',
    steps: ({ pressButton, t }) => pressButton(t('list.sort.title')),
  },
  {
    name: 'archived',
    scenario: 'populated',
    steps: ({ chooseOption, t }) => chooseOption(new RegExp(t('common.status.archived'))),
  },
  {
    name: 'no-match',
    scenario: 'populated',
    steps: async ({ pressButton, fillField, t }) => {
      await pressButton(t('list.search.open'));
      await fillField(t('list.search.label'), '札幌');
    },
  },
];
