import {
  type ExpandedClause,
  listVariantTerms,
  MAX_LIKELY_COST,
  VARIANT_COSTS,
} from './clauseVariants';
import {
  filterMatches,
  joinWithAnd,
  joinWithOr,
  quotePrefix,
  quoteTerm,
  quoteText,
  quoteTitlePhrase,
  replaceWordsWithTitleMarkers,
  shortenPhrases,
} from './ftsSyntax';
import { getTitleScopeTerm } from './markers';
import {
  endsWithKnownTerm,
  getClauseWord,
  hasAllCompletions,
  listTerms,
  type QueryClause,
  sortByFrequency,
} from './queryClauses';
import { isFunctionWord, removeStopWords } from './stopWords';
import { containsCjk } from './tokenizer';

const TITLE_FILTER = 'title : ';
const OWN_TEXT_FILTER = '{title body} : ';

export function restrictToTitle(expression: string): string {
  return `${TITLE_FILTER}(${replaceWordsWithTitleMarkers(expression)})`;
}

export function buildTitleFirstStages(expression: string): [title: string, anywhere: string] {
  return [restrictToTitle(expression), expression];
}

function restrictToOwnText(expression: string): string {
  return `${OWN_TEXT_FILTER}(${expression})`;
}

export function isRestrictedToTitle(expression: string): boolean {
  return expression.startsWith(TITLE_FILTER);
}

export function isRestrictedToOwnText(expression: string): boolean {
  return isRestrictedToTitle(expression) || expression.startsWith(OWN_TEXT_FILTER);
}

function matchEveryClause<Clause extends QueryClause>(
  clauses: Clause[],
  getExpression: (clause: Clause) => string,
): string {
  const sortedClauses = sortByFrequency(clauses);
  const expressions = sortedClauses.map(getExpression);
  if (clauses.length === 1 || clauses.every(getClauseWord)) return joinWithAnd(expressions);
  // A phrase can start with a very frequent term, such as "#", so its last term is checked first.
  const wordExpressions = sortedClauses.map((clause) =>
    getClauseWord(clause) ? getExpression(clause) : shortenPhrases(getExpression(clause)),
  );
  return joinWithAnd([...wordExpressions, ...expressions]);
}

function matchAnyTerm(terms: string[]): string {
  return joinWithOr(terms.map(quoteTerm));
}

function matchPrefixOrTerms(clause: QueryClause, terms: string[]): string {
  // A word that no item has would still be looked up in every segment.
  if (clause.completions.length === 0 && terms.length > 0) return matchAnyTerm(terms);
  return joinWithOr([clause.prefixExpression, ...terms.map(quoteTerm)]);
}

function matchUpToCost(clause: ExpandedClause, maxCost: number): string {
  const terms = clause.variants.flatMap(({ term, kind }) =>
    VARIANT_COSTS[kind] <= maxCost ? term : [],
  );
  return matchPrefixOrTerms(clause, terms);
}

function matchApproximately(clause: ExpandedClause): string {
  const alternatives = [matchPrefixOrTerms(clause, listVariantTerms(clause))];
  if (containsCjk(clause.exactExpression)) {
    // A CJK run can hold several words, which may be in another order in the item.
    alternatives.push(joinWithAnd(clause.terms.map(quoteTerm)));
  }
  return joinWithOr(alternatives);
}

/** The FTS5 expression for items in which every clause is a whole word. */
export function buildExactExpression(clauses: QueryClause[]): string {
  return matchEveryClause(clauses, (clause) => clause.exactExpression);
}

/** The FTS5 expression for items in which every clause starts a word. */
function buildPrefixExpression(clauses: QueryClause[]): string {
  return matchEveryClause(clauses, (clause) => clause.prefixExpression);
}

/** Apostrophes are not indexed, so this matches a possessive as well as a plural. */
export function matchWithOptionalS(clause: QueryClause): string {
  const { terms, completions, exactExpression } = clause;
  const canHaveS = completions.includes(`${terms.at(-1)}s`) || !hasAllCompletions(clause);
  if (!canHaveS || isFunctionWord(terms.join(' '))) return exactExpression;
  return joinWithOr([exactExpression, quoteTerm(`${terms.join(' ')}s`)]);
}

function canMatchLiterally(clause: QueryClause): boolean {
  return clause.completions.length > 0;
}

/** Empty when a clause is not a whole word of any item. */
function listExactExpressions(clauses: QueryClause[]): string[] {
  return clauses.every(endsWithKnownTerm) ? [buildExactExpression(clauses)] : [];
}

/** Whole words before starts of words, of which "Sam's" is before "Samsung"; titles first. */
export function buildLiteralStages(clauses: QueryClause[]): string[] {
  if (!clauses.every(canMatchLiterally)) return [];
  const exactExpressions = listExactExpressions(clauses);
  return [
    ...exactExpressions.map(restrictToTitle),
    ...exactExpressions.map(restrictToOwnText),
    restrictToTitle(matchEveryClause(clauses, matchWithOptionalS)),
    ...buildTitleFirstStages(buildPrefixExpression(clauses)),
  ];
}

function matchWordForms(clause: ExpandedClause): string {
  const forms = clause.variants.filter(({ kind }) => kind === 'inflection' || kind === 'spacing');
  return joinWithOr([matchWithOptionalS(clause), ...forms.map(({ term }) => quoteTerm(term))]);
}

function matchPrefixOrInflection(clause: ExpandedClause): string {
  return matchUpToCost(clause, VARIANT_COSTS.inflection);
}

/**
 * As `buildLiteralStages`, but other endings rank with starts of words. Titles with other endings or
 * spacing precede the bodies, in which several words can be far apart.
 */
export function buildMultiWordStages(clauses: ExpandedClause[]): string[] {
  if (!clauses.every(canMatchLiterally)) return [];
  const exactExpressions = listExactExpressions(clauses);
  return [
    ...exactExpressions.map(restrictToTitle),
    restrictToTitle(matchEveryClause(clauses, matchWordForms)),
    ...exactExpressions.map(restrictToOwnText),
    ...buildTitleFirstStages(matchEveryClause(clauses, matchPrefixOrInflection)),
  ];
}

/** Narrows `expression` to the values of the numbers in `clauses`: $20, but not $20.50. */
function requireEqualNumbers(expression: string, clauses: QueryClause[]): string {
  const markers = clauses.flatMap(({ number }) =>
    number ? matchAnyTerm(number.equalMarkers) : [],
  );
  return joinWithAnd([expression, ...markers]);
}

/** Titles that have the clauses as whole words, adjacent and in the order of the query. */
export function buildPhraseStage(clauses: QueryClause[]): string {
  return restrictToTitle(requireEqualNumbers(quoteTitlePhrase(listTerms(clauses)), clauses));
}

/** Items whose own text has the clauses adjacent and in order, the last one as a prefix. */
export function buildOwnTextPhraseStage(clauses: QueryClause[]): string {
  const phrase = quotePrefix(listTerms(clauses).join(' '));
  return restrictToOwnText(filterMatches(buildPrefixExpression(removeStopWords(clauses)), phrase));
}

/** Titles that consist of `terms`, tags aside. The words exclude hash collisions. */
export function buildWholeTitleStage(terms: string[], clauses: QueryClause[]): string {
  // One flat AND ends at once without the marker. A phrase or a nested AND first seeks its own match.
  const words = requireEqualNumbers(terms.map(quoteText).join(' AND '), clauses);
  return `${restrictToTitle(words)} AND ${getTitleScopeTerm(terms)}`;
}

/** Items with the query's numbers as typed, then in other forms, then with possible forms. */
export function buildNumberStages(clauses: ExpandedClause[]): string[] {
  if (clauses.every(({ number }) => !number)) return [];
  const matchPossibleNumber = ({ number }: QueryClause): string | null =>
    number && matchAnyTerm([...number.equalMarkers, ...number.possibleMarkers]);
  const exact = requireEqualNumbers(buildExactExpression(clauses), clauses);
  const expressions = [
    matchEveryClause(clauses, ({ number, prefixExpression }) =>
      number ? matchAnyTerm(number.equalMarkers) : prefixExpression,
    ),
    matchEveryClause(clauses, (clause) => matchPossibleNumber(clause) ?? clause.prefixExpression),
    matchEveryClause(
      clauses,
      (clause) => matchPossibleNumber(clause) ?? matchApproximately(clause),
    ),
  ];
  return [
    restrictToTitle(exact),
    restrictToOwnText(exact),
    ...expressions.flatMap(buildTitleFirstStages),
  ];
}

/** The FTS5 expression for items that match every clause, literally or by a variant. */
export function buildApproximateExpression(clauses: ExpandedClause[]): string {
  return matchEveryClause(clauses, matchApproximately);
}

/** Endings and likely slips before all other variants; titles first among each. */
export function buildApproximateStages(clauses: ExpandedClause[]): string[] {
  const prefix = buildPrefixExpression(clauses);
  const likely = matchEveryClause(clauses, (clause) => matchUpToCost(clause, MAX_LIKELY_COST));
  return [likely, buildApproximateExpression(clauses)]
    .filter((expression) => expression !== prefix)
    .flatMap(buildTitleFirstStages);
}

/** Leaving a word out is already a guess, so a word that is in use is not also corrected. */
function matchPartialClause(clause: ExpandedClause): string {
  return getClauseWord(clause) && canMatchLiterally(clause)
    ? matchPrefixOrInflection(clause)
    : matchApproximately(clause);
}

/** The FTS5 expression for items that match `clauses`, which are a subset of the query's. */
export function buildPartialExpression(clauses: ExpandedClause[]): string {
  return matchEveryClause(clauses, matchPartialClause);
}
