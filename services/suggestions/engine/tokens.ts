import type { DateMention } from './dates/dateParts';
import { type LexiconEntry, lookUpWord } from './language/lexicon';
import { findIntendedWord } from './language/misspellings';
import { createWordSet } from './language/wordSet';

export interface Token extends LexiconEntry {
  /** In lowercase, with keywords spelt correctly. Contractions lose their often omitted apostrophe. */
  word: string;
  /** A `number` is any token with a digit. A `link` is a URL or an email address. */
  kind: 'word' | 'number' | 'hashtag' | 'link' | 'punctuation' | 'symbol';
  /** True for "mum's" and "friday's", whose `word` is "mum" and "friday". */
  isPossessive: boolean;
  /** Range in the source text. */
  start: number;
  end: number;
  /** The date phrase that this token belongs to. Set by `markDateMentions`. */
  mention: DateMention | null;
}

// ASCII, then the letters of other scripts: everything from À up, without punctuation and emoji.
const LETTER = 'A-Za-z0-9\\u00C0-\\u1FFF\\u3040-\\uD7FF';
const TOKEN_PATTERN = new RegExp(
  `(?:https?://|www\\.)\\S+|[#$£€]?[${LETTER}]+(?:['’:./@_–-][${LETTER}]+)*|\\n|[\\uD800-\\uDFFF\\uFE0F\\u200D]+|\\S`,
  'g',
);
const LINK_PATTERN = /^https?:|^www\.|.@/;
const LETTER_PATTERN = new RegExp(`^[${LETTER}]`);
const PUNCTUATION = new Set('\n,.;:!?…-–—•*|()[]');

/** Without the apostrophe these would be other words. */
const AMBIGUOUS_CONTRACTIONS = createWordSet("we'll we'd we're he'll she'll");
const UNMARKED_POSSESSIVES = createWordSet('todays tonights tomorrows yesterdays');
const CONTRACTED_IS_STEMS = createWordSet('it that there here he she what who where let');

function getTokenKind(text: string): Token['kind'] {
  if (PUNCTUATION.has(text)) return 'punctuation';
  if (text.length > 1 && text.startsWith('#')) return 'hashtag';
  if (text.includes('.') && LINK_PATTERN.test(text)) return 'link';
  if (/\d/.test(text)) return 'number';
  return LETTER_PATTERN.test(text) ? 'word' : 'symbol';
}

function createToken(source: string, start: number): Token {
  const lowercaseText = source.toLowerCase().replaceAll('’', "'");
  const text = UNMARKED_POSSESSIVES.has(lowercaseText)
    ? `${lowercaseText.slice(0, -1)}'s`
    : lowercaseText;
  const isPossessive = text.endsWith("'s") && !CONTRACTED_IS_STEMS.has(text.slice(0, -2));
  const stem = isPossessive ? text.slice(0, -2) : text;
  const word = AMBIGUOUS_CONTRACTIONS.has(stem) || stem === "'" ? stem : stem.replaceAll("'", '');
  const entry = lookUpWord(word);
  const intendedWord = findIntendedWord(word, entry.wordClass !== 'unknown');
  const { lemma, inflection, wordClass, canBeVerb, canBeNoun, isGoods } = intendedWord
    ? lookUpWord(intendedWord)
    : entry;
  return {
    word: intendedWord ?? word,
    kind: getTokenKind(text),
    isPossessive,
    start,
    end: start + source.length,
    mention: null,
    lemma,
    inflection,
    wordClass,
    canBeVerb,
    canBeNoun,
    isGoods,
  };
}

export function splitIntoTokens(text: string): Token[] {
  const tokens: Token[] = [];
  // Most words of a long text recur, and a copy is cheaper than a lexicon lookup.
  const firstTokensBySource = new Map<string, Token>();
  for (const { 0: source, index: start } of text.matchAll(TOKEN_PATTERN)) {
    const firstToken = firstTokensBySource.get(source);
    const token = firstToken
      ? { ...firstToken, start, end: start + source.length }
      : createToken(source, start);
    if (!firstToken) firstTokensBySource.set(source, token);
    tokens.push(token);
  }
  return tokens;
}

/** Stands for the positions before the first token and after the last. */
const EDGE_TOKEN: Token = { ...createToken('', 0), kind: 'punctuation' };

export function getToken(tokens: Token[], index: number): Token {
  return tokens[index] ?? EDGE_TOKEN;
}

export function getWord(tokens: Token[], index: number): string {
  return tokens[index]?.word ?? '';
}

export function getSourceText(text: string, tokens: Token[]): string {
  return text.slice(tokens[0]?.start, tokens.at(-1)?.end).trim();
}

/** True for anything that carries meaning of its own: not a function word, date or punctuation. */
export function isContentToken(token: Token): boolean {
  if (token.mention || token.wordClass === 'function') return false;
  return token.kind === 'word' || token.kind === 'number' || token.kind === 'link';
}
