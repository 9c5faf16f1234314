import { describe, expect, test } from 'vitest';

import {
  createDirectoryFixture,
  createDriveFixture,
  SUMMARY,
  THREE_CHUNK_BYTES,
} from './storeSupport';

function createCancellingOptions() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}

describe.each([
  ['directory store', createDirectoryFixture],
  ['Drive client', createDriveFixture],
])('%s', (_, createFixture) => {
  test('a new store lists nothing', async () => {
    const { store } = await createFixture();

    expect(await store.list()).toEqual([]);
  });

  test('an upload is listed with its metadata, size and checksum', async () => {
    const { store, uploadArchive } = await createFixture();

    const backup = await uploadArchive({ sizeBytes: 1234 });

    expect(backup).toMatchObject({ ...SUMMARY, sizeBytes: 1234, md5: backup.expectedMd5 });
    expect(await store.list()).toEqual([backup]);
  });

  test('a download has the uploaded bytes', async () => {
    const { uploadArchive, downloadMd5 } = await createFixture();

    const { id, expectedMd5 } = await uploadArchive({ sizeBytes: THREE_CHUNK_BYTES });

    expect(await downloadMd5(id)).toBe(expectedMd5);
  });

  test('the last upload is listed first, whatever its createdAt', async () => {
    const { store, uploadArchive } = await createFixture();

    const first = await uploadArchive({ createdAt: '2040-01-01T00:00:00.000Z' });
    const second = await uploadArchive({ createdAt: '2020-01-01T00:00:00.000Z' });
    const third = await uploadArchive({ createdAt: '2030-01-01T00:00:00.000Z' });

    expect(await store.list()).toEqual([third, second, first]);
  });

  test('delete removes only the given backup', async () => {
    const { store, uploadArchive } = await createFixture();
    const deleted = await uploadArchive();
    const kept = await uploadArchive();

    await store.delete(deleted.id);

    expect(await store.list()).toEqual([kept]);
  });

  test('deleting an unknown id succeeds', async () => {
    const { store } = await createFixture();

    await expect(store.delete('unknown')).resolves.toBeUndefined();
  });

  test('downloading an unknown id fails with notFound', async () => {
    const { downloadMd5 } = await createFixture();

    await expect(downloadMd5('unknown')).rejects.toMatchObject({ kind: 'notFound' });
  });

  test('upload progress increases to 1', async () => {
    const { uploadArchive } = await createFixture();
    const fractions: number[] = [];

    await uploadArchive({
      sizeBytes: THREE_CHUNK_BYTES,
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions.length).toBeGreaterThanOrEqual(3);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test('a cancelled upload is not listed', async () => {
    const { store, uploadArchive } = await createFixture();

    const upload = uploadArchive({ sizeBytes: THREE_CHUNK_BYTES, ...createCancellingOptions() });

    await expect(upload).rejects.toMatchObject({ kind: 'cancelled' });
    expect(await store.list()).toEqual([]);
  });

  test('a download can be cancelled', async () => {
    const { uploadArchive, downloadMd5 } = await createFixture();
    const { id } = await uploadArchive({ sizeBytes: THREE_CHUNK_BYTES });

    const download = downloadMd5(id, createCancellingOptions());

    await expect(download).rejects.toMatchObject({ kind: 'cancelled' });
  });
});
