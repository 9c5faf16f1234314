import * as z from 'zod/mini';

export const nonNegativeInteger = z.int().check(z.nonnegative());

/** The fields of a `BackupSummary`, which both the manifest and Drive's metadata contain. */
export const summaryFields = {
  createdAt: z.iso.datetime(),
  deviceModel: z.string().check(z.maxLength(200)),
  counts: z.object({
    tasks: nonNegativeInteger,
    memories: nonNegativeInteger,
    captures: nonNegativeInteger,
  }),
};
