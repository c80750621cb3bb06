import { useRef, useState } from 'react';
import type { ListingResult } from '../types/listing.types';
import { useServices } from './useAppContext';
import { useRootNavigation } from './useRootNavigation';

interface ListingFetch {
  isFetching: boolean;
  /** Resolves with `null` for a repeated tap, and when the user has left the screen meanwhile. */
  fetchListing: (listingUrl: string) => Promise<ListingResult | null>;
}

export function useListingFetch(): ListingFetch {
  const { listingClient } = useServices();
  const navigation = useRootNavigation();
  const [isFetching, setIsFetching] = useState(false);
  // A second tap can arrive before the state has disabled the button.
  const isFetchingRef = useRef(false);

  async function fetchListing(listingUrl: string): Promise<ListingResult | null> {
    if (isFetchingRef.current) return null;
    isFetchingRef.current = true;
    setIsFetching(true);
    const result = await listingClient.fetchListing(listingUrl);
    isFetchingRef.current = false;
    setIsFetching(false);
    return navigation.isFocused() ? result : null;
  }

  return { isFetching, fetchListing };
}
