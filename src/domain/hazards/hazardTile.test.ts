import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import {
  buildHazardFeature,
  buildHazardQuery,
  buildPolygon,
  buildSquareRing,
  buildTileBody,
  offsetPosition,
  TILE_CENTRE,
} from '../../../test/tileFactories';
import { parseHazardTile } from '../../api/mlit/parseHazardTile';
import { findUnreadTiles } from './gridLayout';
import { createUnreadGrid, getGridRows, isGridComplete, summarizeNearby } from './hazardGrid';
import { addTileToGrid } from './hazardTile';
import { getTileAt, getTileBounds } from './tiles';

const { west, south, east, north } = getTileBounds(getTileAt(TILE_CENTRE));
const NEAR_EAST_EDGE = { lat: TILE_CENTRE.lat, lon: east - 0.0001 };

function createGrid(
  features,
  query = buildHazardQuery(),
  tiles = findUnreadTiles(createUnreadGrid(), query.point),
) {
  const body = buildTileBody(...features);
  return tiles.reduce(
    (grid, tile) => addTileToGrid(grid, parseHazardTile(body, tile, query.hazard), query),
    createUnreadGrid(),
  );
}

function buildFlood(classValue, square) {
  return buildHazardFeature('flood', classValue, buildPolygon(buildSquareRing(square)));
}

describe('hazard grid', () => {
  it('puts a zone to the north-east in the top right', () => {
    const rows = getGridRows(createGrid([buildFlood(3, { eastM: 240, northM: 120, sizeM: 10 })]));
    expect(rows[17]).toBe(`${'0'.repeat(47)}3${'0'.repeat(7)}`);
  });

  it('keeps a 2 m polygon that lies between cell centres', () => {
    const grid = createGrid([buildFlood(4, { eastM: 126, northM: 6, sizeM: 2 })]);
    expect(summarizeNearby(grid).worstLevel).toBe(4);
  });

  it('keeps a sliver whose vertices are all outside the grid', () => {
    const ring = [
      [-450, 3],
      [450, 3],
      [450, 4],
      [-450, 3],
    ].map(([x, y]) => offsetPosition(TILE_CENTRE, x, y));
    const rows = getGridRows(createGrid([buildHazardFeature('flood', 2, buildPolygon(ring))]));
    expect(rows[27]).toBe('2'.repeat(55));
  });

  it('leaves a hole at level 0', () => {
    const polygon = buildPolygon(buildSquareRing({ sizeM: 104 }), buildSquareRing({ sizeM: 52 }));
    const rows = getGridRows(createGrid([buildHazardFeature('flood', 2, polygon)]));
    expect(rows[27].slice(22, 33)).toBe('02220002220');
  });

  it('marks the cells along a LineString', () => {
    const coordinates = [offsetPosition(TILE_CENTRE, 100, -20), offsetPosition(TILE_CENTRE, 100, 20)];
    const feature = buildHazardFeature('landslide', 2, { type: 'LineString', coordinates });
    const rows = getGridRows(createGrid([feature], buildHazardQuery({ hazard: 'landslide' })));
    expect(
      rows
        .slice(24, 31)
        .map((row) => row[35])
        .join(''),
    ).toBe('0444440');
  });

  it('marks an unreadable class as unclassified', () => {
    expect(getGridRows(createGrid([buildFlood(9)]))[27][27]).toBe('u');
  });

  it('marks every cell of an unpublished layer as not covered', () => {
    expect(createGrid([], buildHazardQuery({ hazard: 'tsunami' })).cells).toBe('n'.repeat(3025));
  });

  it('leaves the neighbouring tile unread for a point near a tile edge', () => {
    const grid = createGrid([], buildHazardQuery({ point: NEAR_EAST_EDGE }), [getTileAt(NEAR_EAST_EDGE)]);
    expect(getGridRows(grid)[27]).toBe('0'.repeat(28) + '?'.repeat(27));
    expect(findUnreadTiles(grid, NEAR_EAST_EDGE)).toEqual([{ x: 29110, y: 12904 }]);
  });

  it('keeps a polygon in the strip between the last cell of a tile and its edge', () => {
    const feature = buildFlood(4, { origin: NEAR_EAST_EDGE, eastM: 8, sizeM: 1 });
    const grid = createGrid([feature], buildHazardQuery({ point: NEAR_EAST_EDGE }), [
      getTileAt(NEAR_EAST_EDGE),
    ]);
    expect(summarizeNearby(grid).worstLevel).toBe(4);
  });
});

describe('hazard grid against brute force', () => {
  const options = { seed: 5, numRuns: 40 };
  const arbitraryFraction = fc.integer({ min: 1, max: 9_999 }).map((value) => value / 10_000);
  const arbitraryPoint = fc
    .tuple(arbitraryFraction, arbitraryFraction)
    .map(([x, y]) => ({ lat: south + (north - south) * y, lon: west + (east - west) * x }));
  const arbitraryOffset = fc.tuple(fc.integer({ min: -400, max: 400 }), fc.integer({ min: -400, max: 400 }));
  // Random vertices give concave and self-intersecting rings, and holes that leave their shell.
  const arbitraryRing = fc.array(fc.tuple(arbitraryFraction, arbitraryFraction), {
    minLength: 3,
    maxLength: 7,
  });
  const arbitraryZone = fc.record({
    level: fc.integer({ min: 1, max: 4 }),
    centre: arbitraryOffset,
    sizeM: fc.constantFrom(3, 40, 200, 900),
    rings: fc.array(arbitraryRing, { minLength: 1, maxLength: 2 }),
  });
  const arbitraryScene = fc
    .tuple(arbitraryPoint, fc.array(arbitraryZone, { minLength: 1, maxLength: 5 }))
    .map(buildScene);

  function buildScene([point, zones]) {
    const polygons = zones.map(({ level, centre: [eastM, northM], sizeM, rings }) => {
      const ringsM = rings.map((ring) =>
        [...ring, ring[0]].map(([x, y]) => [eastM + (x - 0.5) * sizeM, northM + (y - 0.5) * sizeM]),
      );
      const geometry = buildPolygon(
        ...ringsM.map((ring) => ring.map(([x, y]) => offsetPosition(point, x, y))),
      );
      return { level, ringsM, feature: buildHazardFeature('flood', level, geometry) };
    });
    const grid = createGrid(
      polygons.map(({ feature }) => feature),
      buildHazardQuery({ point }),
    );
    return { polygons, grid };
  }

  function getWorstLevel(polygons) {
    return Math.max(0, ...polygons.map(({ level }) => level));
  }

  function containsOffset({ ringsM }, offsetM) {
    return booleanPointInPolygon(offsetM, buildPolygon(...ringsM));
  }

  function calculateEdgeDistanceM({ ringsM }, [x, y]) {
    const distances = ringsM.flatMap((ring) =>
      ring.slice(1).map(([endX, endY], index) => {
        const [startX, startY] = ring[index];
        const [dx, dy] = [endX - startX, endY - startY];
        const fraction = Math.min(
          1,
          Math.max(0, ((x - startX) * dx + (y - startY) * dy) / (dx * dx + dy * dy || 1)),
        );
        return Math.hypot(startX + fraction * dx - x, startY + fraction * dy - y);
      }),
    );
    return Math.min(...distances);
  }

  function findCellIndex(predicate) {
    return range(3025).findIndex((index) =>
      predicate(index, [((index % 55) - 27) * 12, (27 - Math.floor(index / 55)) * 12]),
    );
  }

  it('is complete once its tiles are added', () => {
    fc.assert(
      fc.property(arbitraryScene, ({ grid }) => isGridComplete(grid)),
      options,
    );
  });

  it('has no cell below the level at its centre', () => {
    fc.assert(
      fc.property(arbitraryScene, ({ polygons, grid }) => {
        const isTooLow = (index, centreM) =>
          Number(grid.cells[index]) <
          getWorstLevel(polygons.filter((polygon) => containsOffset(polygon, centreM)));
        expect(findCellIndex(isTooLow)).toBe(-1);
      }),
      options,
    );
  });

  it('has no cell above the worst level within one cell diagonal', () => {
    fc.assert(
      fc.property(arbitraryScene, ({ polygons, grid }) => {
        const isTooHigh = (index, centreM) => {
          const isNear = (polygon) =>
            containsOffset(polygon, centreM) || calculateEdgeDistanceM(polygon, centreM) <= 17;
          return (
            grid.cells[index] !== '0' && Number(grid.cells[index]) > getWorstLevel(polygons.filter(isNear))
          );
        };
        expect(findCellIndex(isTooHigh)).toBe(-1);
      }),
      options,
    );
  });

  it('reports the level of every polygon within 300 m', () => {
    fc.assert(
      fc.property(arbitraryScene, ({ polygons, grid }) => {
        const isNearby = (polygon) =>
          containsOffset(polygon, [0, 0]) || calculateEdgeDistanceM(polygon, [0, 0]) <= 300;
        expect(summarizeNearby(grid).worstLevel).toBeGreaterThanOrEqual(
          getWorstLevel(polygons.filter(isNearby)),
        );
      }),
      { ...options, numRuns: 200 },
    );
  });
});
