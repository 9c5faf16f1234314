import { SECOND_MS } from '@/constants/time';
import type { Item, ItemType } from '@/types/items';

import { getIndexTable, type IndexTable } from './search.repository';
import { getSearchableText, getTypeScopeTerm } from './searchableText';
import { extractTerms } from './tokenizer';

// A document id is the item's creation second times this value, plus a sequence number.
const DOCUMENT_IDS_PER_SECOND = 2 ** 20;
/** Shorter words are mostly function words and verbs such as "buy" and "call". */
const KEYWORD_CANDIDATE_PATTERN = /^\D.{4}/u;
/** Counting a term rewrites a page, so only about one new item in this many is counted. */
const TERM_SAMPLING_INTERVAL = 8;

/** A row of the `search_input` view. */
export interface SearchDocument {
  itemId: string;
  itemType: ItemType;
  indexTable: IndexTable;
  textLength: number;
  minId: number;
  maxId: number;
  title: string;
  body: string;
  original: string;
  scope: string;
  terms: string[];
  sampledTerms: string[];
  keywordCandidates: string[];
}

function listKeywordCandidates(terms: string[]): string[] {
  return [...new Set(terms)].filter((term) => KEYWORD_CANDIDATE_PATTERN.test(term));
}

export function getItemIndexTable(item: Item): IndexTable {
  return getIndexTable(item.deletedAt !== null);
}

/** Terms are sampled only when `isNew`, so that edits do not make an item's words look common. */
export function buildSearchDocument(
  item: Item,
  originalText: string,
  isNew: boolean,
): SearchDocument {
  const { title, tags, body } = getSearchableText(item);
  const titleTerms = extractTerms(`${title} ${tags}`);
  const bodyTerms = extractTerms(body);
  const originalTerms = originalText === title ? [] : extractTerms(originalText);
  const ownTerms = [...titleTerms, ...bodyTerms];
  const textLength = title.length + body.length;
  const isSampled = isNew && textLength % TERM_SAMPLING_INTERVAL === 0;
  const minId = Math.floor(Date.parse(item.createdAt) / SECOND_MS) * DOCUMENT_IDS_PER_SECOND;
  return {
    itemId: item.id,
    itemType: item.type,
    indexTable: getItemIndexTable(item),
    textLength,
    minId,
    maxId: minId + DOCUMENT_IDS_PER_SECOND - 1,
    title: titleTerms.join(' '),
    body: bodyTerms.join(' '),
    original: originalTerms.join(' '),
    scope: getTypeScopeTerm(item.type),
    terms: [...new Set([...ownTerms, ...originalTerms])],
    sampledTerms: isSampled ? [...new Set(ownTerms)] : [],
    keywordCandidates: listKeywordCandidates(titleTerms),
  };
}
