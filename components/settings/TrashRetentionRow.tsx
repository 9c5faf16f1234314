import { type ReactNode, useState } from 'react';

import { type Choice, ChoiceSheet, ConfirmSheet, SettingsRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import type { Settings } from '@/services/settings/settings.schema';
import { formatQuantity } from '@/utils/quantity';

type RetentionDays = Settings['trashRetentionDays'];

const LIMITED_RETENTION_DAYS = 30;

const RETENTION_CHOICES: Choice<RetentionDays>[] = [
  {
    value: LIMITED_RETENTION_DAYS,
    label: `${LIMITED_RETENTION_DAYS} days`,
    description: 'After that, items are deleted forever',
  },
  { value: null, label: 'Never auto-purge', description: 'Items stay until you remove them' },
];

export function TrashRetentionRow(): ReactNode {
  const { trash } = useServices();
  const { trashRetentionDays } = useSettings();
  const updateSettings = useUpdateSettings();
  const runAction = useRunAction();
  const [isChoosing, setIsChoosing] = useState(false);
  const [expiredCount, setExpiredCount] = useState<number | null>(null);

  async function selectRetention(retentionDays: RetentionDays): Promise<void> {
    if (retentionDays === trashRetentionDays) return;
    if (retentionDays === null) await updateSettings({ trashRetentionDays: null });
    else setExpiredCount(await trash.countExpiredItems(retentionDays));
  }

  return (
    <>
      <SettingsRow
        icon="trash-outline"
        title="Trash retention"
        value={RETENTION_CHOICES.find((choice) => choice.value === trashRetentionDays)?.label}
        onPress={() => setIsChoosing(true)}
      />
      <ChoiceSheet
        isOpen={isChoosing}
        title="Trash retention"
        choices={RETENTION_CHOICES}
        selectedValue={trashRetentionDays}
        onSelect={(retentionDays) => void runAction(() => selectRetention(retentionDays))}
        onClose={() => setIsChoosing(false)}
      />
      {expiredCount !== null && (
        <ConfirmSheet
          isOpen
          isDestructive={expiredCount > 0}
          title={`Keep Trash for ${LIMITED_RETENTION_DAYS} days?`}
          message={
            expiredCount > 0
              ? `${formatQuantity(expiredCount, 'older item')} will be deleted forever now. This can't be undone.`
              : 'No item in Trash is that old yet, so nothing is deleted now.'
          }
          confirmLabel={`Switch to ${LIMITED_RETENTION_DAYS} days`}
          onConfirm={() => void updateSettings({ trashRetentionDays: LIMITED_RETENTION_DAYS })}
          onClose={() => setExpiredCount(null)}
        />
      )}
    </>
  );
}
