// The pipeline: tokens, date phrases, split into thoughts, then type, due date and title of each.
import { splitTitleFromText } from '@/services/items/itemFactory';

import { classifyThought } from './classification';
import type { Classification } from './classification/cues';
import { type DueDate, findDueDate, findDueDates } from './dates/dueDate';
import { markDateMentions } from './dates/mentions';
import { extractTags } from './hashtags';
import { isReadableEnglish } from './language/englishDetection';
import { splitIntoThoughts } from './splitting';
import { buildTitle } from './title';
import { getSourceText, splitIntoTokens, type Token } from './tokens';
import type { AnalysisContext, Thought, ThoughtType } from './types';

const NO_DUE_DATE: DueDate = {
  schedule: { due: null, dueInMin: null, repeat: null },
  redundantMentions: [],
};

const CLASSIFICATIONS_BY_TYPE = { task: 'clearTask', memory: 'memory' } as const;

function getThoughtType(classification: Classification): ThoughtType {
  return classification === 'memory' ? 'memory' : 'task';
}

function buildThought(
  text: string,
  tokens: Token[],
  classification: Classification,
  dueDate: DueDate | null,
): Thought {
  const type = getThoughtType(classification);
  const { schedule, redundantMentions } = type === 'task' && dueDate ? dueDate : NO_DUE_DATE;
  return {
    type,
    ...buildTitle(text, tokens, type, redundantMentions),
    ...schedule,
    tags: extractTags(text, tokens),
    sourceText: getSourceText(text, tokens),
    isClearTask: classification === 'clearTask',
  };
}

/** The Task hint says that a capture holds a task, not that every segment of a ramble is one. */
function classifySegments(segments: Token[][], hasTaskHint: boolean): Classification[] {
  const classifications = segments.map(classifyThought);
  if (!hasTaskHint) return classifications;
  const hasTask = classifications.some((classification) => classification !== 'memory');
  if (!hasTask) return ['clearTask', ...classifications.slice(1)];
  return classifications.map((classification) =>
    classification === 'memory' ? 'memory' : 'clearTask',
  );
}

/** `analyzeText`, suspended after each stage so that the caller can yield to the event loop. */
export function* analyzeTextInStages(
  text: string,
  context: AnalysisContext,
): Generator<void, Thought[]> {
  const tokens = splitIntoTokens(text);
  yield;
  markDateMentions(tokens, context);
  if (!isReadableEnglish(tokens)) return [];
  yield;
  const segments = splitIntoThoughts(tokens);
  yield;
  const classifications = classifySegments(segments, context.hasTaskHint);
  const dueDates = findDueDates(segments, context.now);
  return segments.map((segment, index) =>
    buildThought(text, segment, classifications[index] ?? 'memory', dueDates[index] ?? null),
  );
}

/** The thoughts in `text`, in order. Empty when `text` is blank or not English. */
export function analyzeText(text: string, context: AnalysisContext): Thought[] {
  const stages = analyzeTextInStages(text, context);
  let stage = stages.next();
  while (!stage.done) stage = stages.next();
  return stage.value;
}

/** The first date of a task among `segments`; when there is no task, the first date. */
function findFirstDueDate(segments: Token[][], now: string): DueDate | null {
  const taskSegments = segments.filter((segment) => classifyThought(segment) !== 'memory');
  const candidates = taskSegments.length > 0 ? taskSegments : segments;
  return candidates.map((segment) => findDueDate(segment, now)).find(Boolean) ?? null;
}

/** Reads the non-blank `text` as exactly one thought, of `type` when given. */
export function analyzeThought(
  text: string,
  context: AnalysisContext,
  type?: ThoughtType,
): Thought {
  const tokens = splitIntoTokens(text);
  markDateMentions(tokens, context);
  const fixedType = type ?? (context.hasTaskHint ? 'task' : undefined);
  const classification = fixedType ? CLASSIFICATIONS_BY_TYPE[fixedType] : classifyThought(tokens);
  if (!isReadableEnglish(tokens)) {
    // English filler such as "um" and "also" is meaningful in other languages.
    return { ...buildThought(text, tokens, classification, null), ...splitTitleFromText(text) };
  }
  const dueDate = findFirstDueDate(splitIntoThoughts(tokens), context.now);
  return buildThought(text, tokens, classification, dueDate);
}

/** The type that the engine gives to `title`, without looking for dates. */
export function classifyTitle(title: string): ThoughtType {
  return getThoughtType(classifyThought(splitIntoTokens(title)));
}
