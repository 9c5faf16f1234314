import { onTestFinished, vi } from 'vitest';

/** For a test that injects a failure, which the crash log would print. */
export function silenceWarnings() {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  onTestFinished(() => warn.mockRestore());
}
