import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';

export function useCrashLog(): UseQueryResult<string> {
  const { crashLog } = useServices();
  return useQuery({ queryKey: ['crashLog'], queryFn: () => crashLog.readLog() });
}
