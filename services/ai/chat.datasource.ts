import { z } from 'zod/v3';

import type { AiConnection } from '@/types/sorting';
import type { Clock } from '@/types/system';
import { tryParseJson } from '@/utils/json';

import { AiRequestError } from './aiErrors';
import { assertSuccessfulResponse } from './responseErrors';

const MEBIBYTE = 1024 * 1024;
const MAX_COMPLETION_BYTES = MEBIBYTE;
// Aggregators list hundreds of models, each with a description.
const MAX_MODEL_LIST_BYTES = 8 * MEBIBYTE;

export interface RequestContext {
  connection: AiConnection;
  clock: Clock;
  signal: AbortSignal;
}

export interface ChatPrompt {
  /** The system message. Constant: it never contains user text. */
  instructions: string;
  /** Sent as the JSON of the user message. */
  data: Record<string, string>;
  schemaName: string;
  /** JSON Schema of each property of the answer. All are required. */
  schemaProperties: Record<string, object>;
}

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
    }),
  ),
});

// Ollama sends `data: null` when no model is installed.
const modelListSchema = z.object({ data: z.array(z.object({ id: z.string() })).nullable() });

async function readBodyText(response: Response, maxBytes: number): Promise<string> {
  if (!response.body) return '';
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  while (byteCount <= maxBytes) {
    const chunk = await reader.read().catch((cause: unknown) => {
      throw new AiRequestError('connectionLost', { cause });
    });
    if (chunk.done) return text + decoder.decode();
    byteCount += chunk.value.byteLength;
    text += decoder.decode(chunk.value, { stream: true });
  }
  await reader.cancel();
  throw new AiRequestError('responseTooLarge');
}

function isRedirect(response: Response): boolean {
  return response.type === 'opaqueredirect' || (response.status >= 300 && response.status < 400);
}

/** Sends a POST when `requestBody` is given and a GET otherwise. */
async function requestJson(
  { connection: { baseUrl, apiKey }, clock, signal }: RequestContext,
  path: string,
  maxResponseBytes: number,
  requestBody?: object,
): Promise<unknown> {
  const headers: Record<string, string> = { Accept: 'application/json' };
  if (requestBody) headers['Content-Type'] = 'application/json';
  if (apiKey) headers.Authorization = `Bearer ${apiKey}`;

  const response = await fetch(baseUrl + path, {
    method: requestBody ? 'POST' : 'GET',
    headers,
    body: requestBody && JSON.stringify(requestBody),
    // Following a redirect would send the text and the key to an address the user never entered.
    redirect: 'manual',
    credentials: 'omit',
    signal,
  }).catch((cause: unknown) => {
    throw new AiRequestError('unreachable', { cause });
  });

  const body = tryParseJson(await readBodyText(response, maxResponseBytes));
  if (isRedirect(response)) throw new AiRequestError('redirect');
  assertSuccessfulResponse(response, body, apiKey, clock.getNow());
  return body;
}

function getAnswerText(responseBody: unknown): string {
  const completion = completionSchema.safeParse(responseBody);
  if (!completion.success) throw new AiRequestError('unexpectedResponse');
  const [choice] = completion.data.choices;
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
    throw new AiRequestError('refusal');
  }
  if (choice?.finish_reason === 'error') throw new AiRequestError('serverError');
  if (!choice?.message?.content?.trim()) throw new AiRequestError('emptyAnswer');
  return choice.message.content;
}

function buildResponseFormat({ schemaName, schemaProperties }: ChatPrompt): object {
  const schema = {
    type: 'object',
    properties: schemaProperties,
    required: Object.keys(schemaProperties),
    additionalProperties: false,
  };
  return { type: 'json_schema', json_schema: { name: schemaName, strict: true, schema } };
}

/** Resolves to the model's answer text. Rejects with `AiRequestError`. */
export async function fetchCompletion(
  context: RequestContext,
  prompt: ChatPrompt,
): Promise<string> {
  const { model } = context.connection;
  if (!model) throw new AiRequestError('missingModel');
  const messages = [
    { role: 'system', content: prompt.instructions },
    { role: 'user', content: JSON.stringify(prompt.data) },
  ];

  // `temperature` and `max_tokens` are omitted because reasoning models reject them.
  async function postCompletion(responseFormat?: object): Promise<string> {
    const body = { model, messages, response_format: responseFormat };
    return getAnswerText(
      await requestJson(context, '/chat/completions', MAX_COMPLETION_BYTES, body),
    );
  }

  try {
    return await postCompletion(buildResponseFormat(prompt));
  } catch (error) {
    // Some servers reject `response_format`. The instructions describe the same shape.
    if (error instanceof AiRequestError && error.code === 'badRequest') return postCompletion();
    throw error;
  }
}

/** Resolves to the distinct model ids in alphabetical order. Rejects with `AiRequestError`. */
export async function fetchModelIds(context: RequestContext): Promise<string[]> {
  const modelList = modelListSchema.safeParse(
    await requestJson(context, '/models', MAX_MODEL_LIST_BYTES),
  );
  if (!modelList.success) throw new AiRequestError('unexpectedResponse');
  return [...new Set(modelList.data.data?.map((model) => model.id))].sort();
}
