import { LIMITS } from '@/constants/limits';
import { splitTitleFromText } from '@/services/items/itemFactory';
import { normalizeRepeatFields } from '@/services/repeats/taskSchedule';
import { cleanTagName, normalizeTags } from '@/services/tags/tagNames';
import type { ImportRecord } from '@/types/transfer';
import { isAllDay } from '@/utils/dueAt';
import { UserFacingError } from '@/utils/errors';
import { abbreviateText, collapseWhitespace, joinParagraphs } from '@/utils/text';
import { fitTitle } from '@/utils/titles';

import { assertWithinLimit } from '../importLimits';
import type { ExtraField, ReadContext, RecordDraft } from './readContext';
import { convertToInstant, formatNoteDate } from './timestamps';

type RecordSchedule = Pick<ImportRecord, 'dueAt' | 'repeatRule' | 'repeatFromDone'>;

const NO_SCHEDULE: RecordSchedule = { dueAt: null, repeatRule: null, repeatFromDone: false };
const CHECKLIST_TITLE_LENGTH = 60;

/** JSON escapes can produce NUL and lone surrogates, which SQLite cannot store. */
function sanitizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/[\uD800-\uDFFF]/gu, '\uFFFD')
    .trim();
}

export function formatExtraFields(fields: readonly ExtraField[] = []): string {
  return fields.flatMap(([label, value]) => (value ? `${label}: ${value}` : [])).join('\n');
}

function normalizeSchedule(
  draft: RecordDraft,
  context: ReadContext,
): RecordSchedule & { extraFields?: ExtraField[] } {
  const { dueAt = null, repeatRule } = draft;
  if (draft.type !== 'task') {
    const dateField: ExtraField = ['Date', formatNoteDate(dueAt)];
    return { ...NO_SCHEDULE, extraFields: [dateField, ['Repeat', repeatRule]] };
  }
  if (repeatRule) {
    try {
      return normalizeRepeatFields(draft, new Date(context.time.createdAt));
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      context.addNotice('unsupportedRepeat', draft.title);
    }
  }
  return {
    ...NO_SCHEDULE,
    dueAt: dueAt && isAllDay(dueAt) ? dueAt : convertToInstant(dueAt),
    extraFields: [['Repeat', repeatRule]],
  };
}

/** A draft without a title takes one from its content. */
function deriveTitle(
  draft: RecordDraft,
  steps: ImportRecord['steps'],
): { title: string; details: string } {
  const title = sanitizeText(draft.title);
  const details = sanitizeText(draft.notes ?? '');
  if (draft.type === 'capture') return { title, details };
  if (title) return fitTitle(collapseWhitespace(title), details);
  if (details) return splitTitleFromText(details);
  const stepList = steps.map((step) => step.text).join(', ');
  if (stepList) return { title: abbreviateText(stepList, CHECKLIST_TITLE_LENGTH), details };
  if (draft.audioEntryName) return { title: 'Voice note', details };
  return { title: draft.dueAt ? 'Untitled' : '', details };
}

/** Fits `draft` to OhAlso's fields and moves the rest to the notes. Null when it has no content. */
export function normalizeDraft(draft: RecordDraft, context: ReadContext): ImportRecord | null {
  const steps = (draft.steps ?? [])
    .map(({ text, done }) => ({ text: collapseWhitespace(sanitizeText(text)), done }))
    .filter((step) => step.text);
  const { title, details } = deriveTitle(draft, steps);
  if (!title && !draft.exportedItem) return null;

  const distinctTags = [...new Set(draft.tags)];
  assertWithinLimit('tagCount', distinctTags.length);
  const tagNames = distinctTags.map((name) => cleanTagName(sanitizeText(name)));
  const longTagNames = tagNames.filter((name) => name.length > LIMITS.maxTagLength);
  const schedule = normalizeSchedule(draft, context);
  const extraLines = formatExtraFields([
    ...(draft.extraFields ?? []),
    ...(schedule.extraFields ?? []),
    ['Tags', longTagNames.join(', ')],
  ]);
  const notes = joinParagraphs([details, sanitizeText(extraLines)]);
  const stepsLength = steps.reduce((length, step) => length + step.text.length, 0);
  assertWithinLimit('recordLength', Math.max(title.length, notes.length, stepsLength));

  return {
    type: draft.type,
    title,
    notes,
    tags: normalizeTags(tagNames.filter((name) => name.length <= LIMITS.maxTagLength)),
    steps,
    dueAt: schedule.dueAt,
    repeatRule: schedule.repeatRule,
    repeatFromDone: schedule.repeatFromDone,
    reminderOffsetMin: draft.reminderOffsetMin ?? null,
    isDone: draft.isDone ?? false,
    doneAt: draft.isDone ? (draft.doneAt ?? null) : null,
    createdAt: draft.createdAt ?? null,
    updatedAt: draft.updatedAt ?? null,
    isPinned: draft.isPinned ?? false,
    audioEntryName: draft.audioEntryName ?? null,
    exportedItem: draft.exportedItem,
  };
}
