import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findListingChanges, type ListingChange } from '../domain/listing/listingChanges';
import type { Listing, ListingFailure } from '../types/listing.types';
import type { Property } from '../types/property.types';
import { showToast } from '../utils/showToast';
import { useAppContext } from './useAppContext';
import { useDisclosure, type Disclosure } from './useDisclosure';
import { useListingFetch } from './useListingFetch';

export interface ListingReview {
  /** As it was when the listing arrived. */
  property: Property;
  listing: Listing;
  changes: ListingChange[];
}

interface ListingCheck {
  isChecking: boolean;
  checkListing: () => Promise<void>;
  /** Outlives `reviewSheet.isOpen`, so that the sheet keeps its content while it closes. */
  review: ListingReview | null;
  reviewSheet: Disclosure;
  failure: ListingFailure | null;
  dismissFailure: () => void;
}

/** Makes one request per call of `checkListing` and writes nothing. */
export function useListingCheck(propertyId: string, listingUrl: string): ListingCheck {
  const { t } = useTranslation();
  const { notebook } = useAppContext().stores;
  const { isFetching, fetchListing } = useListingFetch();
  const reviewSheet = useDisclosure();
  const [review, setReview] = useState<ListingReview | null>(null);
  const [failure, setFailure] = useState<ListingFailure | null>(null);

  async function checkListing(): Promise<void> {
    setFailure(null);
    setReview(null);
    const result = await fetchListing(listingUrl);
    // The property may have been edited or deleted during the request.
    const property = notebook.getState().properties[propertyId];
    if (result === null || property?.listingUrl !== listingUrl) return;
    if (result.kind === 'failure') return setFailure(result.reason);

    const changes = findListingChanges(property, result.listing);
    if (changes.length === 0) return showToast('success', t('priceHistory.check.unchanged'));
    setReview({ property, listing: result.listing, changes });
    reviewSheet.open();
  }

  return {
    isChecking: isFetching,
    checkListing,
    review,
    reviewSheet,
    failure,
    dismissFailure: () => setFailure(null),
  };
}
