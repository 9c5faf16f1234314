import type { SqlExecutor } from '@/types/database';
import type { Platform } from '@/types/platform';

import { analyzeText, analyzeThought } from './engine';
import type { AnalysisContext, Thought, ThoughtType } from './engine/types';
import type { Suggestion } from './suggestion';
import { getLocalCaptureTime, isDayFirstLocale, resolveDueAt, type TextOrigin } from './textOrigin';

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

  return {
    suggestItems: async (_reader, text, origin) =>
      analyzeText(text, buildContext(origin)).map((thought) => buildSuggestion(thought, origin)),

    suggestSingleItem: async (_reader, text, origin, type) =>
      buildSuggestion(analyzeThought(text, buildContext(origin), type), origin),

    findDatedTasks: (text, origin) =>
      analyzeText(text, buildContext(origin))
        .filter((thought) => thought.isClearTask && thought.due !== null)
        .map((thought) => buildSuggestion(thought, origin)),
  };
}
