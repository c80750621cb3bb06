import { buildHazardReading } from '../../../test/factories';
import { createI18n } from '../../i18n/createI18n';
import { describeHazardTag, describeHazardZone, describeNearby } from './describeHazard';
import { createLandslideReading, createUnclassifiedReading } from './readings';

const { t } = createI18n('en');

it.each([
  ['Up to 0.5 m', buildHazardReading('flood', 1)],
  ['Outside mapped zones', buildHazardReading('flood', 0)],
  ['Unlikely', buildHazardReading('liquefaction', 0)],
  ['Not published for this area', buildHazardReading('tsunami', null)],
  [
    'Special warning zone, awaiting designation',
    createLandslideReading({ isSpecialWarning: true, isDesignated: false }),
  ],
  ['Unknown', { hazard: 'flood', level: null, zone: null }],
])('describes a zone as "%s"', (expected, reading) => {
  expect(describeHazardZone(reading, t)).toBe(expected);
});

it.each([
  ['Flood 0.5–3 m', buildHazardReading('flood', 2)],
  ['Landslide level 4', buildHazardReading('landslide', 4)],
  ['Tsunami level unknown', createUnclassifiedReading('tsunami')],
])('writes the tag "%s"', (expected, reading) => {
  expect(describeHazardTag(reading, t)).toBe(expected);
});

it.each([
  ['flood', 3, true, 'Up to 3–5 m within 300 m'],
  ['flood', 3, false, 'Up to 3–5 m within 300 m (partly unchecked)'],
  ['tsunami', 4, true, '5 m or more within 300 m'],
  ['landslide', 2, true, 'Warning zone within 300 m'],
  ['landslide', 0, true, 'None mapped within 300 m'],
  ['flood', null, false, null],
])('describes %s level %p nearby when isComplete is %p', (hazard, worstLevel, isComplete, expected) => {
  expect(describeNearby(hazard, { worstLevel, isComplete }, t)).toBe(expected);
});
