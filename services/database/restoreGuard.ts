import type { CoreServices } from '@/services/coreServices';
import { UserFacingError } from '@/utils/errors';

/**
 * For a job of several transactions, which must not continue in a restored library. Once a restore
 * has replaced the database, the reads and transactions of the result reject.
 */
export function guardAgainstRestore(core: CoreServices): CoreServices {
  const { database } = core;
  const expectedCount = database.getReplacementCount();

  function guardJob<Executor, Result>(
    job: (executor: Executor) => Promise<Result>,
  ): (executor: Executor) => Promise<Result> {
    return async (executor) => {
      const replacementCount = database.getReplacementCount();
      if (replacementCount === expectedCount) return job(executor);
      throw new UserFacingError(
        `replacementCount changed from ${expectedCount} to ${replacementCount} during the job`,
        'That was stopped, because a restore replaced your data.',
      );
    };
  }

  return {
    ...core,
    database: {
      ...database,
      runRead: (job) => database.runRead(guardJob(job)),
      runTransaction: (job, options) => database.runTransaction(guardJob(job), options),
    },
  };
}
