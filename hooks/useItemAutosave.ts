import { useEffect, useEffectEvent, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/contexts/ServicesContext';
import { findItem } from '@/services/items/itemRead.repository';
import { getFullText } from '@/services/search/searchableText';
import type { Item } from '@/types/items';

import { type Autosave, useAutosave } from './useAutosave';
import { useRunAction } from './useRunAction';

interface ItemAutosaveOptions<Edited extends Item, Value> {
  /** The fields of an item that the editor changes. */
  selectValue(item: Edited): Value;
  saveValue(value: Value): Promise<unknown>;
  /** Called when a saved draft has given way to the stored item. */
  onDraftReset?(): void;
  /** Returns the `draft` to keep when a commit, which may be the editor's own, finds it unsaved. */
  mergeUnsavedDraft?(draft: Value, previous: Value, current: Value): Value;
}

/**
 * `useAutosave` for an item that others can change while it is open. A saved draft follows the
 * stored item, and the unsaved text of a removed item becomes a capture.
 */
export function useItemAutosave<Edited extends Item, Value extends Partial<Edited> & object>(
  item: Edited,
  { selectValue, saveValue, onDraftReset, mergeUnsavedDraft }: ItemAutosaveOptions<Edited, Value>,
): Autosave<Value> {
  const { backup, crashLog, database, intake, pendingEdits } = useServices();
  const runAction = useRunAction();
  const replacementCountRef = useRef(database.getReplacementCount());
  // `item` can already be the restored one when the `isReplaced` event arrives.
  const lastCommittedItemRef = useRef<Item>(item);
  // The stored version that the draft is based on. A draft itself is not normalized.
  const baseItemRef = useRef<Item>(item);

  /** A draft has every field, so its save would erase restored text that the editor never showed. */
  async function saveKeepingRestoredText(value: Value): Promise<void> {
    // Otherwise the save could be queued behind a replacement that is not counted yet.
    const savePause = pendingEdits.getSavePause();
    if (savePause) await savePause;
    const replacementCount = database.getReplacementCount();
    if (replacementCount !== replacementCountRef.current) {
      await backup.keepRestoredVersion(baseItemRef.current);
      replacementCountRef.current = replacementCount;
    }
    await saveValue(value);
    baseItemRef.current = lastCommittedItemRef.current;
  }

  const autosave = useAutosave(selectValue(item), saveKeepingRestoredText, onDraftReset);
  const updateValue = useLatestCallback((patch: Partial<Value>) => {
    const { draft, hasUnsavedChanges } = autosave.store.getState();
    if (!hasUnsavedChanges) baseItemRef.current = draft ? lastCommittedItemRef.current : item;
    autosave.updateValue(patch);
  });

  function readStoredItem(): Promise<Item | null> {
    return database.runRead((reader) => findItem(reader, item.type, item.id));
  }

  function isEditedItem(candidate: Item | null): candidate is Edited {
    return candidate?.id === item.id && candidate.type === item.type;
  }

  const updateDraft = useEffectEvent((previousItem: Item | null, currentItem: Item | null) => {
    if (!isEditedItem(previousItem) || !isEditedItem(currentItem)) return;
    lastCommittedItemRef.current = currentItem;
    const { draft, hasUnsavedChanges } = autosave.store.getState();
    if (!draft) return;
    const previous = selectValue(previousItem);
    const current = selectValue(currentItem);
    if (hasUnsavedChanges) {
      const mergedDraft = mergeUnsavedDraft?.(draft, previous, current) ?? draft;
      if (mergedDraft === draft) return;
      baseItemRef.current = currentItem;
      autosave.updateValue(mergedDraft);
    } else if (JSON.stringify(previous) !== JSON.stringify(current)) {
      autosave.store.replaceSavedDraft(current);
      onDraftReset?.();
    }
  });

  const rereadRestoredItem = useEffectEvent(async () => {
    const restoredItem = await readStoredItem();
    updateDraft(lastCommittedItemRef.current, restoredItem);
  });

  const captureOrphanedDraft = useEffectEvent(async () => {
    if ((await autosave.flushChanges()) || (await readStoredItem())) return;
    const editedItem: Edited = { ...item, ...autosave.store.getState().draft };
    const text = getFullText(editedItem);
    await runAction(
      () => intake.saveCapture({ kind: 'text', source: 'app', text }),
      'Your last edit is in the Inbox',
    );
  });

  useEffect(() => {
    const unsubscribe = database.addChangeListener(({ itemChanges, isReplaced }) => {
      if (isReplaced) crashLog.runInBackground('autosave.reread', rereadRestoredItem);
      for (const { previous, current } of itemChanges) updateDraft(previous, current);
    });
    return () => {
      unsubscribe();
      // The screen unmounts the editor as soon as its item is removed.
      crashLog.runInBackground('autosave.capture', captureOrphanedDraft);
    };
  }, [crashLog, database]);

  return { ...autosave, updateValue };
}
