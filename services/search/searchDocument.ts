import { SECOND_MS } from '@/constants/time';
import type { SqlValue } from '@/types/database';
import type { Item } from '@/types/items';

import { getTagMarker, getTitleScopeTerm, getTitleWordMarker, getTypeScopeTerm } from './markers';
import { type NumberToken, tokenizeNumbers } from './numberFormats';
import type { IndexTable } from './search.repository';
import { getSearchableText } from './searchableText';
import { extractTerms } from './tokenizer';

// A document id is the item's creation second times this value, plus a sequence number.
const DOCUMENT_IDS_PER_SECOND = 2 ** 20;
/** In the year 2242. Later ids would be rounded, and the ranges of two seconds would overlap. */
const MAX_DOCUMENT_SECOND = Math.floor(Number.MAX_SAFE_INTEGER / DOCUMENT_IDS_PER_SECOND);
/** Shorter words are mostly function words and verbs such as "buy" and "call". */
const KEYWORD_CANDIDATE_PATTERN = /^\D.{4}/u;
/** A longer title, such as a pasted capture, is indexed as a body with its start as the title. */
const MAX_TITLE_LENGTH = 120;
const TITLE_START_LENGTH = 80;
/** Counting a term rewrites a page, so only about one new item in this many is counted. */
const TERM_SAMPLING_INTERVAL = 8;

export const SEARCH_INPUT_COLUMNS = [
  'item_id',
  'item_type',
  'index_table',
  'text_length',
  'min_id',
  'max_id',
  'title',
  'body',
  'original',
  'scope',
  'is_sampled',
  'terms',
  'keyword_candidates',
] as const;

/** A row of the `search_input` view. */
export type SearchDocument = Record<(typeof SEARCH_INPUT_COLUMNS)[number], SqlValue> & {
  item_id: string;
  min_id: number;
};

export function getItemIndexTable(item: Item): IndexTable {
  return item.deletedAt === null ? 'search_index' : 'search_trash_index';
}

function getMinDocumentId(createdAt: string): number {
  const second = Math.floor(Date.parse(createdAt) / SECOND_MS);
  const clampedSecond = Math.max(-MAX_DOCUMENT_SECOND, Math.min(second, MAX_DOCUMENT_SECOND));
  return clampedSecond * DOCUMENT_IDS_PER_SECOND;
}

function formatColumn(terms: string[], numbers: NumberToken[], wordMarkers: string[] = []): string {
  const numberMarkers = numbers.map(({ term }) => term);
  const tagMarkers = terms.filter((_, index) => terms[index - 1] === '#').map(getTagMarker);
  return terms.concat(numberMarkers, tagMarkers, wordMarkers).join(' ');
}

/** Terms are sampled only when `isNew`, so that edits do not make an item's words look common. */
export function buildSearchDocument(
  item: Item,
  originalText: string,
  isNew: boolean,
): SearchDocument {
  const { title, tags, body } = getSearchableText(item);
  const isTitleLong = title.length > MAX_TITLE_LENGTH;
  const titleTerms = extractTerms(title);
  const titleStart = isTitleLong ? title.slice(0, TITLE_START_LENGTH) : title;
  const titleStartTerms = isTitleLong
    ? titleTerms.slice(0, extractTerms(titleStart).length)
    : titleTerms;
  const titleNumbers = tokenizeNumbers(title);
  const titleStartNumbers = titleNumbers.filter(({ start }) => start < titleStart.length);
  const bodyNumbers = tokenizeNumbers(body);
  const tagTerms = extractTerms(tags);
  const titleColumnTerms = titleStartTerms.concat(tagTerms);
  const bodyTerms = extractTerms(body);
  const original = originalText === title ? '' : originalText;
  const originalTerms = extractTerms(original);
  const terms = new Set(titleTerms.concat(tagTerms, bodyTerms, originalTerms));
  const keywordCandidates = titleTerms
    .concat(tagTerms)
    .filter((term) => KEYWORD_CANDIDATE_PATTERN.test(term));
  const textLength = title.length + body.length;
  const minId = getMinDocumentId(item.createdAt);
  return {
    item_id: item.id,
    item_type: item.type,
    index_table: getItemIndexTable(item),
    text_length: textLength,
    min_id: minId,
    max_id: minId + DOCUMENT_IDS_PER_SECOND - 1,
    title: formatColumn(
      titleColumnTerms,
      titleStartNumbers.concat(tokenizeNumbers(tags)),
      titleColumnTerms.map(getTitleWordMarker),
    ),
    body: isTitleLong
      ? formatColumn(titleTerms.concat(bodyTerms), titleNumbers.concat(bodyNumbers))
      : formatColumn(bodyTerms, bodyNumbers),
    original: formatColumn(originalTerms, tokenizeNumbers(original)),
    scope: `${getTypeScopeTerm(item.type)} ${getTitleScopeTerm(titleTerms)}`,
    is_sampled: Number(isNew && textLength % TERM_SAMPLING_INTERVAL === 0),
    terms: JSON.stringify([...terms]),
    keyword_candidates: JSON.stringify(keywordCandidates),
  };
}
