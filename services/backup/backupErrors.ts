import { UserFacingError } from '@/utils/errors';

const USER_MESSAGES = {
  cancelled: 'Cancelled.',
  notConnected: 'Connect Google Drive first.',
  signInFailed: "Couldn't sign in to Google. Check your connection and try again.",
  consentLost: 'OhAlso no longer has access to your Google Drive. Reconnect Drive to carry on.',
  network: "Couldn't reach Google Drive. Check your connection and try again.",
  unavailable: 'Google Drive is busy right now. Try again later.',
  driveFull: 'Your Google Drive is full. Free some space there and try again.',
  refused: 'Google Drive refused the request. Check that this account can use Drive.',
  notFound: "That backup isn't in Google Drive any more.",
  uploadCorrupted: "The backup didn't arrive in one piece. Your earlier backups are untouched.",
  libraryDamaged: "Some data on this phone is damaged, so it wasn't backed up.",
  libraryTooLarge: 'One backup holds up to 4 GB and 65,000 recordings, and there is more here.',
  notArchive: "That file isn't an OhAlso backup, or part of it is missing. Nothing was changed.",
  newerFormat: 'That backup is from a newer version of OhAlso. Update the app to restore it.',
  damaged: 'That backup is damaged. Nothing was changed.',
  unexpectedPath: "That backup has a file outside a backup's folders. Nothing was changed.",
  oversized: 'That backup unpacks to far more data than it should. Nothing was changed.',
  noSafetyCopy: "That restore can't be undone any more.",
};

export type BackupErrorKind = keyof typeof USER_MESSAGES;

export class BackupError extends UserFacingError {
  readonly kind: BackupErrorKind;

  constructor(kind: BackupErrorKind, message: string, options?: ErrorOptions) {
    super(message, USER_MESSAGES[kind], options);
    this.name = 'BackupError';
    this.kind = kind;
  }
}

export function isBackupError(error: unknown, ...kinds: BackupErrorKind[]): boolean {
  return error instanceof BackupError && kinds.includes(error.kind);
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new BackupError('cancelled', 'signal is aborted');
}
