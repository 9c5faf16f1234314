import { MIGRATIONS } from '@/services/database/migrations';

/** A script that creates the schema of `version`, then runs `insertSql` in the same transaction. */
export function buildOlderDatabaseScript(version: number, insertSql: string) {
  return `BEGIN;
    ${MIGRATIONS.slice(0, version).join('')}
    PRAGMA user_version = ${version};
    ${insertSql}
    COMMIT;`;
}
