import { useEffect } from 'react';
import { useActions, useCanFetch, useNotebook } from './useAppContext';

/** The background queue skips an archived property, so it is fetched while its Detail is open. */
export function useArchivedPropertyFetch(propertyId: string): void {
  const { fetchDueSections } = useActions();
  const archivedProperty = useNotebook(({ properties }) =>
    properties[propertyId]?.status === 'archived' ? properties[propertyId] : undefined,
  );
  const canFetch = useCanFetch();

  useEffect(() => {
    if (archivedProperty && canFetch) void fetchDueSections(archivedProperty.id);
  }, [archivedProperty, canFetch, fetchDueSections]);
}
