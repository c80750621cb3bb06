import type { Property, PropertyStatus } from '../../types/property.types';
import type { Assessment } from '../../types/score.types';
import type { ListSort } from '../../types/settings.types';
import { normalizeForSearch } from '../../utils/text';
import { normalizeAddress } from '../address/normalizeAddress';

/** `all` leaves out archived properties. */
export type StatusFilter = PropertyStatus | 'all';

interface ListQuery {
  statusFilter: StatusFilter;
  searchText: string;
  sort: ListSort;
}

/** The lowest key comes first, and `null` last. */
const SORT_KEY_GETTERS: Record<ListSort, (assessment: Assessment) => number | null> = {
  dateAdded: ({ property }) => -Date.parse(property.createdAt),
  overall: ({ scores }) => (scores.overall === null ? null : -scores.overall),
  price: ({ property }) => property.askingPriceYen,
  unitPrice: ({ unitPriceYen }) => unitPriceYen,
  estimateDifference: ({ estimateDifference }) => estimateDifference?.percent ?? null,
};

export function matchesStatus({ status }: Property, statusFilter: StatusFilter): boolean {
  return statusFilter === 'all' ? status !== 'archived' : status === statusFilter;
}

const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** An input method shows hiragana until a word is converted, and an address has several spellings. */
function toSearchKey(text: string): string {
  const katakanaText = normalizeForSearch(text).replace(HIRAGANA_PATTERN, (character) =>
    String.fromCharCode(character.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
  );
  return normalizeAddress(katakanaText);
}

function matchesTerms({ name, address, town, station }: Property, terms: string[]): boolean {
  if (terms.length === 0) return true;
  const searchedText = toSearchKey([name, address, town, station && `${station}駅`].join('|'));
  return terms.every((term) => searchedText.includes(term));
}

export function listProperties(
  assessments: Assessment[],
  { statusFilter, searchText, sort }: ListQuery,
): Assessment[] {
  const terms = searchText.match(/\S+/g)?.map(toSearchKey) ?? [];
  return assessments
    .filter(({ property }) => matchesStatus(property, statusFilter) && matchesTerms(property, terms))
    .map((assessment) => ({ assessment, sortKey: SORT_KEY_GETTERS[sort](assessment) ?? Number.MAX_VALUE }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ assessment }) => assessment);
}
