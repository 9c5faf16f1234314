import { SECOND_MS } from '@/constants/time';
import { AiRequestError } from '@/services/ai/aiErrors';
import { AI_TIMEOUT_MS } from '@/services/ai/aiTimeout';
import { createHttpAiClient } from '@/services/ai/httpAiClient';
import { parseSortAnswer } from '@/services/ai/sortPrompt';
import { parseStepsAnswer } from '@/services/ai/stepsPrompt';
import type { Platform } from '@/types/platform';
import type { AiClient, AiClientFactory } from '@/types/sorting';
import type { StoreApi } from 'zustand';

import { buildLocalSortResult, buildLocalSteps } from './localAnswers';
import { createPersistedStore } from '../platform/browserStorage';

// Long enough to see the `processing` state.
const NORMAL_LATENCY_MS = 800;
const SLOW_LATENCY_MS = AI_TIMEOUT_MS + 5 * SECOND_MS;

export type AiBehavior = 'normal' | 'invalidJson' | 'slow' | 'error' | 'realClient';

export interface SimulatedAi {
  store: StoreApi<{ behavior: AiBehavior }>;
  createAiClient: AiClientFactory;
}

export function createSimulatedAi(platform: Pick<Platform, 'clock' | 'lifecycle'>): SimulatedAi {
  const store = createPersistedStore<{ behavior: AiBehavior }>('phone', 'ai', {
    behavior: 'normal',
  });

  /** Resolves to the raw text of a model's answer, which the shipped parsers then read. */
  async function simulateAnswer(normalAnswer: object): Promise<string> {
    const { behavior } = store.getState();
    const latencyMs = behavior === 'slow' ? SLOW_LATENCY_MS : NORMAL_LATENCY_MS;
    await new Promise<void>((resolve) => platform.clock.startTimer(resolve, latencyMs));
    if (behavior === 'error') throw new AiRequestError('serverError');
    return behavior === 'invalidJson' ? '{"type": "task", "title":' : JSON.stringify(normalAnswer);
  }

  const localClient: AiClient = {
    sort: async (text, nowISO) =>
      parseSortAnswer(await simulateAnswer(await buildLocalSortResult(text, nowISO))),
    proposeSteps: async (title) =>
      parseStepsAnswer(await simulateAnswer({ steps: buildLocalSteps(title) })),
    listModels: async () => ['local-large', 'local-small'],
  };

  const createAiClient: AiClientFactory = (getConnection) => {
    const httpClient = createHttpAiClient(platform, getConnection);
    const getClient = (): AiClient =>
      store.getState().behavior === 'realClient' ? httpClient : localClient;
    return {
      sort: (text, nowISO, timeZone) => getClient().sort(text, nowISO, timeZone),
      proposeSteps: (title, notes) => getClient().proposeSteps(title, notes),
      listModels: () => getClient().listModels(),
    };
  };

  return { store, createAiClient };
}
