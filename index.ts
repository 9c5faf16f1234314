import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { registerBackgroundTasks } from '@/services/device/backgroundTasks';
import { createDevicePlatform } from '@/services/device/createDevicePlatform';
import { defineReminderActionTask } from '@/services/device/notificationResponses';
import {
  registerRejectionHandler,
  registerUncaughtErrorHandler,
} from '@/services/device/uncaughtErrors';
import { createServicesLoader } from '@/services/servicesLoader';

const loadServices = createServicesLoader(createDevicePlatform());

registerUncaughtErrorHandler(loadServices);
registerRejectionHandler(loadServices);
registerBackgroundTasks(loadServices);
defineReminderActionTask(async (event) => (await loadServices()).reminders.handleAction(event));
registerRootComponent(() => createElement(App, { loadServices }));
