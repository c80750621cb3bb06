import { locateHeading } from '../support/stateSteps';

const scrollTo = locateHeading('market.title');

function createSectionState(name, scenario, propertyName, height) {
  return { name, scenario, height, scrollTo, steps: ({ openDetail }) => openDetail(propertyName) };
}

function createSalesState(name, scenario, propertyName) {
  return {
    name,
    scenario,
    height: 1000,
    steps: async ({ openDetail, pressButton }) => {
      await openDetail(propertyName);
      await pressButton(/^See (all .* sales|the sale)$|事例を(すべて)?見る$/);
    },
  };
}

export const states = [
  createSectionState('available', 'populated', undefined, 1200),
  createSectionState('leasehold', 'populated', 'リバーコート西葛西', 1200),
  createSectionState('outside-range', 'edge-cases', 'ザ・グランドパーク', 1000),
  createSectionState('town-unknown', 'edge-cases', '町名不明の物件', 1000),
  createSectionState('too-few-for-estimate', 'unfetched,some-sales', undefined, 1000),
  createSectionState('insufficient', 'unfetched,few-sales'),
  createSectionState('no-address', 'populated', '駅前の売りマンション'),
  createSectionState('loading', 'unfetched,ministry-stalled'),
  createSectionState('offline', 'unfetched,offline'),
  createSectionState('error', 'unfetched,ministry-error'),
  createSectionState('out-of-date', 'populated,expired,offline'),
  createSalesState('sales', 'populated'),
  createSalesState('sales-loading', 'populated,sales-read-stalled'),
  createSalesState('sales-missing', 'populated,missing-sales'),
  createSalesState('sales-few', 'unfetched,some-sales'),
  createSalesState('sales-many', 'unfetched,many-sales'),
  createSalesState('sales-extreme-price', 'edge-cases', 'ザ・グランドパーク'),
];
