import { useEffect, useEffectEvent, useState } from 'react';

import type { Services } from '@/services/createServices';

type LoadState =
  | { status: 'pending' }
  | { status: 'error'; error: unknown }
  | { status: 'success'; services: Services };

export function useLoadServices(
  loadServices: () => Promise<Services>,
): LoadState & { retryLoad(): void } {
  const [state, setState] = useState<LoadState>({ status: 'pending' });
  const isPending = state.status === 'pending';

  const startLoad = useEffectEvent(() => {
    loadServices().then(
      (services) => setState({ status: 'success', services }),
      (error: unknown) => setState({ status: 'error', error }),
    );
  });
  useEffect(() => {
    if (isPending) startLoad();
  }, [isPending]);

  return { ...state, retryLoad: () => setState({ status: 'pending' }) };
}
