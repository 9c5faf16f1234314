import { abbreviateText, collapseWhitespace } from '@/utils/text';

import type { DateMention } from './dates/dateParts';
import { isTagToken } from './hashtags';
import { matchFiller } from './language/fillers';
import {
  COPULAS,
  DETERMINERS,
  HESITATIONS,
  PARTICLES,
  PREPOSITIONS,
} from './language/functionWords';
import { matchNoteLeadIn, matchOwnList, matchTaskLeadIn } from './language/leadIns';
import { createPhraseSet, matchPhrase } from './language/phrases';
import { TASK_VERBS } from './language/vocabulary';
import { getSourceText, getToken, getWord, isContentToken, type Token } from './tokens';
import type { Thought, ThoughtType } from './types';

/** A longer thought gets a shortened title, and its full text as details. */
const MAX_TITLE_LENGTH = 100;
/** More tokens than a title can show, so that the rest of a long thought is not processed. */
const MAX_TOKEN_COUNT = 120;

const TRAILING_FILLERS = createPhraseSet(`
  please, pls, plz, by the way, btw, and, oh, also, yeah, thats it, thats all, i think thats it,
  thats everything, at the latest, at some point`);
/** Filler only after punctuation: "cancel the trial, do it" but not "ask Dad to do it". */
const DETACHED_FILLERS = createPhraseSet(
  'thanks, you know, i guess, do it, remind me, dont forget, set a reminder',
);
const SEPARATORS = new Set('\n,.;:-–—/');

/** "ER", "UM" and the "mm" of "5 mm" are words. */
function isHesitation(text: string, tokens: Token[], index: number): boolean {
  const { word, start, end } = getToken(tokens, index);
  if (!HESITATIONS.has(word) || text.slice(start, end) === word.toUpperCase()) return false;
  const previous = getToken(tokens, index - 1);
  return word === 'mm' ? previous.kind !== 'number' : !(word === 'er' && previous.word === 'the');
}

/** A hashtag stays when the sentence needs it: "call #mum", "slides for #work". */
function isDetachedTag(tokens: Token[], index: number): boolean {
  if (!isTagToken(getToken(tokens, index))) return false;
  const previousWord = getWord(tokens, index - 1);
  const isObject =
    (PREPOSITIONS.has(previousWord) && !PARTICLES.has(previousWord)) ||
    DETERMINERS.has(previousWord) ||
    (index === 1 && TASK_VERBS.has(previousWord));
  return !isObject;
}

function findTitleStart(tokens: Token[], type: ThoughtType): number {
  let index = 0;
  for (;;) {
    const { word, end } = getToken(tokens, index);
    const next = getToken(tokens, index + 1);
    const isSign = ['-', '.'].includes(word) && next.kind === 'number' && next.start === end;
    if (isSign || word === '(' || HESITATIONS.has(word)) return index;
    const length =
      (type === 'task' ? matchTaskLeadIn(tokens, index) : 0) ||
      matchNoteLeadIn(tokens, index) ||
      matchFiller(tokens, index);
    if (length === 0) return index;
    index += length;
  }
}

function isTrailingFiller(tokens: Token[], start: number, length: number): boolean {
  if (start < 1) return false;
  const isDetached = SEPARATORS.has(getWord(tokens, start - 1));
  return (
    matchPhrase(TRAILING_FILLERS, tokens, start) === length ||
    (isDetached && matchPhrase(DETACHED_FILLERS, tokens, start) === length)
  );
}

function trimTrailingFiller(tokens: Token[]): Token[] {
  let end = tokens.length;
  while (end > 0) {
    const fillerLength = [4, 3, 2, 1].find((length) =>
      isTrailingFiller(tokens, end - length, length),
    );
    if (!fillerLength && !SEPARATORS.has(getWord(tokens, end - 1))) break;
    end -= fillerLength ?? 1;
  }
  return tokens.slice(0, end);
}

/** Reduces "add apples to my shopping list" to "apples". */
function unwrapListRequest(tokens: Token[]): Token[] {
  if (!['add', 'put', 'include', 'stick', 'throw'].includes(getWord(tokens, 0))) return tokens;
  const listStart = tokens.findIndex(
    (_, index) => index + matchOwnList(tokens, index) === tokens.length,
  );
  const entry = tokens.slice(1, Math.max(1, listStart));
  return entry.some(isContentToken) ? entry : tokens;
}

/** Joins the source text of `tokens`, without doubling punctuation where tokens were removed. */
function joinTokens(text: string, tokens: Token[]): string {
  let result = '';
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    const gap = previous ? text.slice(previous.end, token.start) : '';
    const source = text.slice(token.start, token.end);
    if (!gap.trim()) result += gap + source;
    else if (!/^[,.;:!?)]$/.test(source)) result += ` ${source}`;
    else if (previous?.word === '(' && source === ')') result = result.slice(0, -1).trimEnd();
    else if (previous?.kind !== 'punctuation') result += source;
  });
  return result;
}

/** Leaves "iPhone", "eBay" and links as they are. */
function capitalizeTitle(title: string): string {
  return /^[a-zà-þ'’-]+(?![^\s,:;!?])/.test(title)
    ? title.charAt(0).toUpperCase() + title.slice(1)
    : title;
}

/** True for the words that only attached a removed date: "is" in "the party is on Friday". */
function linksDate(tokens: Token[], index: number, isDate: (index: number) => boolean): boolean {
  const word = getWord(tokens, index);
  if (isDate(index + 1) && (COPULAS.has(word) || word === 'to' || word === 'its')) return true;
  return isDate(index - 1) && (word === 'latest' || (word === 'is' && isDate(0)));
}

/** `dateMentions` are the phrases that became the due date, which the title leaves out. */
export function buildTitle(
  text: string,
  tokens: Token[],
  type: ThoughtType,
  dateMentions: DateMention[],
): Pick<Thought, 'title' | 'details'> {
  const sourceText = getSourceText(text, tokens);
  const removedMentions = new Set<DateMention | null>(dateMentions);
  const isDate = (index: number): boolean => removedMentions.has(getToken(tokens, index).mention);
  const keptTokens = tokens
    .slice(0, MAX_TOKEN_COUNT)
    .filter(
      (_, index) =>
        !isDate(index) &&
        !linksDate(tokens, index, isDate) &&
        !isHesitation(text, tokens, index) &&
        !isDetachedTag(tokens, index),
    );
  const titleTokens = trimTrailingFiller(keptTokens.slice(findTitleStart(keptTokens, type)));
  const fallbackTitle = dateMentions.length > 0 ? 'Reminder' : sourceText;
  const cleanText = joinTokens(text, unwrapListRequest(titleTokens)).trim() || fallbackTitle;

  const isComplete =
    tokens.length <= MAX_TOKEN_COUNT &&
    cleanText.length <= MAX_TITLE_LENGTH &&
    !cleanText.includes('\n');
  if (isComplete) return { title: capitalizeTitle(collapseWhitespace(cleanText)), details: '' };

  const [firstSentence = ''] = cleanText.split(/:?\r?\n|(?<=\w{4})\. /, 1);
  const title = abbreviateText(collapseWhitespace(firstSentence || cleanText), MAX_TITLE_LENGTH);
  return { title: capitalizeTitle(title), details: sourceText };
}
