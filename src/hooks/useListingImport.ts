import { useListingFetch } from './useListingFetch';
import { useRootNavigation } from './useRootNavigation';

interface ListingImport {
  isFetching: boolean;
  /** Replaces the current screen with Edit, which shows the listing or the failure. */
  importListing: (listingUrl: string) => Promise<void>;
}

export function useListingImport(): ListingImport {
  const navigation = useRootNavigation();
  const { isFetching, fetchListing } = useListingFetch();

  async function importListing(listingUrl: string): Promise<void> {
    const result = await fetchListing(listingUrl);
    if (result) navigation.replace('Edit', { mode: 'import', listingUrl, result });
  }

  return { isFetching, importListing };
}
