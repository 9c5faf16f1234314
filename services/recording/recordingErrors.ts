import { UserFacingError } from '@/utils/errors';

export function createRecorderBusyError(): UserFacingError {
  return new UserFacingError(
    'Another recording session is active',
    'Another recording is running. Stop it first.',
  );
}
