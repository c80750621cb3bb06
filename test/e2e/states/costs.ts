function findCard({ findByRole, t }) {
  return findByRole('button', new RegExp(`^${t('costs.title')}`));
}

async function openMonthlyCost(preview, propertyName) {
  await preview.openDetail(propertyName);
  await findCard(preview).click();
}

export const states = [
  { name: 'card', scenario: 'populated', steps: ({ openDetail }) => openDetail(), scrollTo: findCard },
  {
    name: 'card-incomplete',
    scenario: 'populated',
    steps: ({ openDetail }) => openDetail('ベイタワー豊洲'),
    scrollTo: findCard,
  },
  {
    name: 'screen',
    scenario: 'populated',
    height: 1300,
    steps: (preview) => openMonthlyCost(preview, 'リバーコート西葛西'),
  },
  {
    name: 'incomplete',
    scenario: 'populated',
    height: 1450,
    steps: (preview) => openMonthlyCost(preview, '駅前の売りマンション'),
  },
  {
    name: 'longest',
    scenario: 'edge-cases',
    height: 1400,
    steps: (preview) => openMonthlyCost(preview, 'ザ・グランドパーク'),
  },
];
