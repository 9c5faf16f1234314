import type { Platform } from '@/types/platform';

import { createServices, type Services } from './createServices';

export type LoadServices = () => Promise<Services>;

/**
 * Creates the services on first use and shares that instance, so that screens and headless tasks
 * use one database connection. After a failure the next call tries again.
 */
export function createServicesLoader(platform: Platform): LoadServices {
  let servicesPromise: Promise<Services> | null = null;
  return () => {
    servicesPromise ??= createServices(platform).catch((error: unknown) => {
      servicesPromise = null;
      throw error;
    });
    return servicesPromise;
  };
}
