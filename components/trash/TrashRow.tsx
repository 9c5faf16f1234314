import type { ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Button, ListRow } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { useDateFormatter, useNow } from '@/hooks/useClock';
import type { SelectableRowProps } from '@/hooks/useSelection';
import { useSettings } from '@/hooks/useSettings';
import { getDaysLeft } from '@/services/trash/trash.service';
import type { Item } from '@/types/items';
import { getRowTitle } from '@/utils/items';
import { formatQuantity } from '@/utils/quantity';

import { useStyles } from './TrashRow.styles';

interface TrashRowProps extends SelectableRowProps {
  item: Item;
  onRestore(): void;
  onDelete(): void;
}

function formatDaysLeft(daysLeft: number): string {
  return daysLeft === 0 ? 'Last day' : `${formatQuantity(daysLeft, 'day')} left`;
}

export function TrashRow({ item, onRestore, onDelete, ...rowProps }: TrashRowProps): ReactNode {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const now = useNow();
  const { trashRetentionDays } = useSettings();
  // Stable, so that recycling the row for another item does not render its buttons.
  const restoreItem = useLatestCallback(onRestore);
  const deleteItem = useLatestCallback(onDelete);
  if (!item.deletedAt) return null;

  const { name, icon } = ITEM_TYPE_DISPLAY[item.type];
  const daysLeft = getDaysLeft(item.deletedAt, trashRetentionDays, now);
  const isSelecting = rowProps.isSelected !== undefined;

  return (
    <ListRow
      icon={icon}
      iconTone="neutral"
      title={getRowTitle(item)}
      subtitle={`${name} · Deleted ${formatter.formatDate(item.deletedAt)}`}
      meta={daysLeft === null ? undefined : formatDaysLeft(daysLeft)}
      footer={
        <View style={styles.actions}>
          <Button
            variant="tonal"
            size="small"
            icon="arrow-undo-outline"
            label="Restore"
            isDisabled={isSelecting}
            onPress={restoreItem}
          />
          <Button
            variant="plain"
            size="small"
            label="Delete forever"
            isDisabled={isSelecting}
            onPress={deleteItem}
          />
        </View>
      }
      {...rowProps}
    />
  );
}
