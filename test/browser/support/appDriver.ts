import type { Page } from '@playwright/test';

import type { Phone } from '@/dev/phone/phone';
import { getStorageKey } from '@/dev/platform/browserStorage';
import type { Seeder } from '@/dev/sampleData/seeder';
import type { Services } from '@/services/createServices';
import type { Settings } from '@/services/settings/settings.schema';
import { SETTINGS_KEY } from '@/services/settings/settings.service';
import type { PermissionName, PermissionStatus } from '@/types/system';

import { DEFAULT_TEST_TIME } from '../../support/fakeSystem';

interface LaunchOptions {
  /** Onboarding is skipped unless `onboardingCompleted` is false. */
  settings?: Partial<Settings>;
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
  /** The instant at which the phone's clock starts. It then runs at real speed. */
  now?: string;
}

export function createAppDriver(page: Page) {
  const waitForBoot = () => page.getByTestId('phone-screen').waitFor({ timeout: 60_000 });

  function bindSeederMethod<Name extends keyof Seeder>(name: Name) {
    return ((...parameters: unknown[]) =>
      page.evaluate(
        (call) => Reflect.apply(window.ohalso.seeder[call.name], null, call.parameters),
        { name: name as keyof Seeder, parameters },
      )) as Seeder[Name];
  }

  return {
    /** Opens a new install. Call it once, at the start of a test. */
    async launchApp({ settings, permissions = {}, now = DEFAULT_TEST_TIME }: LaunchOptions = {}) {
      const initialValues = {
        [getStorageKey('app', `settings.${SETTINGS_KEY}`)]: {
          onboardingCompleted: true,
          ...settings,
        },
        [getStorageKey('app', 'permissions')]: permissions,
      };
      await page.addInitScript(
        ({ values, clockKey, nowMs }) => {
          // The script also runs on each reload, which must keep the stored state.
          if (location.protocol !== 'http:' || localStorage.getItem(clockKey)) return;
          localStorage.setItem(clockKey, JSON.stringify({ offsetMs: nowMs - Date.now() }));
          for (const [key, value] of Object.entries(values)) {
            localStorage.setItem(key, JSON.stringify(value));
          }
        },
        {
          values: initialValues,
          clockKey: getStorageKey('phone', 'clock'),
          nowMs: Date.parse(now),
        },
      );
      await page.goto('/');
      await waitForBoot();
    },

    /** Kills the process without warning and starts the app again. */
    async restartApp() {
      await page.reload();
      await waitForBoot();
    },

    /** Erases the app's data through the panel. The app then starts at onboarding. */
    async reinstallApp() {
      const panel = page.getByTestId('phone-panel');
      await panel.getByRole('button', { name: 'Reinstall' }).click();
      await Promise.all([
        page.waitForEvent('load'),
        panel.getByRole('button', { name: 'Erase and reinstall' }).click(),
      ]);
      await waitForBoot();
    },

    advanceClock: (durationMs: number) =>
      page.evaluate((value) => window.ohalso.platform.clock.advanceBy(value), durationMs),

    /** Lengthens the running recording without waiting in real time. */
    extendRecording: (durationMs: number) =>
      page.evaluate((value) => window.ohalso.platform.recorder.appendSilence(value), durationMs),

    /** Runs `job` in the page, so it can use only its parameters. */
    async runWithServices<Result, Argument = undefined>(
      job: (services: Services, argument: Argument) => Result | Promise<Result>,
      argument?: Argument,
    ): Promise<Result> {
      const handle = await page.evaluateHandle(() => window.ohalso.loadServices());
      return handle.evaluate(job as never, argument);
    },

    /** Like `runWithServices`, for the stand-ins on `phone.platform`. */
    async runWithPhone<Result, Argument = undefined>(
      job: (phone: Phone, argument: Argument) => Result | Promise<Result>,
      argument?: Argument,
    ): Promise<Result> {
      const handle = await page.evaluateHandle(() => window.ohalso);
      return handle.evaluate(job as never, argument);
    },

    addTextCapture: bindSeederMethod('addTextCapture'),
    addVoiceCapture: bindSeederMethod('addVoiceCapture'),
    addTask: bindSeederMethod('addTask'),
    addMemory: bindSeederMethod('addMemory'),
    addSampleData: bindSeederMethod('addSampleData'),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
