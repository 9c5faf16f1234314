import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { NotifierRestriction } from '@/types/notifier';

import { usePermission } from './usePermission';
import { useRunAction } from './useRunAction';

export type ReminderProblem = 'permission' | NotifierRestriction;

interface ReminderHealth {
  /** The most serious first. Empty until the first read has finished. */
  problems: ReminderProblem[];
  isLoading: boolean;
  /** Shows the system prompt or settings page for `problem`. */
  fixProblem(problem: ReminderProblem): void;
}

/** Rereads the system settings when the app returns to the front. */
export function useReminderHealth(): ReminderHealth {
  const { platform, reminders } = useServices();
  const { lifecycle, notifier } = platform;
  const permission = usePermission('notifications');
  const runAction = useRunAction();
  const { data: restrictions, refetch } = useQuery({
    queryKey: ['notifierRestrictions'],
    queryFn: () => notifier.listRestrictions(),
  });

  useEffect(() => lifecycle.addChangeListener(() => void refetch()), [lifecycle, refetch]);

  async function openSystemPage(problem: ReminderProblem): Promise<void> {
    if (problem === 'permission') await permission.requestOrOpenSettings();
    else await notifier.openRestrictionSettings(problem);
    await refetch();
    await reminders.processPendingWork();
  }

  const isDenied = permission.status !== undefined && permission.status !== 'granted';
  return {
    problems: [...(isDenied ? ['permission' as const] : []), ...(restrictions ?? [])],
    isLoading: permission.status === undefined || restrictions === undefined,
    fixProblem: (problem) => void runAction(() => openSystemPage(problem)),
  };
}
