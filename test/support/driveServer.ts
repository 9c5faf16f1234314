import { createHash } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

const CHUNK_GRANULARITY_BYTES = 256 * 1024;
const DEFAULT_FILE_FIELDS = 'kind,id,name,mimeType';

interface DriveFile {
  id: string;
  name?: string;
  description?: string;
  parents?: string[];
  content: Buffer;
}

interface UploadSession {
  file: DriveFile;
  sizeBytes: number;
  fields: string;
}

export interface ReceivedRequest {
  method: string;
  url: URL;
  headers: IncomingMessage['headers'];
  body: Buffer;
}

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: Buffer | object;
  /** Closes the connection after half of the body. */
  isTruncated?: boolean;
}

/** Return undefined for Drive's normal behaviour. `handleRequest` applies that behaviour. */
export type Interceptor = (
  request: ReceivedRequest,
  handleRequest: (request: ReceivedRequest) => Reply,
) => Reply | 'disconnect' | 'noResponse' | undefined;

export function buildError(status: number, reason: string): Reply {
  return { status, body: { error: { code: status, errors: [{ domain: 'global', reason }] } } };
}

function selectFields({ content, ...file }: DriveFile, fields: string) {
  const md5Checksum = createHash('md5').update(content).digest('hex');
  const resource = { ...file, kind: 'drive#file', size: String(content.length), md5Checksum };
  const entries = Object.entries(resource).filter(([name]) => fields.split(',').includes(name));
  return Object.fromEntries(entries);
}

/** The parts of the Drive API v3 that the app uses, on a loopback port. */
export async function startDriveServer() {
  const files: DriveFile[] = [];
  const sessions = new Map<string, UploadSession>();
  const requests: ReceivedRequest[] = [];
  let nextId = 1;

  function startUpload({ url, headers, body }: ReceivedRequest): Reply {
    const file = { ...JSON.parse(body.toString()), id: `id${nextId++}`, content: Buffer.alloc(0) };
    if (file.parents?.[0] !== 'appDataFolder') return buildError(403, 'insufficientScopes');
    const fields = url.searchParams.get('fields') ?? DEFAULT_FILE_FIELDS;
    sessions.set(file.id, { file, fields, sizeBytes: Number(headers['x-upload-content-length']) });
    return { status: 200, headers: { Location: `${url}&upload_id=${file.id}` } };
  }

  function continueUpload({ url, headers, body }: ReceivedRequest): Reply {
    const session = sessions.get(url.searchParams.get('upload_id') ?? '');
    if (!session) return buildError(404, 'notFound');
    const { file, sizeBytes, fields } = session;
    const range = /^bytes (?:\*|(\d+)-\d+)\/(\d+)$/.exec(headers['content-range'] ?? '');
    if (Number(range?.[2]) !== sizeBytes) return buildError(400, 'badContent');

    if (range?.[1] !== undefined) {
      const isLastChunk = file.content.length + body.length === sizeBytes;
      const isAligned = isLastChunk || body.length % CHUNK_GRANULARITY_BYTES === 0;
      if (Number(range[1]) !== file.content.length || !isAligned) {
        return buildError(400, 'badContent');
      }
      file.content = Buffer.concat([file.content, body]);
      if (isLastChunk) files.push(file);
    }
    const byteCount = file.content.length;
    if (byteCount === sizeBytes) return { status: 200, body: selectFields(file, fields) };
    return { status: 308, headers: byteCount > 0 ? { Range: `bytes=0-${byteCount - 1}` } : {} };
  }

  /** Drive may return short or empty pages, so pages alternate between no file and one. */
  function listFiles({ url: { searchParams } }: ReceivedRequest): Reply {
    if (searchParams.get('spaces') !== 'appDataFolder')
      return buildError(403, 'insufficientScopes');
    const fields = searchParams.get('fields') ?? '';
    const fileFields = /files\((.*)\)/.exec(fields)?.[1] ?? DEFAULT_FILE_FIELDS;
    const isNewestFirst = searchParams.get('orderBy') === 'createdTime desc';
    const orderedFiles = isNewestFirst ? [...files].reverse() : files;
    const pages = orderedFiles.flatMap((file) => [[], [selectFields(file, fileFields)]]);
    const pageIndex = Number(searchParams.get('pageToken')?.replace('~+/=', '') ?? 0);
    const hasNextPage = pageIndex + 1 < pages.length && fields.includes('nextPageToken');
    const nextPageToken = hasNextPage ? `~+/=${pageIndex + 1}` : undefined;
    return { status: 200, body: { files: pages[pageIndex] ?? [], nextPageToken } };
  }

  function accessFile({ method, url, headers }: ReceivedRequest): Reply {
    const file = files.find(({ id }) => url.pathname === `/drive/v3/files/${id}`);
    if (!file) return buildError(404, 'notFound');
    if (method === 'DELETE') {
      files.splice(files.indexOf(file), 1);
      return { status: 204 };
    }
    if (url.searchParams.get('alt') !== 'media') {
      return { status: 200, body: selectFields(file, DEFAULT_FILE_FIELDS) };
    }
    const range = /^bytes=(\d+)-(\d+)$/.exec(headers.range ?? '');
    if (!range) return { status: 200, body: file.content };
    const start = Number(range[1]);
    const body = file.content.subarray(start, Number(range[2]) + 1);
    const contentRange = `bytes ${start}-${start + body.length - 1}/${file.content.length}`;
    return { status: 206, headers: { 'Content-Range': contentRange }, body };
  }

  function handleRequest(request: ReceivedRequest): Reply {
    if (request.headers.authorization !== `Bearer ${drive.validToken}`) {
      return buildError(401, 'authError');
    }
    switch (`${request.method} ${request.url.pathname}`) {
      case 'POST /upload/drive/v3/files':
        return startUpload(request);
      case 'PUT /upload/drive/v3/files':
        return continueUpload(request);
      case 'GET /drive/v3/files':
        return listFiles(request);
      case 'GET /drive/v3/about':
        return { status: 200, body: { user: { emailAddress: 'sam@example.com' } } };
      default:
        return accessFile(request);
    }
  }

  async function respondToRequest(message: IncomingMessage, response: ServerResponse) {
    const url = new URL(message.url!, drive.origin);
    const { method = 'GET', headers } = message;
    const request = { method, url, headers, body: await buffer(message) };
    requests.push(request);
    const reply = drive.interceptor?.(request, handleRequest) ?? handleRequest(request);
    if (reply === 'noResponse') return;
    if (reply === 'disconnect') return void response.destroy();

    const body = Buffer.isBuffer(reply.body)
      ? reply.body
      : Buffer.from(JSON.stringify(reply.body) ?? '');
    response.writeHead(reply.status, { ...reply.headers, 'Content-Length': body.length });
    if (!reply.isTruncated) response.end(body);
    else response.write(body.subarray(0, body.length / 2), () => response.destroy());
  }

  // Reading the body rejects when the client aborts its request.
  const server = createServer((message, response) =>
    respondToRequest(message, response).catch(() => response.destroy()),
  );
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => server.close().closeAllConnections());

  const drive = {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    validToken: 'token-0',
    interceptor: undefined as Interceptor | undefined,
    files,
    sessions,
    requests,
    /** Applies `interceptor` only to the `ordinal`th request from now, counting from 1. */
    interceptRequest(ordinal: number, interceptor: Interceptor) {
      const requestCount = requests.length + ordinal;
      drive.interceptor = (request, handle) =>
        requests.length === requestCount ? interceptor(request, handle) : undefined;
    },
  };
  return drive;
}
