import { changeDueAt } from '@/services/repeats/taskSchedule';
import { normalizeTags } from '@/services/tags/tagNames';
import type { ProposedSchedule } from '@/types/sorting';
import { joinParagraphs } from '@/utils/text';

import { buildSchedule, getSourceText, type UnkeyedItem } from './proposedItems';
import { excludeLines, mergeText } from './textMerge';

export function hasSameSchedule(first: UnkeyedItem, second: UnkeyedItem): boolean {
  return first.dueAt === second.dueAt && first.repeatRule === second.repeatRule;
}

/** The date of `current`, with the reminder and repeat that the user chose in `edited`. */
function applyTextSchedule(
  base: UnkeyedItem,
  edited: UnkeyedItem,
  current: UnkeyedItem,
): ProposedSchedule {
  const moved = { ...edited, ...changeDueAt(edited, current.dueAt) };
  if (current.repeatRule === base.repeatRule) return moved;
  return { ...current, reminderOffsetMin: moved.reminderOffsetMin };
}

/**
 * A three-way merge of a draft's item `edited` and the capture's segment `current`, which both
 * descend from the segment `base`. Conflicting text of `current` is appended to the body.
 */
export function mergeVersions(
  base: UnkeyedItem,
  edited: UnkeyedItem,
  current: UnkeyedItem,
): UnkeyedItem {
  const hasNewSchedule = !hasSameSchedule(base, current);
  // Only a date typed later replaces a chosen one. A first transcript's was spoken earlier.
  const hasLaterDate = hasNewSchedule && current.dueAt !== null && base.sourceText !== null;
  const hasChosenDate =
    edited.sourceText === null && ![null, base.dueAt, current.dueAt].includes(edited.dueAt);
  const keepsChosenDate = hasChosenDate && !hasLaterDate;
  const schedule =
    hasNewSchedule && !keepsChosenDate ? applyTextSchedule(base, edited, current) : edited;
  // A memory has no date, so the type of `current` must not discard one from another source.
  const hasOtherDate = ![null, current.dueAt].includes(schedule.dueAt);
  const discardsLaterDate = hasLaterDate && edited.type === 'memory';
  // Stored, because a later `base` can have the chosen type, which then looks unedited.
  const hasChosenType =
    (edited.hasChosenType && !discardsLaterDate) ||
    (edited.isRelabeled && edited.type !== base.type);
  const keepsType = hasChosenType || hasOtherDate || edited.type !== base.type;

  const title = mergeText(base.title, edited.title, current.title);
  const body = mergeText(base.body, edited.body, current.body);
  const conflictingText =
    keepsChosenDate && hasNewSchedule && current.dueAt
      ? getSourceText(current)
      : joinParagraphs([title === null ? current.title : '', body === null ? current.body : '']);
  const sourceText = mergeSourceText(base, edited, current) ?? getSourceText(current);
  const keptTags = edited.tags.filter(
    (tag) => current.tags.includes(tag) || !base.tags.includes(tag),
  );
  const addedTags = current.tags.filter((tag) => !base.tags.includes(tag));
  return {
    type: keepsType ? edited.type : current.type,
    title: title ?? edited.title,
    body: joinParagraphs([
      body ?? edited.body,
      excludeLines(conflictingText, [base.body, edited.body]),
    ]),
    tags: normalizeTags([...keptTags, ...addedTags]),
    sourceText: edited.sourceText === null || conflictingText ? null : sourceText,
    formerSourceText: sourceText,
    isRelabeled: edited.isRelabeled,
    hasChosenType,
    ...buildSchedule(schedule),
  };
}

/** The source of `edited` after the change from `base` to `current`. Null when it lies outside. */
export function mergeSourceText(
  base: UnkeyedItem,
  edited: UnkeyedItem,
  current: UnkeyedItem,
): string | null {
  const baseText = getSourceText(base);
  const editedText = getSourceText(edited);
  return editedText.includes(baseText)
    ? editedText.replace(baseText, () => getSourceText(current))
    : mergeText(baseText, editedText, getSourceText(current));
}
