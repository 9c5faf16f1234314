import type { AiClient, AiConnection } from '@/types/sorting';

import { runWithTimeout, type TimeoutPlatform } from './aiTimeout';
import { fetchCompletion, fetchModelIds, type RequestContext } from './chat.datasource';
import { buildSortPrompt, parseSortAnswer } from './sortPrompt';
import { buildStepsPrompt, parseStepsAnswer } from './stepsPrompt';

/** The `Sorter` and `StepPlanner` for any OpenAI-compatible chat-completions endpoint. */
export function createHttpAiClient(
  platform: TimeoutPlatform,
  getConnection: () => Promise<AiConnection>,
): AiClient {
  function runRequest<Result>(
    sendRequest: (context: RequestContext) => Promise<Result>,
  ): Promise<Result> {
    return runWithTimeout(platform, async (signal) =>
      sendRequest({ connection: await getConnection(), clock: platform.clock, signal }),
    );
  }

  return {
    async sort(text, nowISO, timeZone) {
      const prompt = buildSortPrompt(text, nowISO, timeZone);
      return parseSortAnswer(await runRequest((context) => fetchCompletion(context, prompt)));
    },

    async proposeSteps(title, notes) {
      const prompt = buildStepsPrompt(title, notes);
      return parseStepsAnswer(await runRequest((context) => fetchCompletion(context, prompt)));
    },

    listModels: () => runRequest(fetchModelIds),
  };
}
