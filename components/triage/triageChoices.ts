import type { IconName } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import type { TriageChoice } from '@/services/triage/swipeChoice';

export const TRIAGE_CHOICES: Record<TriageChoice, { name: string; icon: IconName }> = {
  memory: ITEM_TYPE_DISPLAY.memory,
  task: ITEM_TYPE_DISPLAY.task,
  trash: { name: 'Trash', icon: 'trash-outline' },
  later: { name: 'Later', icon: 'time-outline' },
};
