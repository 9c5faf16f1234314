import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { OverdueFooter } from '@/components/tasks/OverdueFooter';
import { TaskRow } from '@/components/tasks/TaskRow';
import { TaskSectionHeader } from '@/components/tasks/TaskSectionHeader';
import { TaskSelectionBar } from '@/components/tasks/TaskSelectionBar';
import { Button, EmptyState, PagedListView } from '@/components/ui';
import { useSelection } from '@/hooks/useSelection';
import { type TaskListEntry, useTaskSections } from '@/hooks/useTaskSections';

export function TasksScreen(): ReactNode {
  const navigation = useNavigation();
  const list = useTaskSections();
  const visibleTasks = list.items.flatMap((entry) => (entry.type === 'task' ? entry.task : []));
  const selection = useSelection(visibleTasks);

  function renderEntry(entry: TaskListEntry): ReactElement {
    switch (entry.type) {
      case 'header':
        return <TaskSectionHeader {...entry} />;
      case 'overdueFooter':
        return <OverdueFooter {...entry} />;
      case 'loadMore':
        return <Button label="Show more" variant="text" size="small" onPress={entry.onPress} />;
      case 'task': {
        const { id } = entry.task;
        return (
          <TaskRow
            task={entry.task}
            isOverdue={entry.section === 'overdue'}
            {...selection.getRowProps(id, () => navigation.navigate('TaskDetail', { id }))}
          />
        );
      }
    }
  }

  return (
    <>
      <PagedListView
        list={list}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.type}
        renderItem={({ item }) => renderEntry(item)}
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
