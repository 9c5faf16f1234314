export function removeExtension(fileName: string): string {
  return fileName.replace(/\.\w+$/, '');
}

/** Splits a list of tags at commas, semicolons and spaces before `#`. */
export function splitTagList(text: string): string[] {
  return text.split(/[,;]|\s(?=#)/);
}

/** Removes the matches of the global `pattern`, whose first group is the tag name. */
export function extractTags(text: string, pattern: RegExp): { title: string; tags: string[] } {
  const tags = Array.from(text.matchAll(pattern), ([, name = '']) => name);
  return { title: text.replace(pattern, '').trim() || text, tags };
}
