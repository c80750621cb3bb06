import { locateHeading } from '../support/stateSteps';

function createState(
  name,
  scenario,
  { propertyName, expandedHazards = [], section = 'hazards', height } = {},
) {
  return {
    name,
    scenario,
    height,
    async steps({ openDetail, pressButton, t }) {
      await openDetail(propertyName);
      for (const hazard of expandedHazards) {
        await pressButton(new RegExp(`^${t(`hazards.names.${hazard}`)} `));
      }
    },
    scrollTo: locateHeading(`${section}.title`),
  };
}

const ZONING = { section: 'zoning' };
const FLOOD = { expandedHazards: ['flood'] };

export const states = [
  createState('collapsed', 'populated', ZONING),
  createState('flood', 'populated', FLOOD),
  createState('all-expanded', 'populated', {
    propertyName: 'リバーコート西葛西',
    expandedHazards: ['flood', 'stormSurge', 'landslide', 'tsunami', 'liquefaction'],
    height: 1900,
  }),
  createState('town-point', 'populated', { propertyName: 'ベイタワー豊洲', ...FLOOD, height: 1000 }),
  createState('neighbour-error', 'unfetched,neighbour-error', FLOOD),
  createState('flood-error', 'unfetched,flood-error', FLOOD),
  createState('loading', 'unfetched,ministry-stalled', ZONING),
  createState('error', 'unfetched,ministry-error', ZONING),
  createState('offline', 'unfetched,offline', ZONING),
  createState('out-of-date', 'populated,expired,offline', { ...ZONING, height: 1200 }),
  createState('no-address', 'edge-cases', { propertyName: '駅前の売りマンション', ...ZONING }),
  createState('municipality-only', 'edge-cases', { propertyName: '町名不明の物件', ...ZONING }),
];
