import type { RecordDraft } from './readContext';

/** Tracks the open tasks of a format that nests subtasks by indentation. */
export interface Outline {
  /** Closes every task at `indent` or deeper. */
  closeTasks(indent: number): void;
  getInnermostTask(): RecordDraft | undefined;
  /** Sets the `key` and `parentKey` of `task`, and opens it. */
  openTask(task: RecordDraft, indent: number): void;
}

export function createOutline(): Outline {
  const stack: { indent: number; task: RecordDraft }[] = [];
  let taskCount = 0;
  return {
    closeTasks(indent) {
      stack.length = stack.findLastIndex((entry) => entry.indent < indent) + 1;
    },
    getInnermostTask: () => stack.at(-1)?.task,
    openTask(task, indent) {
      task.key = String(taskCount++);
      task.parentKey = stack.at(-1)?.task.key;
      stack.push({ indent, task });
    },
  };
}
