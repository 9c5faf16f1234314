import { type ReactNode, useState } from 'react';

import { TimeSheet } from '@/components/fields/TimeSheet';
import { Banner } from '@/components/ui';
import { DEFAULT_DAILY_NOTE_TIME } from '@/constants/reminders';
import { useServices } from '@/contexts/ServicesContext';
import { useDateFormatter, useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useHomePromptSlot } from '@/hooks/useHomePromptSlot';
import { usePermission } from '@/hooks/usePermission';
import { useRunAction } from '@/hooks/useRunAction';
import { useSettings } from '@/hooks/useSettings';

/** A Home prompt that shows until it is answered. */
export function DailyNoteOffer(): ReactNode {
  const { reminders, settings } = useServices();
  const { dailyNoteOffered } = useSettings();
  const { status } = usePermission('notifications');
  const { formatClockTime } = useDateFormatter();
  const runAction = useRunAction();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  const canOffer = !dailyNoteOffered && status === 'granted';
  const { data: isUseful = false } = useDatabaseQuery(
    ['isDailyNoteUseful', useToday()],
    reminders.isDailyNoteUseful,
    { isEnabled: canOffer, isLowPriority: true },
  );
  const isVisible = useHomePromptSlot('offer', canOffer && isUseful);
  if (!isVisible) return null;

  function answerOffer(dailyNoteTime: string | null): void {
    void runAction(
      () => settings.updateSettings({ dailyNoteOffered: true, dailyNoteTime }),
      dailyNoteTime ? `Daily note set for ${formatClockTime(dailyNoteTime)}` : undefined,
    );
  }

  return (
    <>
      <Banner
        icon="sunny-outline"
        title="One note a day?"
        message="What's due, what's waiting and one Memory. Silent when there's nothing to say."
        action={{ label: 'Pick a time', onPress: () => setIsTimeSheetOpen(true) }}
        secondaryAction={{ label: 'No thanks', onPress: () => answerOffer(null) }}
      />
      {isTimeSheetOpen && (
        <TimeSheet
          title="Daily note time"
          initialValue={DEFAULT_DAILY_NOTE_TIME}
          onSave={answerOffer}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </>
  );
}
