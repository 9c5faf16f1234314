// Jest evaluates `index.ts` once per file. This wraps its services loader, so that a test can end
// the process and the next use opens the database again.
import { jest } from '@jest/globals';

import type * as ServicesLoader from '@/services/servicesLoader';
import type { Platform } from '@/types/platform';

const actualLoader = jest.requireActual<typeof ServicesLoader>('@/services/servicesLoader');

let devicePlatform: Platform;
let currentLoader: ServicesLoader.LoadServices | null = null;

export function loadServices() {
  currentLoader ??= actualLoader.createServicesLoader(devicePlatform);
  return currentLoader();
}

export function createServicesLoader(platform: Platform) {
  devicePlatform = platform;
  return loadServices;
}

/** Lets pending work finish first. Files, settings and scheduled notifications remain. */
export async function endProcess() {
  const services = await currentLoader?.();
  await services?.recording.cancelRecording();
  await services?.processPendingWork();
  await services?.dispose();
  currentLoader = null;
}
