import { type ReactNode, useState } from 'react';

import {
  Button,
  Chip,
  ChipRow,
  SettingsGroup,
  Sheet,
  SwitchRow,
  StyledText,
} from '@/components/ui';
import { useDateFormatter } from '@/hooks/useClock';
import { describeRepeat } from '@/services/repeats/describeRepeat';
import { createDraftRule, resetRulePattern } from '@/services/repeats/repeatDraft';
import {
  type Frequency,
  MAX_REPEAT_INTERVAL,
  serializeRepeatRule,
} from '@/services/repeats/repeatRule';
import type { DueAt, Task } from '@/types/items';

import { MonthDayPicker, WeekdayPicker } from './RepeatDayPickers';
import { Stepper } from './Stepper';

type Repeat = Pick<Task, 'repeatRule' | 'repeatFromDone'>;

const FREQUENCY_CHOICES: { frequency: Frequency; label: string }[] = [
  { frequency: 'HOURLY', label: 'Hours' },
  { frequency: 'DAILY', label: 'Days' },
  { frequency: 'WEEKLY', label: 'Weeks' },
  { frequency: 'MONTHLY', label: 'Months' },
  { frequency: 'YEARLY', label: 'Years' },
];

interface CustomRepeatSheetProps {
  initialValue: Repeat;
  /** The date that the repeat counts from. */
  start: DueAt;
  onSave(repeat: Repeat): void;
  /** Called on cancel, and also after `onSave`. */
  onClose(): void;
}

/** Open while it is mounted. */
export function CustomRepeatSheet({
  initialValue,
  start,
  onSave,
  onClose,
}: CustomRepeatSheetProps): ReactNode {
  const formatter = useDateFormatter();
  const [rule, setRule] = useState(() => createDraftRule(initialValue.repeatRule));
  const [repeatFromDone, setRepeatFromDone] = useState(initialValue.repeatFromDone);
  const repeat = { repeatRule: serializeRepeatRule(rule), repeatFromDone };

  function changeFrequency(frequency: Frequency): void {
    if (frequency !== rule.frequency) setRule(resetRulePattern(rule, frequency));
  }

  function changeRepeatFromDone(isOn: boolean): void {
    setRepeatFromDone(isOn);
    setRule(resetRulePattern(rule, rule.frequency));
  }

  function saveRepeat(): void {
    onSave(repeat);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title="Custom repeat"
      onClose={onClose}
      footer={
        <>
          <StyledText variant="bodyStrong" align="center" aria-live="polite">
            {describeRepeat({ ...repeat, dueAt: start }, formatter)}
          </StyledText>
          <Button label="Set repeat" onPress={saveRepeat} />
        </>
      }
    >
      <Stepper
        label="Every"
        value={rule.interval}
        max={MAX_REPEAT_INTERVAL}
        onChange={(interval) => setRule({ ...rule, interval })}
      />
      <ChipRow label="Unit">
        {FREQUENCY_CHOICES.map(({ frequency, label }) => (
          <Chip
            key={frequency}
            label={label}
            isSelected={frequency === rule.frequency}
            onPress={() => changeFrequency(frequency)}
          />
        ))}
      </ChipRow>
      {!repeatFromDone && rule.frequency === 'WEEKLY' && (
        <WeekdayPicker rule={rule} start={start} onChange={setRule} />
      )}
      {!repeatFromDone && rule.frequency === 'MONTHLY' && (
        <MonthDayPicker rule={rule} start={start} onChange={setRule} />
      )}
      <SettingsGroup>
        <SwitchRow
          icon="checkmark-done-outline"
          title="Count from when it's done"
          isOn={repeatFromDone}
          onChange={changeRepeatFromDone}
        />
      </SettingsGroup>
    </Sheet>
  );
}
