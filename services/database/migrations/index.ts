import type { SqlExecutor } from '@/types/database';
import { UserFacingError } from '@/utils/errors';

import { BACKUP_MIGRATION } from './backup.migration';
import { DRAFTS_MIGRATION } from './drafts.migration';
import { EDITED_PROPOSALS_MIGRATION } from './editedProposals.migration';
import { RETURNS_MIGRATION } from './returns.migration';
import { TRIAGE_MIGRATION } from './triage.migration';
import { runInTransaction } from '../sql';
import { ITEMS_MIGRATION } from './items.migration';
import { REMINDERS_MIGRATION } from './reminders.migration';
import { SEARCH_MIGRATION } from './search.migration';
import { SEARCH_FOLDING_MIGRATION } from './searchFolding.migration';
import { SEARCH_LONG_TITLES_MIGRATION } from './searchLongTitles.migration';
import { SEARCH_MARKERS_MIGRATION } from './searchMarkers.migration';
import { SEARCH_RANKING_MIGRATION } from './searchRanking.migration';
import { SEARCH_TAGS_MIGRATION } from './searchTags.migration';
import { SNOOZES_MIGRATION } from './snoozes.migration';
import { SORTING_MIGRATION } from './sorting.migration';
import { TRANSCRIPTION_MIGRATION } from './transcription.migration';
import { TRANSFER_MIGRATION } from './transfer.migration';
import { VACUUM_MIGRATION } from './vacuum.migration';

/** Migration N is at index N - 1. Append only: a released migration is never edited. */
export const MIGRATIONS: readonly string[] = [
  ITEMS_MIGRATION,
  SEARCH_MIGRATION,
  TRIAGE_MIGRATION,
  RETURNS_MIGRATION,
  SORTING_MIGRATION,
  REMINDERS_MIGRATION,
  TRANSCRIPTION_MIGRATION,
  BACKUP_MIGRATION,
  TRANSFER_MIGRATION,
  DRAFTS_MIGRATION,
  SEARCH_RANKING_MIGRATION,
  SEARCH_FOLDING_MIGRATION,
  VACUUM_MIGRATION,
  SEARCH_MARKERS_MIGRATION,
  SEARCH_LONG_TITLES_MIGRATION,
  EDITED_PROPOSALS_MIGRATION,
  SEARCH_TAGS_MIGRATION,
  SNOOZES_MIGRATION,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function getSchemaVersion(connection: SqlExecutor): Promise<number> {
  const [row] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Applies all pending migrations in one transaction. */
export async function migrateDatabase(connection: SqlExecutor): Promise<void> {
  const version = await getSchemaVersion(connection);
  if (version === SCHEMA_VERSION) return;
  if (version > SCHEMA_VERSION) {
    throw new UserFacingError(
      `Database user_version ${version} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`,
      'This data was saved by a newer version of OhAlso. Update the app to open it.',
    );
  }
  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(version)) await connection.executeScript(migration);
    await connection.executeScript(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
