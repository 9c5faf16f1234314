import type { TestApp } from './testApp';

const DEFAULT_MAX_PAGE_COUNT = 4_294_967_294;

/** Stops the database from growing, so a large write fails with SQLITE_FULL. Returns the reset. */
export async function simulateFullDisk({ services }: TestApp) {
  const setMaxPageCount = (pageCount: number) =>
    services.database.runExclusive((connection) =>
      connection.executeScript(`PRAGMA max_page_count = ${pageCount}`),
    );
  // SQLite raises a lower value to the current page count.
  await setMaxPageCount(1);
  return () => setMaxPageCount(DEFAULT_MAX_PAGE_COUNT);
}
