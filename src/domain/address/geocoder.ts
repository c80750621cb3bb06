import { memoize, uniqWith } from 'es-toolkit';
import { MAX_ADDRESS_LENGTH, MAX_TOWN_CANDIDATE_COUNT } from '../../config/limits';
import type { Geocoder, GeocodeResult, Municipality, TownMatch, TownTable } from '../../types/location.types';
import { calculateDistanceM } from '../geo/distance';
import { removeChome } from './districtName';
import { filterByMaxScore, matchTown } from './matchTown';
import { createMunicipalityIndex } from './municipalityIndex';
import { normalizeAddress } from './normalizeAddress';
import { addNearbyTowns, findSimilarTowns } from './townCandidates';
import { createTownIndex } from './townIndex';

/** Rows this close with one normalized name are one town that the table lists twice. */
const DUPLICATE_ROW_DISTANCE_M = 100;
/** A name that more municipalities use is too common for a list of candidates to help. */
const MAX_SEARCHED_MUNICIPALITY_COUNT = 12;
const LEADING_NAME = /^[^\d\s]{2,}/;

function isOneMunicipality(matches: TownMatch[]): boolean {
  return matches.every(({ municipality }) => municipality === matches[0]?.municipality);
}

function isSameTown(first: TownMatch, second: TownMatch): boolean {
  return (
    first.municipality === second.municipality &&
    normalizeAddress(first.town) === normalizeAddress(second.town) &&
    calculateDistanceM(first, second) <= DUPLICATE_ROW_DISTANCE_M
  );
}

/**
 * Normalization can merge distinct towns of one municipality (中ノ町, 中之町), which the typed spelling separates.
 * Omitting 大字 is normal, so 河原木 remains ambiguous where 大字河原木 also exists.
 */
function keepTypedSpelling(matches: TownMatch[], address: string): TownMatch[] {
  return filterByMaxScore(matches, ({ town }) => {
    const name = removeChome(town);
    return [name, name.replace(/^大?字/, '')].find((spelling) => address.includes(spelling))?.length ?? 0;
  });
}

/** Reads nothing from `townTable` before the first call, and then only the municipalities that addresses name. */
export function createGeocoder(townTable: TownTable): Geocoder {
  const municipalityIndex = createMunicipalityIndex(townTable);
  const getTownIndex = memoize((municipality: Municipality) =>
    createTownIndex(municipality, townTable.readTowns(municipality.code)),
  );

  function findTowns(municipalities: Municipality[], text: string, address: string): TownMatch[] {
    const scoredMatches = municipalities.flatMap((municipality) =>
      matchTown(getTownIndex(municipality), municipality.code, text),
    );
    const matches = filterByMaxScore(scoredMatches, ({ quality }) => quality).map(({ match }) => match);
    if (matches.length < 2 || !isOneMunicipality(matches)) return matches;
    return uniqWith(keepTypedSpelling(matches, address), isSameTown);
  }

  function prepareCandidates(matches: TownMatch[]): TownMatch[] {
    return addNearbyTowns(matches.slice(0, MAX_TOWN_CANDIDATE_COUNT), (match) =>
      getTownIndex(match.municipality),
    );
  }

  /** For an address that starts with its town. Even a single result is only a candidate. */
  function searchNationwide(text: string, address: string): TownMatch[] {
    const name = LEADING_NAME.exec(address.normalize('NFKC').trim())?.[0];
    const codes = name ? townTable.searchTownNames(removeChome(name)) : [];
    if (codes.length > MAX_SEARCHED_MUNICIPALITY_COUNT) return [];
    return findTowns(
      codes.flatMap((code) => municipalityIndex.findByCode(code) ?? []),
      text,
      address,
    );
  }

  function geocodeAddress(address: string): GeocodeResult {
    if (address.length > MAX_ADDRESS_LENGTH) return { kind: 'unrecognised', candidates: [] };

    const { municipalities, remainder } = municipalityIndex.matchAddress(normalizeAddress(address));
    const [firstMunicipality] = municipalities;
    if (!firstMunicipality) {
      return { kind: 'unrecognised', candidates: prepareCandidates(searchNationwide(remainder, address)) };
    }

    const matches = findTowns(municipalities, remainder, address);
    const [firstMatch] = matches;
    if (firstMatch && matches.length === 1) return { kind: 'town', match: firstMatch };
    if (firstMatch) {
      const municipality = isOneMunicipality(matches) ? firstMatch.municipality : null;
      return { kind: 'ambiguous', municipality, candidates: prepareCandidates(matches) };
    }

    const entries = municipalities.flatMap((municipality) => getTownIndex(municipality).entries);
    const candidates = prepareCandidates(findSimilarTowns(entries, remainder));
    if (municipalities.length > 1) return { kind: 'ambiguous', municipality: null, candidates };
    return { kind: 'municipality', municipality: firstMunicipality, candidates };
  }

  return {
    geocodeAddress,
    findMunicipality: municipalityIndex.findByCode,
    listTownPoints: townTable.readTowns,
  };
}
