import { type ReactNode, useState } from 'react';

import { TimeSheet } from '@/components/fields/TimeSheet';
import { type IconName, SettingsRow } from '@/components/ui';
import { useDateFormatter } from '@/hooks/useClock';

interface TimeRowProps {
  icon: IconName;
  title: string;
  /** `HH:mm`. */
  value: string;
  onChange(clockTime: string): void;
}

export function TimeRow({ icon, title, value, onChange }: TimeRowProps): ReactNode {
  const { formatClockTime } = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={formatClockTime(value)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeSheet
          title={title}
          initialValue={value}
          onSave={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
