import { expect, type Locator } from '@playwright/test';

import { SECOND_MS } from '@/constants/time';

const TIMEOUT_MARGIN_MS = 30 * SECOND_MS;

export async function waitForRecordedSeconds(phone: Locator, durationSec: number) {
  async function readTimerSeconds() {
    const [minutes, seconds] = (await phone.getByRole('timer').innerText()).split(':');
    return Number(minutes) * 60 + Number(seconds);
  }
  const timeout = durationSec * SECOND_MS + TIMEOUT_MARGIN_MS;
  await expect
    .poll(readTimerSeconds, { intervals: [200], timeout })
    .toBeGreaterThanOrEqual(durationSec);
}
