import { SECOND_MS } from '@/constants/time';
import type { Platform } from '@/types/platform';
import { combineSubscriptions } from '@/utils/emitter';

import { AiRequestError } from './aiErrors';

export const AI_TIMEOUT_MS = 30 * SECOND_MS;

export type TimeoutPlatform = Pick<Platform, 'clock' | 'lifecycle'>;

/** Rejects and aborts `signal` when `job` has not settled within `AI_TIMEOUT_MS`. */
export function runWithTimeout<Result>(
  { clock, lifecycle }: TimeoutPlatform,
  job: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const deadlineMs = clock.getNow().getTime() + AI_TIMEOUT_MS;

  return new Promise((resolve, reject) => {
    function handleTimeout(): void {
      unsubscribe();
      reject(new AiRequestError('timeout'));
      controller.abort();
    }
    const unsubscribe = combineSubscriptions([
      clock.startTimer(handleTimeout, AI_TIMEOUT_MS),
      // Android suspends JavaScript timers while the app is in the background.
      lifecycle.addChangeListener(() => {
        if (clock.getNow().getTime() >= deadlineMs) handleTimeout();
      }),
    ]);
    job(controller.signal).then(resolve, reject).finally(unsubscribe);
  });
}
