import { setEveryWeightToZero } from '../support/journeySteps';

const openFirstDetail = ({ openDetail }) => openDetail();

function pressOnDetail(...labelKeys) {
  return async ({ openDetail, pressButton, t }) => {
    await openDetail();
    for (const labelKey of labelKeys) await pressButton(new RegExp(`^${t(labelKey)}`));
  };
}

export const states = [
  { name: 'top', scenario: 'populated', steps: openFirstDetail },
  { name: 'whole', scenario: 'populated', steps: openFirstDetail, height: 4400 },
  { name: 'photo-cover', scenario: 'populated', steps: ({ openDetail }) => openDetail('グリーンヒル') },
  {
    name: 'longest',
    scenario: 'edge-cases',
    steps: ({ openDetail }) => openDetail('グランドパーク'),
    height: 1300,
  },
  { name: 'minimal', scenario: 'edge-cases', steps: ({ openDetail }) => openDetail('駅前'), height: 2400 },
  { name: 'no-key', scenario: 'unfetched,no-key', steps: openFirstDetail, height: 1700 },
  { name: 'rejected-key', scenario: 'unfetched,rejected-key', steps: openFirstDetail },
  { name: 'offline', scenario: 'unfetched,offline', steps: openFirstDetail, height: 1700 },
  {
    name: 'zero-weights',
    scenario: 'populated',
    height: 1100,
    steps: async (preview) => {
      await setEveryWeightToZero(preview);
      await preview.openTab('Properties');
      await preview.openDetail();
    },
  },
  { name: 'menu', scenario: 'populated', steps: pressOnDetail('detail.more') },
  { name: 'delete-dialog', scenario: 'populated', steps: pressOnDetail('detail.more', 'common.delete') },
  { name: 'archived', scenario: 'populated', steps: pressOnDetail('detail.more', 'detail.menu.archive') },
  {
    name: 'status-sheet',
    scenario: 'populated',
    steps: async ({ openDetail, pressButton, t }) => {
      await openDetail();
      await pressButton(t('detail.status.change', { status: t('common.status.viewed') }));
    },
  },
  { name: 'score-rules', scenario: 'populated', steps: pressOnDetail('scores.howTheyWork'), height: 2000 },
  {
    name: 'score-rules-unknown',
    scenario: 'unfetched,no-key',
    steps: pressOnDetail('scores.howTheyWork'),
    height: 2000,
  },
  { name: 'checklist', scenario: 'populated', steps: pressOnDetail('checklist.title') },
];
