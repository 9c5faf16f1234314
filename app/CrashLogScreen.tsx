import type { ReactNode } from 'react';

import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  StyledText,
} from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useCrashLog } from '@/hooks/useCrashLog';
import { useRunAction } from '@/hooks/useRunAction';

export function CrashLogScreen(): ReactNode {
  const { crashLog, platform } = useServices();
  const runAction = useRunAction();
  const { data: logText, status, refetch } = useCrashLog();

  async function clearLog(): Promise<void> {
    await crashLog.clearLog();
    await refetch();
  }

  if (!logText) {
    return (
      <Screen title="Crash log" isScrollable={false}>
        {status === 'pending' && <LoadingState />}
        {status === 'error' && <ErrorState onRetry={() => void refetch()} />}
        {status === 'success' && (
          <EmptyState
            icon="leaf-outline"
            title="Nothing logged."
            message="If something goes wrong, the details appear here."
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title="Crash log"
      actions={
        <Button
          variant="dangerText"
          size="small"
          label="Clear"
          onPress={() => void runAction(clearLog, 'Log cleared')}
        />
      }
      footer={
        <Button
          icon="share-social-outline"
          label="Share"
          onPress={() => void runAction(() => platform.sharing.shareText(logText))}
        />
      }
    >
      <StyledText variant="caption" color="textSecondary">
        The log holds none of your words, and leaves this phone only if you share it.
      </StyledText>
      <Card>
        <StyledText variant="caption" selectable>
          {logText}
        </StyledText>
      </Card>
    </Screen>
  );
}
