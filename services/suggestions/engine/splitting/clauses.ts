import { hasDayParts } from '../dates/dateParts';
import { matchFiller } from '../language/fillers';
import { DEGREE_ADVERBS, DETERMINERS, HESITATIONS } from '../language/functionWords';
import { findFiniteVerb } from '../language/grammar';
import { type Opening, readOpening } from '../opening';
import { getWord, type Token } from '../tokens';

/** One side of a possible split. */
export interface Clause {
  kind: 'request' | 'imperative' | 'note' | 'statement' | 'fragment';
  /** The tokens after filler, lead-ins and a leading date. */
  content: Token[];
  /** For a statement, the index in `content` of its verb. */
  verbIndex: number;
  hasDate: boolean;
}

/** Bounds the work per separator, which keeps splitting linear in the length of the text. */
const MAX_CLAUSE_LENGTH = 24;

export function isInstruction({ kind }: Clause): boolean {
  return kind === 'request' || kind === 'imperative';
}

function hasDueMention(tokens: Token[]): boolean {
  return tokens.some(
    ({ mention }) =>
      mention?.role === 'due' &&
      (hasDayParts(mention.parts) || !!mention.parts.time || !!mention.parts.repeat),
  );
}

function buildClause(tokens: Token[], opening: Opening): Clause {
  const content = tokens.slice(opening.contentStart);
  const hasDate = hasDueMention(tokens);
  if (opening.kind !== 'other') return { kind: opening.kind, content, verbIndex: -1, hasDate };
  const verbIndex = findFiniteVerb(content, 0);
  return { kind: verbIndex < 0 ? 'fragment' : 'statement', content, verbIndex, hasDate };
}

/** The clause that fills the token range from `start` to `end`. */
export function readClause(tokens: Token[], start: number, end: number): Clause {
  const clauseTokens = tokens.slice(start, Math.min(end, start + 2 * MAX_CLAUSE_LENGTH));
  return buildClause(clauseTokens, readOpening(clauseTokens, 0));
}

/** The clause from `start` to the next connective or punctuation mark. */
export function readNextClause(tokens: Token[], start: number): Clause {
  const window = tokens.slice(start, start + MAX_CLAUSE_LENGTH);
  const opening = readOpening(window, 0);
  let end = opening.contentStart + 1;
  for (; end < window.length; end += 1) {
    const word = getWord(window, end);
    const isNearStart = end - opening.contentStart < 2 || DETERMINERS.has(getWord(window, end - 1));
    const isInsideClause =
      word === 'also' || HESITATIONS.has(word) ? isNearStart : DEGREE_ADVERBS.has(word);
    if (!isInsideClause && matchFiller(window, end) > 0) break;
  }
  return buildClause(window.slice(0, end), opening);
}
