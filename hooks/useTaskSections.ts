import { useState } from 'react';

import { PAGE_SIZE } from '@/constants/limits';
import { matchItemTypes } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import type { TaskCursor, TaskSection } from '@/services/tasks/task.repository';
import { isInSection } from '@/services/tasks/taskSections';
import type { Task } from '@/types/items';

import { useDatabaseQuery } from './useDatabaseQuery';
import { type PagedList, usePagedList } from './usePagedList';
import { useRereadEachMinute } from './useRereadEachMinute';

const QUERY_KEY_PREFIX = 'taskSections';

/** Overdue shows this many rows until it is unfolded. */
export const FOLDED_OVERDUE_COUNT = 3;

export type TaskListEntry = { id: string; section: TaskSection } & (
  | { type: 'header'; count: number; isExpanded: boolean; onToggle(): void }
  | { type: 'task'; task: Task }
  | { type: 'loadMore'; onPress(): void }
  | { type: 'overdueFooter'; count: number; isFolded: boolean; onToggleFold(): void }
);

function useSectionTasks(section: TaskSection): PagedList<Task> {
  const { platform, tasks } = useServices();
  return usePagedList<Task, TaskCursor>(
    [QUERY_KEY_PREFIX, section],
    (cursor) => tasks.listSection(section, cursor),
    ({ previous, current }, data) => {
      const now = platform.clock.getNow();
      if (isInSection(previous, section, now) || isInSection(current, section, now)) return true;
      // The clock can have moved a task out of the section since it was read.
      return !data || data.pages.some(({ items }) => items.some(({ id }) => id === previous?.id));
    },
  );
}

function useSectionEntries(
  section: TaskSection,
  totalCount: number | undefined,
): PagedList<TaskListEntry> {
  const list = useSectionTasks(section);
  const [isExpanded, setIsExpanded] = useState(section !== 'done');
  const [isFolded, setIsFolded] = useState(section === 'overdue');
  const { items, hasMore, loadMore } = list;
  if (items.length === 0) return { ...list, items: [] };

  const count = totalCount ?? items.length;
  const onToggle = (): void => setIsExpanded(!isExpanded);
  const entries: TaskListEntry[] = [
    { type: 'header', id: `${section}:header`, section, count, isExpanded, onToggle },
  ];
  if (!isExpanded) return { ...list, items: entries };

  for (const task of isFolded ? items.slice(0, FOLDED_OVERDUE_COUNT) : items) {
    entries.push({ type: 'task', id: `${section}:${task.id}`, section, task });
  }
  if (hasMore && !isFolded) {
    entries.push({ type: 'loadMore', id: `${section}:loadMore`, section, onPress: loadMore });
  }
  if (section === 'overdue' && count > 1) {
    const onToggleFold = (): void => setIsFolded(!isFolded);
    entries.push({ type: 'overdueFooter', id: 'footer', section, count, isFolded, onToggleFold });
  }
  return { ...list, items: entries };
}

/** Sections are reread one by one, so a task that moves is briefly in two of them. */
function removeOutdatedCopies(entries: TaskListEntry[]): TaskListEntry[] {
  const latestTasks = new Map<string, Task>();
  for (const entry of entries) {
    if (entry.type !== 'task') continue;
    const { task } = entry;
    const latestUpdatedAt = latestTasks.get(task.id)?.updatedAt ?? '';
    if (task.updatedAt > latestUpdatedAt) latestTasks.set(task.id, task);
  }
  return entries.filter(
    (entry) => entry.type !== 'task' || latestTasks.get(entry.task.id) === entry.task,
  );
}

function concatSections(sections: PagedList<TaskListEntry>[]): PagedList<TaskListEntry> {
  const pendingIndex = sections.findIndex(({ status }) => status === 'pending');
  const isLoaded = pendingIndex === -1;
  const entries = (isLoaded ? sections : sections.slice(0, pendingIndex)).flatMap(
    ({ items }) => items,
  );
  // A page of entries fills the screen, so the list does not wait for the sections below it.
  const isReady = isLoaded || entries.length >= PAGE_SIZE;
  const loadStatus = isReady ? 'success' : 'pending';
  const lastEntry = isLoaded ? entries.at(-1) : undefined;

  return {
    items: isReady ? removeOutdatedCopies(entries) : [],
    status: sections.some(({ status }) => status === 'error') ? 'error' : loadStatus,
    hasMore: lastEntry?.type === 'loadMore',
    loadMore() {
      if (lastEntry?.type === 'loadMore') lastEntry.onPress();
    },
    retryLoad: () => sections.forEach((section) => section.retryLoad()),
  };
}

/**
 * The sections as one flat list. Each section pages by its own `loadMore` entry, so a long section
 * never puts the later ones out of reach. Only the last one also pages on scroll.
 */
export function useTaskSections(): PagedList<TaskListEntry> {
  const { tasks } = useServices();
  const { data: counts } = useDatabaseQuery([QUERY_KEY_PREFIX, 'counts'], tasks.countSections, {
    isAffectedBy: matchItemTypes('task'),
  });
  const overdue = useSectionEntries('overdue', counts?.overdue);
  const today = useSectionEntries('today', counts?.today);
  const upcoming = useSectionEntries('upcoming', counts?.upcoming);
  const noDate = useSectionEntries('noDate', counts?.noDate);
  const done = useSectionEntries('done', counts?.done);
  useRereadEachMinute(QUERY_KEY_PREFIX);
  return concatSections([overdue, today, upcoming, noDate, done]);
}
