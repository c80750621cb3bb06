import { getTileAt, getTileBounds } from './tiles';

it('finds the zoom 15 tile of Shibuya Station', () => {
  expect(getTileAt({ lat: 35.658, lon: 139.7016 })).toEqual({ x: 29099, y: 12905 });
});

it('changes tile at the bounds that getTileBounds returns', () => {
  const { west, north } = getTileBounds({ x: 29099, y: 12905 });
  expect(getTileAt({ lat: north - 1e-9, lon: west + 1e-9 })).toEqual({ x: 29099, y: 12905 });
  expect(getTileAt({ lat: north + 1e-9, lon: west - 1e-9 })).toEqual({ x: 29098, y: 12904 });
});
