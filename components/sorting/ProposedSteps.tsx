import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, Icon, Touchable, StyledText } from '@/components/ui';
import { formatQuantity } from '@/utils/quantity';

import { useStyles } from './ProposedSteps.styles';

interface ProposedStepsProps {
  /** Distinct. All start selected. */
  steps: string[];
  onAccept(selectedSteps: string[]): void;
  onDismiss(): void;
}

export function ProposedSteps({ steps, onAccept, onDismiss }: ProposedStepsProps): ReactNode {
  const styles = useStyles();
  const [excludedSteps, setExcludedSteps] = useState<string[]>([]);
  const selectedSteps = steps.filter((step) => !excludedSteps.includes(step));

  function toggleStep(step: string): void {
    setExcludedSteps((previous) =>
      previous.includes(step) ? previous.filter((other) => other !== step) : [...previous, step],
    );
  }

  return (
    <View role="group" aria-label="Suggested steps" style={styles.panel}>
      <StyledText variant="label" aria-live="polite">
        Suggested steps
      </StyledText>
      {steps.map((step) => {
        const isSelected = selectedSteps.includes(step);
        return (
          <Touchable
            key={step}
            role="checkbox"
            aria-label={step}
            aria-checked={isSelected}
            style={styles.step}
            onPress={() => toggleStep(step)}
          >
            <Icon
              name={isSelected ? 'add-circle' : 'ellipse-outline'}
              size="lg"
              color={isSelected ? 'brandText' : 'outline'}
            />
            <StyledText color={isSelected ? 'text' : 'textSecondary'} style={styles.stepText}>
              {step}
            </StyledText>
          </Touchable>
        );
      })}
      <View style={styles.actions}>
        <Button label="No thanks" variant="plain" size="small" onPress={onDismiss} />
        <Button
          label={`Add ${formatQuantity(selectedSteps.length, 'step')}`}
          size="small"
          isDisabled={selectedSteps.length === 0}
          onPress={() => onAccept(selectedSteps)}
        />
      </View>
    </View>
  );
}
