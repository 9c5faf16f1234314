import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { MemoryCard } from '@/components/memories/MemoryCard';
import { ReturningMemory } from '@/components/memories/ReturningMemory';
import { TagFilter } from '@/components/memories/TagFilter';
import { EmptyState, PagedListView, type SelectionAction, SelectionBar } from '@/components/ui';
import { matchItemTypes } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useMoveToTrash } from '@/hooks/useMoveToTrash';
import { usePagedList } from '@/hooks/usePagedList';
import { useRunAction } from '@/hooks/useRunAction';
import { useSelection } from '@/hooks/useSelection';

const isMemoryChange = matchItemTypes('memory');

export function MemoriesScreen(): ReactNode {
  const { memories, tags } = useServices();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const moveToTrash = useMoveToTrash();
  const { data: tagCounts = [] } = useDatabaseQuery(['memoryTags'], tags.listMemoryTags, {
    isAffectedBy: isMemoryChange,
  });
  const [chosenTag, setChosenTag] = useState<string | null>(null);
  // Falls back to "All" when the last memory with the chosen tag is gone.
  const activeTag = tagCounts.some(({ name }) => name === chosenTag) ? chosenTag : null;
  const list = usePagedList(
    ['memories', activeTag],
    (cursor) => memories.listMemories(activeTag, cursor),
    isMemoryChange,
  );

  const selection = useSelection(list.items);
  const shouldPin = list.items.some(
    (memory) => !memory.pinnedAt && selection.selectedIds.includes(memory.id),
  );
  const selectionActions: SelectionAction[] = [
    {
      label: shouldPin ? 'Pin' : 'Unpin',
      icon: shouldPin ? 'pin-outline' : 'pin',
      onPress: (ids) =>
        runAction(
          () => memories.setMemoriesPinned(ids, shouldPin),
          shouldPin ? 'Pinned' : 'Unpinned',
        ),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      onPress: moveToTrash,
    },
  ];

  return (
    <>
      <TagFilter tags={tagCounts} selectedTag={activeTag} onSelect={setChosenTag} />
      <PagedListView
        filterKey={activeTag}
        list={list}
        keyExtractor={(memory) => memory.id}
        renderItem={({ item: memory }) => (
          <MemoryCard
            memory={memory}
            {...selection.getRowProps(memory.id, () =>
              navigation.navigate('MemoryDetail', { id: memory.id }),
            )}
          />
        )}
        ListHeaderComponent={activeTag === null ? ReturningMemory : null}
        emptyState={
          <EmptyState
            icon="bookmark-outline"
            title="No memories yet."
            message="Capture an idea or a detail worth keeping, then tap Make Memory in the Inbox."
          />
        }
      />
      <SelectionBar selection={selection} actions={selectionActions} />
    </>
  );
}
