import { UserFacingError } from '@/utils/errors';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  zipBytes: { max: 4096 * MEGABYTE, description: 'A zip can be up to 4 GB.' },
  textBytes: { max: 100 * MEGABYTE, description: 'A file of text can be up to 100 MB.' },
  lineCount: { max: 1_000_000, description: 'A file of text can have up to 1,000,000 lines.' },
  entryCount: { max: 150_000, description: 'A zip can hold up to 150,000 files.' },
  unpackedTextBytes: { max: 300 * MEGABYTE, description: 'A zip can unpack to 300 MB of text.' },
  unpackedAudioBytes: {
    max: 4096 * MEGABYTE,
    description: 'A zip can unpack to 4 GB of recordings.',
  },
  recordCount: { max: 200_000, description: 'One import can hold up to 200,000 items.' },
  recordLength: { max: 1_000_000, description: 'One note can have up to 1,000,000 characters.' },
  tagCount: { max: 1000, description: 'One item can have up to 1,000 tags.' },
} as const;

/** Refuses the whole import, whereas any other unreadable zip entry is only skipped. */
export class ImportLimitError extends UserFacingError {}

export function assertWithinLimit(name: keyof typeof IMPORT_LIMITS, value: number): void {
  const { max, description } = IMPORT_LIMITS[name];
  if (value <= max) return;
  throw new ImportLimitError(
    `${name} ${value} exceeds ${max}`,
    `That's too much to import at once. ${description}`,
  );
}
