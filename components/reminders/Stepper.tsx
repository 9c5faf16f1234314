import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton, TextField, StyledText } from '@/components/ui';

import { useStyles } from './Stepper.styles';

interface StepperProps {
  label: string;
  /** From 1 to `max`. */
  value: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, max, onChange }: StepperProps): ReactNode {
  const styles = useStyles();
  // The field can be emptied while typing; `value` then keeps the last number.
  const [isEmpty, setIsEmpty] = useState(false);

  function changeValue(newValue: number): void {
    setIsEmpty(newValue === 0);
    if (newValue > 0) onChange(Math.min(newValue, max));
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <StyledText style={styles.label}>{label}</StyledText>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label="Decrease"
          variant="tonal"
          isDisabled={value <= 1}
          onPress={() => changeValue(value - 1)}
        />
        <TextField
          label={label}
          variant="plain"
          textVariant="title"
          inputMode="numeric"
          selectTextOnFocus
          maxLength={String(max).length}
          value={isEmpty ? '' : String(value)}
          onChangeText={(text) => changeValue(Number(text.replace(/\D/g, '')))}
          onBlur={() => setIsEmpty(false)}
          style={styles.input}
        />
        <IconButton
          icon="add"
          label="Increase"
          variant="tonal"
          isDisabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}
