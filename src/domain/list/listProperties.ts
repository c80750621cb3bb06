import type { Property, PropertyStatus } from '../../types/property.types';
import type { Assessment } from '../../types/score.types';
import type { ListSort } from '../../types/settings.types';
import { normalizeForSearch } from '../../utils/text';

/** `all` leaves out archived properties. */
export type StatusFilter = PropertyStatus | 'all';

export interface ListQuery {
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

function matchesTerms({ name, address, town, station }: Property, terms: string[]): boolean {
  if (terms.length === 0) return true;
  const searchedText = normalizeForSearch([name, address, town, station && `${station}駅`].join('|'));
  return terms.every((term) => searchedText.includes(term));
}

export function listProperties(
  assessments: Assessment[],
  { statusFilter, searchText, sort }: ListQuery,
): Assessment[] {
  const terms = searchText.match(/\S+/g)?.map(normalizeForSearch) ?? [];
  return assessments
    .filter(({ property }) => matchesStatus(property, statusFilter) && matchesTerms(property, terms))
    .map((assessment) => ({ assessment, sortKey: SORT_KEY_GETTERS[sort](assessment) ?? Number.MAX_VALUE }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ assessment }) => assessment);
}
