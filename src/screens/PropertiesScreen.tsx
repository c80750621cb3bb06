import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '../components/list/AddButton';
import { FirstPropertyPrompt } from '../components/list/FirstPropertyPrompt';
import { ListSkeleton } from '../components/list/ListSkeleton';
import { PropertyCard } from '../components/list/PropertyCard';
import { SearchField } from '../components/ui/SearchField';
import { SortButton } from '../components/list/SortButton';
import { StatusChips } from '../components/list/StatusChips';
import { OfflineBanner } from '../components/property/OfflineBanner';
import { UnreadableRecordsNotice } from '../components/recovery/UnreadableRecordsNotice';
import { IconButton } from '../components/ui/IconButton';
import { MessageCard } from '../components/ui/MessageCard';
import { TabScreen } from '../components/ui/Screen';
import { listProperties, type StatusFilter } from '../domain/list/listProperties';
import { useActions, useNotebook } from '../hooks/useAppContext';
import { useAssessments } from '../hooks/useAssessment';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useRunAction } from '../hooks/useRunAction';
import { PAGE_PADDING } from '../theme/tokens';
import type { Assessment } from '../types/score.types';

/** Lets the last card scroll clear of the floating button. */
const LIST_BOTTOM_PADDING = 88;

function renderCard({ item }: ListRenderItemInfo<Assessment>): ReactElement {
  return <PropertyCard assessment={item} />;
}

export function PropertiesScreen(): ReactElement {
  const { t } = useTranslation();
  const { retryFetches } = useActions();
  const runAction = useRunAction();
  const isLoading = useNotebook((state) => state.loadStatus === 'loading');
  const sort = useNotebook((state) => state.settings.listSort);
  const assessments = useAssessments();
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  // `null` while the search field is hidden.
  const [typedText, setTypedText] = useState<string | null>(null);
  const pullToRefresh = usePullToRefresh(() => runAction(retryFetches));
  const searchText = useDeferredValue(typedText ?? '');
  const listedAssessments = useMemo(
    () => listProperties(assessments, { statusFilter, searchText, sort }),
    [assessments, statusFilter, searchText, sort],
  );

  function clearFilters(): void {
    setTypedText(null);
    setStatusFilter('all');
  }

  const notices = (
    <View className="px-5">
      <OfflineBanner className="pb-2" />
      <UnreadableRecordsNotice />
    </View>
  );

  if (assessments.length === 0) {
    return (
      <TabScreen title={t('common.tabs.Properties')}>
        {notices}
        {isLoading ? <ListSkeleton /> : <FirstPropertyPrompt />}
      </TabScreen>
    );
  }

  const isFiltered = statusFilter !== 'all' || searchText !== '';
  return (
    <TabScreen
      title={t('common.tabs.Properties')}
      actions={
        <>
          <IconButton
            icon={typedText === null ? 'magnify' : 'close'}
            label={t(typedText === null ? 'list.search.open' : 'list.search.close')}
            onPress={() => setTypedText(typedText === null ? '' : null)}
          />
          <SortButton />
        </>
      }
    >
      {notices}
      {typedText !== null && (
        <SearchField label={t('list.search.label')} value={typedText} onChange={setTypedText} />
      )}
      <StatusChips assessments={assessments} value={statusFilter} onChange={setStatusFilter} />
      <FlashList
        // A new order starts at its top.
        key={`${sort}:${statusFilter}`}
        data={listedAssessments}
        renderItem={renderCard}
        keyExtractor={({ property }) => property.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...pullToRefresh}
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={
          <MessageCard
            icon={isFiltered ? 'home-search-outline' : 'archive-outline'}
            title={t(isFiltered ? 'list.noMatch.title' : 'list.allArchived.title')}
            message={t(isFiltered ? 'list.noMatch.message' : 'list.allArchived.message')}
            action={
              isFiltered
                ? { label: t('list.noMatch.action'), onPress: clearFilters }
                : { label: t('list.allArchived.action'), onPress: () => setStatusFilter('archived') }
            }
          />
        }
      />
      <AddButton />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: PAGE_PADDING, paddingTop: 10, paddingBottom: LIST_BOTTOM_PADDING },
});
