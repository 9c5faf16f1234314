import type { CaptureInput } from '@/services/captures/captureInput';
import { getCaptureTime } from '@/services/captures/captureTime';
import type { Services } from '@/services/createServices';
import { insertItems } from '@/services/items/itemWrite.repository';
import type { CaptureSource } from '@/types/items';
import { serializeDueAt } from '@/utils/dueAt';
import dayjs from 'dayjs';

import sampleTexts from './threeWeeksAway.json';

const AWAY_HOURS = 21 * 24;
const CAPTURE_SOURCES: CaptureSource[] = ['widget', 'notification', 'widget', 'share'];

/** Ascends with `index`. The exponent makes recent ages sparse, as when use of the app tails off. */
function getAgeHours(index: number, itemCount: number): number {
  return Math.round(AWAY_HOURS * ((index + 1) / itemCount) ** 0.65);
}

/** Adds 60 unsorted captures, 25 late tasks and a few old memories. */
export async function addThreeWeeksAwaySample(services: Services): Promise<void> {
  const { database, intake, itemFactory, platform } = services;
  const { captures, tasks, memories } = sampleTexts;
  const now = dayjs(platform.clock.getNow());

  const lateTasks = tasks.map((title, index) => {
    const dueTime = now.subtract(getAgeHours(index, tasks.length), 'hour');
    const createdAt = dueTime.subtract(1, 'week').toISOString();
    const dueAt = serializeDueAt(dueTime, 'date');
    return itemFactory.buildTask({ type: 'task', title, dueAt, createdAt, updatedAt: createdAt });
  });
  const oldMemories = memories.flatMap((fields, index) => {
    const createdAt = now.subtract(index + 1, 'month').toISOString();
    return itemFactory.buildMemories({ type: 'memory', ...fields, createdAt });
  });
  await database.runTransaction((writer) => insertItems(writer, [...lateTasks, ...oldMemories]));

  const captureInputs = captures.map((text, index): CaptureInput => {
    const createdAt = now.subtract(getAgeHours(index, captures.length), 'hour').toISOString();
    return {
      kind: 'text',
      source: CAPTURE_SOURCES[index % CAPTURE_SOURCES.length] ?? 'app',
      text,
      time: { ...getCaptureTime(platform.clock), createdAt },
    };
  });
  await intake.saveCaptures(captureInputs);
}
