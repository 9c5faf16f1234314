import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/reminders/ChoiceRow';
import { ReminderHealthGroup } from '@/components/reminders/ReminderHealthGroup';
import { TimeRow } from '@/components/reminders/TimeRow';
import { Screen, SettingsGroup, SwitchRow } from '@/components/ui';
import {
  DEFAULT_DAILY_NOTE_TIME,
  NUDGE_INTERVALS_MIN,
  SNOOZE_DURATIONS_MIN,
} from '@/constants/reminders';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { describeNudgeInterval, formatMinutes } from '@/services/reminders/reminderLabels';

export function ReminderSettingsScreen(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  function switchDailyNote(isOn: boolean): void {
    const dailyNoteTime = isOn ? DEFAULT_DAILY_NOTE_TIME : null;
    void updateSettings({ dailyNoteTime, dailyNoteOffered: true });
  }

  return (
    <Screen title="Reminders">
      <ReminderHealthGroup />

      <SettingsGroup title="How they ring">
        <SwitchRow
          icon="file-tray-outline"
          title="Remind from the Inbox"
          description="A capture that's clearly a task with a date rings without being sorted"
          isOn={settings.remindUnsorted}
          onChange={(remindUnsorted) => void updateSettings({ remindUnsorted })}
        />
        <TimeRow
          icon="today-outline"
          title="All-day tasks ring at"
          value={settings.allDayReminderTime}
          onChange={(allDayReminderTime) => void updateSettings({ allDayReminderTime })}
        />
        <ChoiceRow
          icon="timer-outline"
          title="Snooze for"
          value={settings.snoozeMin}
          options={SNOOZE_DURATIONS_MIN}
          getLabel={formatMinutes}
          onChange={(snoozeMin) => void updateSettings({ snoozeMin })}
        />
        <ChoiceRow
          icon="hand-left-outline"
          title="Keep nudging"
          description="For new tasks and the Inbox"
          value={settings.defaultNudgeIntervalMin}
          options={[null, ...NUDGE_INTERVALS_MIN]}
          getLabel={describeNudgeInterval}
          onChange={(defaultNudgeIntervalMin) => void updateSettings({ defaultNudgeIntervalMin })}
        />
      </SettingsGroup>

      <SettingsGroup
        title="Quiet hours"
        footnote="Nudges wait until quiet hours end. A time you chose always rings. For no quiet hours, set both to the same time."
      >
        <TimeRow
          icon="moon-outline"
          title="Quiet from"
          value={settings.quietHoursStart}
          onChange={(quietHoursStart) => void updateSettings({ quietHoursStart })}
        />
        <TimeRow
          icon="partly-sunny-outline"
          title="Quiet until"
          value={settings.quietHoursEnd}
          onChange={(quietHoursEnd) => void updateSettings({ quietHoursEnd })}
        />
      </SettingsGroup>

      <SettingsGroup
        title="Daily note"
        footnote="Silent when there's nothing to say. It comes less often while you're away."
      >
        <SwitchRow
          icon="sunny-outline"
          title="One daily note"
          description="What's due, what's waiting and one Memory"
          isOn={settings.dailyNoteTime !== null}
          onChange={switchDailyNote}
        />
        {settings.dailyNoteTime !== null && (
          <TimeRow
            icon="time-outline"
            title="Daily note time"
            value={settings.dailyNoteTime}
            onChange={(dailyNoteTime) => void updateSettings({ dailyNoteTime })}
          />
        )}
      </SettingsGroup>
    </Screen>
  );
}
