import { locateHeading } from '../support/stateSteps';

function createState(name, address, finishSteps) {
  return {
    name,
    scrollTo: locateHeading('edit.sections.location'),
    steps: async (preview) => {
      await preview.pressButton(preview.t('list.enterManually'));
      await preview.fillField(preview.t('edit.fields.address'), address);
      await finishSteps?.(preview);
    },
  };
}

const openTownSheet = ({ pressButton, t }) => pressButton(t('location.towns.choose'));
const fillCoordinates =
  (text) =>
  ({ fillField, t }) =>
    fillField(t('location.coordinates.label'), text);

export const states = [
  createState('empty', ''),
  createState('town', '東京都江東区木場3-1-2'),
  createState('without-chome', '江東区豊洲'),
  createState('town-not-found', '江東区豊'),
  createState('unrecognised', '3-1-2 Kiba, Koto-ku'),
  createState('ambiguous', '京都市下京区材木町'),
  createState('town-sheet', '京都市下京区材木町', openTownSheet),
  createState('town-selected', '京都市下京区材木町', async (preview) => {
    await openTownSheet(preview);
    await preview.chooseOption(/難波町/);
  }),
  createState('coordinates', '東京都江東区木場3-1-2', fillCoordinates('35.6734, 139.8071')),
  createState('coordinates-too-far', '東京都江東区木場3-1-2', fillCoordinates('34.7025, 135.4959')),
  createState(
    'short-link',
    '東京都江東区木場3-1-2',
    fillCoordinates('https://maps.app.goo.gl/AbCdEfGh123456789'),
  ),
];
