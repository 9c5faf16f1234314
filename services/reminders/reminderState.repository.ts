import type { SqlExecutor } from '@/types/database';

type StateKey = 'indexInputs' | 'indexedAtMs' | 'dailyNoteStartDate';

export async function findStateValue(reader: SqlExecutor, key: StateKey): Promise<string | null> {
  const [row] = await reader.queryRows<{ value: string }>(
    'SELECT value FROM reminder_state WHERE key = ?',
    [key],
  );
  return row?.value ?? null;
}

export async function setStateValue(
  writer: SqlExecutor,
  key: StateKey,
  value: string,
): Promise<void> {
  await writer.runStatement('INSERT OR REPLACE INTO reminder_state VALUES (?, ?)', [key, value]);
}
