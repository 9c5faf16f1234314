import type { ItemType } from '@/types/items';

/** How each item type is named and drawn. `listName` is the Home tab that lists it. */
export const ITEM_TYPE_DISPLAY = {
  capture: { name: 'Capture', listName: 'Inbox', icon: 'file-tray-outline' },
  task: { name: 'Task', listName: 'Tasks', icon: 'checkmark-circle-outline' },
  memory: { name: 'Memory', listName: 'Memories', icon: 'bookmark-outline' },
} as const satisfies Record<ItemType, { name: string; listName: string; icon: string }>;
