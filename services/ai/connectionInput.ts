import { getUserMessage, UserFacingError } from '@/utils/errors';

import { normalizeBaseUrl } from './baseUrl';

// Visible ASCII only, which is what an HTTP header value can carry unchanged.
const API_KEY_PATTERN = /^[!-~]{1,4096}$/;

/** The connection fields as typed. */
export interface AiConnectionInput {
  address: string;
  model: string;
  /** Empty keeps the stored key, provided that it was entered for the same address. */
  apiKey: string;
}

export type AiConnectionErrors = Partial<Record<keyof AiConnectionInput, string>>;

/** Removes surrounding whitespace and a pasted `Bearer` prefix. Throws `UserFacingError`. */
export function parseApiKey(input: AiConnectionInput): string {
  const apiKey = input.apiKey.trim().replace(/^Bearer\s+/i, '');
  if (apiKey && !API_KEY_PATTERN.test(apiKey)) {
    throw new UserFacingError(
      'apiKey does not match API_KEY_PATTERN',
      "That doesn't look like a key. Paste it again, with nothing else.",
    );
  }
  return apiKey;
}

/** Empty when the address is being cleared. A key needs an address. Throws `UserFacingError`. */
export function parseBaseUrl({ address, apiKey }: AiConnectionInput): string {
  return address.trim() || apiKey.trim() ? normalizeBaseUrl(address) : '';
}

function getParseError(parseField: () => string): string | undefined {
  try {
    parseField();
    return undefined;
  } catch (error) {
    return getUserMessage(error);
  }
}

export function getConnectionErrors(input: AiConnectionInput): AiConnectionErrors {
  return {
    address: getParseError(() => parseBaseUrl(input)),
    apiKey: getParseError(() => parseApiKey(input)),
  };
}
