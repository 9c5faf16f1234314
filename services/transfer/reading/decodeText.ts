import { UserFacingError } from '@/utils/errors';

const UNDECODABLE_MESSAGE =
  "This file isn't text in UTF-8 or UTF-16. If it's a list or a spreadsheet, save it as UTF-8 and try again.";

function getEncoding([firstByte, secondByte]: Uint8Array): string {
  if (firstByte === 0xff && secondByte === 0xfe) return 'utf-16le';
  return firstByte === 0xfe && secondByte === 0xff ? 'utf-16be' : 'utf-8';
}

/** Decodes UTF-8, or the encoding that a byte-order mark names. Line endings become `\n`. */
export function decodeText(bytes: Uint8Array): string {
  let text: string;
  try {
    text = new TextDecoder(getEncoding(bytes), { fatal: true }).decode(bytes);
  } catch (error) {
    throw new UserFacingError('bytes are not valid Unicode', UNDECODABLE_MESSAGE, { cause: error });
  }
  // Binary data, and UTF-16 without a byte-order mark, can be valid UTF-8.
  if (text.includes('\0')) throw new UserFacingError('text contains NUL', UNDECODABLE_MESSAGE);
  return text.replace(/\r\n?/g, '\n');
}
