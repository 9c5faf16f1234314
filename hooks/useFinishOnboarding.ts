import { useState } from 'react';

import { usePermission } from './usePermission';
import { useRunAction } from './useRunAction';
import { useUpdateSettings } from './useSettings';

/** The returned function asks for notification permission and then leads to Home. Never rejects. */
export function useFinishOnboarding(): () => Promise<void> {
  const runAction = useRunAction();
  const updateSettings = useUpdateSettings();
  const { requestPermission } = usePermission('notifications');
  const [isFinishing, setIsFinishing] = useState(false);

  return async () => {
    if (isFinishing) return;
    setIsFinishing(true);
    await runAction(requestPermission);
    await updateSettings({ onboardingCompleted: true });
    setIsFinishing(false);
  };
}
