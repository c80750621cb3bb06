import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMPARE_COUNT } from '../../config/limits';
import { listProperties } from '../../domain/list/listProperties';
import { useNotebook } from '../../hooks/useAppContext';
import { useAssessments } from '../../hooks/useAssessment';
import { useToggleCompare } from '../../hooks/useToggleCompare';
import { Button } from '../ui/Button';
import { SearchField } from '../ui/SearchField';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SelectionRow } from './SelectionRow';

const MIN_SEARCHABLE_COUNT = 8;

function SelectionList(): ReactElement {
  const { t } = useTranslation();
  const assessments = useAssessments();
  const compareIds = useNotebook((state) => state.settings.compareIds);
  const toggleCompare = useToggleCompare();
  const [searchText, setSearchText] = useState('');
  // The order is that of the moment of opening, so a row does not move when it is tapped.
  const [initialIds] = useState(compareIds);
  const matches = listProperties(assessments, { statusFilter: 'all', searchText, sort: 'dateAdded' });
  const properties = partition(
    matches.map(({ property }) => property),
    ({ id }) => initialIds.includes(id),
  ).flat();

  return (
    <>
      <Text tone="muted" aria-live="polite" className="px-5 pb-2">
        {t('compare.selection.count', { selectedCount: compareIds.length, maxCount: MAX_COMPARE_COUNT })}
      </Text>
      {assessments.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label={t('list.search.label')}
          value={searchText}
          onChange={setSearchText}
          autoFocus={false}
        />
      )}
      <BottomSheetFlatList
        data={properties}
        extraData={compareIds}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <SelectionRow property={item} isSelected={compareIds.includes(item.id)} onToggle={toggleCompare} />
        )}
        ListEmptyComponent={
          <Text tone="muted" className="p-5 text-center">
            {t('compare.selection.noMatch')}
          </Text>
        }
      />
    </>
  );
}

export function SelectionSheet({ isOpen, onClose }: Omit<SheetProps, 'title'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet hasOwnList title={t('compare.choose')} isOpen={isOpen} onClose={onClose}>
      <SelectionList />
      <Button label={t('common.done')} onPress={onClose} className="mx-5 my-3" />
    </Sheet>
  );
}
