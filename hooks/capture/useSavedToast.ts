import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';

import { DETAIL_ROUTES } from '@/constants/routes';
import { useServices } from '@/contexts/ServicesContext';
import { useUiStore } from '@/contexts/UiContext';
import { playHaptic } from '@/hooks/haptics';
import { useRunAction } from '@/hooks/useRunAction';
import { useToast } from '@/hooks/useToast';
import { describeNewReminder } from '@/services/reminders/reminderLabels';
import type { ItemChange } from '@/types/items';

const SAVED_MESSAGE = 'Saved';
const TRANSCRIBED_MESSAGE = 'Voice note transcribed';

export interface SavedToastOptions {
  captureIds: string[];
  message?: string;
  /** Undo moves the captures to Trash. */
  hasUndo?: boolean;
}

function getNewlyTranscribedIds(itemChanges: ItemChange[]): string[] {
  return itemChanges.flatMap(({ previous, current }) => {
    const hadNoTranscript = previous?.type === 'capture' && previous.transcript === null;
    return hadNoTranscript && current?.type === 'capture' && current.transcript ? current.id : [];
  });
}

/**
 * Returns a function that confirms committed captures at once. When a reminder is then scheduled
 * for one, or for a recording that got its transcript, the toast says when it will ring.
 */
export function useSavedToast(): (options: SavedToastOptions) => void {
  const { database, platform, reminders, trash } = useServices();
  const runAction = useRunAction();
  const showToast = useToast();
  const uiStore = useUiStore();
  const container = use(NavigationContainerRefContext);
  const [latestCaptureIds, setLatestCaptureIds] = useState<string[]>([]);
  const confirmedIdsRef = useRef<string[]>([]);

  const announceReminder = useEffectEvent((remindAt: string) => {
    const visibleToast = uiStore.getState().toast;
    const isConfirmedCapture = latestCaptureIds.some((id) => confirmedIdsRef.current.includes(id));
    const isOwnToast = isConfirmedCapture && visibleToast?.message === SAVED_MESSAGE;
    // Any other toast is about a later action, and may hold its Undo.
    if (visibleToast && !isOwnToast) return;
    const prefix = isConfirmedCapture ? SAVED_MESSAGE : TRANSCRIBED_MESSAGE;
    const message = `${prefix}. ${describeNewReminder(remindAt, platform)}`;
    showToast({ message, action: visibleToast?.action });
  });

  useEffect(() => {
    let isLatest = true;
    void Promise.all(latestCaptureIds.map((id) => reminders.getScheduledReminder(id))).then(
      (times) => {
        const [earliestTime] = times.filter((time) => time !== null).sort();
        if (isLatest && earliestTime) announceReminder(earliestTime);
      },
    );
    return () => {
      isLatest = false;
    };
  }, [latestCaptureIds, reminders]);

  useEffect(
    () =>
      database.addChangeListener(({ itemChanges }) => {
        // In the capture editor, a first transcript can be the autosave of incomplete text.
        if (container?.getCurrentRoute()?.name === DETAIL_ROUTES.capture) return;
        const captureIds = getNewlyTranscribedIds(itemChanges);
        if (captureIds.length > 0) setLatestCaptureIds(captureIds);
      }),
    [container, database],
  );

  return ({ captureIds, message = SAVED_MESSAGE, hasUndo = false }) => {
    const undoAction = {
      label: 'Undo',
      onPress: () => void runAction(() => trash.moveToTrash(captureIds), 'Moved to Trash'),
    };
    playHaptic('success');
    showToast({ message, action: hasUndo ? undoAction : undefined });
    confirmedIdsRef.current = captureIds;
    setLatestCaptureIds(captureIds);
  };
}
