import { SECOND_MS } from '@/constants/time';
import type { SqlValue } from '@/types/database';
import type { Item } from '@/types/items';

import { tokenizeNumbers } from './numberFormats';
import type { IndexTable } from './search.repository';
import { getSearchableText, getTitleScopeTerm, getTypeScopeTerm } from './searchableText';
import { extractTerms } from './tokenizer';

// A document id is the item's creation second times this value, plus a sequence number.
const DOCUMENT_IDS_PER_SECOND = 2 ** 20;
/** In the year 2242. Later ids would be rounded, and the ranges of two seconds would overlap. */
const MAX_DOCUMENT_SECOND = Math.floor(Number.MAX_SAFE_INTEGER / DOCUMENT_IDS_PER_SECOND);
/** Shorter words are mostly function words and verbs such as "buy" and "call". */
const KEYWORD_CANDIDATE_PATTERN = /^\D.{4}/u;
/** A long capture has most words somewhere, so only its start ranks as a title. */
const MAX_TITLE_TERM_COUNT = 16;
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

function formatColumn(terms: string[], text: string): string {
  return terms.concat(tokenizeNumbers(text).map((token) => token.term)).join(' ');
}

/** Terms are sampled only when `isNew`, so that edits do not make an item's words look common. */
export function buildSearchDocument(
  item: Item,
  originalText: string,
  isNew: boolean,
): SearchDocument {
  const { title, tags, body } = getSearchableText(item);
  const titleTerms = extractTerms(title);
  const tagTerms = extractTerms(tags);
  const bodyTerms = extractTerms(body);
  const isTitleLong = titleTerms.length > MAX_TITLE_TERM_COUNT;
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
    title: isTitleLong
      ? formatColumn(titleTerms.slice(0, MAX_TITLE_TERM_COUNT).concat(tagTerms), tags)
      : formatColumn(titleTerms.concat(tagTerms), `${title} ${tags}`),
    body: isTitleLong
      ? formatColumn(titleTerms.concat(bodyTerms), `${title}\n${body}`)
      : formatColumn(bodyTerms, body),
    original: formatColumn(originalTerms, original),
    scope: `${getTypeScopeTerm(item.type)} ${getTitleScopeTerm(titleTerms)}`,
    is_sampled: Number(isNew && textLength % TERM_SAMPLING_INTERVAL === 0),
    terms: JSON.stringify([...terms]),
    keyword_candidates: JSON.stringify(keywordCandidates),
  };
}
