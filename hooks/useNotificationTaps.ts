import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { DETAIL_ROUTES } from '@/constants/routes';
import { useServices } from '@/contexts/ServicesContext';
import { useUiActions } from '@/contexts/UiContext';
import type { NotificationTarget } from '@/types/notifier';

import { useRunAction } from './useRunAction';
import { useToast } from './useToast';

/** Opens the subject of a tapped notification, including the tap that launched the app. */
export function useNotificationTaps(): void {
  const { platform, reminders } = useServices();
  const { notifier } = platform;
  const navigation = useNavigation();
  const runAction = useRunAction();
  const showToast = useToast();
  const { dismissSheets } = useUiActions();

  async function openTarget(target: NotificationTarget): Promise<void> {
    dismissSheets();
    if (target.type === 'tab') {
      navigation.dispatch(StackActions.popTo('Home', { screen: target.tab }));
      return;
    }
    if (target.type === 'reminderSettings') {
      navigation.navigate('ReminderSettings');
      return;
    }
    const item = await reminders.findTargetItem(target);
    if (item) navigation.navigate(DETAIL_ROUTES[item.type], { id: item.id });
    else showToast({ message: "That item isn't here any more." });
  }

  const openPendingTap = useEffectEvent(() => {
    const target = notifier.takePendingTap();
    if (target) void runAction(() => openTarget(target));
  });

  useEffect(() => {
    openPendingTap();
    return notifier.addTapListener(() => openPendingTap());
  }, [notifier]);
}
