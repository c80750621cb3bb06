import { xor } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyListingChanges, listSuggestedFields } from '../../domain/listing/listingChanges';
import { createPropertyFormSchema } from '../../domain/propertyForm/formSchema';
import { useActions, useServices } from '../../hooks/useAppContext';
import { useFormErrorMessage } from '../../hooks/useFormErrorMessage';
import type { ListingReview } from '../../hooks/useListingCheck';
import { useRunAction } from '../../hooks/useRunAction';
import { useToday } from '../../hooks/useToday';
import { showToast } from '../../utils/showToast';
import { Button } from '../ui/Button';
import { DividedList } from '../ui/Divider';
import { Notice } from '../ui/Notice';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ListingChangeRow } from './ListingChangeRow';

/** Offers each change for approval. Only the button writes, and only the approved fields change. */
export function ListingChangesSheet({
  review,
  ...sheetProps
}: { review: ListingReview } & Omit<SheetProps, 'title'>): ReactElement {
  const { t } = useTranslation();
  const { geocoder } = useServices();
  const { updateProperty } = useActions();
  const runAction = useRunAction();
  const today = useToday();
  const { property, listing, changes } = review;
  const [approvedFields, setApprovedFields] = useState(() => listSuggestedFields(changes));

  const schema = useMemo(() => createPropertyFormSchema(geocoder, today), [geocoder, today]);
  const result = schema.safeParse(applyListingChanges(geocoder, property, listing, approvedFields));
  const errorMessage = useFormErrorMessage(result.error?.issues[0]?.message);
  const discardsCoordinates =
    property.locationPrecision === 'userCoordinates' && approvedFields.includes('address');

  async function saveChanges(): Promise<void> {
    if (!result.success) return;
    const isSaved = await runAction(() => updateProperty(property.id, result.data));
    if (!isSaved) return;
    sheetProps.onClose();
    showToast('success', t('priceHistory.check.applied'));
  }

  return (
    <Sheet title={t('priceHistory.check.changedTitle')} {...sheetProps}>
      <Text tone="muted">{t('priceHistory.check.changedMessage')}</Text>
      <DividedList>
        {changes.map((change) => (
          <ListingChangeRow
            key={change.field}
            review={review}
            change={change}
            isApproved={approvedFields.includes(change.field)}
            onToggle={() => setApprovedFields((fields) => xor(fields, [change.field]))}
          />
        ))}
      </DividedList>
      {discardsCoordinates && <Notice tone="accent" message={t('priceHistory.check.coordinatesDiscarded')} />}
      {errorMessage !== undefined && <Notice tone="negative" message={errorMessage} />}
      <Button
        label={t('priceHistory.check.apply', { count: approvedFields.length })}
        isDisabled={approvedFields.length === 0 || !result.success}
        onPress={() => void saveChanges()}
      />
      <Button variant="tonal" label={t('priceHistory.check.keep')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
