import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, Icon, type IconName, SettingsRow, Sheet, StyledText } from '@/components/ui';
import { type QuickAccessControl, useQuickAccess } from '@/hooks/useQuickAccess';
import { useRunAction } from '@/hooks/useRunAction';

import { useStyles } from './QuickAccessRow.styles';

interface ControlDisplay {
  icon: IconName;
  title: string;
  description: string;
  manualSteps: string[];
}

function buildWidgetSteps(widgetName: string): string[] {
  return [
    'Touch and hold an empty spot on your home screen.',
    'Tap Widgets and find OhAlso.',
    `Drag “${widgetName}” to where you want it.`,
  ];
}

const CONTROL_DISPLAYS: Record<QuickAccessControl, ControlDisplay> = {
  tile: {
    icon: 'grid-outline',
    title: 'Quick Settings tile',
    description: 'Record, even from the lock screen',
    manualSteps: [
      'Swipe down twice from the top of the screen.',
      'Tap the pencil, or Edit.',
      'Drag “Record thought” in among your tiles.',
    ],
  },
  wide: {
    icon: 'create-outline',
    title: 'Wide widget',
    description: 'Type or speak from your home screen',
    manualSteps: buildWidgetSteps('Type or speak'),
  },
  small: {
    icon: 'mic-outline',
    title: 'Small widget',
    description: 'One button that records',
    manualSteps: buildWidgetSteps('Speak'),
  },
};

/** Adds the tile or a widget in one tap, or shows how where Android has no prompt for it. */
export function QuickAccessRow({ control }: { control: QuickAccessControl }): ReactNode {
  const styles = useStyles();
  const { manualSteps, ...rowContent } = CONTROL_DISPLAYS[control];
  const { isAdded, showAddPrompt } = useQuickAccess(control);
  const runAction = useRunAction();
  const [areStepsOpen, setAreStepsOpen] = useState(false);
  const closeSteps = (): void => setAreStepsOpen(false);

  async function addControl(): Promise<void> {
    const wasPromptShown = await showAddPrompt();
    setAreStepsOpen(!wasPromptShown);
  }

  return (
    <>
      <SettingsRow
        {...rowContent}
        value={isAdded ? 'Added' : undefined}
        trailing={
          <Icon
            name={isAdded ? 'checkmark-circle' : 'add-circle-outline'}
            color={isAdded ? 'successText' : 'brandText'}
          />
        }
        onPress={() => void runAction(addControl)}
      />
      <Sheet
        isOpen={areStepsOpen}
        title={rowContent.title}
        footer={<Button label="Got it" onPress={closeSteps} />}
        onClose={closeSteps}
      >
        {manualSteps.map((step, index) => (
          <View key={step} style={styles.step}>
            <StyledText variant="bodyStrong" color="brandText" style={styles.stepNumber}>
              {index + 1}
            </StyledText>
            <StyledText style={styles.stepText}>{step}</StyledText>
          </View>
        ))}
      </Sheet>
    </>
  );
}
