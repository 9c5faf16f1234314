import { z } from 'zod/v3';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { Clock } from '@/types/system';
import { parseJson } from '@/utils/json';

import {
  BackupError,
  type BackupErrorKind,
  isBackupError,
  throwIfCancelled,
} from '../backupErrors';

export const DRIVE_ORIGIN = 'https://www.googleapis.com';
export const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
export const RESUME_INCOMPLETE_STATUS = 308;

const MAX_RETRY_COUNT = 4;
const RATE_LIMIT_REASONS = ['userRateLimitExceeded', 'rateLimitExceeded', 'dailyLimitExceeded'];

export interface DriveConnection {
  origin: string;
  clock: Pick<Clock, 'startTimer'>;
  /** Shows no UI. Resolves to null when consent is needed. */
  getToken(): Promise<string | null>;
  /** Makes the next `getToken` return a new token. */
  clearToken(token: string): Promise<void>;
}

export interface DriveRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Path and query. The token is therefore sent only to `DriveConnection.origin`. */
  path: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  signal?: AbortSignal;
}

export interface DriveResponse {
  status: number;
  headers: Headers;
  body: Uint8Array;
}

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

export function parseBody<Value>(schema: z.ZodType<Value>, response: DriveResponse): Value {
  const value = parseJson(schema, new TextDecoder().decode(response.body));
  if (!value) throw new BackupError('unavailable', `Unexpected body with HTTP ${response.status}`);
  return value;
}

function classifyFailure(status: number, reason: string): BackupErrorKind {
  if (status === 401 || reason === 'insufficientPermissions') return 'consentLost';
  if (reason === 'storageQuotaExceeded') return 'driveFull';
  if (status === 404 || status === 410) return 'notFound';
  const isTransient =
    status >= 500 || status === 408 || status === 429 || RATE_LIMIT_REASONS.includes(reason);
  return isTransient ? 'unavailable' : 'refused';
}

async function fetchWithToken(
  { origin, clock, getToken, clearToken }: DriveConnection,
  { method, path, headers, body, signal }: DriveRequest,
): Promise<DriveResponse> {
  throwIfCancelled(signal);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const cancelTimeout = clock.startTimer(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    const token = await getToken();
    if (token === null) throw new BackupError('consentLost', 'getToken returned null');
    const response = await fetch(`${origin}${path}`, {
      method,
      headers: { ...headers, Authorization: `Bearer ${token}` },
      body,
      signal: controller.signal,
    });
    const responseBody = new Uint8Array(await response.arrayBuffer());
    if (response.status === 401) await clearToken(token);
    return { status: response.status, headers: response.headers, body: responseBody };
  } catch (error) {
    throwIfCancelled(signal);
    if (error instanceof BackupError) throw error;
    throw new BackupError('network', `${method} request failed`, { cause: error });
  } finally {
    cancelTimeout();
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Refreshes the token once after a 401. Rejects unless the status is 2xx or 308. */
export async function sendRequest(
  connection: DriveConnection,
  request: DriveRequest,
): Promise<DriveResponse> {
  let response = await fetchWithToken(connection, request);
  if (response.status === 401) response = await fetchWithToken(connection, request);

  const { status, body } = response;
  if (status < 300 || status === RESUME_INCOMPLETE_STATUS) return response;
  const errorBody = parseJson(errorBodySchema, new TextDecoder().decode(body));
  const reason = errorBody?.error.errors[0]?.reason ?? '';
  throw new BackupError(classifyFailure(status, reason), `HTTP ${status} ${reason}`);
}

/** Resolves early when `signal` aborts. */
function waitForDelay(
  { clock }: DriveConnection,
  delayMs: number,
  signal: AbortSignal | undefined,
): Promise<void> {
  return new Promise((resolve) => {
    function finishWaiting(): void {
      cancelTimer();
      signal?.removeEventListener('abort', finishWaiting);
      resolve();
    }
    const cancelTimer = clock.startTimer(finishWaiting, delayMs);
    signal?.addEventListener('abort', finishWaiting);
  });
}

/** Repeats `runAttempt` after a transient failure, with exponential back-off and jitter. */
export async function retryWithBackoff<Result>(
  connection: DriveConnection,
  signal: AbortSignal | undefined,
  runAttempt: (isRetry: boolean) => Promise<Result>,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await runAttempt(retryCount > 0);
    } catch (error) {
      const isTransient = isBackupError(error, 'network', 'unavailable');
      if (!isTransient || retryCount === MAX_RETRY_COUNT) throw error;
      await waitForDelay(connection, (2 ** retryCount + Math.random()) * SECOND_MS, signal);
    }
  }
}

export function sendWithRetries(
  connection: DriveConnection,
  request: DriveRequest,
): Promise<DriveResponse> {
  return retryWithBackoff(connection, request.signal, () => sendRequest(connection, request));
}
