import { type ReactNode, useDeferredValue, useState } from 'react';

import { Button, Card, Sheet, TextField, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRunAction } from '@/hooks/useRunAction';
import type { Capture, Memory } from '@/types/items';
import { abbreviateText } from '@/utils/text';

import { MemoryPreview } from './MemoryCard';

const MAX_CHOICE_COUNT = 6;
const MAX_TOAST_TITLE_LENGTH = 30;

interface AddToMemorySheetProps {
  capture: Capture;
  /** Called on cancel, and also after the capture has been added. */
  onClose(): void;
  onAdded?(): void;
}

/** Open while it is mounted. */
export function AddToMemorySheet({ capture, onClose, onAdded }: AddToMemorySheetProps): ReactNode {
  const { memories, related, search } = useServices();
  const runAction = useRunAction();
  const [searchText, setSearchText] = useState('');
  const hasSearchText = searchText.trim() !== '';

  async function loadChoices(): Promise<Memory[]> {
    if (!hasSearchText) return related.suggestMemories(capture, MAX_CHOICE_COUNT);
    const options = { type: 'memory', limit: MAX_CHOICE_COUNT } as const;
    const { results } = await search.searchItems(searchText, options);
    return results.map((result) => result.item).filter((item) => item.type === 'memory');
  }
  const choices = useDatabaseQuery(['memoryChoices', capture.id, searchText], loadChoices, {
    keepsPreviousData: true,
  });
  // Deferred, so that the cards do not delay a keystroke.
  const listedMemories = useDeferredValue(choices.data);

  async function addToMemory({ id, title }: Memory): Promise<void> {
    const message = `Added to “${abbreviateText(title, MAX_TOAST_TITLE_LENGTH)}”`;
    if (!(await runAction(() => memories.appendCapture(id, capture.id), message))) return;
    onClose();
    onAdded?.();
  }

  return (
    <Sheet isOpen title="Add to a Memory" onClose={onClose}>
      <TextField label="Find a memory" value={searchText} onChangeText={setSearchText} />
      {listedMemories?.map((memory) => (
        <Card key={memory.id} variant="sand" onPress={() => addToMemory(memory)}>
          <MemoryPreview memory={memory} lineCount={1} />
        </Card>
      ))}
      {listedMemories?.length === 0 && (
        <StyledText color="textSecondary">
          {hasSearchText
            ? 'No memory has those words.'
            : 'No memories yet. Make Memory starts the first one.'}
        </StyledText>
      )}
      {choices.isError && (
        <Button
          label="Couldn't load memories. Try again"
          variant="text"
          onPress={() => void choices.refetch()}
        />
      )}
    </Sheet>
  );
}
