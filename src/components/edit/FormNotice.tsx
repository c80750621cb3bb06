import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listStatedFields } from '../../domain/propertyForm/formValues';
import { useListingImport } from '../../hooks/useListingImport';
import type { ListingFailure } from '../../types/listing.types';
import type { EditParams } from '../../types/navigation.types';
import { Notice } from '../ui/Notice';

const TRANSIENT_FAILURES: ListingFailure[] = ['unreachable', 'timeout', 'refused'];

function ImportFailureNotice({
  reason,
  listingUrl,
}: {
  reason: ListingFailure;
  listingUrl: string;
}): ReactElement {
  const { t } = useTranslation();
  const { isFetching, importListing } = useListingImport();
  const retryAction = {
    label: isFetching ? t('edit.retrying') : t('common.retry'),
    onPress: () => void importListing(listingUrl),
  };
  return (
    <Notice
      tone="negative"
      message={t('edit.importFailed')}
      detail={t(`edit.failures.${reason}`)}
      action={TRANSIENT_FAILURES.includes(reason) ? retryAction : undefined}
    />
  );
}

/** Says where the values of a new property's form came from. */
export function FormNotice({ params }: { params: EditParams }): ReactElement | null {
  const { t } = useTranslation();
  if (params.mode === 'existing') return null;
  if (params.mode === 'manual') return <Notice message={t('edit.requiredFields')} />;

  const { result, listingUrl } = params;
  if (result.kind === 'failure')
    return <ImportFailureNotice reason={result.reason} listingUrl={listingUrl} />;
  return (
    <Notice
      tone="positive"
      message={t('edit.imported', { count: listStatedFields(result.listing).length })}
    />
  );
}
