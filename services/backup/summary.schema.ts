import { z } from 'zod/v3';

export const nonNegativeInteger = z.number().int().safe().nonnegative();

/** The fields of a `BackupSummary`, which both the manifest and Drive's metadata contain. */
export const summaryFields = {
  createdAt: z.string().datetime(),
  deviceModel: z.string().max(200),
  counts: z.object({
    tasks: nonNegativeInteger,
    memories: nonNegativeInteger,
    captures: nonNegativeInteger,
  }),
};
