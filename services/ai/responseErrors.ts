import { z } from 'zod/v3';

import { DAY_MS, SECOND_MS } from '@/constants/time';
import { abbreviateText, collapseWhitespace } from '@/utils/text';

import { type AiErrorCode, AiRequestError } from './aiErrors';

const DEFAULT_RATE_LIMIT_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_AFTER_MS = DAY_MS;
const MAX_SERVER_MESSAGE_LENGTH = 200;

const errorBodySchema = z.object({
  error: z.union([
    z.string(),
    z.object({ message: z.string().catch(''), code: z.unknown().optional() }),
  ]),
});

interface ServerError {
  message: string;
  code?: unknown;
}

function parseServerError(body: unknown): ServerError | null {
  // Gemini wraps its error body in an array.
  const error = errorBodySchema.safeParse(Array.isArray(body) ? body[0] : body).data?.error;
  if (!error) return null;
  return typeof error === 'string' ? { message: error } : error;
}

function getErrorCode(status: number, error: ServerError | null, hasKey: boolean): AiErrorCode {
  if (status === 402 || error?.code === 'insufficient_quota') return 'noCredit';
  if (status === 401) return hasKey ? 'unauthorized' : 'missingKey';
  if (status === 403) return 'forbidden';
  if (status === 404) return /\bmodel\b/i.test(error?.message ?? '') ? 'unknownModel' : 'notFound';
  if (status === 429) return 'rateLimited';
  return status === 400 || status === 422 ? 'badRequest' : 'serverError';
}

/** Reads `retry-after-ms`, or `retry-after` as seconds or an HTTP date. NaN when neither is valid. */
function readRetryAfterMs(headers: Headers, now: Date): number {
  const milliseconds = headers.get('retry-after-ms');
  if (milliseconds) return Number(milliseconds);
  const value = headers.get('retry-after') ?? '';
  return /^[\d.]+$/.test(value) ? Number(value) * SECOND_MS : Date.parse(value) - now.getTime();
}

function getRetryAfterMs(code: AiErrorCode, headers: Headers, now: Date): number | null {
  const delayMs = readRetryAfterMs(headers, now);
  if (Number.isNaN(delayMs)) return code === 'rateLimited' ? DEFAULT_RATE_LIMIT_DELAY_MS : null;
  return Math.min(Math.max(Math.ceil(delayMs), 0), MAX_RETRY_AFTER_MS);
}

function redactServerMessage(message: string, apiKey: string | null): string {
  const redactedMessage = apiKey ? message.replaceAll(apiKey, '[key]') : message;
  return abbreviateText(collapseWhitespace(redactedMessage), MAX_SERVER_MESSAGE_LENGTH);
}

/** Throws `AiRequestError` for an error status, and for an error body under any status. */
export function assertSuccessfulResponse(
  response: Response,
  body: unknown,
  apiKey: string | null,
  now: Date,
): void {
  const error = parseServerError(body);
  if (response.ok && !error) return;
  // OpenRouter can respond with 200 and put the actual status in `error.code`.
  const status = response.ok ? Number(error?.code) : response.status;
  const code = getErrorCode(status, error, apiKey !== null);
  throw new AiRequestError(code, {
    retryAfterMs: getRetryAfterMs(code, response.headers, now),
    serverMessage: error?.message ? redactServerMessage(error.message, apiKey) : null,
  });
}
