// Rewrites tokens as canonical date terms, so that the parsers see one spelling of each.
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, type Token } from '../tokens';
import { resolveAmbiguousWord } from './ambiguousWords';
import { WEEKDAY_NAMES } from './calendar';
import { isAnchor, isDateWord } from './dateWords';
import { correctSpelling, expandShorthand } from './spelling';
import { readSpokenNumber } from './spokenNumbers';

export interface DateTerm {
  /** One canonical word, number or punctuation mark. Every ordinal ends in "th". */
  text: string;
  firstTokenIndex: number;
  lastTokenIndex: number;
}

const TIME_PREFIXES = createWordSet('at @ by around before until today tomorrow tmrw');
const UNIT_LETTERS = new Map(Object.entries({ m: 'minute', h: 'hour', d: 'day', w: 'week' }));

const COMPOUND_PART_PATTERN = /\d+(?:st|nd|rd|th)(?![a-z])|\d+(?:[:./-]\d+)*|[ap]\.m|[a-z]+|[/-]/g;
const MAX_COMPOUND_LENGTH = 24;

/** Splits "8am", "45mins", "14feb", "twenty-first" and "mon-fri" into their parts. */
function splitCompound(word: string, previousWord: string): string[] {
  const parts = (word.replaceAll('–', '-').match(COMPOUND_PART_PATTERN) ?? []).map((part) => {
    if (/^\d+[a-z]/.test(part)) return `${parseInt(part)}th`;
    if (part === 'a' || part === 'p')
      return TIME_PREFIXES.has(previousWord) || word.includes(':') ? `${part}m` : word;
    if (part === 't') return 'at';
    const unit = ['in', 'every'].includes(previousWord) ? UNIT_LETTERS.get(part) : undefined;
    return unit ?? expandShorthand(part);
  });
  if (!parts.every((part) => isDateWord(part) || readSpokenNumber([part], 0))) return [word];
  const isRange =
    WEEKDAY_NAMES.includes(parts[0] ?? '') || /[ap]m-|\d(?:st|nd|rd|th)-\d/.test(word);
  return isRange ? parts : parts.filter((part) => part !== '-' && part !== '/');
}

function normalizeToken(tokens: Token[], index: number): string[] {
  const { word, kind, wordClass } = getToken(tokens, index);
  const expanded = expandShorthand(word);
  if (expanded !== word) return expanded.split(' ');
  if (wordClass !== 'unknown' || word.length > MAX_COMPOUND_LENGTH) return [word];
  if (isAnchor(word)) return [word];
  if (word.endsWith('ish') && readSpokenNumber([word.slice(0, -3)], 0)) {
    return [word.slice(0, -3), 'ish'];
  }
  if (/^[a-z]+$/.test(word)) return [correctSpelling(word) ?? word];
  const isCompound = (kind === 'word' || kind === 'number') && /^[a-z\d:./–-]+$/.test(word);
  return isCompound ? splitCompound(word, getWord(tokens, index - 1)) : [word];
}

export function buildDateTerms(tokens: Token[]): DateTerm[] {
  const words: string[] = [];
  const tokenIndexes: number[] = [];
  for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex += 1) {
    const tokenWords =
      resolveAmbiguousWord(tokens, tokenIndex) ?? normalizeToken(tokens, tokenIndex);
    for (const word of tokenWords) {
      words.push(word);
      tokenIndexes.push(tokenIndex);
    }
  }

  const terms: DateTerm[] = [];
  for (let index = 0; index < words.length;) {
    const number = readSpokenNumber(words, index);
    const wordCount = number?.wordCount ?? 1;
    terms.push({
      text: number?.text ?? words[index] ?? '',
      firstTokenIndex: tokenIndexes[index] ?? 0,
      lastTokenIndex: tokenIndexes[index + wordCount - 1] ?? 0,
    });
    index += wordCount;
  }
  return terms;
}
