import { DAY_MS } from '@/constants/time';
import { countInboxRows, selectInboxPage } from '@/services/captures/capture.repository';
import type { CoreServices } from '@/services/coreServices';
import { selectItems } from '@/services/items/itemRead.repository';
import { findReturningMemory } from '@/services/memories/memoryReturn.repository';
import type { Settings } from '@/services/settings/settings.schema';
import { countSectionRows, selectSectionPage } from '@/services/tasks/task.repository';
import type { SqlExecutor } from '@/types/database';
import type { Item } from '@/types/items';
import type { NotificationTarget, ScheduledNotification } from '@/types/notifier';
import { parseDueAt, serializeDueAt } from '@/utils/dueAt';
import { getItemTitle } from '@/utils/items';
import { buildNotification } from '@/utils/notifications';

import { getClockTimeOnDay, getNextClockTime } from './clockTime';
import { formatTitleList } from './reminderContent';
import { findStateValue, setStateValue } from './reminderState.repository';

interface NoteSection {
  label: string;
  items: Item[];
  totalCount: number;
  target: NotificationTarget;
}

/** Days between notes while the app stays unopened; `FINAL_GAP_DAYS` follows them. */
const BACKOFF_GAPS_DAYS = [1, 1, 2, 3, 7];
const FINAL_GAP_DAYS = 14;
const PLANNED_NOTE_COUNT = 6;
const OFFER_DELAY_MS = 2 * DAY_MS;

export async function isDailyNoteUseful(reader: SqlExecutor, now: Date): Promise<boolean> {
  const [firstCapture] = await selectItems(reader, 'capture', 'ORDER BY rowid LIMIT 1');
  if (!firstCapture) return false;
  return now.getTime() - Date.parse(firstCapture.createdAt) >= OFFER_DELAY_MS;
}

/** The next note times. `startDate` is the date of the first note since the app was last open. */
function listDailyNoteTimes(clockTime: string, startDate: string, nowMs: number): number[] {
  const startMs = parseDueAt(startDate).valueOf();
  const times: number[] = [];
  for (let index = 0, dayOffset = 0; times.length < PLANNED_NOTE_COUNT; index++) {
    const atMs = getClockTimeOnDay(clockTime, startMs, dayOffset);
    if (atMs > nowMs) times.push(atMs);
    dayOffset += BACKOFF_GAPS_DAYS[index] ?? FINAL_GAP_DAYS;
  }
  return times;
}

async function readNoteSections(reader: SqlExecutor, time: Date): Promise<NoteSection[]> {
  const memory = await findReturningMemory(reader, time);
  const counts = await countSectionRows(reader, time);
  const sections: NoteSection[] = [
    {
      label: 'Due today',
      items: (await selectSectionPage(reader, 'today', time, null, 3)).items,
      totalCount: counts.today,
      target: { type: 'tab', tab: 'Tasks' },
    },
    {
      label: 'Still open',
      items: (await selectSectionPage(reader, 'overdue', time, null, 1)).items,
      totalCount: counts.overdue,
      target: { type: 'tab', tab: 'Tasks' },
    },
    {
      label: 'In your Inbox',
      items: (await selectInboxPage(reader, null, 1)).items,
      totalCount: await countInboxRows(reader),
      target: { type: 'tab', tab: 'Inbox' },
    },
  ];
  if (memory) {
    const target = { type: 'memory', itemId: memory.id } as const;
    sections.push({ label: 'Remember this', items: [memory], totalCount: 1, target });
  }
  return sections.filter(({ items }) => items.length > 0);
}

/** Null when `sections` is empty. */
function buildDailyNote(sections: NoteSection[], atMs: number): ScheduledNotification | null {
  if (!sections[0]) return null;
  const lines = sections.map(
    ({ label, items, totalCount }) =>
      `${label}: ${formatTitleList(items.map(getItemTitle), totalCount)}`,
  );
  return buildNotification('daily-note', atMs, {
    channel: 'dailyNote',
    title: 'Your daily note',
    body: lines.join('\n'),
    target: sections[0].target,
  });
}

/** Restarts the back-off while the app is open, and returns the date that it counts from. */
async function updateStartDate(
  { database, platform }: CoreServices,
  clockTime: string,
  nowMs: number,
): Promise<string> {
  const storedDate = await database.runRead((reader) =>
    findStateValue(reader, 'dailyNoteStartDate'),
  );
  const nextDate = serializeDueAt(new Date(getNextClockTime(clockTime, nowMs)), 'date');
  const isIgnored =
    storedDate !== null && storedDate < nextDate && !platform.lifecycle.isForeground();
  if (isIgnored || storedDate === nextDate) return storedDate;
  await database.runTransaction((writer) => setStateValue(writer, 'dailyNoteStartDate', nextDate), {
    isSilent: true,
  });
  return nextDate;
}

export async function planDailyNotes(
  core: CoreServices,
  nowMs: number,
  { dailyNoteTime }: Settings,
): Promise<ScheduledNotification[]> {
  if (!dailyNoteTime) return [];
  const startDate = await updateStartDate(core, dailyNoteTime, nowMs);
  const notes: ScheduledNotification[] = [];
  for (const atMs of listDailyNoteTimes(dailyNoteTime, startDate, nowMs)) {
    const sections = await core.database.runRead((reader) =>
      readNoteSections(reader, new Date(atMs)),
    );
    const note = buildDailyNote(sections, atMs);
    if (note) notes.push(note);
  }
  return notes;
}
