import type { TownMatch } from '../../types/location.types';
import type { TownEntry, TownIndex } from './townIndex';

const KYOTO_CITY_CODE = /^261/;
/** Everything up to the last direction: 寺町通御池上る, 四条通烏丸東入ル, 東入二筋目. */
const KYOTO_DIRECTIONS = /^.*(?:[上下]ケ?[るル]|[東西南北]入[るルりリ]?|\d筋目)/;
const KYOTO_STREET = /^.*?通/;
const MAX_STREET_LENGTH = 12;
const LOT_NUMBER = /^(?:\d+(?:$|[-番])|\d{3}|$)/;
const NUMBER_BEFORE_NAME = /^\d+(?=[^\d番号階条線丁-])/;
/** The end of the address, a block or lot number, or other text that cannot continue a name. */
const NAME_BOUNDARY = /^(?:$|[^\u3005\u3041-\u30ff\u4e00-\u9fff]|[百千]\d)/;

/** How well a town explains the text, worst first. */
const QUALITY = {
  /** The name is followed by an unknown one, normally a 小字. */
  prefix: 1,
  /** The town has chome, but not the one that the text gives. */
  unknownChome: 2,
  loose: 3,
  exact: 4,
};

interface ScoredMatch {
  match: TownMatch;
  quality: number;
}

interface Occurrence extends ScoredMatch {
  length: number;
}

export function filterByMaxScore<Item>(items: Item[], getScore: (item: Item) => number): Item[] {
  const bestScore = Math.max(...items.map(getScore));
  return items.filter((item) => getScore(item) === bestScore);
}

function rateExactMatch({ key, match }: TownEntry, remainder: string): number | null {
  if (match.precision === 'townWithoutChome') {
    if (!NAME_BOUNDARY.test(remainder)) return null;
    return /^\d/.test(remainder) ? QUALITY.unknownChome : QUALITY.exact;
  }
  return NAME_BOUNDARY.test(remainder) || key.endsWith('丁目') ? QUALITY.exact : QUALITY.prefix;
}

function findExactOccurrences(entries: TownEntry[], text: string): Occurrence[] {
  // The filter avoids compiling a pattern for every town that shares the first character.
  const possibleEntries = entries.filter(({ literalPrefix }) => text.startsWith(literalPrefix));
  return possibleEntries.flatMap((entry) => {
    const length = entry.getExactPattern().exec(text)?.[0].length;
    const quality = length && rateExactMatch(entry, text.slice(length));
    return length && quality ? [{ match: entry.match, quality, length }] : [];
  });
}

function findLooseOccurrences(entries: TownEntry[], text: string): Occurrence[] {
  return entries.flatMap(({ match, getLoosePattern }) => {
    const length = getLoosePattern().exec(text)?.[0].length;
    return length && NAME_BOUNDARY.test(text.slice(length))
      ? [{ match, quality: QUALITY.loose, length }]
      : [];
  });
}

/** The longest exact spelling wins. A loose spelling is tried only when that leaves text unexplained. */
function matchStart(townIndex: TownIndex, text: string): Occurrence[] {
  const entries = townIndex.entriesByInitial[text.charAt(0)] ?? [];
  const exactMatches = filterByMaxScore(findExactOccurrences(entries, text), ({ length }) => length);
  if (exactMatches.some(({ quality }) => quality === QUALITY.exact)) return exactMatches;

  const exactLength = exactMatches[0]?.length ?? 0;
  // A town that is wholly divided into chome has no 小字, so a name after the number is a building's.
  const chomeNumber = NUMBER_BEFORE_NAME.exec(text.slice(exactLength))?.[0];
  if (chomeNumber && exactMatches.some(({ quality }) => quality === QUALITY.unknownChome)) {
    return matchStart(townIndex, text.slice(0, exactLength) + chomeNumber);
  }

  const looseMatches = findLooseOccurrences(entries, text).filter(({ length }) => length > exactLength);
  return looseMatches.length > 0 ? filterByMaxScore(looseMatches, ({ length }) => length) : exactMatches;
}

/** Finds the first full town name that ends at the lot number, skipping text such as 二丁目 or 西側 before it. */
function matchBeforeLotNumber(townIndex: TownIndex, text: string): ScoredMatch[] {
  for (let index = 0; index < Math.min(text.length, MAX_STREET_LENGTH); index++) {
    const matches = matchStart(townIndex, text.slice(index)).filter(
      ({ quality, length }) => quality === QUALITY.exact && NAME_BOUNDARY.test(text.slice(index + length)),
    );
    if (matches.length > 0) return matches;
  }
  return [];
}

/** A Kyoto address names two streets and a direction, normally before the town and sometimes after it. */
function matchKyotoTown(townIndex: TownIndex, text: string): ScoredMatch[] {
  const leadingMatches = matchStart(townIndex, text);
  const isCompleteAddress = leadingMatches.some(({ length }) => LOT_NUMBER.test(text.slice(length)));
  const directions = KYOTO_DIRECTIONS.exec(text) ?? KYOTO_STREET.exec(text);
  if (isCompleteAddress || !directions) return leadingMatches;

  const textAfterDirections = text.slice(directions[0].length);
  const matches = matchBeforeLotNumber(townIndex, textAfterDirections);
  if (matches.length > 0) return matches;
  // 寺町通 and 油屋町通 are streets, not the towns 寺町 and 油屋町.
  const matchesBeforeStreet = leadingMatches.filter(({ length }) => text.charAt(length) !== '通');
  const followingMatches = matchStart(townIndex, textAfterDirections);
  return followingMatches.length > 0 ? followingMatches : matchesBeforeStreet;
}

/** Finds the towns that best explain `text`, the normalized address after the municipality. */
export function matchTown(townIndex: TownIndex, municipalityCode: string, text: string): ScoredMatch[] {
  return KYOTO_CITY_CODE.test(municipalityCode)
    ? matchKyotoTown(townIndex, text)
    : matchStart(townIndex, text);
}
