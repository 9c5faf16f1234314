import { useEffect, useEffectEvent } from 'react';

/** Calls `onIdle` once each time `isEnabled` becomes true, as soon as no other work is waiting. */
export function useIdleEffect(isEnabled: boolean, onIdle: () => void): void {
  const handleIdle = useEffectEvent(onIdle);

  useEffect(() => {
    if (!isEnabled) return;
    const requestId = requestIdleCallback(() => handleIdle());
    return () => cancelIdleCallback(requestId);
  }, [isEnabled]);
}
