import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findPropertyByListing } from '../../domain/property/duplicates';
import { useNotebook } from '../../hooks/useAppContext';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Notice } from '../ui/Notice';

/** Points to the saved property, if any, whose listing is linked in `text`. */
export function SavedListingNotice({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const properties = useNotebook((state) => state.properties);
  const property = findPropertyByListing(Object.values(properties), text);
  if (property === null) return null;
  return (
    <Notice
      tone="accent"
      icon="content-duplicate"
      message={t('edit.url.alreadySaved', { name: property.name })}
      action={{
        label: t('edit.duplicate.openExisting'),
        onPress: () => navigation.replace('Detail', { propertyId: property.id }),
      }}
    />
  );
}
