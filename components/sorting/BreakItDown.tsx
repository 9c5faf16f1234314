import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/hooks/useSettings';

import { AiErrorBanner } from './AiErrorBanner';
import { useStyles } from './BreakItDown.styles';
import { ProposedSteps } from './ProposedSteps';

interface BreakItDownProps {
  title: string;
  notes: string;
  onAccept(stepTexts: string[]): void;
}

/** Asks the AI for small steps. Renders nothing while AI is off. */
export function BreakItDown({ title, notes, onAccept }: BreakItDownProps): ReactNode {
  const styles = useStyles();
  const { ai } = useServices();
  const { aiEnabled } = useSettings();
  const stepsRequest = useMutation({ mutationFn: () => ai.proposeSteps(title, notes) });

  function acceptSteps(stepTexts: string[]): void {
    stepsRequest.reset();
    onAccept(stepTexts);
  }

  if (!aiEnabled) return null;

  if (stepsRequest.isSuccess) {
    return (
      <ProposedSteps
        steps={stepsRequest.data}
        onAccept={acceptSteps}
        onDismiss={stepsRequest.reset}
      />
    );
  }

  return (
    <View>
      {stepsRequest.isError && (
        <AiErrorBanner title="Couldn't get steps" error={stepsRequest.error} />
      )}
      <Button
        label="Break it down"
        icon="sparkles-outline"
        variant="tonal"
        size="small"
        isBusy={stepsRequest.isPending}
        style={styles.button}
        onPress={() => stepsRequest.mutate()}
      />
    </View>
  );
}
