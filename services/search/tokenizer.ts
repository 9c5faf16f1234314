export interface Token {
  /** Folded text. */
  term: string;
  /** Range in the source text. */
  start: number;
  end: number;
}

// Han, kana and Hangul are indexed per character, because spaces do not delimit their words.
const CJK_RANGES =
  '\\u3041-\\u3096\\u30A1-\\u30FA\\u30FC\\u3400-\\u4DBF\\u4E00-\\u9FFF\\uAC00-\\uD7A3\\uF900-\\uFAFF\\u{20000}-\\u{2FA1F}';
const WORD_CHARACTERS = `(?:[A-Za-z0-9]+|(?![${CJK_RANGES}\\uFE0F\\u20E3])[\\p{L}\\p{N}\\p{M}])+`;
const WORD = `${WORD_CHARACTERS}(?:['‘’]${WORD_CHARACTERS})*`;
const SYMBOL = '[#%@&+\\p{Sc}\\p{So}\\p{Extended_Pictographic}]';

const TOKEN_PATTERN = new RegExp(`${WORD}|[${CJK_RANGES}]|${SYMBOL}\\uFE0F?`, 'gu');
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`, 'u');
const PLAIN_ASCII_PATTERN = /^[a-z0-9]+$/;
// ASCII without apostrophes needs no folding, and one `match` splits it several times faster.
const SIMPLE_TEXT_PATTERN = /^[^'\u0080-\uFFFF]*$/;
const SIMPLE_TERM_PATTERN = /[a-z0-9]+|[$#%@&+]/g;

// Latin, Greek and Cyrillic accents; Hebrew and Arabic vowel points; the emoji variation selector.
const DIACRITIC_PATTERN = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F\uFE0F]/g;
// Apostrophes, and any ASCII character at which the FTS5 tokenizer would split the term.
const SEPARATOR_PATTERN = /[‘’ʼ]|[^a-z0-9$#%@&+\u0080-\uFFFF]/g;

/** Letters that Unicode normalization does not decompose. */
const LETTER_FOLDS: Record<string, string> = {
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
  ς: 'σ',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

function foldTerm(word: string): string {
  const lowercaseWord = word.toLowerCase();
  if (PLAIN_ASCII_PATTERN.test(lowercaseWord)) return lowercaseWord;
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter)
    .normalize('NFC');
}

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  TOKEN_PATTERN.lastIndex = 0;
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const term = foldTerm(match[0]);
    if (term) tokens.push({ term, start: match.index, end: TOKEN_PATTERN.lastIndex });
  }
  return tokens;
}

export function extractTerms(text: string): string[] {
  if (SIMPLE_TEXT_PATTERN.test(text)) return text.toLowerCase().match(SIMPLE_TERM_PATTERN) ?? [];
  return tokenizeText(text).map((token) => token.term);
}

export function containsCjk(text: string): boolean {
  return CJK_PATTERN.test(text);
}
