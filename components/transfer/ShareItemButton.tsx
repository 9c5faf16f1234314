import { type ReactNode, useState } from 'react';

import { IconButton, type IconName, SettingsGroup, SettingsRow, Sheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import { getAudioFilePath } from '@/services/audio/audioFiles';
import type { ShareableContent } from '@/services/transfer/transfer.service';

interface ShareItemButtonProps {
  itemId: string;
  /** Saves pending edits, so that they are shared. Resolves to false when the save fails. */
  flushChanges(): Promise<boolean>;
}

export function ShareItemButton({ itemId, flushChanges }: ShareItemButtonProps): ReactNode {
  const { transfer, platform } = useServices();
  const runAction = useRunAction();
  const [content, setContent] = useState<ShareableContent | null>(null);
  const { sharing } = platform;

  async function openSheet(): Promise<void> {
    if (await flushChanges()) setContent(await transfer.getShareableContent(itemId));
  }

  function renderAction(
    icon: IconName,
    title: string,
    action: () => Promise<void>,
    successMessage?: string,
  ): ReactNode {
    function handlePress(): void {
      setContent(null);
      void runAction(action, successMessage);
    }
    return (
      <SettingsRow key={title} icon={icon} title={title} trailing={null} onPress={handlePress} />
    );
  }

  return (
    <>
      <IconButton
        icon="share-social-outline"
        label="Share or copy"
        onPress={() => runAction(openSheet)}
      />
      {content && (
        <Sheet isOpen title="Share or copy" onClose={() => setContent(null)}>
          <SettingsGroup>
            {content.text !== '' && [
              renderAction('share-social-outline', 'Share text', () =>
                sharing.shareText(content.text),
              ),
              renderAction(
                'copy-outline',
                'Copy text',
                () => sharing.copyText(content.text),
                'Copied',
              ),
            ]}
            {content.audioPaths.map((audioPath, index) =>
              renderAction(
                'mic-outline',
                content.audioPaths.length > 1 ? `Share recording ${index + 1}` : 'Share recording',
                () => sharing.shareFile(getAudioFilePath(audioPath), 'audio/*'),
              ),
            )}
          </SettingsGroup>
        </Sheet>
      )}
    </>
  );
}
