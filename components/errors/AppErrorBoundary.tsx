import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { EmptyState } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { drafts, crashLog } = useServices();

  // The crash unmounted every editor, so their stored drafts become captures, as after a kill.
  async function restartInterface(): Promise<void> {
    await drafts.recoverDrafts().catch((error) => crashLog.reportError('drafts.recover', error));
    resetErrorBoundary();
  }

  return (
    <EmptyState
      icon="bandage-outline"
      title="Something went wrong"
      headingLevel={1}
      message="Your thoughts are safe, and so is anything you were typing."
      action={{ label: 'Back to Inbox', onPress: () => void restartInterface() }}
    />
  );
}

export function AppErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashLog } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={(error) => void crashLog.reportError('render', error)}
    >
      {children}
    </ErrorBoundary>
  );
}
