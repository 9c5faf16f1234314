import { describe, expect, test } from 'vitest';

import { fetchAccountAddress } from '@/services/backup/drive/drive.datasource';
import { REQUEST_TIMEOUT_MS } from '@/services/backup/drive/driveHttp';
import { buildError, type Interceptor, startDriveServer } from '@/test/support/driveServer';

import { createDriveFixture, THREE_CHUNK_BYTES } from './storeSupport';

const disconnectAfterHandling: Interceptor = (request, handleRequest) => {
  handleRequest(request);
  return 'disconnect';
};
const storePartOfChunk: Interceptor = (request, handleRequest) =>
  handleRequest({ ...request, body: request.body.subarray(0, 256 * 1024) });

describe('upload', () => {
  // Request 1 starts the session, and requests 2 to 4 carry the chunks.
  test.each<[string, number, Interceptor]>([
    ['a 503 when starting', 1, () => buildError(503, 'backendError')],
    ['a dropped first chunk', 2, () => 'disconnect'],
    ['a dropped later chunk', 3, () => 'disconnect'],
    ['a lost 308 response', 3, disconnectAfterHandling],
    ['a 308 that confirms part of a chunk', 3, storePartOfChunk],
    ['a 403 rate limit', 3, () => buildError(403, 'userRateLimitExceeded')],
    ['a 429', 3, () => buildError(429, 'rateLimitExceeded')],
    ['a lost final response', 4, disconnectAfterHandling],
  ])('resumes in the same session after %s', async (_, ordinal, interceptor) => {
    const { server, store, uploadArchive } = await createDriveFixture();
    server.interceptRequest(ordinal, interceptor);

    const backup = await uploadArchive({ sizeBytes: THREE_CHUNK_BYTES });

    expect(await store.list()).toEqual([{ ...backup, md5: backup.expectedMd5 }]);
    expect(server.sessions.size).toBe(1);
  });

  test('starts again when the session has expired', async () => {
    const { server, store, uploadArchive } = await createDriveFixture();
    server.interceptRequest(3, () => void server.sessions.clear());

    const backup = await uploadArchive({ sizeBytes: THREE_CHUNK_BYTES });

    expect(await store.list()).toEqual([{ ...backup, md5: backup.expectedMd5 }]);
  });

  test.each([
    ['expires every session', buildError(404, 'notFound')],
    ['never confirms a byte', { status: 308 }],
  ])('fails when Drive %s', async (_, reply) => {
    const { server, uploadArchive } = await createDriveFixture();
    server.interceptor = ({ method }) => (method === 'PUT' ? reply : undefined);

    await expect(uploadArchive()).rejects.toMatchObject({ kind: 'unavailable' });
  });

  test('reports a full Drive without retrying', async () => {
    const { server, uploadArchive } = await createDriveFixture();
    server.interceptor = () => buildError(403, 'storageQuotaExceeded');

    await expect(uploadArchive()).rejects.toMatchObject({
      userMessage: expect.stringContaining('Your Google Drive is full'),
    });
    expect(server.requests).toHaveLength(1);
  });

  test('sends nothing to a session address on another origin', async () => {
    const { server, uploadArchive } = await createDriveFixture();
    const otherServer = await startDriveServer();
    server.interceptor = () => ({ status: 200, headers: { Location: `${otherServer.origin}/` } });

    await expect(uploadArchive()).rejects.toMatchObject({ kind: 'unavailable' });
    expect(otherServer.requests).toEqual([]);
  });
});

describe('authorization', () => {
  test('an expired token is refreshed', async () => {
    const { server, store, clearedTokens } = await createDriveFixture();
    server.validToken = 'token-1';

    expect(await store.list()).toEqual([]);
    expect(clearedTokens).toEqual(['token-0']);
  });

  test('a second 401 is lost consent', async () => {
    const { server, store } = await createDriveFixture();
    server.validToken = 'revoked';

    await expect(store.list()).rejects.toMatchObject({ kind: 'consentLost' });
    expect(server.requests).toHaveLength(2);
  });

  test('no request is sent without consent', async () => {
    const { server, store, connection } = await createDriveFixture();
    connection.getToken = async () => null;

    await expect(store.list()).rejects.toMatchObject({ kind: 'consentLost' });
    expect(server.requests).toEqual([]);
  });

  test("the account's address is read from Drive", async () => {
    const { connection } = await createDriveFixture();

    expect(await fetchAccountAddress(connection)).toBe('sam@example.com');
  });
});

test('retries back off exponentially and then fail', async () => {
  const { server, store, backoffDelaysMs } = await createDriveFixture();
  server.interceptor = () => 'disconnect';

  await expect(store.list()).rejects.toMatchObject({ kind: 'network' });
  expect(backoffDelaysMs.map((delayMs) => Math.floor(delayMs / 1000))).toEqual([1, 2, 4, 8]);
});

test('a request without a response times out and is retried', async () => {
  const { server, store, clock } = await createDriveFixture();
  server.interceptRequest(1, () => {
    clock.advanceBy(REQUEST_TIMEOUT_MS);
    return 'noResponse';
  });

  expect(await store.list()).toEqual([]);
});

test('cancelling aborts a request in flight', async () => {
  const { server, store } = await createDriveFixture();
  const controller = new AbortController();
  server.interceptor = () => {
    controller.abort();
    return 'noResponse';
  };

  await expect(store.list(controller.signal)).rejects.toMatchObject({ kind: 'cancelled' });
});

test('a download resumes after a truncated response', async () => {
  const { server, uploadArchive, downloadMd5 } = await createDriveFixture();
  const { id, expectedMd5 } = await uploadArchive({ sizeBytes: THREE_CHUNK_BYTES });
  server.interceptRequest(2, (request, handle) => ({ ...handle(request), isTruncated: true }));

  expect(await downloadMd5(id)).toBe(expectedMd5);
});

test('a listing that is not JSON is an error, not an empty list', async () => {
  const { server, store } = await createDriveFixture();
  server.interceptor = () => ({ status: 200, body: Buffer.from('<html>Sign in to Wi-Fi</html>') });

  await expect(store.list()).rejects.toMatchObject({ kind: 'unavailable' });
});

test('a file that is not a backup is not listed', async () => {
  const { server, store } = await createDriveFixture();
  server.files.push({ id: 'other', name: 'notes.txt', content: Buffer.from('text') });

  expect(await store.list()).toEqual([]);
});
