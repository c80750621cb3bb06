import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotebook } from '../../hooks/useAppContext';
import { useArchiveProperty } from '../../hooks/useArchiveProperty';
import { useListingCheck } from '../../hooks/useListingCheck';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ListingChangesSheet } from './ListingChangesSheet';

function ListingEndedDialog({
  propertyId,
  onClose,
}: {
  propertyId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const archiveProperty = useArchiveProperty(propertyId);
  const isArchived = useNotebook((state) => state.properties[propertyId]?.status === 'archived');

  function closeAndArchive(): void {
    onClose();
    archiveProperty();
  }

  return (
    <Dialog
      isOpen
      icon="link-variant-off"
      title={t('priceHistory.check.endedTitle')}
      message={t('priceHistory.check.endedMessage')}
      onClose={onClose}
    >
      {!isArchived && (
        <Button variant="outline" label={t('priceHistory.check.archive')} onPress={closeAndArchive} />
      )}
      <Button variant="tonal" label={t('priceHistory.check.keep')} onPress={onClose} />
    </Dialog>
  );
}

/** "Check listing again", with the sheet or dialog for each outcome. */
export function ListingCheckButton({
  propertyId,
  listingUrl,
}: {
  propertyId: string;
  listingUrl: string;
}): ReactElement {
  const { t } = useTranslation();
  const { isChecking, checkListing, review, reviewSheet, failure, dismissFailure } = useListingCheck(
    propertyId,
    listingUrl,
  );
  return (
    <>
      <Button
        variant="tonal"
        isCompact
        icon="refresh"
        label={t('priceHistory.check.action')}
        isBusy={isChecking}
        onPress={() => void checkListing()}
      />
      {review && (
        <ListingChangesSheet review={review} isOpen={reviewSheet.isOpen} onClose={reviewSheet.close} />
      )}
      {failure === 'ended' && <ListingEndedDialog propertyId={propertyId} onClose={dismissFailure} />}
      {failure !== null && failure !== 'ended' && (
        <Dialog
          isOpen
          icon="cloud-alert-outline"
          tone="negative"
          title={t('priceHistory.check.failedTitle')}
          message={t(`edit.failures.${failure}`)}
          onClose={dismissFailure}
        >
          <Button label={t('common.retry')} onPress={() => void checkListing()} />
          <Button variant="tonal" label={t('common.cancel')} onPress={dismissFailure} />
        </Dialog>
      )}
    </>
  );
}
