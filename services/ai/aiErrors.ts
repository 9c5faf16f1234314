import { UserFacingError } from '@/utils/errors';

const USER_MESSAGES = {
  missingModel: 'Choose a model in the AI settings.',
  unreachable: "Couldn't reach the server. Check the address, and that the server is running.",
  connectionLost: 'The connection dropped before the answer arrived.',
  timeout: 'The server took more than 30 seconds to answer.',
  redirect: 'This address redirects somewhere else. Enter the final address instead.',
  missingKey: 'This server needs a key.',
  unauthorized: "The server didn't accept the key.",
  noCredit: 'The account has no credit left.',
  forbidden: "The server doesn't allow this request. Check what the key may use.",
  notFound: 'No AI service was found at this address.',
  unknownModel: "The server doesn't have that model.",
  rateLimited: 'The server is getting too many requests. Try again later.',
  badRequest: "The server didn't accept the request. Check the model name.",
  serverError: 'The server reported an error.',
  responseTooLarge: "The server's answer was too large.",
  unexpectedResponse: "This address doesn't answer like an OpenAI-compatible service.",
  emptyAnswer: 'The model gave an empty answer.',
  refusal: 'The model declined to answer.',
} as const;

export type AiErrorCode = keyof typeof USER_MESSAGES;

interface AiErrorDetails extends ErrorOptions {
  retryAfterMs?: number | null;
  serverMessage?: string | null;
}

/** A request that produced no answer from the model. */
export class AiRequestError extends UserFacingError {
  readonly code: AiErrorCode;
  /** Non-null when the server asked for a delay before the next request. */
  readonly retryAfterMs: number | null;
  /** The server's own error text, with the key redacted. Displayed, but never stored. */
  readonly serverMessage: string | null;

  constructor(code: AiErrorCode, { retryAfterMs, serverMessage, cause }: AiErrorDetails = {}) {
    super(`AI request failed with code ${code}`, USER_MESSAGES[code], { cause });
    this.name = 'AiRequestError';
    this.code = code;
    this.retryAfterMs = retryAfterMs ?? null;
    this.serverMessage = serverMessage ?? null;
  }
}

/** The model answered, but not with the requested JSON. */
export class InvalidAnswerError extends UserFacingError {
  constructor(message: string) {
    super(message, 'The model answered, but not in a form OhAlso can read. Try another model.');
    this.name = 'InvalidAnswerError';
  }
}
