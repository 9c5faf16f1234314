import type { TestApp } from './testApp';

/** Grows the database by `byteCount` without adding an item. */
export function padDatabase({ services }: TestApp, byteCount: number) {
  return services.database.runTransaction((writer) =>
    writer.runStatement("INSERT INTO reminder_state VALUES ('padding', ?)", [
      ' '.repeat(byteCount),
    ]),
  );
}
