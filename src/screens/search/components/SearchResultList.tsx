import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {GroupedItemList} from '../../../components/stock/GroupedItemList';
import {ItemRow} from '../../../components/stock/ItemRow';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import type {SearchResults} from '../../../models/inventory';
import {findNotesExcerpt} from '../../../services/search/notesExcerpt';
import {parseSearchQuery} from '../../../services/search/searchQuery';

interface SearchResultListProps {
  results: SearchResults & {query: string};
  onShowMore: () => void;
}

export function SearchResultList({
  results: {query, items, hasMore},
  onShowMore,
}: SearchResultListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const parsedQuery = useMemo(() => parseSearchQuery(query), [query]);
  useAnnouncement(query && t('search.resultCount', {count: items.length}));

  const emptyState =
    query === '' ? (
      <EmptyState
        icon="magnify"
        title={t('search.introTitle')}
        message={t('search.introMessage')}
      />
    ) : (
      <EmptyState
        icon="magnify-close"
        title={t('search.resultCount', {count: 0})}
        message={t('search.emptyMessage', {query})}>
        <Button
          variant="primary"
          icon="plus"
          label={t('search.addPart')}
          onPress={() => navigation.navigate('ItemForm', {partCode: query})}
        />
      </EmptyState>
    );

  return (
    <GroupedItemList
      resetKey={query}
      items={items}
      renderRow={item => (
        <ItemRow
          item={item}
          notesExcerpt={findNotesExcerpt(item, parsedQuery)}
        />
      )}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        hasMore ? (
          <Button
            icon="chevron-down"
            label={t('common.showMore')}
            onPress={onShowMore}
          />
        ) : undefined
      }
    />
  );
}
