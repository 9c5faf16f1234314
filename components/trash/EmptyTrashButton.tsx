import { type ReactNode, useState } from 'react';

import { Button, ConfirmSheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import { formatQuantity } from '@/utils/quantity';

export function EmptyTrashButton(): ReactNode {
  const { trash } = useServices();
  const runAction = useRunAction();
  const [countToConfirm, setCountToConfirm] = useState<number | null>(null);
  const [isEmptying, setIsEmptying] = useState(false);

  async function emptyTrash(): Promise<void> {
    setIsEmptying(true);
    await runAction(() => trash.emptyTrash(), 'Trash emptied');
    setIsEmptying(false);
  }

  return (
    <>
      <Button
        variant="dangerText"
        size="small"
        label="Empty Trash"
        isBusy={isEmptying}
        onPress={() => void runAction(() => trash.countTrash().then(setCountToConfirm))}
      />
      {countToConfirm !== null && (
        <ConfirmSheet
          isOpen
          isDestructive
          title="Empty Trash?"
          message={`${formatQuantity(countToConfirm, 'item')} will be deleted forever. This can't be undone.`}
          confirmLabel="Empty Trash"
          onConfirm={() => void emptyTrash()}
          onClose={() => setCountToConfirm(null)}
        />
      )}
    </>
  );
}
