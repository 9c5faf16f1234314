import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { AddToMemorySheet } from '@/components/memories/AddToMemorySheet';
import { type IconName, SettingsGroup, SettingsRow, Sheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { useCaptureAnalysis } from '@/hooks/capture/useCaptureAnalysis';
import { useSortWithAi } from '@/hooks/sorting/useSortWithAi';
import { useRunAction } from '@/hooks/useRunAction';
import type { Capture } from '@/types/items';
import { getCaptureText } from '@/utils/items';

interface CaptureMenuProps {
  capture: Capture;
  onClose(): void;
}

/** A capture's less frequent actions. Open while it is mounted. */
export function CaptureMenu({ capture, onClose }: CaptureMenuProps): ReactNode {
  const navigation = useNavigation();
  const { sharing } = useServices().platform;
  const actions = useCaptureActions();
  const runAction = useRunAction();
  const sortWithAi = useSortWithAi();
  const { suggestions, sortStatus } = useCaptureAnalysis(capture);
  const [isChoosingMemory, setIsChoosingMemory] = useState(false);
  const hasSuggestion = suggestions.length > 0 && sortStatus !== 'ready';
  const text = getCaptureText(capture);

  function renderAction(icon: IconName, title: string, action: () => void): ReactNode {
    function handlePress(): void {
      onClose();
      action();
    }
    return <SettingsRow icon={icon} title={title} trailing={null} onPress={handlePress} />;
  }

  if (isChoosingMemory) return <AddToMemorySheet capture={capture} onClose={onClose} />;
  return (
    <Sheet isOpen title="More actions" onClose={onClose}>
      <SettingsGroup>
        {renderAction('sparkles-outline', 'Sort with AI', () => sortWithAi([capture.id]))}
        {hasSuggestion &&
          renderAction('create-outline', 'Review suggestion', () =>
            navigation.navigate('SortReview', { captureId: capture.id }),
          )}
        {hasSuggestion &&
          renderAction('close-circle-outline', 'Remove suggestion', () =>
            actions.rejectSuggestion(capture.id),
          )}
        <SettingsRow
          icon="bookmarks-outline"
          title="Add to a Memory"
          trailing={null}
          onPress={() => setIsChoosingMemory(true)}
        />
        {text !== '' &&
          renderAction('copy-outline', 'Copy text', () =>
            runAction(() => sharing.copyText(text), 'Copied'),
          )}
      </SettingsGroup>
    </Sheet>
  );
}
