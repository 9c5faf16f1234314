// Changing the result for any text needs a migration that fills `search_reindex_steps`.

// Skips `normalize` for the most common terms: lowercase ASCII, hiragana, Han and Hangul.
const FOLDED_TERM_PATTERN = /^[a-z0-9\u3041-\u3094\u4E00-\u9FFF\uAC00-\uD7A3]+$/;

export const VARIATION_SELECTORS = '\\uFE00-\\uFE0F\\u{E0100}-\\u{E01EF}';
/** Apostrophes and the characters typed for them, then the invisible soft hyphen and joiners. */
export const WORD_JOINERS = "'‘’´′＇\\u05F3\\u00AD\\u2060\\u200D";

const IGNORED_RANGES = [
  '\\u0300-\\u036F', // Latin, Greek and Cyrillic accents
  '\\u0591-\\u05C7', // Hebrew vowel points
  '\\u0610-\\u061A\\u064B-\\u065F\\u0670\\u06D6-\\u06DC\\u06DF-\\u06E8\\u06EA-\\u06ED', // Arabic marks
  '\\u0640', // Tatweel, which only stretches an Arabic word
  '\\u093C\\u0A3C', // The Devanagari and Gurmukhi nukta
  '\\u02BB\\u02BC', // Apostrophes that Unicode classifies as letters
  VARIATION_SELECTORS,
  WORD_JOINERS,
];
// The second class is every ASCII character at which the FTS5 tokenizer would split the term.
const IGNORED_PATTERN = new RegExp(
  `[${IGNORED_RANGES.join('')}]|[^a-z0-9$#%@&+\\u0080-\\u{10FFFF}]`,
  'gu',
);

/** Variants that Unicode normalization keeps distinct. */
const CHARACTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ŧ: 't',
  ŋ: 'n',
  ə: 'e',
  ɛ: 'e',
  ɔ: 'o',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  // Greek and Hebrew final forms, and Yiddish ligatures.
  ς: 'σ',
  ך: 'כ',
  ם: 'מ',
  ן: 'נ',
  ף: 'פ',
  ץ: 'צ',
  װ: 'וו',
  ױ: 'וי',
  ײ: 'יי',
  // Arabic, Persian and Urdu keyboards produce different code points for letters that look alike.
  '\u0671': '\u0627', // Alef wasla to alef
  '\u0649': '\u064A', // Alef maksura to yeh
  '\u06CC': '\u064A', // Farsi yeh to yeh
  '\u06D2': '\u064A', // Yeh barree to yeh
  '\u06A9': '\u0643', // Keheh to kaf
  '\u06AA': '\u0643', // Swash kaf to kaf
  '\u0629': '\u0647', // Teh marbuta to heh
  '\u06BE': '\u0647', // Heh doachashmee to heh
  '\u06C1': '\u0647', // Heh goal to heh
  '\u06C3': '\u0647', // Teh marbuta goal to heh
  '\u06D5': '\u0647', // Ae to heh
  '\u066A': '%', // Arabic percent sign
  // The small and full-size counters are interchangeable: 3ヶ月 and 3ケ月.
  ゕ: 'か',
  ゖ: 'け',
  // Bengali and Malayalam letters that some keyboards type as a consonant, a virama and a joiner.
  ৎ: 'ত্',
  ൺ: 'ണ്',
  ൻ: 'ന്',
  ർ: 'ര്',
  ൽ: 'ല്',
  ൾ: 'ള്',
  ൿ: 'ക്',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

const KATAKANA_PATTERN = /[\u30A1-\u30F6\u30FD]/g;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

const DIGIT_PATTERN = /\p{Nd}/u;
const NON_ASCII_DIGIT_PATTERN = /(?![0-9])\p{Nd}/gu;

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);
}

/** Unicode encodes every set of decimal digits as a run from 0 to 9. Some runs are adjacent. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** The one spelling under which all equivalent spellings of `word` are indexed and searched. */
export function foldTerm(word: string): string {
  const lowercaseWord = word.toLowerCase();
  if (FOLDED_TERM_PATTERN.test(lowercaseWord)) return lowercaseWord;
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(NON_ASCII_DIGIT_PATTERN, convertToAsciiDigit)
    .replace(KATAKANA_PATTERN, convertToHiragana)
    .replace(FOLDED_CHARACTER_PATTERN, (character) => CHARACTER_FOLDS[character] ?? character)
    .normalize('NFC');
}
