import { type ReactNode, useState } from 'react';

import { Button, Sheet } from '@/components/ui';

import { TimePicker } from './TimePicker';

interface TimeSheetProps {
  title: string;
  /** `HH:mm`. */
  initialValue: string;
  onSave(clockTime: string): void;
  /** Adds an "All day" button. */
  onSelectAllDay?(): void;
  /** Called on cancel, and also after `onSave` or `onSelectAllDay`. */
  onClose(): void;
}

/** Open while it is mounted. */
export function TimeSheet({
  title,
  initialValue,
  onSave,
  onSelectAllDay,
  onClose,
}: TimeSheetProps): ReactNode {
  const [clockTime, setClockTime] = useState<string | null>(initialValue);

  function saveTime(): void {
    if (clockTime) onSave(clockTime);
    onClose();
  }

  function selectAllDay(): void {
    onSelectAllDay?.();
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label="Set time" isDisabled={clockTime === null} onPress={saveTime} />
          {onSelectAllDay && <Button label="All day" variant="neutral" onPress={selectAllDay} />}
        </>
      }
    >
      <TimePicker initialValue={initialValue} onChange={setClockTime} />
    </Sheet>
  );
}
