import { QueryClient } from '@tanstack/query-core';

import { InvalidAnswerError } from '@/services/ai/aiErrors';
import { formatCaptureTime } from '@/services/captures/captureTime';
import type { CoreServices } from '@/services/coreServices';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import type { Capture } from '@/types/items';
import type { Proposal, Sorter, SortResult } from '@/types/sorting';
import { getCaptureText } from '@/utils/items';

import {
  buildAiItem,
  buildFallbackItem,
  type CaptureSegment,
  type UnkeyedItem,
} from './proposedItems';
import { resolveAnswerDate } from './sortDates';
import { isSortJobCurrent } from './sortQueue.repository';

/**
 * Resolves to null when the capture's job was cancelled or its text edited between two requests.
 * Rejects when a request fails. An unusable answer resolves to the fallback instead.
 */
export type RequestProposal = (capture: Capture) => Promise<Proposal | null>;

export function createProposalRequester(
  { platform, settings, database }: CoreServices,
  sorter: Sorter,
  suggestions: SuggestionService,
): RequestProposal {
  // Separate from the screens' client, because headless tasks run without React.
  const queryClient = new QueryClient();

  async function splitIntoSegments(capture: Capture): Promise<CaptureSegment[]> {
    const suggestedItems = await suggestions.suggestForCapture(capture);
    if (suggestedItems.length > 1) {
      return suggestedItems.map((suggestion) => ({ text: suggestion.sourceText, suggestion }));
    }
    return [{ text: getCaptureText(capture), suggestion: suggestedItems[0] ?? null }];
  }

  /** Cached, so that the retry of a ramble sends only the segments that have no answer yet. */
  function fetchSortResult(capture: Capture, text: string): Promise<SortResult> {
    const { aiBaseUrl, aiModel } = settings.getSettings();
    return queryClient.query({
      queryKey: [capture.id, text, aiBaseUrl, aiModel],
      queryFn: () => sorter.sort(text, formatCaptureTime(capture), capture.timeZone),
      staleTime: Infinity,
      // The stored queue handles connectivity and retries.
      networkMode: 'always',
      retry: false,
    });
  }

  /** Resolves to null for invalid JSON or a bad date. */
  async function sortSegment(
    capture: Capture,
    segment: CaptureSegment,
  ): Promise<UnkeyedItem | null> {
    try {
      const result = await fetchSortResult(capture, segment.text);
      const deviceTimeZone = platform.clock.getTimeZone();
      const dueAt = result.dueAt ? resolveAnswerDate(result.dueAt, capture, deviceTimeZone) : null;
      return buildAiItem(capture, segment, result, dueAt);
    } catch (error) {
      if (error instanceof InvalidAnswerError) return null;
      throw error;
    }
  }

  function buildProposal(origin: Proposal['origin'], items: UnkeyedItem[]): Proposal {
    return { origin, items: items.map((item) => ({ ...item, key: platform.generateId() })) };
  }

  return async (capture) => {
    const items: UnkeyedItem[] = [];
    let hasUsableAnswer = false;
    for (const segment of await splitIntoSegments(capture)) {
      if (!(await database.runRead((reader) => isSortJobCurrent(reader, capture)))) return null;
      const item = await sortSegment(capture, segment);
      if (item) hasUsableAnswer = true;
      items.push(item ?? buildFallbackItem(capture, segment.text));
    }
    queryClient.removeQueries({ queryKey: [capture.id] });
    return hasUsableAnswer
      ? buildProposal('ai', items)
      : buildProposal('fallback', [buildFallbackItem(capture, getCaptureText(capture))]);
  };
}
