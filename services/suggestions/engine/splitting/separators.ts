import { ASIDE_MARKERS, matchFiller, TOPIC_MARKERS } from '../language/fillers';
import {
  AUXILIARIES,
  COPULAS,
  HESITATIONS,
  SUBJECT_CONTRACTIONS,
  SUBJECT_PRONOUNS,
} from '../language/functionWords';
import { matchTaskLeadIn } from '../language/leadIns';
import { matchPhrase } from '../language/phrases';
import { TASK_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, type Token } from '../tokens';

/**
 * From weakest to strongest sign of a new thought.
 * - `none`: nothing between the words, or an adverb.
 * - `pause`: a hesitation.
 * - `sequence`: "then", "after that".
 * - `dependent`: "so", "but", a colon or a dash, which tie two clauses together.
 * - `marker`: "oh also", "another thing".
 */
const SEPARATOR_KINDS = [
  'none',
  'pause',
  'comma',
  'and',
  'sequence',
  'sentence',
  'dependent',
  'line',
  'marker',
] as const;
export type SeparatorKind = (typeof SEPARATOR_KINDS)[number];

/** The run of connectives, filler and punctuation between two words. It may be empty. */
export interface Separator {
  kind: SeparatorKind;
  /** Token range; `end` is exclusive. */
  start: number;
  end: number;
}

const ABBREVIATIONS = createWordSet('dr mr mrs ms st prof vs etc e.g i.e approx no appt');
const INTERJECTIONS = createWordSet('ok okay yeah right ugh second third next');

/** "She also likes tea" and "it is also red" stay within their clause. */
function isAdverbialAlso(tokens: Token[], index: number): boolean {
  if (getWord(tokens, index) !== 'also') return false;
  const previousWord = getWord(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  return (
    [SUBJECT_PRONOUNS, SUBJECT_CONTRACTIONS, COPULAS, AUXILIARIES].some((words) =>
      words.has(previousWord),
    ) ||
    ['to', 'which', 'who'].includes(previousWord) ||
    (previousWord === 'but' && !TASK_VERBS.has(next.word) && !matchTaskLeadIn(tokens, index + 1)) ||
    (next.wordClass === 'verb' && next.inflection === 's' && !next.isGoods) ||
    ['likes', 'has', 'is', 'was', 'said', 'needs'].includes(next.word)
  );
}

export function isConjunction(kind: SeparatorKind): boolean {
  return kind === 'and' || kind === 'sequence';
}

function isPause(word: string): boolean {
  return HESITATIONS.has(word) || INTERJECTIONS.has(word);
}

function getFillerKind(tokens: Token[], index: number): SeparatorKind {
  const word = getWord(tokens, index);
  if (word === '\n') return 'line';
  if (matchPhrase(TOPIC_MARKERS, tokens, index) || matchPhrase(ASIDE_MARKERS, tokens, index)) {
    return isAdverbialAlso(tokens, index) ? 'none' : 'marker';
  }
  if (word === 'oh' && getWord(tokens, index + 1) === ',' && getWord(tokens, index + 2) === 'and') {
    return 'marker';
  }
  if (word === '.' && ABBREVIATIONS.has(getWord(tokens, index - 1))) return 'none';
  if (['.', '!', '?', ';', '•', '|', 'oh', 'ooh'].includes(word)) return 'sentence';
  // "Okay so" and "um so" open a new thought; a plain "so" states a consequence.
  if (word === 'so' && isPause(getWord(tokens, index - 1))) return 'pause';
  // "Email Dave sorry I mean email Steve" corrects the thought.
  if (word === 'sorry') return 'dependent';
  if (['so', 'but', ':', '(', '-', '–', '—'].includes(word)) return 'dependent';
  if (word === 'then' || word === 'after') return 'sequence';
  if (['and', 'plus', '&', '+'].includes(word)) return 'and';
  // The slash of "w/" separates nothing.
  if (word === ',' || (word === '/' && getWord(tokens, index - 1) !== 'w')) return 'comma';
  return isPause(word) ? 'pause' : 'none';
}

function selectStrongerKind(a: SeparatorKind, b: SeparatorKind): SeparatorKind {
  return SEPARATOR_KINDS.indexOf(b) > SEPARATOR_KINDS.indexOf(a) ? b : a;
}

export function readSeparator(tokens: Token[], start: number): Separator {
  let kind: SeparatorKind = 'none';
  let end = start;
  for (let length = matchFiller(tokens, end); length > 0; length = matchFiller(tokens, end)) {
    kind = selectStrongerKind(kind, getFillerKind(tokens, end));
    end += length;
  }
  // "I also want …" joins two clauses as "and" does.
  const addsClause =
    ['i', 'we', 'ive', 'im'].includes(getWord(tokens, end)) && getWord(tokens, end + 1) === 'also';
  if (addsClause) kind = selectStrongerKind(kind, 'and');
  return { kind, start, end };
}

/** Closing punctuation and a trailing "by the way" stay with the thought before the separator. */
export function findSplitIndex(tokens: Token[], { start, end }: Separator): number {
  const asideLength = matchPhrase(ASIDE_MARKERS, tokens, start);
  let index = start + asideLength < end ? start + asideLength : start;
  while (index < end && /^[,.;:!?…)\]]$/.test(getWord(tokens, index))) index += 1;
  return index;
}
