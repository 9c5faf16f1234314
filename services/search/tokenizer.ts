import { foldTerm, VARIATION_SELECTORS, WORD_JOINERS } from './folding';

export interface Token {
  /** Folded text. */
  term: string;
  /** Range in the source text. The terms of one symbol, such as ½, share it. */
  start: number;
  end: number;
}

// Han, kana and Hangul are indexed per character, because spaces do not delimit their words.
const HAN_RANGES =
  '\\u3005-\\u3007\\u3400-\\u4DBF\\u4E00-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{2FA1F}';
const KANA_RANGES = '\\u3041-\\u3096\\u309D\\u309E\\u30A1-\\u30FA\\u30FC-\\u30FE\\uFF66-\\uFF9D';
const CJK_RANGES = `${HAN_RANGES}${KANA_RANGES}\\uAC00-\\uD7A3`;
const KANA_VOICING_MARKS = '\\u3099-\\u309C\\uFF9E\\uFF9F';
const DECOMPOSED_HANGUL = '[\\u1100-\\u1112][\\u1161-\\u1175][\\u11A8-\\u11C2]?';
const CJK_CHARACTER = `[${CJK_RANGES}][${KANA_VOICING_MARKS}${VARIATION_SELECTORS}]?|${DECOMPOSED_HANGUL}`;

const FRACTIONS = '¼-¾⅐-⅞';
const WORD_CHARACTERS = `(?:[A-Za-z0-9]+|(?![${CJK_RANGES}${FRACTIONS}\\uFE0F\\u20E3]|${DECOMPOSED_HANGUL})[\\p{L}\\p{N}\\p{M}])+`;
const WORD = `${WORD_CHARACTERS}(?:[${WORD_JOINERS}]${WORD_CHARACTERS})*`;
const SYMBOL = `[#%@&+＃％＠＆＋\\u066A${FRACTIONS}\\p{Sc}\\p{So}\\p{Extended_Pictographic}]`;

const TOKEN_PATTERN = new RegExp(
  `${WORD}|${CJK_CHARACTER}|(${SYMBOL})[${VARIATION_SELECTORS}]?`,
  'gu',
);
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`, 'u');
// ASCII without apostrophes needs no folding, and one `match` splits it several times faster.
const SIMPLE_TEXT_PATTERN = /^[^'\u0080-\uFFFF]*$/;
const SIMPLE_TERM_PATTERN = /[a-z0-9]+|[$#%@&+]/g;
/** Most words are already terms. On Hermes, this test is much faster than `TOKEN_PATTERN`. */
const FOLDED_WORD_PATTERN = /^[a-z0-9]+$/;

/** A symbol can stand for several terms: ℃ is ° and c, and ½ is 1 and 2. */
function extractSymbolTerms(symbol: string): string[] {
  const expandedText = symbol.normalize('NFKC');
  return expandedText === symbol ? [foldTerm(symbol)] : extractTerms(expandedText);
}

/** `offset` is the index of `chunk` in the source text. */
function appendChunkTokens(tokens: Token[], chunk: string, offset: number): void {
  TOKEN_PATTERN.lastIndex = 0;
  for (let match = TOKEN_PATTERN.exec(chunk); match; match = TOKEN_PATTERN.exec(chunk)) {
    const end = TOKEN_PATTERN.lastIndex;
    const symbol = match[1];
    for (const term of symbol ? extractSymbolTerms(symbol) : [foldTerm(match[0])]) {
      if (term) tokens.push({ term, start: offset + match.index, end: offset + end });
    }
    // `extractSymbolTerms` can run the same pattern.
    TOKEN_PATTERN.lastIndex = end;
  }
}

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let start = 0;
  for (const chunk of text.split(' ')) {
    const end = start + chunk.length;
    if (FOLDED_WORD_PATTERN.test(chunk)) tokens.push({ term: chunk, start, end });
    else appendChunkTokens(tokens, chunk, start);
    start = end + 1;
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
