import { casual, GB } from 'chrono-node/en';
import dayjs from 'dayjs';

import { splitTitleFromText } from '@/services/items/itemFactory';
import { serializeDueAt } from '@/utils/dueAt';

import type { AnalysisContext, Thought, ThoughtType } from './types';

const BOUNDARY_PATTERN = /(?=\boh also\b)|(?<=,)\s(?=and\b)/i;
const LEAD_IN_PATTERN = /^(?:oh also|and|remind me to)\s/i;
const STATEMENT_PATTERN = /\b(?:is|are|was|were|idea)\b/i;

export function classifyText(text: string): ThoughtType {
  return STATEMENT_PATTERN.test(text) ? 'memory' : 'task';
}

/** Reads `text` as a single thought. */
export function analyzeThought(
  text: string,
  context: AnalysisContext,
  type: ThoughtType = classifyText(text),
): Thought {
  const parser = context.isDayFirst ? GB : casual;
  const [result] =
    type === 'task' ? parser.parse(text, dayjs(context.now).toDate(), { forwardDate: true }) : [];
  const words = text
    .replace(result?.text ?? '', '')
    .trim()
    .replace(LEAD_IN_PATTERN, '')
    .replace(/\s?,$/, '');
  const { title, details } = splitTitleFromText(words || text);
  return {
    type,
    title: title.charAt(0).toUpperCase() + title.slice(1),
    details,
    due: result
      ? serializeDueAt(result.date(), result.start.isCertain('hour') ? 'local' : 'date')
      : null,
    dueInMin: null,
    repeat: null,
    tags: [],
    sourceText: text.trim(),
    isClearTask: type === 'task',
  };
}

export function analyzeText(text: string, context: AnalysisContext): Thought[] {
  return text
    .split(BOUNDARY_PATTERN)
    .filter((piece) => piece.trim())
    .map((piece) => analyzeThought(piece, context));
}
