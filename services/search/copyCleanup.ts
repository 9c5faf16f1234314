import { runInTransaction } from '@/services/database/sql';
import type { SqlExecutor } from '@/types/database';

import { findLatestRequestId } from './compaction.repository';
import { hasUnprunedTerms, runReindexBatch } from './reindex.repository';
import { mergeAllSegments, mergeIndexSegments } from './searchIndex.repository';

/** Does the search workers' pending work on a database copy, so that it holds no purged word. */
export async function erasePurgedTerms(copy: SqlExecutor): Promise<void> {
  while (await hasUnprunedTerms(copy)) await runInTransaction(copy, () => runReindexBatch(copy));

  if ((await findLatestRequestId(copy)) === null) return;
  await mergeAllSegments((startsFullMerge) => mergeIndexSegments(copy, startsFullMerge));
}
