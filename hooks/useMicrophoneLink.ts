import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { MICROPHONE_EXPLAINER_URL } from '@/modules/ohalso/constants';

import { useCaptureLauncher } from './useCaptureLauncher';

/** Opens the explainer for a Record action outside the app. Never records: any app can send it. */
export function useMicrophoneLink(): void {
  const { links, permissions } = useServices().platform;
  const { openMicrophoneExplainer } = useCaptureLauncher();

  const handleUrl = useEffectEvent(async (url: string) => {
    if (url !== MICROPHONE_EXPLAINER_URL) return;
    // Android redelivers the launch URL when the app is reopened from Recents.
    if ((await permissions.getStatus('microphone')) !== 'granted') openMicrophoneExplainer();
  });

  useEffect(() => links.addListener((url) => void handleUrl(url)), [links]);
}
