export function formatTagList(tags: readonly string[]): string {
  return tags.map((tag) => `#${tag}`).join('  ');
}
