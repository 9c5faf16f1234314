import type { ReactNode } from 'react';

import { type IconName, SettingsGroup, SettingsRow, Sheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import { useTransferState } from '@/hooks/useTransferState';
import type { ExportFormat } from '@/types/transfer';

import { TransferProgress } from './TransferProgress';

const CHOICES: { format: ExportFormat; icon: IconName; title: string; description: string }[] = [
  {
    format: 'markdown',
    icon: 'document-text-outline',
    title: 'Markdown and audio',
    description: 'Everything, in a zip you can read anywhere',
  },
  {
    format: 'json',
    icon: 'code-slash-outline',
    title: 'JSON',
    description: 'Every item and field, without the audio',
  },
  {
    format: 'iCalendar',
    icon: 'calendar-outline',
    title: 'iCalendar',
    description: 'Tasks with a date, for other to-do apps',
  },
];

export function ExportSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { transfer } = useServices();
  const { activity } = useTransferState();
  const runAction = useRunAction();

  async function exportItems(format: ExportFormat): Promise<void> {
    await runAction(() => transfer.exportItems(format));
    onClose();
  }

  function closeSheet(): void {
    if (activity?.phase === 'exporting') transfer.cancelOperation();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title="Export" onClose={closeSheet}>
      {activity ? (
        <TransferProgress {...activity} />
      ) : (
        <SettingsGroup footnote="The zip and the JSON also import back into OhAlso.">
          {CHOICES.map(({ format, ...row }) => (
            <SettingsRow
              key={format}
              {...row}
              trailing={null}
              onPress={() => exportItems(format)}
            />
          ))}
        </SettingsGroup>
      )}
    </Sheet>
  );
}
