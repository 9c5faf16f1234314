import { z } from 'zod/v3';

import { PLAIN_FILE_NAME_PATTERN } from '@/services/audio/audioFiles';
import { parseJson } from '@/utils/json';

import { BackupError } from '../backupErrors';
import { nonNegativeInteger, summaryFields } from '../summary.schema';

export const ARCHIVE_FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const SETTINGS_ENTRY_NAME = 'settings.json';
export const DATABASE_ENTRY_NAME = 'ohalso.db';

const plainFileName = z.string().regex(PLAIN_FILE_NAME_PATTERN);

/** The fields that every format version keeps. */
const headerFields = { app: z.literal('OhAlso'), version: z.number().int().safe().positive() };

const manifestSchema = z.object({
  ...headerFields,
  ...summaryFields,
  appVersion: z.string(),
  dbFile: plainFileName,
  audioFiles: z.array(plainFileName),
  /** The uncompressed size of all other entries together. */
  contentBytes: nonNegativeInteger,
});

export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(json: string): Manifest {
  const header = parseJson(z.object(headerFields), json);
  if (!header) throw new BackupError('notArchive', 'Manifest has no valid app and version');
  if (header.version > ARCHIVE_FORMAT_VERSION) {
    throw new BackupError('newerFormat', `Unsupported manifest version ${header.version}`);
  }
  const manifest = parseJson(manifestSchema, json);
  if (!manifest) throw new BackupError('damaged', 'Manifest does not match its schema');
  return manifest;
}
