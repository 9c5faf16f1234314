import { LIMITS } from '@/constants/limits';
import { UserFacingError } from '@/utils/errors';
import { collapseWhitespace } from '@/utils/text';

/** Removes leading `#` signs and surplus whitespace. */
export function cleanTagName(name: string): string {
  return collapseWhitespace(name.replace(/^[\s#]+/, '')).normalize('NFC');
}

/** Tags with equal keys are the same tag. */
export function getTagKey(name: string): string {
  return cleanTagName(name).toLowerCase();
}

/** Cleans each name and drops empty names and case-insensitive duplicates. */
export function normalizeTags(names: readonly string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names.map(cleanTagName)) {
    if (name.length > LIMITS.maxTagLength) {
      throw new UserFacingError(
        `tag.length ${name.length} exceeds maxTagLength ${LIMITS.maxTagLength}`,
        `A tag can have up to ${LIMITS.maxTagLength} characters.`,
      );
    }
    const key = getTagKey(name);
    if (name && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}
