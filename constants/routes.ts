import type { ItemType } from '@/types/items';
import type { RootStackParamList } from '@/types/navigation';

export const DETAIL_ROUTES = {
  capture: 'CaptureDetail',
  task: 'TaskDetail',
  memory: 'MemoryDetail',
} as const satisfies Record<ItemType, keyof RootStackParamList>;
