import { type Variant, VARIANT_COSTS } from './clauseVariants';
import { quoteTerm } from './ftsSyntax';
import { buildTitleFirstStages, restrictToTitle } from './matchExpressions';
import { isTitleMatch, mergeMatches, type RankedMatch, runStages } from './matchLists';
import { countMatches, type SearchScope, selectKeywordMatches } from './search.repository';

/** Items that are compared per term. Constant, so neither library nor page size changes the work. */
const MAX_CANDIDATE_COUNT = 40;
/** The newest title matches stay ahead of the items that have the word as their keyword. */
const RECENT_MATCH_COUNT = 3;
const MAX_PROMOTED_COUNT = 10;
/** An item's keyword is scored as a word that is in no more items than this. */
const MAX_KEYWORD_ITEM_COUNT = 3;

interface CountedVariant extends Variant {
  /** Counted up to `MAX_CANDIDATE_COUNT`. */
  itemCount: number;
}

interface DistinctiveMatches {
  /** Best first. */
  matches: RankedMatch[];
  /** The variants that have further matches. */
  commonVariants: Variant[];
}

/** Among the matches of `titleStage`, moves up the shortest items with one of `keywords`. */
export async function promoteKeywordMatches(
  scope: SearchScope,
  matches: RankedMatch[],
  titleStage: string,
  keywords: string[],
): Promise<RankedMatch[]> {
  const index = matches.findIndex((match) => match.stage === titleStage) + RECENT_MATCH_COUNT;
  if (matches[index]?.stage !== titleStage) return matches;
  const keywordMatches = await selectKeywordMatches(
    scope,
    keywords,
    MAX_CANDIDATE_COUNT,
    MAX_PROMOTED_COUNT,
  );
  return mergeMatches(
    matches.slice(0, index),
    keywordMatches.map((match) => ({ ...match, stage: titleStage })),
    matches.slice(index),
  );
}

/** An item is likely to be meant when it is short, and its word is rare and a likely variant. */
function computeCost(match: RankedMatch, { term, kind, itemCount }: CountedVariant): number {
  const commonness =
    match.keyword === term ? Math.min(itemCount, MAX_KEYWORD_ITEM_COUNT) : itemCount;
  return VARIANT_COSTS[kind] * commonness * match.textLength;
}

function sortByCost(candidates: RankedMatch[], variants: CountedVariant[]): RankedMatch[] {
  const entries = variants.flatMap((variant) => {
    const stages = buildTitleFirstStages(quoteTerm(variant.term));
    const matches = candidates.filter((match) => stages.includes(match.stage));
    // Keeps the title matches of each word ahead of its other matches.
    const bodyPenalty = Math.max(
      0,
      ...matches.filter(isTitleMatch).map((match) => computeCost(match, variant)),
    );
    return matches.map((match) => ({
      match,
      cost: computeCost(match, variant) + (isTitleMatch(match) ? 0 : bodyPenalty),
    }));
  });
  return mergeMatches(entries.sort((a, b) => a.cost - b.cost).map((entry) => entry.match));
}

/** The items that one of `variants` singles out, by being rare or by being their keyword. */
export async function findDistinctiveMatches(
  scope: SearchScope,
  variants: Variant[],
): Promise<DistinctiveMatches> {
  // A rare word's few matches are filtered faster here than by FTS5.
  const unfilteredScope = { ...scope, type: null };
  const itemCounts = await countMatches(
    unfilteredScope,
    variants.map(({ term }) => quoteTerm(term)),
    MAX_CANDIDATE_COUNT,
  );
  const countedVariants = variants
    .map((variant, index) => ({
      ...variant,
      itemCount: itemCounts[index] ?? 0,
    }))
    .filter(({ itemCount }) => itemCount > 0);
  const rareVariants = countedVariants.filter(({ itemCount }) => itemCount < MAX_CANDIDATE_COUNT);
  const commonVariants = countedVariants.filter((variant) => !rareVariants.includes(variant));

  const rareMatches = await runStages(
    unfilteredScope,
    rareVariants.flatMap(({ term }) => buildTitleFirstStages(quoteTerm(term))),
    MAX_CANDIDATE_COUNT,
  );
  const keywordMatches = await selectKeywordMatches(
    scope,
    commonVariants.map(({ term }) => term),
    MAX_CANDIDATE_COUNT,
    MAX_CANDIDATE_COUNT,
  );
  const candidates = [
    ...rareMatches.filter((match) => !scope.type || match.type === scope.type),
    ...keywordMatches.map((match) => ({
      ...match,
      stage: restrictToTitle(quoteTerm(match.keyword)),
    })),
  ];
  return { matches: sortByCost(candidates, countedVariants), commonVariants };
}
