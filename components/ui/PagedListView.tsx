import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { FastScrollContext } from '@/contexts/FastScrollContext';
import { SIZE } from '@/design';
import type { PagedList } from '@/hooks/usePagedList';
import { createFastScrollTracker } from '@/utils/fastScrollTracker';

import { ErrorState } from './EmptyState';
import { LoadingState } from './LoadingState';

/** FlashList's default on Android. Its web default renders twice as many rows off screen. */
const DRAW_DISTANCE = 250;
/** Loads the next page early enough that a fling does not reach the end of the list. */
const PREFETCH_SCREEN_COUNT = 3;

interface PagedListViewProps<Row> extends Omit<FlashListProps<Row>, 'data' | 'onScroll'> {
  list: PagedList<Row>;
  keyExtractor(row: Row, index: number): string;
  /** Replaces the list, including its header, when there are no rows. */
  emptyState: ReactNode;
  /** Identifies the list's filter. A new value scrolls to the top, and keeps the rows for recycling. */
  filterKey?: string | null;
  /** Loads the next page early only once the list is scrolled. */
  isPrefetchDeferred?: boolean;
}

/** A FlashList with loading, error and empty states. Its end scrolls clear of the floating button. */
export function PagedListView<Row>({
  list,
  emptyState,
  filterKey,
  contentContainerStyle,
  ListHeaderComponent,
  isPrefetchDeferred = false,
  ...listProps
}: PagedListViewProps<Row>): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [scrollTracker] = useState(createFastScrollTracker);
  const [isScrolled, setIsScrolled] = useState(false);
  // Stable, so that FlashList does not render for a new filter before its rows have loaded.
  const loadMore = useLatestCallback(() => list.loadMore());

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  function handleScroll(offset: number): void {
    scrollTracker.recordOffset(offset);
    if (isPrefetchDeferred) setIsScrolled(offset > 0);
  }

  // FlashList mounts while the rows load, so that they do not wait for it.
  const isLoading = list.status === 'pending';
  if (list.status === 'error') return <ErrorState onRetry={list.retryLoad} />;
  if (!isLoading && list.items.length === 0) return emptyState;

  return (
    <FastScrollContext value={scrollTracker}>
      <FlashList
        ref={listRef}
        data={list.items}
        drawDistance={DRAW_DISTANCE}
        onEndReached={loadMore}
        onEndReachedThreshold={isPrefetchDeferred && !isScrolled ? 1 : PREFETCH_SCREEN_COUNT}
        keyboardShouldPersistTaps="handled"
        // The default anchors the first visible row, which hides a new row inserted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={StyleSheet.flatten([
          { paddingBottom: insets.bottom + SIZE.floatingButtonClearance },
          isLoading && { flexGrow: 1 },
          contentContainerStyle,
        ])}
        ListHeaderComponent={isLoading ? null : ListHeaderComponent}
        ListEmptyComponent={LoadingState}
        {...listProps}
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
      />
    </FastScrollContext>
  );
}
