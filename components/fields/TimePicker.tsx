import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, IconButton, TextField, StyledText } from '@/components/ui';
import { useDateFormatter, useLocale } from '@/hooks/useClock';
import {
  buildClockTimeInput,
  type ClockTimeInput,
  parseClockTimeInput,
  stepClockTime,
} from '@/utils/clockTimeInput';

import { useStyles } from './TimePicker.styles';

const PRESET_TIMES = ['09:00', '12:00', '15:00', '18:00'];
const STEP_MIN = 15;

const DIGIT_FIELD_PROPS = {
  variant: 'plain',
  textVariant: 'headline',
  inputMode: 'numeric',
  maxLength: 2,
  selectTextOnFocus: true,
} as const;

interface TimePickerProps {
  /** `HH:mm`. */
  initialValue: string;
  /** Receives `HH:mm`, or null while the typed time is invalid. */
  onChange(clockTime: string | null): void;
}

/** Typed hour and minute fields, which screen readers handle better than a wheel or a dial. */
export function TimePicker({ initialValue, onChange }: TimePickerProps): ReactNode {
  const styles = useStyles();
  const { uses24HourClock } = useLocale();
  const { formatClockTime } = useDateFormatter();
  const [input, setInput] = useState(buildClockTimeInput(initialValue, uses24HourClock));
  const clockTime = parseClockTimeInput(input, uses24HourClock);

  function updateInput(patch: Partial<ClockTimeInput>): void {
    const nextInput = { ...input, ...patch };
    setInput(nextInput);
    onChange(parseClockTimeInput(nextInput, uses24HourClock));
  }

  function selectTime(time: string): void {
    updateInput(buildClockTimeInput(time, uses24HourClock));
  }

  return (
    <View>
      <View style={styles.controls}>
        <View style={styles.stepper}>
          <IconButton
            variant="tonal"
            icon="remove"
            label={`${STEP_MIN} minutes earlier`}
            onPress={() => selectTime(stepClockTime(clockTime ?? initialValue, -STEP_MIN))}
          />
          <TextField
            label="Hour"
            value={input.hourText}
            onChangeText={(hourText) => updateInput({ hourText })}
            containerStyle={styles.digitContainer}
            style={styles.digits}
            {...DIGIT_FIELD_PROPS}
          />
          <StyledText variant="headline" aria-hidden>
            :
          </StyledText>
          <TextField
            label="Minute"
            value={input.minuteText}
            onChangeText={(minuteText) => updateInput({ minuteText })}
            containerStyle={styles.digitContainer}
            style={styles.digits}
            {...DIGIT_FIELD_PROPS}
          />
          <IconButton
            variant="tonal"
            icon="add"
            label={`${STEP_MIN} minutes later`}
            onPress={() => selectTime(stepClockTime(clockTime ?? initialValue, STEP_MIN))}
          />
        </View>
        {!uses24HourClock && (
          <ChipRow label="AM or PM">
            <Chip
              label="AM"
              isSelected={!input.isPm}
              onPress={() => updateInput({ isPm: false })}
            />
            <Chip label="PM" isSelected={input.isPm} onPress={() => updateInput({ isPm: true })} />
          </ChipRow>
        )}
      </View>
      {clockTime === null && (
        <StyledText variant="caption" color="dangerText" align="center" role="alert">
          Use {uses24HourClock ? '0 to 23' : '1 to 12'} for the hour and 0 to 59 for the minute.
        </StyledText>
      )}
      <ChipRow label="Common times" style={styles.presets}>
        {PRESET_TIMES.map((time) => (
          <Chip
            key={time}
            label={formatClockTime(time)}
            isSelected={time === clockTime}
            onPress={() => selectTime(time)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
