import { DatabaseSync } from '@photostructure/sqlite';

import { MIGRATIONS } from '@/services/database/migrations';
import type { SqlExecutor } from '@/types/database';

const SCHEMA_QUERY = 'SELECT type, name, sql FROM sqlite_schema WHERE sql IS NOT NULL';

interface SchemaObject {
  type: string;
  name: string;
  sql: string;
}

/** The SQL of each schema object of `version`, by name. */
function readDefinitions(version: number): Map<string, string> {
  const reference = new DatabaseSync(':memory:');
  reference.exec(MIGRATIONS.slice(0, version).join('\n'));
  const rows = reference.prepare(SCHEMA_QUERY).all();
  reference.close();
  return new Map(rows.map((row) => [row.name, row.sql]));
}

/** Recreates a table from `definition`, and keeps the values of the columns that it has. */
async function recreateTable(writer: SqlExecutor, tableName: string, definition: string) {
  await writer.executeScript(
    `CREATE TEMP TABLE saved_rows AS SELECT * FROM ${tableName}; DROP TABLE ${tableName}; ${definition}`,
  );
  const columns = await writer.queryRows<{ name: string }>(`PRAGMA table_info(${tableName})`);
  await writer.executeScript(
    `INSERT INTO ${tableName} SELECT ${columns.map((column) => column.name).join(', ')} FROM saved_rows;
     DROP TABLE saved_rows`,
  );
}

/** Reverts the migrations after `version`, so that the next start runs them again. */
export async function downgradeSchema(writer: SqlExecutor, version: number) {
  const definitions = readDefinitions(version);
  const objects = await writer.queryRows<SchemaObject>(SCHEMA_QUERY);
  for (const { type, name } of objects) {
    if (!definitions.has(name)) await writer.executeScript(`DROP ${type} IF EXISTS ${name}`);
  }
  for (const { type, name, sql } of objects) {
    const definition = definitions.get(name);
    if (!definition || definition === sql) continue;
    if (type === 'table') await recreateTable(writer, name, definition);
    else await writer.executeScript(`DROP ${type} IF EXISTS ${name}`);
  }
  // The changed triggers, and the indexes and triggers that were dropped with their tables.
  const remainingObjects = await writer.queryRows<SchemaObject>(SCHEMA_QUERY);
  for (const { name } of remainingObjects) definitions.delete(name);
  for (const definition of definitions.values()) await writer.executeScript(definition);
  await writer.executeScript(`PRAGMA user_version = ${version}`);
}
