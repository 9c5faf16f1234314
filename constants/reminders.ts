import type { ReminderAction } from '@/types/notifier';

export const REMINDER_ACTIONS: readonly { action: ReminderAction; label: string }[] = [
  { action: 'done', label: 'Done' },
  { action: 'snooze', label: 'Snooze' },
  { action: 'tomorrow', label: 'Tomorrow' },
];

export const REMINDER_OFFSETS_MIN = [0, 10, 60, 1440];
export const NUDGE_INTERVALS_MIN = [5, 10, 15, 30, 60, 180];
export const SNOOZE_DURATIONS_MIN = [5, 10, 15, 30, 60];

export const DEFAULT_DAILY_NOTE_TIME = '08:30';
