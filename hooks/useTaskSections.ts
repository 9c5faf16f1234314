import { useState } from 'react';

import { matchItemTypes } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import type { TaskCursor, TaskSection } from '@/services/tasks/task.repository';
import type { Task } from '@/types/items';

import { useDatabaseQuery } from './useDatabaseQuery';
import { type PagedList, usePagedList } from './usePagedList';
import { useRereadEachMinute } from './useRereadEachMinute';

const QUERY_KEY_PREFIX = 'taskSections';
const isTaskChange = matchItemTypes('task');
const SECTION_ORDER: TaskSection[] = ['overdue', 'today', 'upcoming', 'noDate', 'done'];

/** Overdue shows this many rows until it is unfolded. */
export const FOLDED_OVERDUE_COUNT = 3;

export type TaskListEntry = { id: string; section: TaskSection } & (
  | { type: 'header'; count: number; isExpanded: boolean; onToggle(): void }
  | { type: 'task'; task: Task }
  | { type: 'loadMore'; onPress(): void }
  | { type: 'overdueFooter'; count: number; isFolded: boolean; onToggleFold(): void }
);

function useSectionList(section: TaskSection): PagedList<Task> {
  const { tasks } = useServices();
  return usePagedList<Task, TaskCursor>(
    [QUERY_KEY_PREFIX, section],
    (cursor) => tasks.listSection(section, cursor),
    isTaskChange,
  );
}

/**
 * The sections as one flat list. Each section pages by its own `loadMore` entry, so a long section
 * never puts the later ones out of reach. Only the last one also pages on scroll.
 */
export function useTaskSections(): PagedList<TaskListEntry> {
  const { tasks } = useServices();
  const [isCollapsed, setIsCollapsed] = useState<Partial<Record<TaskSection, boolean>>>({
    done: true,
  });
  const [isOverdueFolded, setIsOverdueFolded] = useState(true);
  const { data: counts } = useDatabaseQuery([QUERY_KEY_PREFIX, 'counts'], tasks.countSections, {
    isAffectedBy: isTaskChange,
  });
  const lists = {
    overdue: useSectionList('overdue'),
    today: useSectionList('today'),
    upcoming: useSectionList('upcoming'),
    noDate: useSectionList('noDate'),
    done: useSectionList('done'),
  };
  useRereadEachMinute(QUERY_KEY_PREFIX);

  function buildEntries(section: TaskSection): TaskListEntry[] {
    const { items, hasMore, loadMore } = lists[section];
    if (items.length === 0) return [];
    const count = counts?.[section] ?? items.length;
    const isExpanded = !isCollapsed[section];
    const onToggle = (): void => setIsCollapsed({ ...isCollapsed, [section]: isExpanded });
    const entries: TaskListEntry[] = [
      { type: 'header', id: `${section}:header`, section, count, isExpanded, onToggle },
    ];
    if (!isExpanded) return entries;

    const isFolded = section === 'overdue' && isOverdueFolded;
    for (const task of isFolded ? items.slice(0, FOLDED_OVERDUE_COUNT) : items) {
      // Sections reload one by one, so a task that moves is briefly in two of them.
      entries.push({ type: 'task', id: `${section}:${task.id}`, section, task });
    }
    if (hasMore && !isFolded) {
      entries.push({ type: 'loadMore', id: `${section}:loadMore`, section, onPress: loadMore });
    }
    if (section === 'overdue' && count > 1) {
      const onToggleFold = (): void => setIsOverdueFolded(!isFolded);
      entries.push({ type: 'overdueFooter', id: 'footer', section, count, isFolded, onToggleFold });
    }
    return entries;
  }

  const entries = SECTION_ORDER.flatMap(buildEntries);
  const lastEntry = entries.at(-1);
  const unloadedList = Object.values(lists).find((list) => list.status !== 'success');

  return {
    items: entries,
    status: unloadedList?.status ?? 'success',
    hasMore: lastEntry?.type === 'loadMore',
    loadMore() {
      if (lastEntry?.type === 'loadMore') lastEntry.onPress();
    },
    retryLoad: () => Object.values(lists).forEach((list) => list.retryLoad()),
  };
}
