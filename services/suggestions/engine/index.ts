import { classifyThought } from './classification';
import type { DateMention } from './dates/dateParts';
import { listMentions, markDateMentions } from './dates/mentions';
import { selectDueDate } from './dates/mentionSelection';
import { resolveSchedule, type Schedule } from './dates/schedule';
import type { Meridiem } from './dates/timeResolution';
import { extractTags } from './hashtags';
import { isReadableEnglish } from './language/englishDetection';
import { EVENING_WORDS, MORNING_WORDS } from './language/vocabulary';
import { splitIntoThoughts } from './splitting';
import { buildTitle } from './title';
import { getSourceText, splitIntoTokens, type Token } from './tokens';
import type { AnalysisContext, Thought, ThoughtType } from './types';

interface DueDate {
  schedule: Schedule;
  /** The phrases that `schedule` makes redundant in the title. */
  mentions: DateMention[];
}

const NO_DUE_DATE: DueDate = {
  schedule: { due: null, dueInMin: null, repeat: null },
  mentions: [],
};

function readTokens(text: string, context: AnalysisContext): Token[] {
  const tokens = splitIntoTokens(text);
  markDateMentions(tokens, context);
  return tokens;
}

function inferMeridiem(tokens: Token[]): Meridiem | undefined {
  if (tokens.some((token) => MORNING_WORDS.has(token.word))) return 'am';
  return tokens.some((token) => EVENING_WORDS.has(token.word)) ? 'pm' : undefined;
}

function findDueDate(tokens: Token[], context: AnalysisContext): DueDate | null {
  const allMentions = listMentions(tokens);
  const selection = selectDueDate(allMentions);
  const schedule =
    selection && resolveSchedule(selection.parts, context.now, inferMeridiem(tokens));
  if (!schedule) return null;
  // "Book a table for Friday" would lose its meaning without the date.
  const isTopic = selection.mentions.length === 1 && selection.mentions[0]?.role === 'topic';
  const negatedMentions = allMentions.filter((mention) => mention.role === 'negated');
  return { schedule, mentions: isTopic ? [] : [...selection.mentions, ...negatedMentions] };
}

function buildThought(
  text: string,
  tokens: Token[],
  { type, isClearTask }: Pick<Thought, 'type' | 'isClearTask'>,
  dueDate: DueDate | null,
): Thought {
  const { schedule, mentions } = (type === 'task' && dueDate) || NO_DUE_DATE;
  return {
    type,
    ...buildTitle(text, tokens, type, mentions),
    ...schedule,
    tags: extractTags(text, tokens),
    sourceText: getSourceText(text, tokens),
    isClearTask,
  };
}

function guessType(tokens: Token[], hasTaskHint: boolean): Pick<Thought, 'type' | 'isClearTask'> {
  const classification = hasTaskHint ? 'clearTask' : classifyThought(tokens);
  return {
    type: classification === 'memory' ? 'memory' : 'task',
    isClearTask: classification === 'clearTask',
  };
}

/** The thoughts in `text`, in order. Empty when `text` is blank or not English. */
export function analyzeText(text: string, context: AnalysisContext): Thought[] {
  const tokens = readTokens(text, context);
  if (!isReadableEnglish(tokens)) return [];
  const pieces = splitIntoThoughts(tokens).map((piece) => ({
    piece,
    guess: guessType(piece, false),
  }));
  // The Task hint says that the capture holds a task, not that every piece of a ramble is one.
  const hasTask = pieces.some(({ guess }) => guess.type === 'task');
  return pieces.map(({ piece, guess }, index) => {
    const isHinted = context.hasTaskHint && (hasTask ? guess.type === 'task' : index === 0);
    return buildThought(
      text,
      piece,
      isHinted ? guessType(piece, true) : guess,
      findDueDate(piece, context),
    );
  });
}

/** Reads the non-blank `text` as one thought, of `type` when given. A task takes the first date. */
export function analyzeThought(
  text: string,
  context: AnalysisContext,
  type?: ThoughtType,
): Thought {
  const tokens = readTokens(text, context);
  const guess = type
    ? { type, isClearTask: type === 'task' }
    : guessType(tokens, context.hasTaskHint);
  const pieces = isReadableEnglish(tokens) ? splitIntoThoughts(tokens) : [];
  const taskPieces = pieces.filter((piece) => classifyThought(piece) !== 'memory');
  const dueDates = (taskPieces.length > 0 ? taskPieces : pieces).map((piece) =>
    findDueDate(piece, context),
  );
  return buildThought(text, tokens, guess, dueDates.find(Boolean) ?? null);
}

/** The type that the engine gives to `title`, without looking for dates. */
export function classifyTitle(title: string): ThoughtType {
  return guessType(splitIntoTokens(title), false).type;
}
