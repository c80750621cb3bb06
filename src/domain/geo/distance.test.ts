import { calculateDistanceM } from './distance';

it('measures one degree of latitude as 111.2 km', () => {
  expect(calculateDistanceM({ lat: 35, lon: 139 }, { lat: 36, lon: 139 })).toBeCloseTo(111_195, 0);
});

it('measures 0.01 degrees of longitude at 35° north as 911 m', () => {
  expect(calculateDistanceM({ lat: 35, lon: 139 }, { lat: 35, lon: 139.01 })).toBeCloseTo(911, 0);
});
