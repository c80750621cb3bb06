import { isAbsenceConclusive } from './coverage';

it.each([
  ['stormSurge', 'Koto, Tokyo', '13108'],
  ['stormSurge', 'Urayasu, on Tokyo Bay', '12227'],
  ['stormSurge', 'Aomori City', '02201'],
  ['stormSurge', 'landlocked Nagano', '20201'],
  ['tsunami', 'Yokohama', '14104'],
  ['tsunami', 'Hachijo Island, Tokyo', '13401'],
  ['tsunami', 'landlocked Saitama', '11107'],
  ['flood', 'an unknown municipality', null],
  ['landslide', 'an unknown municipality', null],
])('treats no %s polygon in %s as outside the zones', (hazard, _area, municipalityCode) => {
  expect(isAbsenceConclusive(hazard, municipalityCode)).toBe(true);
});

it.each([
  ['stormSurge', 'Hiroshima', '34101'],
  ['stormSurge', 'Choshi, on the Pacific coast of Chiba', '12202'],
  ['stormSurge', 'Hachinohe, Aomori', '02203'],
  ['stormSurge', 'Oshima Island, Tokyo', '13361'],
  ['stormSurge', 'an unknown municipality', null],
  ['tsunami', 'Koto, Tokyo', '13108'],
  ['tsunami', 'Takamatsu, Kagawa', '37201'],
  ['tsunami', 'an unknown municipality', null],
  ['liquefaction', 'Koto, Tokyo', '13108'],
])('treats no %s polygon in %s as not covered', (hazard, _area, municipalityCode) => {
  expect(isAbsenceConclusive(hazard, municipalityCode)).toBe(false);
});
