import { buildHazardReading } from '../../../test/factories';
import { createI18n } from '../../i18n/createI18n';
import { FORMATTERS } from '../../i18n/formatters';
import { explainHazard } from './explainHazard';
import { createDepthReading } from './readings';

function explainReading(reading, floor, language = 'en') {
  return explainHazard(reading, floor, createI18n(language).t, FORMATTERS[language]);
}

it.each([
  [2, 9, 'Water may reach 1F. Your unit is on 9F, but lifts, power and water can stop.'],
  [3, 2, 'Water may reach 2F. Your unit is on 2F, so it could be flooded.'],
  [4, null, 'Water may reach 4F. Enter your unit’s floor to compare it with this depth.'],
  [
    1,
    1,
    'Water may fill basements and parking pits. Your unit is on 1F; check whether it sits below the street.',
  ],
  [1, -1, 'Water may fill basements and parking pits. Your unit is on B1F, so it could be flooded.'],
])('explains flood level %d for floor %p', (level, floor, expected) => {
  expect(explainReading(buildHazardReading('flood', level), floor)).toBe(expected);
});

it('does not place a high floor above a depth without an upper bound', () => {
  expect(explainReading(createDepthReading('tsunami', { minDepthM: 5, maxDepthM: null }), 12)).toBe(
    'Water may be 5 m deep or more; no upper limit is given. Your unit is on 12F; check the depth on the official map.',
  );
});

it('joins Japanese sentences without a space', () => {
  expect(explainReading(buildHazardReading('flood', 3), 2, 'ja')).toBe(
    '2階まで浸水するおそれがあります。この住戸は2階のため、室内が浸水する可能性があります。',
  );
});

it.each([
  ['landslide', 4, /could destroy buildings/],
  ['landslide', 2, /Expect to evacuate/],
  ['liquefaction', 1, /not a survey of the site/],
  ['liquefaction', 2, /could soften the ground/],
  ['flood', 0, /Small rivers and overflowing drains may not be mapped/],
  ['tsunami', null, /the risk is unknown/],
])('explains %s at level %p', (hazard, level, expected) => {
  expect(explainReading(buildHazardReading(hazard, level), 9)).toMatch(expected);
});
