import { REMINDER_ACTIONS } from '@/constants/reminders';
import type { NotificationActionEvent, NotificationRequest } from '@/types/notifier';
import { isReminderTarget, parseNotificationId } from '@/utils/notifications';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ShadeNotification } from '../panel/ShadeNotification';
import type { PhoneProps } from '../phone/phone';

export function ReminderNotifications({ phone }: PhoneProps): ReactNode {
  const { lifecycle, notifier } = phone.platform;
  const presented = useStore(notifier.store, (state) => state.presented);

  function openNotification(request: NotificationRequest): void {
    notifier.tapNotification(request);
    lifecycle.openApp();
  }

  async function pressAction(event: NotificationActionEvent): Promise<void> {
    await phone.loadServices();
    notifier.emitAction(event);
  }

  return presented.map((request) => {
    const { title, body, target } = request.payload;
    const buttons = isReminderTarget(target) ? REMINDER_ACTIONS : [];
    return (
      <ShadeNotification
        key={parseNotificationId(request.id).tag}
        title={title}
        text={body}
        actions={buttons.map(({ action, label }) => ({
          label,
          onClick: () => void pressAction({ ...request, action }),
        }))}
        onOpen={() => openNotification(request)}
        onDismiss={() => void notifier.dismissPresented(request.id)}
      />
    );
  });
}
