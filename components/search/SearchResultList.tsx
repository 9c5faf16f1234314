import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { EmptyState, GroupHeading, PagedListView } from '@/components/ui';
import { DETAIL_ROUTES } from '@/constants/routes';
import type { PagedList } from '@/hooks/usePagedList';
import { useProgressiveList } from '@/hooks/useProgressiveList';
import type { SearchRequest } from '@/hooks/useSearch';
import type { SearchResult } from '@/services/search/searchPreview';
import type { Item } from '@/types/items';

import { useStyles } from './SearchResultList.styles';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultListProps extends SearchRequest {
  results: PagedList<SearchResult>;
}

export function SearchResultList({ query, type, results }: SearchResultListProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const list = useProgressiveList(results);
  const firstPartialIndex = list.items.findIndex((result) => result.isTrailingPartialMatch);

  function openItem(item: Item): void {
    Keyboard.dismiss();
    navigation.navigate(DETAIL_ROUTES[item.type], { id: item.id });
  }

  return (
    <PagedListView
      filterKey={`${type}:${query}`}
      list={list}
      keyExtractor={(_result, index) => String(index)}
      renderItem={({ item: result, index }) => (
        <>
          {index === firstPartialIndex && (
            <GroupHeading title="With fewer of the words" style={styles.heading} />
          )}
          <SearchResultRow result={result} onOpen={openItem} />
        </>
      )}
      // The first page is short, and the default would load the second after every keystroke.
      isPrefetchDeferred
      onScrollBeginDrag={Keyboard.dismiss}
      emptyState={
        <EmptyState
          icon="search"
          title="No matches"
          message={type ? 'Try another word, or search All.' : 'Try another word, or part of one.'}
        />
      }
    />
  );
}
