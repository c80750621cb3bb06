import { findUseDistrictId, getZoningGroup } from './zoningGroup';

it.each([
  [1, 'residential'],
  [8, 'residential'],
  [9, 'commercial'],
  [10, 'commercial'],
  [11, 'industrial'],
  [13, 'industrial'],
  [0, null],
  [14, null],
  [null, null],
])('groups use district %p as %p', (useDistrictId, group) => {
  expect(getZoningGroup(useDistrictId)).toBe(group);
});

it.each([
  ['第１種低層住居専用地域', 1],
  ['第二種住居地域', 6],
  ['工業地域', 12],
  ['市街化調整区域', null],
])('finds the id of %s as %p', (name, useDistrictId) => {
  expect(findUseDistrictId(name)).toBe(useDistrictId);
});
