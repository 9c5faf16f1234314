import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { DAY_MS } from '@/constants/time';

import type { TestApp } from './testApp';

/** Also lets the workers finish, as they would before the user next opens the app. */
export async function advanceDays(app: TestApp, dayCount: number) {
  app.platform.clock.advanceBy(dayCount * DAY_MS);
  await app.services.processPendingWork();
}

export async function purgeItem({ services: { trash } }: TestApp, id: string) {
  await trash.moveToTrash([id]);
  await trash.deleteForever([id]);
}

export function listFilesContaining({ rootDirectory }: TestApp, text: string) {
  return readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' }).filter((path) => {
    const absolutePath = join(rootDirectory, path);
    return statSync(absolutePath).isFile() && readFileSync(absolutePath).includes(text);
  });
}

/** Runs the periodic task with the app in the background. */
export function runBackgroundTask({ platform, services }: TestApp) {
  platform.lifecycle.setForeground(false);
  return services.runPeriodicTask();
}
