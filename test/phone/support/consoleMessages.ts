import { format } from 'node:util';

import { jest } from '@jest/globals';

const IGNORED_MESSAGE_PATTERNS = [
  // A development-only notice about the hooks inside @gorhom/bottom-sheet.
  /^\[Reanimated\] Dependencies should only be used on the web/,
  // Workers and timers update the screens at any time, as they do on a phone.
  /not wrapped in act\(/,
];

const messages: string[] = [];

function recordMessage(...parts: unknown[]) {
  const message = format(...parts);
  if (!IGNORED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message))) messages.push(message);
}

jest.spyOn(console, 'error').mockImplementation(recordMessage);
jest.spyOn(console, 'warn').mockImplementation(recordMessage);

/** The errors and warnings of React, the libraries and the crash log since the last call. */
export function takeConsoleMessages() {
  return messages.splice(0);
}
