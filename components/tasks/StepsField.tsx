import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon, SettingsGroup, SettingsRow, TextField } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/hooks/useToast';
import {
  countDoneSteps,
  MAX_STEP_COUNT,
  parseStepLines,
  STEP_LIMIT_MESSAGE,
  updateStep,
} from '@/services/tasks/taskSteps';
import type { TaskStep } from '@/types/items';

import { StepRow } from './StepRow';
import { useStyles } from './StepsField.styles';

interface StepsFieldProps {
  value: TaskStep[];
  /** Includes the step that is still being typed, so that leaving the form cannot lose it. */
  onChange(steps: TaskStep[]): void;
}

/** A one-level checklist. A typed or pasted line break starts a new step. */
export function StepsField({ value, onChange }: StepsFieldProps): ReactNode {
  const styles = useStyles();
  const showToast = useToast();
  const { generateId } = useServices().platform;
  const [pendingStepId, setPendingStepId] = useState(generateId);
  const [lastRemoval, setLastRemoval] = useState<{ step: TaskStep; index: number } | null>(null);
  const pendingText = value.find((step) => step.id === pendingStepId)?.text ?? '';
  const committedSteps = value.filter((step) => step.id !== pendingStepId);

  function changeSteps(steps: TaskStep[]): void {
    if (steps.length > Math.max(MAX_STEP_COUNT, value.length)) {
      showToast({ message: STEP_LIMIT_MESSAGE, isError: true });
    } else {
      onChange(steps);
    }
  }

  function changePendingText(text: string): void {
    const newSteps =
      text === '' || text.includes('\n')
        ? parseStepLines(text, generateId)
        : [{ id: pendingStepId, text, done: false }];
    changeSteps([...committedSteps, ...newSteps]);
  }

  function changeStepText(id: string, text: string): void {
    const [firstLine = '', ...laterLines] = text.split('\n');
    const insertedSteps = parseStepLines(laterLines.join('\n'), generateId);
    changeSteps(
      value.flatMap((step) =>
        step.id === id ? [{ ...step, text: firstLine }, ...insertedSteps] : step,
      ),
    );
  }

  function removeStep(step: TaskStep): void {
    setLastRemoval(step.text ? { step, index: value.indexOf(step) } : null);
    onChange(value.filter(({ id }) => id !== step.id));
  }

  function restoreStep(step: TaskStep, index: number): void {
    setLastRemoval(null);
    changeSteps([...value.slice(0, index), step, ...value.slice(index)]);
  }

  const progress = `${countDoneSteps(committedSteps)}/${committedSteps.length}`;
  return (
    <SettingsGroup title={committedSteps.length > 0 ? `Steps · ${progress}` : 'Steps'}>
      {committedSteps.map((step, index) => (
        <StepRow
          key={step.id}
          step={step}
          stepNumber={index + 1}
          onChangeText={(text) => changeStepText(step.id, text)}
          onToggle={() => onChange(updateStep(value, step.id, { done: !step.done }))}
          onRemove={() => removeStep(step)}
        />
      ))}
      <View style={[styles.row, styles.pendingRow]}>
        <View style={styles.addIcon}>
          <Icon name="add" size="lg" color="brandText" />
        </View>
        <TextField
          label="Add a step"
          placeholder="Add a step"
          variant="plain"
          multiline
          value={pendingText}
          onChangeText={changePendingText}
          onEndEditing={() => setPendingStepId(generateId())}
          containerStyle={styles.inputContainer}
          style={styles.input}
        />
      </View>
      {lastRemoval && (
        <SettingsRow
          icon="arrow-undo-outline"
          title="Put back"
          description={lastRemoval.step.text}
          trailing={null}
          onPress={() => restoreStep(lastRemoval.step, lastRemoval.index)}
        />
      )}
    </SettingsGroup>
  );
}
