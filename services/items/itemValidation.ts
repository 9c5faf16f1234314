import { LIMITS } from '@/constants/limits';
import { UserFacingError } from '@/utils/errors';
import { collapseWhitespace } from '@/utils/text';

/** Returns `text` without NUL characters, at which SQLite's text binding would truncate it. */
export function validateText(text: string): string {
  if (text.length > LIMITS.maxInputLength) {
    throw new UserFacingError(
      `text.length ${text.length} exceeds maxInputLength ${LIMITS.maxInputLength}`,
      `That's too long to save at once. The limit is ${LIMITS.maxInputLength.toLocaleString('en')} characters.`,
    );
  }
  return text.replaceAll('\0', '');
}

/** Returns the text or transcript of a capture as it is stored. */
export function validateCaptureText(text: string): string {
  return validateText(text).trim();
}

/** Returns the title on one line. */
export function validateTitle(title: string): string {
  const normalizedTitle = collapseWhitespace(validateText(title));
  if (!normalizedTitle) throw new UserFacingError('title is empty', 'A title is needed.');
  if (normalizedTitle.length > LIMITS.maxTitleLength) {
    throw new UserFacingError(
      `title.length ${normalizedTitle.length} exceeds maxTitleLength ${LIMITS.maxTitleLength}`,
      `A title can have up to ${LIMITS.maxTitleLength} characters.`,
    );
  }
  return normalizedTitle;
}
