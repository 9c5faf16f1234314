import { once } from 'node:events';

import { describe, expect, onTestFinished, test } from 'vitest';

import { AI_TIMEOUT_MS } from '@/services/ai/aiTimeout';
import { createHttpAiClient } from '@/services/ai/httpAiClient';
import { SETTINGS_KEY } from '@/services/settings/settings.service';
import {
  captureAndSort,
  createAutoSortApp,
  expectProposalReady,
} from '@/test/services/sorting/support';
import {
  type ChatHandler,
  respondWithAnswer,
  respondWithJson,
  startChatServer,
} from '@/test/support/chatServer';
import { buildSortAnswer } from '@/test/support/fakeAiClient';

const TEXT = 'pay "internet" bill – 30 € 🔑';
const API_KEY = crypto.randomUUID();
const ANSWER = buildSortAnswer({ title: 'Pay bill', dueAt: '2027-01-09', tags: ['bills'] });

async function startServer(handler: ChatHandler) {
  const server = await startChatServer(handler);
  onTestFinished(server.close);
  return server;
}

async function createConnectedApp(handler = respondWithAnswer(ANSWER)) {
  const server = await startServer(handler);
  const app = await createAutoSortApp({
    configurePlatform(platform) {
      platform.createAiClient = (getConnection) => createHttpAiClient(platform, getConnection);
    },
  });
  await app.services.ai.saveConnection({ address: server.origin, model: 'small', apiKey: API_KEY });
  return { app, server };
}

describe('the request', () => {
  test('has only the model, the messages and a strict schema', async () => {
    const { app, server } = await createConnectedApp();
    await captureAndSort(app, TEXT);
    const { path, body } = server.requests[0]!;
    expect(path).toBe('/v1/chat/completions');
    expect(Object.keys(body)).toEqual(['model', 'messages', 'response_format']);
    expect(body.response_format).toMatchObject({
      type: 'json_schema',
      json_schema: {
        strict: true,
        schema: {
          required: ['type', 'title', 'body', 'dueAt', 'tags'],
          additionalProperties: false,
        },
      },
    });
  });

  test('carries the capture as JSON data, with only its time and zone', async () => {
    const { app, server } = await createConnectedApp();
    await captureAndSort(app, TEXT);
    const [systemMessage, userMessage] = server.requests[0]!.body.messages!;
    expect(systemMessage!.content).not.toContain('internet');
    expect(JSON.parse(userMessage!.content)).toEqual({
      text: TEXT,
      writtenAt: '2027-01-08T10:00:00+00:00',
      weekday: 'Friday',
      timeZone: 'Europe/London',
    });
  });

  test('is not sent while AI is off', async () => {
    const { app, server } = await createConnectedApp();
    await app.services.settings.updateSettings({ aiEnabled: false });
    await captureAndSort(app, TEXT);
    await expect(app.services.ai.testConnection()).rejects.toThrow('aiEnabled is false');
    await expect(app.services.ai.listModels()).rejects.toThrow('aiEnabled is false');
    await expect(app.services.ai.proposeSteps('Tax', '')).rejects.toThrow('aiEnabled is false');
    expect(server.requests).toEqual([]);
  });

  test('is repeated once without the schema after a 400', async () => {
    const rejectSchema = respondWithJson(400, { error: { message: 'Unknown response_format' } });
    const { app, server } = await createConnectedApp((response, request) => {
      const handler = request.body.response_format ? rejectSchema : respondWithAnswer(ANSWER);
      handler(response, request);
    });
    const { capture, proposal } = await captureAndSort(app, TEXT);
    expect(server.requests).toHaveLength(2);
    expect(proposal.items).toMatchObject([{ title: 'Pay bill' }]);
    expect(capture.text).toBe(TEXT);
  });
});

describe('the key', () => {
  test('is sent to its address, however that address is typed', async () => {
    const { app, server } = await createConnectedApp();
    const address = `${server.origin}/v1/`;
    await app.services.ai.saveConnection({ address, model: 'small', apiKey: '' });
    await app.services.ai.testConnection();
    expect(server.requests[0]!.headers.authorization).toBe(`Bearer ${API_KEY}`);
  });

  test('is not sent after the address setting changes', async () => {
    const { app } = await createConnectedApp();
    const otherServer = await startServer(respondWithAnswer(ANSWER));
    await app.services.settings.updateSettings({ aiBaseUrl: otherServer.origin });
    await app.services.ai.testConnection();
    expect(otherServer.requests[0]!.headers.authorization).toBeUndefined();
    expect(await app.services.ai.hasApiKey()).toBe(false);
  });

  test('does not follow a redirect', async () => {
    const otherServer = await startServer(respondWithAnswer(ANSWER));
    const { app } = await createConnectedApp(
      respondWithJson(307, {}, { Location: `${otherServer.origin}/v1/chat/completions` }),
    );
    await expect(app.services.ai.testConnection()).rejects.toMatchObject({ code: 'redirect' });
    expect(otherServer.requests).toEqual([]);
  });

  test('is not stored with the settings', async () => {
    const { app } = await createConnectedApp();
    expect(await app.platform.settingsStore.getValue(SETTINGS_KEY)).not.toContain(API_KEY);
  });

  test('is redacted when the server quotes it', async () => {
    const { app } = await createConnectedApp(
      respondWithJson(401, { error: { message: `Incorrect key: ${API_KEY}` } }),
    );
    await expect(app.services.ai.testConnection()).rejects.toMatchObject({
      serverMessage: 'Incorrect key: [key]',
    });
  });

  test('may be pasted with whitespace and a Bearer prefix', async () => {
    const { app, server } = await createConnectedApp();
    const apiKey = ' Bearer pasted-key\n';
    await app.services.ai.saveConnection({ address: server.origin, model: 'small', apiKey });
    await app.services.ai.testConnection();
    expect(server.requests[0]!.headers.authorization).toBe('Bearer pasted-key');
  });

  test('is no longer sent once deleted', async () => {
    const { app, server } = await createConnectedApp();
    await app.services.ai.deleteApiKey();
    await app.services.ai.testConnection();
    expect(server.requests[0]!.headers.authorization).toBeUndefined();
  });
});

describe('the answer', () => {
  test.each([
    ['plain JSON', ANSWER],
    ['fenced JSON', `\`\`\`json\n${ANSWER}\n\`\`\``],
    ['think tags', `<think>Maybe {"type":"memory"}?</think>\n${ANSWER}`],
    ['reasoning without a start tag', `Maybe {"type":"memory"}?</think>${ANSWER}`],
    ['JSON inside prose', `Here you go: ${ANSWER} Anything else? {}`],
    ['omitted empty fields', '{"type":"Task","title":"Pay bill"}'],
  ])('gives a proposal for %s', async (_name, answer) => {
    const { app } = await createConnectedApp(respondWithAnswer(answer));
    const { capture, proposal } = await captureAndSort(app, TEXT);
    expect(proposal).toMatchObject({ origin: 'ai', items: [{ type: 'task', title: 'Pay bill' }] });
    expect(capture).toMatchObject({ state: 'inbox', text: TEXT });
  });

  test('keeps braces, quotes, fences and tags inside its strings', async () => {
    const body = 'a } brace, a \\" quote, ``` and <think>tags</think>';
    const { app } = await createConnectedApp(respondWithAnswer(buildSortAnswer({ body })));
    expect((await captureAndSort(app, TEXT)).proposal.items).toMatchObject([{ body }]);
  });

  test.each([
    ['prose', 'That looks like a task.'],
    ['truncated JSON', ANSWER.slice(0, 30)],
    ['unfinished reasoning', `<think>Perhaps ${ANSWER}`],
    ['an unknown type', '{"type":"event","title":"Pay bill"}'],
    ['a blank title', buildSortAnswer({ title: ' ' })],
  ])('falls back to a memory for %s', async (_name, answer) => {
    const { app } = await createConnectedApp(respondWithAnswer(answer));
    const { capture, proposal } = await captureAndSort(app, TEXT);
    expect(proposal).toMatchObject({ origin: 'fallback', items: [{ type: 'memory', body: TEXT }] });
    expect(capture.text).toBe(TEXT);
  });
});

describe('a failure', () => {
  const dropBeforeHeaders: ChatHandler = (response) => response.destroy();
  const dropDuringBody: ChatHandler = (response) =>
    response.write('{"choices":', () => response.socket?.end());
  const respondWithHtml: ChatHandler = (response) => response.end('<html>Sign in</html>');
  const respondWithChoice = (choice: object) => respondWithJson(200, { choices: [choice] });

  test.each([
    ['a refusal', respondWithChoice({ message: { content: null, refusal: 'No.' } }), 'declined'],
    ['a content filter', respondWithChoice({ finish_reason: 'content_filter' }), 'declined'],
    ['missing content', respondWithChoice({ message: {} }), 'empty answer'],
    ['an error inside a 200', respondWithJson(200, { error: { code: 402 } }), 'no credit'],
    ['a persistent 400', respondWithJson(400, [{ error: { message: 'Bad' } }]), 'model name'],
    ['a 401', respondWithJson(401, {}), "didn't accept the key"],
    ['a 403', respondWithJson(403, {}), "doesn't allow"],
    ['a 404', respondWithJson(404, {}), 'No AI service'],
    ['an unknown model', respondWithJson(404, { error: 'model not found' }), 'that model'],
    ['a 429 with a long wait', respondWithJson(429, {}, { 'Retry-After': '600' }), 'too many'],
    ['a used-up quota', respondWithJson(429, { error: { code: 'insufficient_quota' } }), 'credit'],
    ['a 500', respondWithJson(500, {}), 'reported an error'],
    ['a connection dropped before the headers', dropBeforeHeaders, "Couldn't reach"],
    ['a connection dropped during the body', dropDuringBody, 'connection dropped'],
    ['a web page', respondWithHtml, 'OpenAI-compatible'],
    ['an answer of 20 MB', respondWithAnswer('x'.repeat(20_000_000)), 'too large'],
  ])('keeps the text and names the cause for %s', async (_name, handler, expectedCause) => {
    const { app } = await createConnectedApp(handler);
    expect((await captureAndSort(app, TEXT)).capture).toMatchObject({
      state: 'failed',
      text: TEXT,
      error: expect.stringContaining(expectedCause),
    });
  });

  test('follows a 30 s hang, which also closes the connection', async () => {
    let connectionClosed: Promise<unknown> | undefined;
    const { app } = await createConnectedApp((response) => {
      connectionClosed = once(response, 'close');
      app.platform.clock.advanceBy(AI_TIMEOUT_MS);
    });
    const { capture } = await captureAndSort(app, TEXT);
    expect(capture).toMatchObject({ state: 'failed', text: TEXT });
    expect(capture.error).toContain('30 seconds');
    await expect(connectionClosed).resolves.toBeDefined();
  });
});

describe('a 429', () => {
  test.each([
    [{ 'Retry-After': '7' }, 7000],
    [{ 'Retry-After': 'Fri, 08 Jan 2027 10:00:20 GMT' }, 20_000],
    [{ 'Retry-After-Ms': '1500' }, 1500],
    [{}, 5000],
  ])('with headers %j is retried after %i ms', async (headers, expectedDelayMs) => {
    const { app, server } = await createConnectedApp(respondWithJson(429, {}, headers));
    const { capture } = await captureAndSort(app, TEXT);
    server.handler = respondWithAnswer(ANSWER);

    app.platform.clock.advanceBy(expectedDelayMs - 1);
    await app.services.processPendingWork();
    expect(server.requests).toHaveLength(1);

    app.platform.clock.advanceBy(1);
    await expectProposalReady(app, capture.id);
  });
});

describe('listModels', () => {
  test('returns the ids in alphabetical order', async () => {
    const { app, server } = await createConnectedApp(
      respondWithJson(200, { data: [{ id: 'small' }, { id: 'large' }] }),
    );
    expect(await app.services.ai.listModels()).toEqual(['large', 'small']);
    expect(server.requests[0]!.path).toBe('/v1/models');
  });
});

describe('proposeSteps', () => {
  test("sends only the task's title and notes", async () => {
    const { app, server } = await createConnectedApp(respondWithAnswer('{"steps":["Start"]}'));
    await app.services.ai.proposeSteps('Do taxes', 'Due in April');
    const userMessage = server.requests[0]!.body.messages![1]!;
    expect(JSON.parse(userMessage.content)).toEqual({ title: 'Do taxes', notes: 'Due in April' });
  });

  test('drops blank and repeated steps', async () => {
    const answer = JSON.stringify({ steps: ['Find\nthe form', ' ', 'Sign it', 'Sign it'] });
    const { app } = await createConnectedApp(respondWithAnswer(answer));
    expect(await app.services.ai.proposeSteps('Do taxes', '')).toEqual([
      'Find the form',
      'Sign it',
    ]);
  });

  test('rejects an answer without steps', async () => {
    const { app } = await createConnectedApp(respondWithAnswer('{"steps":[]}'));
    await expect(app.services.ai.proposeSteps('Do taxes', '')).rejects.toThrow('no non-empty step');
  });
});
