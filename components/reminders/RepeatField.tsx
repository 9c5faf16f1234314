import { type ReactNode, useState } from 'react';

import { Button, ChoiceSheet, SettingsRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useDateFormatter, useToday } from '@/hooks/useClock';
import { useErrorToast } from '@/hooks/useRunAction';
import { describeRepeat } from '@/services/repeats/describeRepeat';
import { REPEAT_PRESETS } from '@/services/repeats/repeatDraft';
import {
  changeRepeat,
  type ScheduleFields,
  type SchedulePatch,
} from '@/services/repeats/taskSchedule';

import { CustomRepeatSheet } from './CustomRepeatSheet';

interface RepeatFieldProps {
  value: ScheduleFields;
  /** The patch can also move or set the due date. */
  onChange(patch: SchedulePatch): void;
}

/** A row for a `SettingsGroup`. */
export function RepeatField({ value, onChange }: RepeatFieldProps): ReactNode {
  const { clock } = useServices().platform;
  const today = useToday();
  const formatter = useDateFormatter();
  const { showError } = useErrorToast();
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);

  const start = value.dueAt ?? today;
  const currentLabel = describeRepeat(value, formatter);
  const presets = [null, ...REPEAT_PRESETS].map((repeatRule) => ({
    value: { repeatRule, repeatFromDone: false },
    label: describeRepeat({ repeatRule, dueAt: start }, formatter),
  }));
  const selectedChoice = presets.find(({ label }) => label === currentLabel) ?? {
    value,
    label: currentLabel,
  };

  function saveRepeat(repeat: { repeatRule: string | null; repeatFromDone: boolean }): void {
    const isUnchanged =
      repeat.repeatRule === value.repeatRule && repeat.repeatFromDone === value.repeatFromDone;
    if (isUnchanged) return;
    try {
      onChange(changeRepeat(value, repeat, clock.getNow()));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <SettingsRow
        icon="repeat-outline"
        title="Repeat"
        value={currentLabel}
        onPress={() => setOpenSheet('presets')}
      />
      <ChoiceSheet
        isOpen={openSheet === 'presets'}
        title="Repeat"
        choices={[...new Set([...presets, selectedChoice])]}
        selectedValue={selectedChoice.value}
        onSelect={saveRepeat}
        onClose={() => setOpenSheet(null)}
        footer={
          <Button label="Custom repeat" variant="tonal" onPress={() => setOpenSheet('custom')} />
        }
      />
      {openSheet === 'custom' && (
        <CustomRepeatSheet
          initialValue={value}
          start={start}
          onSave={saveRepeat}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
