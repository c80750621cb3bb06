import { locateHeading } from '../support/stateSteps';

const scrollTo = locateHeading('priceHistory.title');

async function openHistorySheet({ openDetail, pressButton, t }) {
  await openDetail('リバーコート西葛西');
  await pressButton(t('priceHistory.showAll', { entryCount: 2 }));
}

async function checkListing({ openDetail, pressButton, t }) {
  await openDetail();
  await pressButton(t('priceHistory.check.action'));
}

export const states = [
  { name: 'unchanged', scenario: 'populated', steps: ({ openDetail }) => openDetail(), scrollTo },
  {
    name: 'cut',
    scenario: 'populated',
    steps: ({ openDetail }) => openDetail('リバーコート西葛西'),
    scrollTo,
  },
  {
    name: 'rise',
    scenario: 'edge-cases',
    steps: ({ openDetail }) => openDetail('ザ・グランドパーク'),
    scrollTo,
  },
  { name: 'sheet', scenario: 'populated', steps: openHistorySheet },
  {
    name: 'remove',
    scenario: 'populated',
    steps: async (preview) => {
      await openHistorySheet(preview);
      await preview.page
        .getByRole('dialog')
        .getByRole('button', { name: /49,800,000|4,980万円/ })
        .click();
    },
  },
  { name: 'changes', scenario: 'populated,listing-price-cut', steps: checkListing },
  { name: 'ended', scenario: 'populated,listing-ended', steps: checkListing },
  { name: 'check-failed', scenario: 'populated,listing-unreachable', steps: checkListing },
];
