import { getTagMarker, getTitleWordMarker } from './markers';

/** Matches the `prefix` option of `search_index`. */
export const MAX_INDEXED_PREFIX_LENGTH = 3;

/** A marker that no item has. */
const UNUSED_TERM = '_none';
const TAG_PREFIX = '# ';
/** A quoted term or prefix, except for a marker, a phrase and a prefix that has its own index. */
const QUOTED_WORD_PATTERN = new RegExp(
  `"(?![^"]{1,${MAX_INDEXED_PREFIX_LENGTH}}"\\*)([^"_ ]+)"`,
  'g',
);

/** Terms contain no quotes, so a quoted term or phrase is never FTS5 syntax. */
export function quoteText(text: string): string {
  return `"${text}"`;
}

/** As `quoteText`, but a tag becomes its marker. */
export function quoteTerm(term: string): string {
  const isTag = term.startsWith(TAG_PREFIX) && !term.includes(' ', TAG_PREFIX.length);
  return quoteText(isTag ? getTagMarker(term.slice(TAG_PREFIX.length)) : term);
}

/** A title's word markers are indexed in the order of its terms, so they form the same phrases. */
export function quoteTitlePhrase(terms: string[]): string {
  return quoteText(terms.map(getTitleWordMarker).join(' '));
}

export function quotePrefix(prefix: string): string {
  return `${quoteText(prefix)}*`;
}

/** Matches the same titles as `expression`, without reading the matches in other columns. */
export function replaceWordsWithTitleMarkers(expression: string): string {
  return expression.replace(QUOTED_WORD_PATTERN, quoteText(getTitleWordMarker('$1')));
}

/** Whether `expression` looks up `term` or its title marker. */
export function containsTerm(expression: string, term: string): boolean {
  return [term, getTitleWordMarker(term)].some((text) => expression.includes(quoteText(text)));
}

/** The FTS5 expression for items that match at least one of `expressions`. */
export function joinWithOr(expressions: string[]): string {
  const operands = [...new Set(expressions)];
  return operands.length > 1 ? `(${operands.join(' OR ')})` : operands.join('');
}

/**
 * An AND that looks up `filter` only in the matches of `expression`. FTS5 advances every operand of
 * an AND at each step, and would flatten a nested AND if the NOT were not between them.
 */
export function filterMatches(expression: string, filter: string): string {
  return `(${expression} NOT ${UNUSED_TERM} AND ${filter})`;
}

/** The FTS5 expression for items that match all of `expressions`. Fastest with the rarest first. */
export function joinWithAnd(expressions: string[]): string {
  return [...new Set(expressions)].reduce((left, right, index) =>
    index === 1 ? `(${left} AND ${right})` : filterMatches(left, right),
  );
}

/** Reduces each phrase of `expression` to its last term, which matches more but is read faster. */
export function shortenPhrases(expression: string): string {
  return expression.replace(/"(?:[^" ]+ )*([^" ]+)"/g, '"$1"');
}
