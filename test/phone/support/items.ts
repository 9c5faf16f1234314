import { insertItems } from '@/services/items/itemWrite.repository';
import type { Task } from '@/types/items';

import { loadServices } from './appProcess';

export async function addCapture(text: string) {
  const { intake } = await loadServices();
  await intake.saveCapture({ kind: 'text', source: 'app', text });
}

export async function addTask(title: string, fields: Partial<Task> = {}) {
  const { database, itemFactory } = await loadServices();
  const task = itemFactory.buildTask({ ...fields, type: 'task', title });
  await database.runTransaction((writer) => insertItems(writer, [task]));
  return task;
}

export async function addMemory(title: string, tags: string[] = []) {
  const { database, itemFactory } = await loadServices();
  const memories = itemFactory.buildMemories({ type: 'memory', title, tags });
  await database.runTransaction((writer) => insertItems(writer, memories));
}

export async function listInboxCaptures() {
  const { captures } = await loadServices();
  return (await captures.listInbox(null)).items;
}
