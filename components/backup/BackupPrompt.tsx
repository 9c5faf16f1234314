import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupActivity } from '@/hooks/backup/useBackupActivity';
import { useNow } from '@/hooks/useClock';
import { useHomePromptSlot } from '@/hooks/useHomePromptSlot';
import { useRunAction } from '@/hooks/useRunAction';
import { useSettings } from '@/hooks/useSettings';
import { getBackupWarning } from '@/services/backup/backupRules';

import { PAUSE_TEXTS } from './backupText';

/** Home's notice of a paused or overdue backup, or of a restore that waits for confirmation. */
export function BackupPrompt(): ReactNode {
  const navigation = useNavigation();
  const { backup } = useServices();
  const settings = useSettings();
  const now = useNow();
  const activity = useBackupActivity();
  const runAction = useRunAction();
  const warning = activity ? null : getBackupWarning(settings, now);
  const isVisible = useHomePromptSlot('warning', Boolean(warning ?? activity?.confirmation));
  if (!isVisible) return null;

  const action = { label: 'Open Backup', onPress: () => navigation.navigate('Backup') };
  if (!warning) {
    return (
      <Banner
        icon="cloud-done-outline"
        message="Your backup is ready to restore."
        action={action}
      />
    );
  }

  const overdueText = {
    title: 'No backup for over a week',
    message:
      settings.backupFailure?.message ?? 'Daily backups wait for Wi-Fi. You can back up now.',
  };
  return (
    <Banner
      icon="cloud-offline-outline"
      {...(warning === 'overdue' ? overdueText : PAUSE_TEXTS[warning])}
      action={action}
      secondaryAction={{ label: 'Not now', onPress: () => void runAction(backup.dismissWarning) }}
    />
  );
}
