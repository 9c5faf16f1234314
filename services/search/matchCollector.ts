/** Gathers item ids in rank order from FTS5 expressions, until it has more than its limit. */
export interface MatchCollector {
  itemIds: ReadonlySet<string>;
  isFull(): boolean;
  addStages(stages: string[]): Promise<void>;
  /**
   * Adds the matches of `expression`. Those that also match a narrower stage come first.
   * `loadNarrowerStages` is called only when there are several matches to put in order.
   */
  addRankedMatches(expression: string, loadNarrowerStages: () => Promise<string[]>): Promise<void>;
}

/** `selectItemIds` must return the newest `limit + 1` matches. */
export function createMatchCollector(
  selectItemIds: (expression: string) => Promise<string[]>,
  limit: number,
): MatchCollector {
  const itemIds = new Set<string>();
  const isFull = (): boolean => itemIds.size > limit;

  async function addStagesUntil(stages: string[], isFinished: () => boolean): Promise<void> {
    for (const stage of new Set(stages)) {
      if (isFinished()) return;
      for (const id of await selectItemIds(stage)) itemIds.add(id);
    }
  }

  return {
    itemIds,
    isFull,
    addStages: (stages) => addStagesUntil(stages, isFull),
    async addRankedMatches(expression, loadNarrowerStages) {
      const matchingIds = await selectItemIds(expression);
      const isOrderKnown = (): boolean =>
        matchingIds.length <= limit && matchingIds.filter((id) => !itemIds.has(id)).length <= 1;
      if (!isOrderKnown()) {
        const stages = (await loadNarrowerStages()).filter((stage) => stage !== expression);
        await addStagesUntil(stages, () => isFull() || isOrderKnown());
      }
      for (const id of matchingIds) itemIds.add(id);
    },
  };
}
