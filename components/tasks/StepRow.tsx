import type { ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { IconButton, TextField } from '@/components/ui';
import { playHaptic } from '@/hooks/haptics';
import type { TaskStep } from '@/types/items';

import { Checkbox } from './Checkbox';
import { useStyles } from './StepsField.styles';

interface StepRowProps {
  step: TaskStep;
  /** Starts at 1. */
  stepNumber: number;
  onChangeText(text: string): void;
  onToggle(): void;
  onRemove(): void;
}

export function StepRow({ step, stepNumber, ...handlers }: StepRowProps): ReactNode {
  const styles = useStyles();
  // Stable, so that typing in one step does not render the controls of all the others.
  const onChangeText = useLatestCallback(handlers.onChangeText);
  const onRemove = useLatestCallback(handlers.onRemove);
  const toggleStep = useLatestCallback(() => {
    playHaptic('selection');
    handlers.onToggle();
  });

  return (
    <View style={styles.row}>
      <Checkbox
        shape="square"
        label={step.text || `Step ${stepNumber}`}
        isChecked={step.done}
        onToggle={toggleStep}
      />
      <TextField
        label={`Step ${stepNumber}`}
        variant="plain"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={step.text}
        onChangeText={onChangeText}
        containerStyle={styles.inputContainer}
        style={[styles.input, step.done && styles.doneInput]}
      />
      <IconButton
        icon="close"
        iconSize="sm"
        color="textSecondary"
        label={`Remove step ${stepNumber}`}
        onPress={onRemove}
      />
    </View>
  );
}
