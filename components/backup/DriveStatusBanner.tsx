import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupActivity } from '@/hooks/backup/useBackupActivity';
import { useBackupMutation } from '@/hooks/backup/useBackupMutations';
import { useSettings } from '@/hooks/useSettings';

import { PAUSE_TEXTS } from './backupText';

interface DriveStatusBannerProps {
  onBackUp(): void;
  onRestore(): void;
}

/** The last failure, or the decision that uploads are waiting for. */
export function DriveStatusBanner({ onBackUp, onRestore }: DriveStatusBannerProps): ReactNode {
  const { backup } = useServices();
  const { backupFailure, backupPauseReason } = useSettings();
  const activity = useBackupActivity();
  const reconnect = useBackupMutation(backup.connectDrive);
  if (activity || reconnect.isPending) return null;

  if (backupFailure) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title="The last backup didn't finish"
        message={backupFailure.message}
        action={
          backupFailure.needsSignIn
            ? { label: 'Reconnect Drive', onPress: () => reconnect.mutate() }
            : { label: 'Try again', onPress: onBackUp }
        }
      />
    );
  }
  if (!backupPauseReason) return null;
  return (
    <Banner
      icon="cloud-outline"
      {...PAUSE_TEXTS[backupPauseReason]}
      action={{ label: 'Restore', onPress: onRestore }}
      secondaryAction={{ label: 'Back up this phone', onPress: onBackUp }}
    />
  );
}
