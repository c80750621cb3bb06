import type { Coordinates } from './location.types';
import type { FactField, PropertyFacts } from './property.types';

/** A field that the page does not state, or that cannot be parsed, is `null`. */
export type ListingFacts = { [Field in FactField]: PropertyFacts[Field] | null };

export interface Listing extends ListingFacts {
  pin: Coordinates | null;
  municipalityCode: string | null;
}

export type ListingFailure = 'unreachable' | 'timeout' | 'ended' | 'refused' | 'unrecognised' | 'tooLarge';

export type ListingResult =
  { kind: 'listing'; listing: Listing } | { kind: 'failure'; reason: ListingFailure };

export interface ListingClient {
  /** Makes one GET and never rejects. */
  fetchListing: (listingUrl: string) => Promise<ListingResult>;
}
