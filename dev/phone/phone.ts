import { createServicesLoader, type LoadServices } from '@/services/servicesLoader';

import { completePendingReinstall } from '../platform/browserStorage';
import { type BrowserPlatform, createBrowserPlatform } from '../platform/createBrowserPlatform';
import { createSeeder, type Seeder } from '../sampleData/seeder';

/** The simulated phone: the stand-ins, and the real services built on them. */
export interface Phone {
  platform: BrowserPlatform;
  loadServices: LoadServices;
  seeder: Seeder;
}

export interface PhoneProps {
  phone: Phone;
}

declare global {
  interface Window {
    /** For browser tests and the developer console. */
    ohalso: Phone;
  }
}

const TAB_LOCK_NAME = 'ohalso.tab';

/** Resolves once no other tab has the database open. The lock is held until this tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request(TAB_LOCK_NAME, () => {
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}

export async function bootPhone(): Promise<Phone> {
  await acquireTabLock();
  await completePendingReinstall();
  const platform = createBrowserPlatform();
  await platform.recorder.recoverRecordings();
  const loadServices = createServicesLoader(platform);
  window.ohalso = { platform, loadServices, seeder: createSeeder(platform, loadServices) };
  return window.ohalso;
}
