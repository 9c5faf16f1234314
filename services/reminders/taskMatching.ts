import type { Task } from '@/types/items';

/** All that links a capture's reminder to the task that is made from it. */
export type TaskIdentity = Pick<Task, 'title' | 'dueAt'>;

/** Of the `tasks` with the `dueAt` of `target`, the one with its title, or else the first. */
export function findMatchingTask<Candidate extends TaskIdentity>(
  tasks: Candidate[],
  target: TaskIdentity,
): Candidate | undefined {
  const candidates = tasks.filter(({ dueAt }) => dueAt === target.dueAt);
  return candidates.find(({ title }) => title === target.title) ?? candidates[0];
}
