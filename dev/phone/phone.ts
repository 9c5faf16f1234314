import { createServicesLoader, type LoadServices } from '@/services/servicesLoader';

import { completePendingReinstall } from '../platform/browserStorage';
import { type BrowserPlatform, createBrowserPlatform } from '../platform/createBrowserPlatform';
import { createOutsideCapture, type OutsideCapture } from '../quickAccess/outsideCapture';
import { createSeeder, type Seeder } from '../sampleData/seeder';

/** The simulated phone: the stand-ins, and the real services built on them. */
export interface Phone {
  platform: BrowserPlatform;
  loadServices: LoadServices;
  outsideCapture: OutsideCapture;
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
  // With storage full the recording stays on disk for the next start.
  await platform.recorder.recoverRecordings().catch(console.warn);
  const loadServices = createServicesLoader(platform);
  // Android starts the same work as a headless task after each outside capture.
  platform.outbox.addChangeListener(async () => (await loadServices()).processPendingWork());
  window.ohalso = {
    platform,
    loadServices,
    outsideCapture: createOutsideCapture(platform),
    seeder: createSeeder(platform, loadServices),
  };
  return window.ohalso;
}
