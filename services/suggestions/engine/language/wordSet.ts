/** Builds a set from whitespace-separated words. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Inverts `{ canonical: 'variant variant' }` into a map from each variant to its canonical form. */
export function createVariantMap(variants: Record<string, string>): ReadonlyMap<string, string> {
  return new Map(
    Object.entries(variants).flatMap(([canonical, words]) =>
      [...createWordSet(words)].map((word) => [word, canonical] as const),
    ),
  );
}
