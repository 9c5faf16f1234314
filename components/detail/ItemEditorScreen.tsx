import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ShareItemButton } from '@/components/transfer/ShareItemButton';
import { Banner, Button, IconButton } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import type { Autosave } from '@/hooks/useAutosave';
import { useMoveToTrash } from '@/hooks/useMoveToTrash';
import { useRunAction } from '@/hooks/useRunAction';
import type { Memory, Task } from '@/types/items';

import { EditorScreen } from './EditorScreen';
import { OriginalCaptures } from './OriginalCaptures';
import { RelatedItems } from './RelatedItems';

interface ItemEditorScreenProps {
  item: Task | Memory;
  title: string;
  autosave: Autosave;
  /** Header buttons before Delete. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The parts that Task Detail and Memory Detail share, around the fields in `children`. */
export function ItemEditorScreen({
  item,
  title,
  autosave,
  actions,
  children,
}: ItemEditorScreenProps): ReactNode {
  const { conversion, trash } = useServices();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const moveToTrash = useMoveToTrash();
  const { flushChanges } = autosave;
  const isTask = item.type === 'task';
  const isInTrash = item.deletedAt !== null;

  async function deleteItem(): Promise<void> {
    const isDeleted = await moveToTrash([item.id]);
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  async function convertItem(): Promise<void> {
    if (!(await flushChanges())) return;
    if (isTask) await runAction(() => conversion.convertTaskToMemory(item.id), 'Now a Memory');
    else await runAction(() => conversion.convertMemoryToTask(item.id), 'Now a Task');
  }

  return (
    <EditorScreen
      title={title}
      autosave={autosave}
      actions={
        !isInTrash && (
          <>
            {actions}
            <ShareItemButton itemId={item.id} flushChanges={flushChanges} />
            <IconButton icon="trash-outline" label="Delete" onPress={deleteItem} />
          </>
        )
      }
    >
      {isInTrash && (
        <Banner
          tone="neutral"
          icon="trash-outline"
          message={`This ${item.type} is in Trash.`}
          action={{
            label: 'Restore',
            onPress: () => void runAction(() => trash.restoreItems([item.id]), 'Restored'),
          }}
        />
      )}
      {children}
      <OriginalCaptures item={item} />
      <RelatedItems item={item} />
      <Button
        label={isTask ? 'Make Memory' : 'Make Task'}
        icon={isTask ? 'bookmark-outline' : 'checkmark-circle-outline'}
        variant="neutral"
        onPress={convertItem}
      />
    </EditorScreen>
  );
}
