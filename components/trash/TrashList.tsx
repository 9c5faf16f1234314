import { type ReactNode, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { ConfirmSheet, PagedListView, SelectionBar, StyledText } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { useServices } from '@/contexts/ServicesContext';
import type { PagedList } from '@/hooks/usePagedList';
import { useRunAction } from '@/hooks/useRunAction';
import { useSelection } from '@/hooks/useSelection';
import type { Item } from '@/types/items';
import { getItemTitle } from '@/utils/items';
import { formatQuantity } from '@/utils/quantity';
import { abbreviateText, collapseWhitespace } from '@/utils/text';

import { useStyles } from './TrashList.styles';
import { TrashPreviewSheet } from './TrashPreviewSheet';
import { TrashRow } from './TrashRow';

const MAX_QUOTED_TITLE_LENGTH = 60;

interface TrashListProps {
  list: PagedList<Item>;
  /** Shown above the first row. */
  note: string;
  emptyState: ReactNode;
}

function describeItems(items: Item[]): string {
  const [item] = items;
  if (!item || items.length > 1) return formatQuantity(items.length, 'item');
  return `“${abbreviateText(collapseWhitespace(getItemTitle(item)), MAX_QUOTED_TITLE_LENGTH)}”`;
}

function getRestoredMessage(items: Item[]): string {
  const [item] = items;
  if (!item || items.length > 1) return `Restored ${formatQuantity(items.length, 'item')}`;
  return `Restored to ${ITEM_TYPE_DISPLAY[item.type].listName}`;
}

export function TrashList({ list, note, emptyState }: TrashListProps): ReactNode {
  const styles = useStyles();
  const { trash } = useServices();
  const runAction = useRunAction();
  const selection = useSelection(list.items);
  const [previewedId, setPreviewedId] = useState<string | null>(null);
  const [idsToDelete, setIdsToDelete] = useState<string[]>([]);
  const previewedItem = list.items.find((item) => item.id === previewedId);

  function findListedItems(ids: string[]): Item[] {
    return list.items.filter((item) => ids.includes(item.id));
  }

  // Stable, so that loading a page does not render the mounted rows.
  const restoreItems = useLatestCallback((ids: string[]) => {
    setPreviewedId(null);
    void runAction(() => trash.restoreItems(ids), getRestoredMessage(findListedItems(ids)));
  });

  return (
    <>
      <SelectionBar
        selection={selection}
        actions={[
          { label: 'Restore', icon: 'arrow-undo-outline', onPress: restoreItems },
          {
            label: 'Delete forever',
            icon: 'trash-outline',
            onPress: setIdsToDelete,
            keepsSelection: true,
          },
        ]}
      />
      <PagedListView
        list={list}
        keyExtractor={(item) => item.id}
        emptyState={emptyState}
        ListHeaderComponent={
          <StyledText variant="caption" color="textSecondary" style={styles.note}>
            {note}
          </StyledText>
        }
        renderItem={({ item }) => (
          <TrashRow
            item={item}
            onRestore={() => restoreItems([item.id])}
            onDelete={() => setIdsToDelete([item.id])}
            {...selection.getRowProps(item.id, () => setPreviewedId(item.id))}
          />
        )}
      />
      {previewedItem && (
        <TrashPreviewSheet
          item={previewedItem}
          onRestore={() => restoreItems([previewedItem.id])}
          onDelete={() => setIdsToDelete([previewedItem.id])}
          onClose={() => setPreviewedId(null)}
        />
      )}
      <ConfirmSheet
        isOpen={idsToDelete.length > 0}
        isDestructive
        title="Delete forever?"
        message={`${describeItems(findListedItems(idsToDelete))} will be deleted forever. This can't be undone.`}
        confirmLabel="Delete forever"
        onConfirm={() => void runAction(() => trash.deleteForever(idsToDelete), 'Deleted forever')}
        onClose={() => setIdsToDelete([])}
      />
    </>
  );
}
