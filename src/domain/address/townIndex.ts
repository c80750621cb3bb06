import { groupBy, meanBy, once, round } from 'es-toolkit';
import type { Municipality, Town, TownMatch } from '../../types/location.types';
import { removeChome } from './districtName';
import { normalizeAddress } from './normalizeAddress';
import { compileExactPattern, compileLoosePattern } from './townPatterns';

/** The precision of the source data, about 1 m. */
const DECIMAL_PLACES = 5;

export interface TownEntry {
  /** The normalized name. */
  key: string;
  /** The part of `key` that every exact spelling starts with: up to the end of its first number. */
  literalPrefix: string;
  match: TownMatch;
  getExactPattern: () => RegExp;
  getLoosePattern: () => RegExp;
}

export interface TownIndex {
  entries: TownEntry[];
  /** Keyed by the first character of `key`, which every spelling keeps. */
  entriesByInitial: Record<string, TownEntry[] | undefined>;
}

function createEntry(match: TownMatch): TownEntry {
  const key = normalizeAddress(match.town);
  return {
    key,
    literalPrefix: /^\D*\d*/.exec(key)?.[0] ?? key,
    match,
    getExactPattern: once(() => compileExactPattern(key)),
    getLoosePattern: once(() => compileLoosePattern(key)),
  };
}

/** The table has 六本木一丁目 but no 六本木, which is therefore placed at the mean of its chome. */
function createEntriesWithoutChome(municipality: Municipality, townEntries: TownEntry[]): TownEntry[] {
  const townKeys = new Set(townEntries.map(({ key }) => key));
  const chomeMatches = townEntries.map(({ match }) => match).filter(({ town }) => removeChome(town) !== town);
  return Object.entries(groupBy(chomeMatches, ({ town }) => removeChome(town)))
    .map(([town, matches]) =>
      createEntry({
        municipality,
        town,
        precision: 'townWithoutChome',
        lat: round(
          meanBy(matches, ({ lat }) => lat),
          DECIMAL_PLACES,
        ),
        lon: round(
          meanBy(matches, ({ lon }) => lon),
          DECIMAL_PLACES,
        ),
      }),
    )
    .filter(({ key }) => !townKeys.has(key));
}

export function createTownIndex(municipality: Municipality, towns: Town[]): TownIndex {
  const townEntries = towns.map(({ name, lat, lon }) =>
    createEntry({ municipality, town: name, precision: 'town', lat, lon }),
  );
  const entries = [...townEntries, ...createEntriesWithoutChome(municipality, townEntries)].filter(
    ({ key }) => key !== '',
  );
  return { entries, entriesByInitial: groupBy(entries, ({ key }) => key.charAt(0)) };
}
