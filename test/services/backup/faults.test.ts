import { cpSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { beforeEach, describe, expect, test } from 'vitest';

import { SETTINGS_KEY } from '@/services/settings/settings.service';
import { readLibrary } from '@/test/support/libraryState';
import { createTestApp, type TestApp } from '@/test/support/testApp';
import { silenceWarnings } from '@/test/support/warnings';

import { type FaultMode, installFaultInjector } from './faultInjection';
import { createConnectedApp, listBackupFiles, restoreNewestBackup } from './support';

const MIN_EXPECTED_STEP_COUNT = 20;
const TEST_TIMEOUT_MS = 240_000;

beforeEach(silenceWarnings);

async function readState(app: TestApp) {
  return { ...(await readLibrary(app)), snoozeMin: app.services.settings.getSettings().snoozeMin };
}

/** For each step of `runOperation`: clones `template`, fails that step, restarts and verifies. */
async function failEveryStep(
  template: TestApp,
  mode: FaultMode,
  runOperation: (app: TestApp) => Promise<unknown>,
  verifyApp: (app: TestApp, hasSucceeded: boolean) => Promise<void>,
) {
  await template.restartApp();
  const settingsJson = JSON.stringify(template.services.settings.getSettings());
  for (let stepIndex = 0; ; stepIndex++) {
    let runWithFault!: ReturnType<typeof installFaultInjector>;
    const app = await createTestApp({
      async configurePlatform(platform) {
        const rootDirectory = fileURLToPath(await platform.files.getFileUri(''));
        cpSync(template.rootDirectory, rootDirectory, { recursive: true });
        await platform.settingsStore.setValue(SETTINGS_KEY, settingsJson);
        runWithFault = installFaultInjector(platform);
      },
    });

    const result = await runWithFault(stepIndex, mode, () => runOperation(app));
    await app.restartApp();
    await verifyApp(app, result.hasSucceeded);

    if (!result.isFaultReached) {
      expect(result.hasSucceeded).toBe(true);
      expect(stepIndex).toBeGreaterThan(MIN_EXPECTED_STEP_COUNT);
      return;
    }
  }
}

async function createRestoreScenario() {
  const source = await createConnectedApp();
  await source.addTask('New');
  await source.addVoiceCapture();
  await source.services.settings.updateSettings({ snoozeMin: 30 });
  await source.services.backup.backUpNow();
  const template = await createConnectedApp(source);
  await template.addTask('Old');
  await template.addVoiceCapture();
  return {
    source,
    template,
    oldState: await readState(template),
    newState: await readState(source),
  };
}

describe.each<FaultMode>(['error', 'kill'])(
  '%s at every step',
  { timeout: TEST_TIMEOUT_MS },
  (mode) => {
    test('of a backup loses an older backup only for an intact new one', async () => {
      const template = await createConnectedApp();
      await template.addVoiceCapture();
      for (let index = 0; index < 3; index++) await template.services.backup.backUpNow();
      const olderBackups = await template.services.backup.listBackups();
      const state = await readState(template);

      await failEveryStep(
        template,
        mode,
        (app) => app.services.backup.backUpNow(),
        async (app, hasSucceeded) => {
          const backups = await app.services.backup.listBackups();
          const hasNewBackup = hasSucceeded || backups[0]?.id !== olderBackups[0]?.id;
          if (hasNewBackup) expect(backups.slice(1, 3)).toEqual(olderBackups.slice(0, 2));
          else expect(backups).toEqual(olderBackups);
          expect(await readState(app)).toEqual(state);
          expect(listBackupFiles(app)).toEqual([]);
        },
      );
    });

    test('of a restore leaves the old library or the new one, as reported', async () => {
      const { source, template, oldState, newState } = await createRestoreScenario();
      cpSync(`${source.rootDirectory}/drive`, `${template.rootDirectory}/drive`, {
        recursive: true,
      });

      await failEveryStep(template, mode, restoreNewestBackup, async (app, hasSucceeded) => {
        if (hasSucceeded) await app.services.backup.deleteSafetyCopies();
        expect(await readState(app)).toEqual(hasSucceeded ? newState : oldState);
        expect(listBackupFiles(app)).toEqual([]);
      });
    });

    test('of an undo leaves the old library, or the new one with its undo', async () => {
      const { template, oldState, newState } = await createRestoreScenario();
      await restoreNewestBackup(template);

      await failEveryStep(
        template,
        mode,
        (app) => app.services.backup.undoRestore(),
        async (app, hasSucceeded) => {
          if (!hasSucceeded) {
            expect(await readState(app)).toMatchObject(newState);
            await app.services.backup.undoRestore();
          }
          expect(await readState(app)).toEqual(oldState);
          expect(listBackupFiles(app)).toEqual([]);
        },
      );
    });
  },
);
