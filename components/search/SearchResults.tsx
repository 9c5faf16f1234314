import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Button, StyledText } from '@/components/ui';
import { type SearchRequest, useSearch } from '@/hooks/useSearch';
import type { TrashFilter } from '@/types/items';
import { formatCount } from '@/utils/items';
import { formatQuantity } from '@/utils/quantity';

import { SearchResultList } from './SearchResultList';
import { useStyles } from './SearchResults.styles';

export function SearchResults({ query, type }: SearchRequest): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const search = useSearch({ query, type });
  const { items, hasMore, summary } = search;
  const { isPartialMatch, trashCount = 0, trashFilter } = summary ?? {};
  const countText = hasMore ? `${items.length}+ results` : formatQuantity(items.length, 'result');

  function openTrashMatches(filter: TrashFilter): void {
    Keyboard.dismiss();
    navigation.navigate('Trash', { query, filter });
  }

  return (
    <>
      <View style={styles.summary}>
        <StyledText
          variant="caption"
          color="textSecondary"
          aria-live="polite"
          style={styles.summaryText}
        >
          {search.status === 'success' &&
            (isPartialMatch ? 'Nothing has all those words. These come close.' : countText)}
        </StyledText>
        {trashFilter && (
          <Button
            variant="text"
            size="small"
            icon="trash-outline"
            label={`${formatCount(trashCount)} more in Trash`}
            onPress={() => openTrashMatches(trashFilter)}
          />
        )}
      </View>
      <SearchResultList query={query} type={type} results={search} />
    </>
  );
}
