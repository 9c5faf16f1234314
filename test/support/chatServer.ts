import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

export interface ChatRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: {
    model?: string;
    messages?: { role: string; content: string }[];
    response_format?: unknown;
  };
}

export type ChatHandler = (response: ServerResponse, request: ChatRequest) => void;

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', 'Authorization, Content-Type'],
]);

export function respondWithJson(status: number, body: unknown, headers = {}): ChatHandler {
  return (response) => {
    response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
    response.end(JSON.stringify(body));
  };
}

export function respondWithAnswer(content: string): ChatHandler {
  return respondWithJson(200, {
    choices: [{ finish_reason: 'stop', message: { role: 'assistant', content, refusal: null } }],
  });
}

/** A chat-completions server on a free loopback port. Assign `handler` to change its behaviour. */
export async function startChatServer(handler: ChatHandler) {
  const httpServer = createServer(async (message, response) => {
    response.setHeaders(CORS_HEADERS);
    if (message.method === 'OPTIONS') return void response.end();
    const body = JSON.parse((await readText(message)) || '{}');
    const request = { path: message.url ?? '', headers: message.headers, body };
    server.requests.push(request);
    server.handler(response, request);
  });
  await new Promise<void>((resolve) => httpServer.listen(0, '127.0.0.1', resolve));
  const { port } = httpServer.address() as AddressInfo;

  const server = {
    origin: `http://127.0.0.1:${port}`,
    requests: [] as ChatRequest[],
    handler,
    close(): void {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
  return server;
}
