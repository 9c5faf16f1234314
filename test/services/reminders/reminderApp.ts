import dayjs from 'dayjs';

import { createServices } from '@/services/createServices';
import { createTestApp } from '@/test/support/testApp';

export const NOON = '2027-01-08T12:00:00.000Z';

const formatLocalTime = (time) => dayjs(time).format('MM-DD HH:mm');

/** A test app that starts on Friday 2027-01-08 at 10:00. Times are local unless they end in Z. */
export async function createReminderApp({ settings = {}, ...options } = {}) {
  const app = await createTestApp(options);
  const { clock, lifecycle, notifier } = app.platform;
  const reconcileReminders = () => app.services.reminders.processPendingWork();
  const getDurationUntil = (time) => new Date(time).getTime() - clock.getNow().getTime();
  const findPresented = (title) =>
    notifier.getState().presented.find(({ payload }) => payload.title === title);

  /** Runs `job` while no process exists, then starts a headless one. */
  async function runWithoutProcess(job) {
    await reconcileReminders();
    lifecycle.setForeground(false);
    await app.services.dispose();
    job();
    app.services = await createServices(app.platform);
    await app.services.processPendingWork();
  }

  await app.services.settings.updateSettings(settings);
  await reconcileReminders();

  return Object.assign(app, {
    reconcileReminders,
    runWithoutProcess,
    findPresented,

    async advanceTo(time) {
      await reconcileReminders();
      clock.advanceBy(getDurationUntil(time));
      await reconcileReminders();
    },

    advanceWithoutProcessTo: (time) =>
      runWithoutProcess(() => clock.advanceBy(getDurationUntil(time))),

    powerOffUntil: (time) =>
      runWithoutProcess(() => {
        notifier.simulatePowerOff(getDurationUntil(time));
        clock.advanceBy(getDurationUntil(time));
      }),

    async changeTimeZone(timeZone) {
      await reconcileReminders();
      clock.setTimeZone(timeZone);
      await reconcileReminders();
    },

    /** Resolves to the event, so that a test can deliver it again. */
    async pressAction(title, action) {
      const event = { ...findPresented(title), action };
      await app.services.reminders.handleAction(event);
      return event;
    },

    async listAlarmTimes() {
      await reconcileReminders();
      return notifier.getState().alarms.map(({ atISO }) => formatLocalTime(atISO));
    },

    async getNextAlarm() {
      await reconcileReminders();
      const { atISO, payload } = notifier.getState().alarms[0];
      return { time: formatLocalTime(atISO), body: payload.body, round: payload.target.round };
    },

    listDeliveryTimes: () => notifier.deliveries.map(({ atISO }) => formatLocalTime(atISO)),
    listShadeTitles: () => notifier.getState().presented.map(({ payload }) => payload.title),
  });
}
