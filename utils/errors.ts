/** An expected failure. `message` is for developers and `userMessage` is for the screen. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
  }
}

const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left/i;

export function getUserMessage(
  error: unknown,
  fallbackMessage = "That didn't work. Try again.",
): string {
  if (error instanceof UserFacingError) return error.userMessage;
  if (error instanceof Error && DISK_FULL_PATTERN.test(error.message)) {
    return "Couldn't save: your phone's storage is full. Free some space and try again.";
  }
  return fallbackMessage;
}
