import type { ReactNode } from 'react';

import { Button } from '@/components/ui';
import { matchItemTypes } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRunAction } from '@/hooks/useRunAction';
import { abbreviateText } from '@/utils/text';

const MAX_TITLE_LENGTH = 24;

interface DueTaskButtonProps {
  captureId: string;
  /** Stores the text on screen. Resolves to false when that fails. */
  flushChanges(): Promise<boolean>;
}

/** Completes an unsorted capture's due task. Renders nothing when the capture has none. */
export function DueTaskButton({ captureId, flushChanges }: DueTaskButtonProps): ReactNode {
  const { dueCaptures } = useServices();
  const runAction = useRunAction();
  const { data: dueTask } = useDatabaseQuery(
    ['dueCaptureTask', captureId, useToday()],
    () => dueCaptures.findDueTask(captureId),
    { isAffectedBy: matchItemTypes('capture') },
  );
  if (!dueTask) return null;

  async function completeTask(): Promise<void> {
    if (!(await flushChanges())) return;
    // A repeated tap changes nothing, and its empty message leaves the first tap's Undo on screen.
    await runAction(
      () => dueCaptures.completeDueTask(captureId),
      (completion) => (completion ? 'Done' : ''),
    );
  }

  return (
    <Button
      variant="tonal"
      icon="checkmark"
      label={`Mark “${abbreviateText(dueTask.title, MAX_TITLE_LENGTH)}” done`}
      onPress={completeTask}
    />
  );
}
