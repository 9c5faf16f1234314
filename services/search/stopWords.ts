import { FUNCTION_WORDS } from '@/services/suggestions/engine/language/functionWords';

/** Frequent in questions such as "where did I put that thing". */
const QUESTION_FILLERS = ['do', 'have', 'put', 'thing', 'stuff', 'need', 'remember', 'supposed'];
/** Function words that can be the subject of a search. */
const AMBIGUOUS_WORDS = ['id', 'will', 'can', 'back', 'todo'];
const CURRENCY_SIGN_PATTERN = /^\p{Sc}$/u;

export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(word) && !AMBIGUOUS_WORDS.includes(word);
}

function isStopWord(word: string, previousTerm = ''): boolean {
  // The sign of "20 €" is optional, because an item can say "20 euros".
  if (CURRENCY_SIGN_PATTERN.test(word)) return /^\d+$/.test(previousTerm);
  return isFunctionWord(word) || QUESTION_FILLERS.includes(word);
}

/** Returns all of `clauses` when they are only stop words. */
export function removeStopWords<Clause extends { terms: string[] }>(clauses: Clause[]): Clause[] {
  const contentClauses = clauses.filter(
    ({ terms }, index) => !isStopWord(terms.join(' '), clauses[index - 1]?.terms.at(-1)),
  );
  return contentClauses.length > 0 ? contentClauses : clauses;
}
