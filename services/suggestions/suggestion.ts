import type { ItemInput } from '@/services/items/itemFactory';
import type { DueAt } from '@/types/items';

/** One proposed task or memory. Nothing is stored until the user accepts it. */
export interface Suggestion {
  type: 'task' | 'memory';
  /** Non-empty and at most `maxTitleLength` long. */
  title: string;
  /** The task's notes or the memory's body: whatever does not fit the title. */
  details: string;
  /** In its stored form: a date, an instant, or a local clock time when it repeats. */
  dueAt: DueAt | null;
  /** Non-null only with `dueAt`, which is then the first occurrence. */
  repeatRule: string | null;
  tags: string[];
  /** The exact words behind this item. A text's suggestions together hold all of its words. */
  sourceText: string;
  /** True when the type is certain enough to remind without the user's confirmation. */
  isClearTask: boolean;
}

export function buildItemInput(suggestion: Suggestion): ItemInput {
  const { type, title, details, dueAt, repeatRule, tags } = suggestion;
  if (type === 'memory') return { type, title, body: details, tags };
  const repeatStart = repeatRule ? dueAt : null;
  return { type, title, notes: details, dueAt, repeatRule, repeatStart, tags };
}
