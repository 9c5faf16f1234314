import { type ReactNode, useState } from 'react';

import { FocusTask } from '@/components/tasks/FocusTask';
import { Button, EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTaskActions } from '@/hooks/useTaskActions';
import type { RootScreenProps } from '@/types/navigation';

export function JustOneThingScreen({ navigation }: RootScreenProps<'JustOneThing'>): ReactNode {
  const { platform, tasks } = useServices();
  const { clock } = platform;
  const { completeTasks } = useTaskActions();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  // Tasks are ranked as of the last choice, so the passing of time never swaps the one on screen.
  const [rankingTime, setRankingTime] = useState(clock.getNow);
  const query = useDatabaseQuery(
    ['focusTask', skippedIds, rankingTime],
    () => tasks.getFocusTask(skippedIds, rankingTime),
    { keepsPreviousData: true },
  );
  const task = query.data;

  async function completeTask(id: string): Promise<void> {
    await completeTasks([id]);
    setRankingTime(clock.getNow());
  }

  function changeSkippedIds(ids: string[]): void {
    setSkippedIds(ids);
    setRankingTime(clock.getNow());
  }

  function renderPlaceholder(): ReactNode {
    if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
    if (query.isPending) return <LoadingState />;
    return skippedIds.length > 0 ? (
      <EmptyState
        icon="cafe-outline"
        title="That's all of them."
        message="The rest can wait until you're ready."
        action={{ label: 'Look again', onPress: () => changeSkippedIds([]) }}
      />
    ) : (
      <EmptyState
        icon="sunny-outline"
        title="All done."
        message="Nothing needs you right now."
        action={{ label: 'Back to Tasks', onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen
      title="Just one thing"
      isScrollable={Boolean(task)}
      footer={
        task && (
          <>
            <Button label="Done" icon="checkmark" onPress={() => completeTask(task.id)} />
            <Button
              label="Not now"
              variant="neutral"
              onPress={() => changeSkippedIds([...skippedIds, task.id])}
            />
          </>
        )
      }
    >
      {task ? <FocusTask key={task.id} task={task} /> : renderPlaceholder()}
    </Screen>
  );
}
