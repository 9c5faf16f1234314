import { z } from 'zod/v3';

import { formatCaptureTime, getCaptureTime } from '@/services/captures/captureTime';
import type { CoreServices } from '@/services/coreServices';
import type { AiClient, AiClientFactory, AiConnection } from '@/types/sorting';
import { UserFacingError } from '@/utils/errors';
import { parseJson } from '@/utils/json';

import { runWithTimeout } from './aiTimeout';
import { normalizeBaseUrl } from './baseUrl';
import { type AiConnectionInput, parseApiKey, parseBaseUrl } from './connectionInput';

const CREDENTIAL_STORE_KEY = 'aiCredential';
const CONNECTION_TEST_TEXT = 'Buy milk tomorrow';

const credentialSchema = z.object({ baseUrl: z.string(), apiKey: z.string() });

/** The only caller of the platform's `AiClient`. Requests need AI to be on, and time out. */
export interface AiService extends AiClient {
  /** Sorts a fixed sample sentence. Rejects with an error that names the cause. */
  testConnection(): Promise<void>;
  /** Clearing the address also deletes the key. */
  saveConnection(input: AiConnectionInput): Promise<void>;
  /** True when a key is stored for the current address. */
  hasApiKey(): Promise<boolean>;
  deleteApiKey(): Promise<void>;
}

export function createAiService(
  { platform, settings }: CoreServices,
  createClient: AiClientFactory,
): AiService {
  const { secretStore, clock } = platform;

  async function findApiKey(baseUrl: string): Promise<string | null> {
    const json = await secretStore.getValue(CREDENTIAL_STORE_KEY);
    const credential = parseJson(credentialSchema, json ?? '');
    return credential?.baseUrl === baseUrl ? credential.apiKey : null;
  }

  async function getConnection(): Promise<AiConnection> {
    const { aiBaseUrl, aiModel } = settings.getSettings();
    const baseUrl = normalizeBaseUrl(aiBaseUrl);
    return { baseUrl, model: aiModel, apiKey: await findApiKey(baseUrl) };
  }

  const client = createClient(getConnection);

  async function runRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    if (!settings.getSettings().aiEnabled) {
      throw new UserFacingError('aiEnabled is false', 'AI is off. Turn it on in Settings.');
    }
    return runWithTimeout(platform, sendRequest);
  }

  return {
    sort: (text, nowISO, timeZone) => runRequest(() => client.sort(text, nowISO, timeZone)),

    proposeSteps: (title, notes) => runRequest(() => client.proposeSteps(title, notes)),

    listModels: () => runRequest(() => client.listModels()),

    async testConnection() {
      const now = getCaptureTime(clock);
      await runRequest(() =>
        client.sort(CONNECTION_TEST_TEXT, formatCaptureTime(now), now.timeZone),
      );
    },

    async saveConnection(input) {
      const baseUrl = parseBaseUrl(input);
      const apiKey = parseApiKey(input);
      if (apiKey) {
        await secretStore.setValue(CREDENTIAL_STORE_KEY, JSON.stringify({ baseUrl, apiKey }));
      } else if (!baseUrl) {
        await secretStore.deleteValue(CREDENTIAL_STORE_KEY);
      }
      await settings.updateSettings({
        aiBaseUrl: input.address.trim(),
        aiModel: input.model.trim(),
      });
    },

    async hasApiKey() {
      if (!settings.getSettings().aiBaseUrl) return false;
      return (await getConnection()).apiKey !== null;
    },

    deleteApiKey: () => secretStore.deleteValue(CREDENTIAL_STORE_KEY),
  };
}
