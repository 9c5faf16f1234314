import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { PermissionName, PermissionStatus } from '@/types/system';

interface Permission {
  /** Undefined until the first read has finished. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt, or opens system settings when the prompt is blocked. */
  requestOrOpenSettings(): Promise<void>;
}

/** Rereads the status when the app returns from a prompt or from system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, lifecycle } = useServices().platform;
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: status, refetch } = useQuery({
    queryKey,
    queryFn: () => permissions.getStatus(name),
  });

  useEffect(() => lifecycle.addChangeListener(() => void refetch()), [lifecycle, refetch]);

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await permissions.requestPermission(name);
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  async function requestOrOpenSettings(): Promise<void> {
    if (status === 'blocked') await permissions.openSystemSettings();
    else await requestPermission();
  }

  return { status, requestPermission, requestOrOpenSettings };
}
