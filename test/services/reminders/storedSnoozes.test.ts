import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { hashItem } from '@/services/transfer/importing/undoImport';
import { restoreFile, saveArchive } from '@/test/services/backup/support';
import { exportFile, importFile } from '@/test/services/transfer/support';
import { buildOlderDatabaseScript } from '@/test/support/olderSchema';

import { createReminderApp } from './reminderApp';

const NOW = '2027-01-09T15:06:00.000Z';
const SNOOZED_UNTIL = '2027-01-09T15:15:00.000Z';
const TODAY = '2027-01-09T15:00';
const TOMORROW = '2027-01-10T15:00';
const SNOOZE_ALARM = { time: '01-09 15:15', body: 'Back from snooze', round: TOMORROW };
const REPLACEMENT_ALARM = { time: '01-09 15:15', body: 'Still to do', round: TODAY };

describe('a snooze stored in schema 17', () => {
  const buildAlert = (round, time) => ({
    atMs: Date.parse(time),
    round,
    offsetMin: 1440,
    isSnooze: false,
  });
  const buildSnooze = (round, fields) => ({
    ...buildAlert(round, SNOOZED_UNTIL),
    isSnooze: true,
    ...fields,
  });
  const LAST_ALERT = buildAlert(TOMORROW, '2027-01-09T15:00Z');
  const CLOSED_ALERT = buildAlert('2027-01-08T15:00', '2027-01-07T15:00Z');
  const LATER_ALERT = buildAlert('2027-01-11T15:00', '2027-01-10T15:00Z');

  function createMigratedApp(nextAlert, lastAlert) {
    return createReminderApp({
      now: NOW,
      async configurePlatform(platform) {
        const connection = await platform.databaseDriver.openMainDatabase();
        await connection.executeScript(
          buildOlderDatabaseScript(
            17,
            `INSERT INTO tasks (id, created_at, updated_at, due_at, reminder_offset_min, snoozed_until,
            repeat_rule, repeat_start, repeat_from_done, title, tags, steps, notes)
          VALUES ('pills', '${NOW}', '${NOW}', '${TODAY}', 1440, '${SNOOZED_UNTIL}',
            'FREQ=DAILY', '${TODAY}', 0, 'Pills', '[]', '[]', '');`,
          ),
        );
        await connection.runStatement(
          'UPDATE reminder_index SET next_alert = ?, last_alert = ?',
          [nextAlert, lastAlert].map((alert) => alert && JSON.stringify(alert)),
        );
        await connection.close();
      },
    });
  }

  test.each([
    ['from the button', buildSnooze(TOMORROW, { isReplacement: false }), LAST_ALERT, SNOOZE_ALARM],
    ['without isReplacement', buildSnooze(TOMORROW), LAST_ALERT, SNOOZE_ALARM],
    ['from the button, not yet indexed', LATER_ALERT, LAST_ALERT, SNOOZE_ALARM],
    ['from a move', buildSnooze(TODAY, { isReplacement: true }), LAST_ALERT, REPLACEMENT_ALARM],
    ['from a move, not yet indexed', null, CLOSED_ALERT, REPLACEMENT_ALARM],
    ['without any alert', null, null, REPLACEMENT_ALARM],
  ])('%s rings after the migration', async (_, nextAlert, lastAlert, expectedAlarm) => {
    const app = await createMigratedApp(nextAlert, lastAlert);
    expect(await app.getNextAlarm()).toEqual(expectedAlarm);
  });

  test("for the next round stays when today's round is ticked", async () => {
    const app = await createMigratedApp(buildSnooze(TOMORROW), LAST_ALERT);
    await app.services.tasks.completeTasks(['pills']);
    expect(await app.getNextAlarm()).toEqual(SNOOZE_ALARM);
  });
});

describe('on another phone, a snooze', () => {
  async function createApps() {
    const source = await createReminderApp();
    const fields = { dueAt: TODAY, repeatRule: 'FREQ=DAILY', reminderOffsetMin: 1440 };
    await source.addTask('Pills', fields);
    await source.advanceTo('2027-01-09T15:05');
    await source.pressAction('Pills', 'snooze');
    return { source, app: await createReminderApp({ now: NOW }) };
  }

  test('keeps its round and wording after a restore', async () => {
    const { source, app } = await createApps();
    await restoreFile(app, await saveArchive(source));
    expect(await app.getNextAlarm()).toEqual(SNOOZE_ALARM);
  });

  test('keeps its round and wording after a JSON import', async () => {
    const { source, app } = await createApps();
    await importFile(app, 'export.json', await exportFile(source, 'json'));
    expect(await app.getNextAlarm()).toEqual(SNOOZE_ALARM);
  });

  test('rings after the import of a JSON export from schema 17', async () => {
    const { source, app } = await createApps();
    const exported = JSON.parse((await exportFile(source, 'json')).toString());
    delete exported.items[0].snoozedRound;
    delete exported.items[0].snoozeFromButton;
    await importFile(app, 'export.json', JSON.stringify(exported));
    expect(await app.getNextAlarm()).toEqual(REPLACEMENT_ALARM);
  });
});

test('a task keeps the hash that schema 17 stored for Undo of its import', async () => {
  const fixturePath = join(import.meta.dirname, '../../fixtures/backup-schema-17');
  const { items } = JSON.parse(readFileSync(`${fixturePath}.json`, 'utf8'));
  const app = await createReminderApp();
  await restoreFile(app, `${fixturePath}.zip`);

  const task = await app.services.tasks.getTask(items.find(({ type }) => type === 'task').id);

  expect(hashItem(task)).toBe('1dhd9e1.aw44eo');
});
