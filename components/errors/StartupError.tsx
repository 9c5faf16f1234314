import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui';
import { UserFacingError } from '@/utils/errors';

interface StartupErrorProps {
  error: unknown;
  onRetry(): void;
}

/** Shown when the database does not open. It offers no reset, so the file is never replaced. */
export function StartupError({ error, onRetry }: StartupErrorProps): ReactNode {
  const advice =
    error instanceof UserFacingError
      ? error.userMessage
      : 'If your phone is low on storage, free some space first.';
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="Couldn't open your thoughts"
      headingLevel={1}
      message={`Nothing was deleted or replaced. ${advice}`}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
