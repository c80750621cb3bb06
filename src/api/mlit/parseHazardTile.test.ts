import fc from 'fast-check';
import {
  buildHazardFeature,
  buildHazardQuery,
  buildTileBody,
  TILE_CENTRE,
} from '../../../test/tileFactories';
import { readHazardAtPoint } from '../../domain/hazards/hazardTile';
import { getTileAt } from '../../domain/hazards/tiles';
import { parseHazardTile } from './parseHazardTile';

const TILE = getTileAt(TILE_CENTRE);
const UNKNOWN = { level: null, zone: { kind: 'unclassified' } };

function readBody(body, overrides) {
  const query = buildHazardQuery(overrides);
  return readHazardAtPoint(parseHazardTile(body, TILE, query.hazard), query);
}

function readClasses(hazard, ...classValues) {
  return readBody(buildTileBody(...classValues.map((value) => buildHazardFeature(hazard, value))), {
    hazard,
  });
}

describe('classes', () => {
  it.each([
    [1, 1, '0–0.5 m'],
    [2, 2, '0.5–3 m'],
    [3, 3, '3–5 m'],
    [4, 4, '5–10 m'],
    [5, 4, '10–20 m'],
    [6, 4, '20 m or more'],
  ])('reads flood code %d as level %d, %s', (code, level, label) => {
    expect(readClasses('flood', code)).toMatchObject({ level, label });
  });

  it.each([
    [1, 4],
    [2, 3],
    [3, 2],
    [4, 1],
    [5, 0],
  ])('reads code %d of the inverted liquefaction scale as level %d', (code, level) => {
    expect(readClasses('liquefaction', code)).toMatchObject({ level, zone: { kind: 'liquefaction' } });
  });

  it('reads liquefaction code 6 as not covered', () => {
    expect(readClasses('liquefaction', 6)).toMatchObject({ level: null, zone: { kind: 'notCovered' } });
  });

  it.each([
    [1, 2, false, true],
    [2, 4, true, true],
    [3, 2, false, false],
    [4, 4, true, false],
  ])('reads landslide code %d as level %d', (code, level, isSpecialWarning, isDesignated) => {
    expect(readClasses('landslide', code)).toMatchObject({ level, zone: { isSpecialWarning, isDesignated } });
  });

  it('reads the depth text of a storm surge polygon', () => {
    expect(readClasses('stormSurge', '1m以上3m未満')).toMatchObject({ level: 2, label: '1–3 m' });
  });

  it.each([
    ['flood', 0],
    ['flood', null],
    ['stormSurge', '浸水区域'],
    ['tsunami', ''],
    ['landslide', 5],
    ['liquefaction', [5]],
  ])('reads a %s polygon of class %j as unclassified', (hazard, classValue) => {
    expect(readClasses(hazard, classValue)).toMatchObject(UNKNOWN);
  });

  it('never reads level 0 from a flood polygon that contains the point, whatever its class', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (classValue) => readClasses('flood', classValue).level !== 0),
      { seed: 7, numRuns: 300 },
    );
  });
});

describe('overlapping polygons', () => {
  it('takes the worst of overlapping rivers', () => {
    expect(readClasses('flood', 1, 3, 2).level).toBe(3);
  });

  it('takes the deeper of two bands of one level', () => {
    expect(readClasses('flood', 4, 6, 5).label).toBe('20 m or more');
  });

  it('takes a red zone over a yellow zone with a higher code', () => {
    expect(readClasses('landslide', 2, 3).level).toBe(4);
  });

  it('takes a known depth over an unreadable one', () => {
    expect(readClasses('flood', 3, 'unknown').level).toBe(3);
  });

  it('takes an unreadable class over level 0', () => {
    expect(readClasses('liquefaction', 5, 'unknown')).toMatchObject(UNKNOWN);
  });
});

describe('coverage', () => {
  it('reads an empty flood tile as outside the mapped zones', () => {
    expect(readClasses('flood')).toEqual({
      hazard: 'flood',
      level: 0,
      label: 'Outside mapped zones',
      zone: { kind: 'outside' },
    });
  });

  it.each(['tsunami', 'liquefaction'])('reads an empty %s tile in Koto as not covered', (hazard) => {
    expect(readClasses(hazard)).toMatchObject({ level: null, zone: { kind: 'notCovered' } });
  });

  it('lets a matching polygon override the coverage list', () => {
    expect(readClasses('tsunami', '1～3m').level).toBe(2);
  });
});
