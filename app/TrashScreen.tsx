import type { ReactNode } from 'react';

import { EmptyTrashButton } from '@/components/trash/EmptyTrashButton';
import { TrashList } from '@/components/trash/TrashList';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { usePagedList } from '@/hooks/usePagedList';
import { useSettings } from '@/hooks/useSettings';
import type { Item, TrashFilter } from '@/types/items';
import type { RootScreenProps } from '@/types/navigation';
import { abbreviateText } from '@/utils/text';

const MAX_QUOTED_QUERY_LENGTH = 60;

function AllTrash(): ReactNode {
  const { trash } = useServices();
  const { trashRetentionDays } = useSettings();
  const list = usePagedList<Item>(['trash'], (cursor) => trash.listTrash(cursor));
  const retentionNote =
    trashRetentionDays === null
      ? 'Deleted items stay here until you remove them.'
      : `Deleted items stay here for ${trashRetentionDays} days.`;

  return (
    <Screen
      title="Trash"
      isScrollable={false}
      actions={list.items.length > 0 && <EmptyTrashButton />}
    >
      <TrashList
        list={list}
        note={retentionNote}
        emptyState={
          <EmptyState icon="trash-outline" title="Trash is empty." message={retentionNote} />
        }
      />
    </Screen>
  );
}

interface TrashMatchesProps {
  query: string;
  filter: TrashFilter;
  onShowAll(): void;
}

function TrashMatches({ query, filter, onShowAll }: TrashMatchesProps): ReactNode {
  const { search } = useServices();
  const list = usePagedList<Item, number>(['trashMatches', filter], (offset) =>
    search.listTrashMatches(filter, offset),
  );
  const quotedQuery = `“${abbreviateText(query, MAX_QUOTED_QUERY_LENGTH)}”`;

  return (
    <Screen
      title="Trash"
      isScrollable={false}
      actions={<Button variant="text" size="small" label="Show all" onPress={onShowAll} />}
    >
      <TrashList
        list={list}
        note={`Deleted items that match ${quotedQuery}.`}
        emptyState={
          <EmptyState icon="search" title={`Nothing else in Trash matches ${quotedQuery}.`} />
        }
      />
    </Screen>
  );
}

export function TrashScreen({ route, navigation }: RootScreenProps<'Trash'>): ReactNode {
  if (!route.params) return <AllTrash />;
  return <TrashMatches {...route.params} onShowAll={() => navigation.replace('Trash')} />;
}
