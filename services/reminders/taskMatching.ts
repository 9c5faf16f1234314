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

/** The fields that must be equal, strictest first. */
const PAIRING_FIELDS: (keyof TaskIdentity)[][] = [['title', 'dueAt'], ['dueAt'], ['title']];

/** The closest of `candidates` for each of `tasks` that has one. A candidate is used at most once. */
export function pairTasks<Candidate extends TaskIdentity>(
  tasks: TaskIdentity[],
  candidates: Candidate[],
): Map<TaskIdentity, Candidate> {
  const candidatesByTask = new Map<TaskIdentity, Candidate>();
  const unpaired = new Set(candidates);
  for (const fields of PAIRING_FIELDS) {
    for (const task of tasks.filter((task) => !candidatesByTask.has(task))) {
      const candidate = [...unpaired].find((other) =>
        fields.every((field) => other[field] === task[field]),
      );
      if (!candidate) continue;
      candidatesByTask.set(task, candidate);
      unpaired.delete(candidate);
    }
  }
  return candidatesByTask;
}
