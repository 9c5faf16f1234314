import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { TransferState } from '@/services/transfer/transferState';

export function useTransferState(): TransferState {
  const { transfer } = useServices();
  return useSyncExternalStore(transfer.addStateListener, transfer.getState);
}
