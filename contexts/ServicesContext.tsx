import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect, useState } from 'react';

import type { Services } from '@/services/createServices';
import { createIdleQueue, type EnqueueIdleJob } from '@/utils/idleQueue';

import { refetchAffectedQueries } from './databaseQueries';
import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<Services | null>(null);
const IdleQueueContext = createContext<EnqueueIdleJob | null>(null);

function createQueryClient({ crashLog }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => void crashLog.reportError('query', error) }),
    defaultOptions: {
      // The default network mode would pause local reads and writes while the phone is offline.
      // With `gcTime: 0`, an editor never initialises itself from an outdated cache entry.
      queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services));
  const [enqueueIdleJob] = useState(createIdleQueue);

  useEffect(
    () =>
      services.database.addChangeListener(
        (event) => void refetchAffectedQueries(queryClient, event),
      ),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <IdleQueueContext value={enqueueIdleJob}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </IdleQueueContext>
    </ServicesContext>
  );
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}

export function useIdleQueue(): EnqueueIdleJob {
  return useRequiredContext(IdleQueueContext, 'ServicesProvider');
}
