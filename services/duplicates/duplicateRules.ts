import { NO_SNOOZE } from '@/services/repeats/taskSchedule';
import { generateInflections, generateTypoVariants } from '@/services/search/termVariants';
import { extractTerms } from '@/services/search/tokenizer';
import type { Suggestion } from '@/services/suggestions/suggestion';
import { normalizeTags } from '@/services/tags/tagNames';
import type { Task } from '@/types/items';
import { isAllDay, parseDueAt } from '@/utils/dueAt';
import { joinParagraphs } from '@/utils/text';

/** The shorter text must hold at least this fraction of the longer text's keywords. */
const MIN_SIMILARITY = 0.6;

/** Shorter words that are one edit apart are usually different words: Maria and Mario. */
const MIN_TYPO_KEYWORD_LENGTH = 6;

// Verbs are keywords here, because "call Sam" and "pay Sam" are different tasks.
const STOP_WORDS = new Set(
  `a about again also an and at for gotta have i in is it me must my need of oh on our please really
   remember remind should some still that the this to up with #`.split(/\s+/),
);

const SYNONYM_GROUPS = [
  ['call', 'ring', 'phone'],
  ['buy', 'get', 'order', 'grab'],
  ['book', 'schedule', 'arrange'],
  ['fix', 'repair', 'mend'],
  ['text', 'message'],
];

export function extractKeywords(text: string): string[] {
  return [...new Set(extractTerms(text))].filter((term) => !STOP_WORDS.has(term));
}

/** The terms that count as `keyword`: itself, its synonyms, inflections and misspellings. */
export function expandKeyword(keyword: string): string[] {
  return [keyword].concat(
    SYNONYM_GROUPS.find((group) => group.includes(keyword)) ?? [],
    generateInflections(keyword),
    keyword.length >= MIN_TYPO_KEYWORD_LENGTH ? generateTypoVariants(keyword) : [],
  );
}

/** From 0 to 1. It is 0 when each text has a keyword that the other lacks. */
function computeSimilarity(keywordVariants: string[][], title: string): number {
  const titleKeywords = extractKeywords(title);
  const sharedCount = Math.min(
    titleKeywords.filter((term) => keywordVariants.some((variants) => variants.includes(term)))
      .length,
    keywordVariants.filter((variants) => titleKeywords.some((term) => variants.includes(term)))
      .length,
  );
  if (sharedCount < Math.min(keywordVariants.length, titleKeywords.length)) return 0;
  return sharedCount / Math.max(keywordVariants.length, titleKeywords.length, 1);
}

/** `keywordVariants` holds the terms that count as each keyword of the capture. */
export function findClosestTask<Candidate extends Pick<Task, 'title'>>(
  keywordVariants: string[][],
  tasks: Candidate[],
): Candidate | null {
  const [closest] = tasks
    .map((task) => ({ task, similarity: computeSimilarity(keywordVariants, task.title) }))
    .sort((a, b) => b.similarity - a.similarity);
  return closest && closest.similarity >= MIN_SIMILARITY ? closest.task : null;
}

/** A one-off date cannot be merged into a repeating task without losing one of the schedules. */
export function canMergeSchedule(task: Task, suggestion: Suggestion | undefined): boolean {
  return !task.repeatRule || !suggestion?.dueAt || suggestion.repeatRule === task.repeatRule;
}

function buildSchedulePatch(
  task: Task,
  { dueAt, repeatRule }: Suggestion,
  now: Date,
): Partial<Task> {
  if (!dueAt) return {};
  const precision = isAllDay(dueAt) ? 'day' : 'minute';
  const isPast = parseDueAt(dueAt).isBefore(now, precision);
  const isAlreadySet =
    task.dueAt !== null &&
    parseDueAt(dueAt).isSame(parseDueAt(task.dueAt), precision) &&
    repeatRule === task.repeatRule;
  if (isPast) return {};
  // The capture reminds while it is unsorted, and merging hands that reminder to the task.
  if (isAlreadySet) return { reminderOffsetMin: task.reminderOffsetMin ?? 0 };
  const repeatStart = repeatRule ? dueAt : null;
  return { dueAt, repeatRule, repeatStart, reminderOffsetMin: 0, ...NO_SNOOZE };
}

/** What merging a capture with the text `captureText` changes in `task`. */
export function buildMergePatch(
  task: Task,
  captureText: string,
  suggestion: Suggestion | undefined,
  now: Date,
): Partial<Task> {
  const knownKeywords = new Set(extractKeywords(`${task.title} ${task.notes}`));
  const content = suggestion ? `${suggestion.title} ${suggestion.details}` : captureText;
  const hasNewKeywords = extractKeywords(content).some((keyword) => !knownKeywords.has(keyword));
  return {
    notes: hasNewKeywords ? joinParagraphs([task.notes, captureText]) : task.notes,
    tags: normalizeTags([...task.tags, ...(suggestion?.tags ?? [])]),
    parkedAt: null,
    ...(suggestion && buildSchedulePatch(task, suggestion, now)),
  };
}
