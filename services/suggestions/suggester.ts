import { getLocalCaptureTime } from '@/services/captures/captureTime';
import type { Database } from '@/services/database/database';
import { normalizeTags } from '@/services/tags/tagNames';
import type { SqlExecutor } from '@/types/database';
import type { Platform } from '@/types/platform';
import { yieldToEventLoop } from '@/utils/concurrency';

import { analyzeText, analyzeTextInStages, analyzeThought } from './engine';
import type { AnalysisContext, Thought, ThoughtType } from './engine/types';
import { prepareEngine } from './enginePreparation';
import { extractKeywords, inferTags, isTypeOverridden, measureSimilarity } from './personalization';
import { selectExamples } from './similarItems.repository';
import type { Suggestion } from './suggestion';
import { isDayFirstLocale, resolveDueAt, type TextOrigin } from './textOrigin';

/** Bounds the queries for one text, during which a save would have to wait. */
const MAX_PERSONALIZED_COUNT = 20;

/** A longer text is analysed in several tasks. */
const MAX_SINGLE_TASK_TEXT_LENGTH = 400;

/** The engine combined with the device's locale and zone and with the user's stored items. */
export interface Suggester {
  /** `suggestItems` outside a transaction. In the foreground it yields to rendering and input. */
  previewItems(database: Database, text: string, origin: TextOrigin): Promise<Suggestion[]>;
  suggestItems(reader: SqlExecutor, text: string, origin: TextOrigin): Promise<Suggestion[]>;
  suggestSingleItem(
    reader: SqlExecutor,
    text: string,
    origin: TextOrigin,
    type?: ThoughtType,
  ): Promise<Suggestion>;
  findDatedTasks(text: string, origin: TextOrigin): Suggestion[];
}

export function createSuggester({ clock, device, lifecycle }: Platform): Suggester {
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

  async function buildPersonalizedSuggestions(
    reader: SqlExecutor,
    thoughts: Thought[],
    origin: TextOrigin,
  ): Promise<Suggestion[]> {
    const context = buildContext(origin);
    for (const [index, thought] of thoughts.slice(0, MAX_PERSONALIZED_COUNT).entries()) {
      thoughts[index] = await personalizeThought(reader, thought, context, false);
    }
    return thoughts.map((thought) => buildSuggestion(thought, origin));
  }

  async function analyzeInShortTasks(text: string, context: AnalysisContext): Promise<Thought[]> {
    // In the background nothing renders, and timers can be suspended.
    if (!lifecycle.isForeground()) return analyzeText(text, context);
    await prepareEngine(context);
    if (text.length <= MAX_SINGLE_TASK_TEXT_LENGTH) return analyzeText(text, context);
    const stages = analyzeTextInStages(text, context);
    let stage = stages.next();
    while (!stage.done) {
      await yieldToEventLoop();
      stage = stages.next();
    }
    return stage.value;
  }

  return {
    async previewItems(database, text, origin) {
      const thoughts = await analyzeInShortTasks(text, buildContext(origin));
      return database.runRead((reader) => buildPersonalizedSuggestions(reader, thoughts, origin));
    },

    suggestItems: async (reader, text, origin) =>
      buildPersonalizedSuggestions(reader, analyzeText(text, buildContext(origin)), origin),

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
