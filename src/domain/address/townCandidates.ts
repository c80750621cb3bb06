import { countBy, minBy, sumBy, uniq } from 'es-toolkit';
import { MAX_TOWN_CANDIDATE_COUNT } from '../../config/limits';
import type { TownMatch } from '../../types/location.types';
import { calculateDistanceM } from '../geo/distance';
import type { TownEntry, TownIndex } from './townIndex';

/** The name at the start of a normalized address, and the number after it. A name may start with a number. */
const NAME_AND_NUMBER = /^(.\D*)(\d*)/;
/** Too common to suggest that two names are related. */
const COMMON_CHARACTER = /[\d町丁目ケノ-]/g;
const CHOME_NUMBER = /(\d+)丁/;
const MIN_SHARED_CHARACTER_RATIO = 0.5;

/** 0 for an unrelated name. A matching chome only orders the towns of one name, so it counts half. */
function scoreSimilarity(key: string, name: string, number: string, characters: string[]): number {
  const sharedRatio = sumBy(characters, (character) => Number(key.includes(character))) / characters.length;
  if (sharedRatio < MIN_SHARED_CHARACTER_RATIO) return 0;

  const hasSameChome = CHOME_NUMBER.exec(key)?.[1] === number;
  const hints = [key.includes(name), key.charAt(0) === name.charAt(0)];
  return sharedRatio + sumBy(hints, Number) + Number(hasSameChome) / 2;
}

/** Suggests towns for `text`, a normalized town name that is incomplete, misspelt or abolished. Best first. */
export function findSimilarTowns(entries: TownEntry[], text: string): TownMatch[] {
  const [, name = '', number = ''] = NAME_AND_NUMBER.exec(text) ?? [];
  const characters = uniq(Array.from(name.replace(COMMON_CHARACTER, '')));
  if (characters.length === 0) return [];

  return entries
    .filter(({ match }) => match.precision === 'town')
    .map(({ key, match }) => ({ match, score: scoreSimilarity(key, name, number, characters) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_TOWN_CANDIDATE_COUNT)
    .map(({ match }) => match);
}

/** Kyoto has several towns of one name in one ward. The nearest other town tells the user which is which. */
export function addNearbyTowns(
  candidates: TownMatch[],
  getTownIndex: (match: TownMatch) => TownIndex,
): TownMatch[] {
  const getFullName = ({ municipality, town }: TownMatch): string => municipality.code + town;
  const countsByName = countBy(candidates, getFullName);
  return candidates.map((candidate) => {
    if (countsByName[getFullName(candidate)] === 1) return candidate;

    const otherEntries = getTownIndex(candidate).entries.filter(({ match }) => match.town !== candidate.town);
    const nearestEntry = minBy(otherEntries, ({ match }) => calculateDistanceM(match, candidate));
    return { ...candidate, nearbyTown: nearestEntry?.match.town };
  });
}
