import { parseSortAnswer } from '@/services/ai/sortPrompt';
import type { SortResult } from '@/types/sorting';

interface SortCall {
  text: string;
  nowISO: string;
  timeZone: string;
}

export function buildSortAnswer(fields: Partial<SortResult> = {}) {
  return JSON.stringify({
    type: 'task',
    title: 'AI title',
    body: '',
    dueAt: null,
    tags: [],
    ...fields,
  });
}

export function createFakeAiClient() {
  const client = {
    sortCalls: [] as SortCall[],
    /** Produces the model's raw answer. Tests replace it to fail, hang or answer badly. */
    getAnswer: async (_text: string) => buildSortAnswer(),
    async sort(text: string, nowISO: string, timeZone: string): Promise<SortResult> {
      client.sortCalls.push({ text, nowISO, timeZone });
      return parseSortAnswer(await client.getAnswer(text));
    },
    proposeSteps: async () => ['First step', 'Second step'],
    listModels: async () => ['test-model'],
  };
  return client;
}
