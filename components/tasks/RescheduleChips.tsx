import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import { RESCHEDULE_LABELS } from '@/hooks/useTaskActions';
import { RESCHEDULE_TARGETS, type RescheduleTarget } from '@/services/tasks/rescheduleRules';

interface RescheduleChipsProps {
  /** What the chips move, for their accessible names: a task's title, or "all". */
  subject: string;
  onSelect(target: RescheduleTarget): void;
}

export function RescheduleChips({ subject, onSelect }: RescheduleChipsProps): ReactNode {
  return (
    <ChipRow label={`Move ${subject}`}>
      {RESCHEDULE_TARGETS.map((target) => (
        <Chip
          key={target}
          label={RESCHEDULE_LABELS[target]}
          aria-label={`Move ${subject} to ${RESCHEDULE_LABELS[target]}`}
          onPress={() => onSelect(target)}
        />
      ))}
    </ChipRow>
  );
}
