import fc from 'fast-check';
import {
  buildFeature,
  buildHazardFeature,
  buildHazardQuery,
  buildPolygon,
  buildSquareRing,
  buildTileBody,
  offsetPosition,
  TILE_CENTRE,
} from '../../../test/tileFactories';
import { createUnreadGrid } from '../../domain/hazards/hazardGrid';
import { addTileToGrid, readHazardAtPoint } from '../../domain/hazards/hazardTile';
import { getTileAt } from '../../domain/hazards/tiles';
import { HAZARD_KINDS } from '../../types/hazard.types';
import { parseHazardTile } from './parseHazardTile';

const TILE = getTileAt(TILE_CENTRE);
const DISTANT_RING = buildSquareRing({ eastM: 200 });
const UNKNOWN = { level: null, zone: { kind: 'unclassified' } };

function readBody(body, overrides) {
  const query = buildHazardQuery(overrides);
  return readHazardAtPoint(parseHazardTile(body, TILE, query.hazard), query);
}

function readGeometry(geometry) {
  return readBody(buildTileBody(buildHazardFeature('flood', 3, geometry)));
}

describe('geometry', () => {
  it('does not match a polygon elsewhere in the tile', () => {
    expect(readGeometry(buildPolygon(DISTANT_RING)).level).toBe(0);
  });

  it('does not match a point in a hole', () => {
    expect(readGeometry(buildPolygon(buildSquareRing(), buildSquareRing({ sizeM: 10 }))).level).toBe(0);
  });

  it('matches the second part of a MultiPolygon', () => {
    expect(
      readGeometry({ type: 'MultiPolygon', coordinates: [[DISTANT_RING], [buildSquareRing()]] }).level,
    ).toBe(3);
  });

  it('matches a point on a boundary', () => {
    expect(readGeometry(buildPolygon(buildSquareRing({ eastM: 50 }))).level).toBe(3);
  });

  it('matches a polygon in a GeometryCollection', () => {
    const geometries = [{ type: 'Point', coordinates: DISTANT_RING[0] }, buildPolygon(buildSquareRing())];
    expect(readGeometry({ type: 'GeometryCollection', geometries }).level).toBe(3);
  });

  it('does not match an open LineString around the point', () => {
    expect(readGeometry({ type: 'LineString', coordinates: buildSquareRing().slice(1) }).level).toBe(0);
  });

  it('matches a closed LineString around the point', () => {
    expect(readGeometry({ type: 'LineString', coordinates: buildSquareRing() }).level).toBe(3);
  });

  it('closes an unclosed ring', () => {
    expect(readGeometry(buildPolygon(buildSquareRing().slice(1))).level).toBe(3);
  });
});

describe('invalid features', () => {
  it('reads the other features of a tile with an invalid ring', () => {
    const invalid = buildHazardFeature('flood', 4, buildPolygon([...buildSquareRing(), null]));
    expect(readBody(buildTileBody(invalid, buildHazardFeature('flood', 2))).level).toBe(2);
  });

  it('reads a point away from an invalid ring as outside', () => {
    expect(readGeometry(buildPolygon([...DISTANT_RING, ['x', 'y']])).level).toBe(0);
  });

  it.each([
    ['a ring with a non-numeric position', buildPolygon([...buildSquareRing(), ['x', 'y']])],
    [
      'a ring of two positions',
      buildPolygon([offsetPosition(TILE_CENTRE, -9, -9), offsetPosition(TILE_CENTRE, 9, 9)]),
    ],
    ['a ring in latitude, longitude order', buildPolygon(buildSquareRing().map(([lon, lat]) => [lat, lon]))],
    ['an unknown geometry type', { type: 'Surface', coordinates: [buildSquareRing()] }],
    ['a null geometry', null],
  ])('reads %s that may contain the point as unclassified', (_description, geometry) => {
    expect(readGeometry(geometry)).toMatchObject(UNKNOWN);
  });

  it('reads coordinates nested 2,000 deep as unclassified', () => {
    const body = buildTileBody(buildFeature({}, buildPolygon('RING'))).replace(
      '"RING"',
      '['.repeat(2_000) + ']'.repeat(2_000),
    );
    expect(readBody(body)).toMatchObject(UNKNOWN);
  });

  it.each(['', '<html></html>', 'null', '{}', '{"type":"FeatureCollection"}', '{"features":[]}'])(
    'throws malformed for the body %j',
    (body) => {
      expect(() => readBody(body)).toThrow(expect.objectContaining({ reason: 'malformed' }));
    },
  );
});

describe('arbitrary ministry bodies', () => {
  const options = { seed: 7, numRuns: 300 };

  it('throws malformed for every truncation of a body', () => {
    const body = buildTileBody(buildHazardFeature('flood', 3));
    for (let length = 0; length < body.length; length++) {
      expect(() => readBody(body.slice(0, length))).toThrow(expect.objectContaining({ reason: 'malformed' }));
    }
  });

  it('never reads level 0 from a feature that is arbitrary JSON', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (feature) => readBody(buildTileBody(feature)).level === null),
      options,
    );
  });

  it('returns a valid level and grid for arbitrary geometries', () => {
    const position = fc.oneof(
      fc.constantFrom(...buildSquareRing(), ...DISTANT_RING),
      fc.array(fc.double()),
      fc.jsonValue(),
    );
    const path = fc.array(position, { maxLength: 5 });
    const geometry = fc.record({
      type: fc.constantFrom('Polygon', 'MultiPolygon', 'LineString', 'MultiLineString', 'Point'),
      coordinates: fc.oneof(position, path, fc.array(path, { maxLength: 2 }), fc.tuple(fc.tuple(path))),
    });
    fc.assert(
      fc.property(
        fc.constantFrom(...HAZARD_KINDS),
        fc.array(geometry, { maxLength: 3 }),
        (hazard, geometries) => {
          const query = buildHazardQuery({ hazard });
          const body = buildTileBody(...geometries.map((item) => buildHazardFeature(hazard, 2, item)));
          const hazardTile = parseHazardTile(body, TILE, query.hazard);
          expect([null, 0, 1, 2, 3, 4]).toContain(readHazardAtPoint(hazardTile, query).level);
          expect(addTileToGrid(createUnreadGrid(), hazardTile, query).cells).toMatch(/^[nu0-4]{3025}$/);
        },
      ),
      options,
    );
  });
});
