import { DatabaseSync } from '@photostructure/sqlite';

import { MIGRATIONS } from '@/services/database/migrations';
import type { SqlExecutor } from '@/types/database';

const SCHEMA_QUERY = 'SELECT type, name FROM sqlite_schema WHERE sql IS NOT NULL';

function listObjectNames(version: number): string[] {
  const reference = new DatabaseSync(':memory:');
  reference.exec(MIGRATIONS.slice(0, version).join('\n'));
  const rows = reference.prepare(SCHEMA_QUERY).all();
  reference.close();
  return rows.map((row) => row.name);
}

/** Drops what the migrations after `version` created, so that the next start runs them again. */
export async function downgradeSchema(writer: SqlExecutor, version: number) {
  const keptNames = listObjectNames(version);
  const objects = await writer.queryRows<{ type: string; name: string }>(SCHEMA_QUERY);
  for (const { type, name } of objects) {
    if (!keptNames.includes(name)) await writer.executeScript(`DROP ${type} IF EXISTS ${name}`);
  }
  await writer.executeScript(`PRAGMA user_version = ${version}`);
}
