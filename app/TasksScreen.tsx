import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ShortcutRow } from '@/components/home/ShortcutRow';
import { ParkedRow } from '@/components/parking/ParkedRow';
import { DueCapturesRow } from '@/components/tasks/DueCapturesRow';
import { OverdueFooter } from '@/components/tasks/OverdueFooter';
import { TaskRow } from '@/components/tasks/TaskRow';
import { TaskSectionHeader } from '@/components/tasks/TaskSectionHeader';
import { TaskSelectionBar } from '@/components/tasks/TaskSelectionBar';
import { Banner, Button, EmptyState, PagedListView } from '@/components/ui';
import { useDueCaptureIds } from '@/hooks/capture/useDueCaptureIds';
import { useSelection } from '@/hooks/useSelection';
import { type TaskListEntry, useTaskSections } from '@/hooks/useTaskSections';
import { useStyles } from '@/styles/tasks.styles';

export function TasksScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const list = useTaskSections();
  const visibleTasks = list.items.flatMap((entry) => (entry.type === 'task' ? entry.task : []));
  const selection = useSelection(visibleTasks);
  const hasOpenTasks = list.items.some((entry) => entry.section !== 'done');
  const dueCaptureIds = useDueCaptureIds();
  const shortcutRows = (
    <>
      <ParkedRow />
      {dueCaptureIds && <DueCapturesRow captureIds={dueCaptureIds} />}
    </>
  );

  function renderEntry(entry: TaskListEntry): ReactElement {
    switch (entry.type) {
      case 'header':
        return <TaskSectionHeader {...entry} />;
      case 'overdueFooter':
        return <OverdueFooter {...entry} />;
      case 'loadMore':
        return <Button label="Show more" variant="text" size="small" onPress={entry.onPress} />;
      case 'task':
        return (
          <TaskRow
            task={entry.task}
            isOverdue={entry.section === 'overdue'}
            selection={selection}
          />
        );
    }
  }

  return (
    <>
      {list.items.length === 0 && shortcutRows}
      <PagedListView
        list={list}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.type}
        renderItem={({ item }) => renderEntry(item)}
        ListHeaderComponent={
          <>
            {shortcutRows}
            {hasOpenTasks && (
              <ShortcutRow
                icon="locate-outline"
                title="Just one thing"
                onPress={() => navigation.navigate('JustOneThing')}
              />
            )}
            {!hasOpenTasks && dueCaptureIds?.length === 0 && (
              <Banner
                tone="success"
                icon="sunny-outline"
                title="All done."
                message="Nothing needs you right now."
                style={styles.banner}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="checkmark-circle-outline"
            title="No tasks yet."
            message="Capture something to do, then tap Make Task in the Inbox."
          />
        }
      />
      <TaskSelectionBar selection={selection} tasks={visibleTasks} />
    </>
  );
}
