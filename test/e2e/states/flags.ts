const findCard = ({ findByRole, t }) => findByRole('button', new RegExp(t('flags.title')));

function openFlags(propertyName) {
  return async (preview) => {
    await preview.openDetail(propertyName);
    await findCard(preview).click();
  };
}

export const states = [
  {
    name: 'card',
    scenario: 'populated',
    steps: ({ openDetail }) => openDetail('西葛西'),
    scrollTo: findCard,
  },
  {
    name: 'card-unknown',
    scenario: 'populated',
    steps: ({ openDetail }) => openDetail('駅前'),
    scrollTo: findCard,
  },
  { name: 'flagged', scenario: 'populated', steps: openFlags('西葛西'), height: 1500 },
  { name: 'unknown', scenario: 'populated', steps: openFlags('駅前'), height: 1500 },
  { name: 'not-flagged', scenario: 'populated', steps: openFlags('千歳烏山') },
];
