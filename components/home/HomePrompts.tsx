import type { ReactNode } from 'react';

import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { FreshStartPrompt } from '@/components/parking/FreshStartPrompt';
import { ParkedReturnPrompt } from '@/components/parking/ParkedReturnPrompt';
import { BlockedRemindersPrompt } from '@/components/reminders/BlockedRemindersPrompt';
import { DailyNoteOffer } from '@/components/reminders/DailyNoteOffer';
import { TranscriptionOffer } from '@/components/transcription/TranscriptionOffer';
import { ScrollArea } from '@/components/ui';
import { useUiState } from '@/contexts/UiContext';

import { useStyles } from './HomePrompts.styles';

/**
 * Every prompt that Home can show. `useHomePromptSlot` lets at most one of them render. They mount
 * before the lists, so their queries must be low priority.
 */
export function HomePrompts(): ReactNode {
  const styles = useStyles();
  const hasPrompt = useUiState((state) => state.homePromptRequests.length > 0);

  return (
    <ScrollArea
      style={[styles.container, hasPrompt && styles.divider]}
      contentContainerStyle={hasPrompt && styles.content}
    >
      <BackupPrompt />
      <BlockedRemindersPrompt />
      <FreshStartPrompt />
      <ParkedReturnPrompt />
      <TranscriptionOffer />
      <DailyNoteOffer />
    </ScrollArea>
  );
}
