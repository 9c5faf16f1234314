import { getLocalCaptureTime } from '@/services/captures/captureTime';
import { normalizeTags } from '@/services/tags/tagNames';
import type { SqlExecutor } from '@/types/database';
import type { Platform } from '@/types/platform';

import { analyzeText, analyzeThought } from './engine';
import type { AnalysisContext, Thought, ThoughtType } from './engine/types';
import { extractKeywords, inferTags, isTypeOverridden, measureSimilarity } from './personalization';
import { selectExamples } from './similarItems.repository';
import type { Suggestion } from './suggestion';
import { isDayFirstLocale, resolveDueAt, type TextOrigin } from './textOrigin';

/** Bounds the queries for one text, during which a save would have to wait. */
const MAX_PERSONALIZED_COUNT = 20;

/** The engine combined with the device's locale and zone and with the user's stored items. */
export interface Suggester {
  suggestItems(reader: SqlExecutor, text: string, origin: TextOrigin): Promise<Suggestion[]>;
  suggestSingleItem(
    reader: SqlExecutor,
    text: string,
    origin: TextOrigin,
    type?: ThoughtType,
  ): Promise<Suggestion>;
  findDatedTasks(text: string, origin: TextOrigin): Suggestion[];
}

export function createSuggester({ clock, device }: Platform): Suggester {
  function buildContext(origin: TextOrigin): AnalysisContext {
    return {
      now: getLocalCaptureTime(origin),
      isDayFirst: isDayFirstLocale(device.getLocale().languageTag),
      hasTaskHint: origin.hint === 'task',
    };
  }

  function buildSuggestion(thought: Thought, origin: TextOrigin): Suggestion {
    const { type, title, details, repeat: repeatRule, tags, sourceText, isClearTask } = thought;
    const dueAt = resolveDueAt(thought, origin, clock.getTimeZone());
    return { type, title, details, dueAt, repeatRule, tags, sourceText, isClearTask };
  }

  /** Applies the user's corrections of type, unless `isTypeFixed`, and adds the user's tags. */
  async function personalizeThought(
    reader: SqlExecutor,
    thought: Thought,
    context: AnalysisContext,
    isTypeFixed: boolean,
  ): Promise<Thought> {
    const keywords = extractKeywords(thought.title);
    const examples = await selectExamples(reader, keywords);
    const similarItems = examples.map((example) => measureSimilarity(keywords, example));
    const tags = normalizeTags([...thought.tags, ...inferTags(keywords, similarItems)]);

    // A dated task keeps its type, so that a correction never removes a reminder.
    const keepsType = isTypeFixed || context.hasTaskHint || thought.due !== null;
    if (keepsType || !isTypeOverridden(thought.type, similarItems)) return { ...thought, tags };
    const otherType = thought.type === 'task' ? 'memory' : 'task';
    return { ...analyzeThought(thought.sourceText, context, otherType), tags, isClearTask: false };
  }

  return {
    async suggestItems(reader, text, origin) {
      const context = buildContext(origin);
      const thoughts = analyzeText(text, context);
      for (const [index, thought] of thoughts.slice(0, MAX_PERSONALIZED_COUNT).entries()) {
        thoughts[index] = await personalizeThought(reader, thought, context, false);
      }
      return thoughts.map((thought) => buildSuggestion(thought, origin));
    },

    async suggestSingleItem(reader, text, origin, type) {
      const context = buildContext(origin);
      const thought = analyzeThought(text, context, type);
      const isTypeFixed = type !== undefined;
      return buildSuggestion(
        await personalizeThought(reader, thought, context, isTypeFixed),
        origin,
      );
    },

    findDatedTasks: (text, origin) =>
      analyzeText(text, buildContext(origin))
        .filter((thought) => thought.isClearTask && thought.due !== null)
        .map((thought) => buildSuggestion(thought, origin)),
  };
}
