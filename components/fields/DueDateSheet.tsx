import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';

import { Button, SettingsGroup, SettingsRow, Sheet } from '@/components/ui';
import { useDateFormatter, useNow } from '@/hooks/useClock';
import type { DueAt } from '@/types/items';
import { isAllDay, parseDueAt, serializeDueAt } from '@/utils/dueAt';
import { getNextHourToday } from '@/utils/quickDates';

import { Calendar } from './Calendar';
import { TimeSheet } from './TimeSheet';

const CLOCK_TIME_FORMAT = 'HH:mm';

interface DueDateSheetProps {
  initialValue: DueAt | null;
  /** Receives an all-day date or an instant. */
  onSave(dueAt: DueAt): void;
  /** Called on cancel, and also after `onSave`. */
  onClose(): void;
}

/** Open while it is mounted. */
export function DueDateSheet({ initialValue, onSave, onClose }: DueDateSheetProps): ReactNode {
  const now = useNow();
  const { formatClockTime } = useDateFormatter();
  const initialTime = initialValue ? parseDueAt(initialValue) : dayjs(now);
  const [date, setDate] = useState(serializeDueAt(initialTime, 'date'));
  const [clockTime, setClockTime] = useState(
    initialValue && !isAllDay(initialValue) ? initialTime.format(CLOCK_TIME_FORMAT) : null,
  );
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  function saveDueAt(): void {
    onSave(clockTime ? serializeDueAt(dayjs(`${date}T${clockTime}`), 'instant') : date);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen
        title="Due date"
        onClose={onClose}
        footer={
          <>
            <SettingsGroup>
              <SettingsRow
                icon="time-outline"
                title="Time"
                value={clockTime ? formatClockTime(clockTime) : 'All day'}
                onPress={() => setIsTimeSheetOpen(true)}
              />
            </SettingsGroup>
            <Button label="Set due date" onPress={saveDueAt} />
          </>
        }
      >
        <Calendar value={date} onChange={setDate} />
      </Sheet>
      {isTimeSheetOpen && (
        <TimeSheet
          title="Time"
          initialValue={clockTime ?? getNextHourToday(now).format(CLOCK_TIME_FORMAT)}
          onSave={setClockTime}
          onSelectAllDay={() => setClockTime(null)}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </>
  );
}
