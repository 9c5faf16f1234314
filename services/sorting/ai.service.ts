import * as z from 'zod/mini';

import { getCaptureTime } from '@/services/captures/captureInput';
import type { CoreServices } from '@/services/coreServices';
import type { AiClient, AiClientFactory, AiConnection } from '@/types/sorting';
import { UserFacingError } from '@/utils/errors';

import { runWithTimeout } from './aiTimeout';
import { tryParseJson } from './answerJson';
import { normalizeBaseUrl } from './baseUrl';
import { formatCaptureTime } from './sortDates';

const CREDENTIAL_STORE_KEY = 'aiCredential';
// Visible ASCII only, which is what an HTTP header value can carry unchanged.
const API_KEY_PATTERN = /^[!-~]{1,4096}$/;
const CONNECTION_TEST_TEXT = 'Buy milk tomorrow';

const credentialSchema = z.object({ baseUrl: z.string(), apiKey: z.string() });

export interface AiConnectionInput {
  address: string;
  model: string;
  /** Empty keeps the stored key, provided that it was entered for the same address. */
  apiKey: string;
}

/** The only caller of the platform's `AiClient`. Requests need AI to be on, and time out. */
export interface AiService extends AiClient {
  /** Sorts a fixed sample sentence. Rejects with an error that names the cause. */
  testConnection(): Promise<void>;
  saveConnection(input: AiConnectionInput): Promise<void>;
  /** True when a key is stored for the current address. */
  hasApiKey(): Promise<boolean>;
  deleteApiKey(): Promise<void>;
}

/** Removes surrounding whitespace and a pasted `Bearer` prefix. Throws `UserFacingError`. */
export function normalizeApiKey(rawApiKey: string): string {
  const apiKey = rawApiKey.trim().replace(/^Bearer\s+/i, '');
  if (apiKey && !API_KEY_PATTERN.test(apiKey)) {
    throw new UserFacingError(
      'apiKey does not match API_KEY_PATTERN',
      "That doesn't look like a key. Paste it again, with nothing else.",
    );
  }
  return apiKey;
}

export function createAiService(
  { platform, settings }: CoreServices,
  createClient: AiClientFactory,
): AiService {
  const { secretStore, clock } = platform;

  async function findApiKey(baseUrl: string): Promise<string | null> {
    const json = await secretStore.getValue(CREDENTIAL_STORE_KEY);
    const credential = credentialSchema.safeParse(tryParseJson(json ?? '')).data;
    return credential?.baseUrl === baseUrl ? credential.apiKey : null;
  }

  async function getConnection(): Promise<AiConnection> {
    const { aiBaseUrl, aiModel } = settings.getSettings();
    const baseUrl = normalizeBaseUrl(aiBaseUrl);
    return { baseUrl, model: aiModel, apiKey: await findApiKey(baseUrl) };
  }

  const client = createClient(getConnection);

  async function runRequest<Result>(send: () => Promise<Result>): Promise<Result> {
    if (!settings.getSettings().aiEnabled) {
      throw new UserFacingError('aiEnabled is false', 'AI is off. Turn it on in Settings.');
    }
    return runWithTimeout(platform, send);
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
      const address = input.address.trim();
      const apiKey = normalizeApiKey(input.apiKey);
      // An empty address clears the setting, but a key cannot be stored without one.
      const baseUrl = address || apiKey ? normalizeBaseUrl(address) : '';
      if (apiKey) {
        await secretStore.setValue(CREDENTIAL_STORE_KEY, JSON.stringify({ baseUrl, apiKey }));
      }
      await settings.updateSettings({ aiBaseUrl: address, aiModel: input.model.trim() });
    },

    async hasApiKey() {
      if (!settings.getSettings().aiBaseUrl) return false;
      return (await getConnection()).apiKey !== null;
    },

    deleteApiKey: () => secretStore.deleteValue(CREDENTIAL_STORE_KEY),
  };
}
