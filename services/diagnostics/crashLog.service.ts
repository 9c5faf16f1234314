import { DatabaseClosedError } from '@/services/database/databaseErrors';
import type { SettingsService } from '@/services/settings/settings.service';
import type { Platform } from '@/types/platform';
import { createSerialQueue } from '@/utils/concurrency';

const LOG_PATH = 'diagnostics/crash-log.txt';
const ENTRY_SEPARATOR = '\n\n';
const MAX_ENTRY_COUNT = 20;
const MAX_FRAME_COUNT = 12;

export interface CrashLogService {
  /**
   * Logs `error` when crash reporting is on, and never rejects.
   * `operation` must be a constant such as `trash.purge`, never user text.
   */
  reportError(operation: string, error: unknown): Promise<void>;
  /** Starts `job` without waiting for it, and reports its failure. */
  runInBackground(operation: string, job: () => Promise<unknown>): void;
  /** Newest entry first; empty when there are none. */
  readLog(): Promise<string>;
  clearLog(): Promise<void>;
}

/** Omits `error.message`, which can quote captured text. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line))
    .slice(0, MAX_FRAME_COUNT);
  return [error.name, ...frames].join('\n');
}

export function createCrashLogService(
  { files, clock, device }: Platform,
  settings: SettingsService,
): CrashLogService {
  const enqueueJob = createSerialQueue();

  async function readLogFile(): Promise<string> {
    return (await files.getFileInfo(LOG_PATH)) ? files.readText(LOG_PATH) : '';
  }

  async function prependEntry(entry: string): Promise<void> {
    const olderEntries = (await readLogFile()).split(ENTRY_SEPARATOR).filter(Boolean);
    const entries = [entry, ...olderEntries].slice(0, MAX_ENTRY_COUNT);
    await files.writeText(LOG_PATH, entries.join(ENTRY_SEPARATOR));
  }

  async function reportError(operation: string, error: unknown): Promise<void> {
    if (error instanceof DatabaseClosedError) return;
    const description = `${operation}: ${describeError(error)}`;
    console.warn(description);
    if (!settings.getSettings().crashReports) return;
    const header = `${clock.getNow().toISOString()} OhAlso ${device.appVersion} (${device.model})`;
    // A failure to write the log, as on a full disk, has nowhere else to be reported.
    await enqueueJob(() => prependEntry(`${header}\n${description}`)).catch(() => undefined);
  }

  return {
    reportError,
    runInBackground(operation, job) {
      job().catch((error: unknown) => reportError(operation, error));
    },
    readLog: () => enqueueJob(readLogFile),
    clearLog: () => enqueueJob(() => files.deleteFile(LOG_PATH)),
  };
}
