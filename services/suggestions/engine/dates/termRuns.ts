import { createWordSet } from '../language/wordSet';
import type { Token } from '../tokens';
import { isAnchor, isDateWord } from './dateWords';
import { buildDateTerms, type DateTerm } from './terms';

/** No date phrase is longer. The rest of such a run is a table or a list of numbers. */
const MAX_RUN_LENGTH = 24;

/** Bounds the parsing time. A text with a date in every sentence stays within these. */
const BUDGET_TEXT_LENGTH = 5000;
const TERM_BUDGET = 600;
/** The fixed cost of parsing one run, in terms. */
const RUN_OVERHEAD = 3;

/** Anchors that are frequent ordinary words and never a date on their own. */
const DEPENDENT_ANCHORS = createWordSet(
  'work school thing good new day week lunch dinner bed play',
);

function shouldParseRun(run: DateTerm[]): boolean {
  if (run.length === 1 && run.every((term) => DEPENDENT_ANCHORS.has(term.text))) return false;
  return run.some((term) => isAnchor(term.text));
}

function splitIntoRuns(terms: DateTerm[]): DateTerm[][] {
  const runs: DateTerm[][] = [];
  let run: DateTerm[] = [];
  for (const term of terms) {
    if (isDateWord(term.text)) {
      if (run.length === 0) runs.push(run);
      if (run.length < MAX_RUN_LENGTH) run.push(term);
    } else if (run.length > 0) {
      run = [];
    }
  }
  return runs;
}

/** The runs of date words in `tokens`. Only these go to chrono-node, not the whole text. */
export function findDateTermRuns(tokens: Token[]): DateTerm[][] {
  const textLength = tokens.at(-1)?.end ?? 0;
  let remainingBudget = TERM_BUDGET * Math.ceil(textLength / BUDGET_TEXT_LENGTH);
  const runs: DateTerm[][] = [];
  for (const run of splitIntoRuns(buildDateTerms(tokens)).filter(shouldParseRun)) {
    remainingBudget -= run.length + RUN_OVERHEAD;
    if (remainingBudget < 0) break;
    runs.push(run);
  }
  return runs;
}
