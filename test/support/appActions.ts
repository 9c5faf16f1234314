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
