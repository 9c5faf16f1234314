import { type ReactNode, useRef } from 'react';

import { DetailLoader } from '@/components/detail/DetailLoader';
import { ItemEditorScreen } from '@/components/detail/ItemEditorScreen';
import { MemoryFields } from '@/components/memories/MemoryFields';
import { Button } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import type { Autosave } from '@/hooks/useAutosave';
import { useItemAutosave } from '@/hooks/useItemAutosave';
import { useRunAction } from '@/hooks/useRunAction';
import type { MemoryPatch } from '@/services/memories/memory.service';
import type { Memory } from '@/types/items';
import type { RootScreenProps } from '@/types/navigation';
import { fitTitle } from '@/utils/titles';

const SCREEN_TITLE = 'Memory';

function useMemoryAutosave(memory: Memory): Autosave<Required<MemoryPatch>> {
  const { memories } = useServices();
  // The draft holds the whole body, so each save replaces the continuations of the previous one.
  const continuationIdsRef = useRef<string[]>([]);

  async function saveContent(content: Required<MemoryPatch>): Promise<void> {
    const { title, details } = fitTitle(content.title, content.body);
    const patch = { title, body: details, tags: content.tags };
    const parts = await memories.updateMemory(memory.id, patch, continuationIdsRef.current);
    continuationIdsRef.current = parts.slice(1).map((part) => part.id);
  }

  return useItemAutosave(memory, {
    selectValue: ({ title, body, tags }) => ({ title, body, tags }),
    saveValue: saveContent,
    onDraftReset() {
      continuationIdsRef.current = [];
    },
  });
}

function MemoryEditor({ memory }: { memory: Memory }): ReactNode {
  const { memories } = useServices();
  const runAction = useRunAction();
  const autosave = useMemoryAutosave(memory);
  const isPinned = memory.pinnedAt !== null;

  function togglePin(): void {
    void runAction(
      () => memories.setMemoriesPinned([memory.id], !isPinned),
      isPinned ? 'Unpinned' : 'Pinned',
    );
  }

  return (
    <ItemEditorScreen
      item={memory}
      title={SCREEN_TITLE}
      autosave={autosave}
      actions={
        <Button
          size="small"
          label={isPinned ? 'Unpin' : 'Pin'}
          variant={isPinned ? 'tonal' : 'neutral'}
          onPress={togglePin}
        />
      }
    >
      <MemoryFields memory={memory} autosave={autosave} />
    </ItemEditorScreen>
  );
}

export function MemoryDetailScreen({ route }: RootScreenProps<'MemoryDetail'>): ReactNode {
  return (
    <DetailLoader
      type="memory"
      id={route.params.id}
      title={SCREEN_TITLE}
      renderItem={(memory) => <MemoryEditor key={memory.id} memory={memory} />}
    />
  );
}
