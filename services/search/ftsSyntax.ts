/** A marker that no item has. */
const UNUSED_TERM = '_none';

/** Terms contain no quotes, so a quoted term is never FTS5 syntax. */
export function quoteTerm(term: string): string {
  return `"${term}"`;
}

export function quotePrefix(prefix: string): string {
  return `${quoteTerm(prefix)}*`;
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
