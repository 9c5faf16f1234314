import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { LinkedText } from '@/components/fields/LinkedText';
import { Button, Card, LiveRegion, ProgressBar, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { DURATION_MS } from '@/design';
import { useRunAction } from '@/hooks/useRunAction';
import { countDoneSteps, findNextStep } from '@/services/tasks/taskSteps';
import type { Task } from '@/types/items';

import { Checkbox } from './Checkbox';
import { useStyles } from './FocusTask.styles';
import { TaskSummary } from './TaskSummary';

function NextStepCard({ task }: { task: Task }): ReactNode {
  const styles = useStyles();
  const { tasks } = useServices();
  const runAction = useRunAction();
  const nextStep = findNextStep(task.steps);

  return (
    <Card>
      <StyledText variant="captionStrong" color="textSecondary">
        {nextStep ? 'Next step' : 'Every step is done'}
      </StyledText>
      {nextStep && (
        <View style={styles.stepRow}>
          <Checkbox
            shape="square"
            label={nextStep.text}
            isChecked={false}
            onToggle={() =>
              void runAction(() => tasks.completeStep(task.id, nextStep.id), 'Step done')
            }
          />
          <StyledText variant="title" style={styles.stepText}>
            {nextStep.text}
          </StyledText>
        </View>
      )}
      <ProgressBar label="Steps done" progress={countDoneSteps(task.steps) / task.steps.length} />
    </Card>
  );
}

export function FocusTask({ task }: { task: Task }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Animated.View entering={FadeIn.duration(DURATION_MS.normal)} style={styles.container}>
      <LiveRegion style={styles.heading}>
        <StyledText variant="display" headingLevel={2}>
          {task.title}
        </StyledText>
        <TaskSummary task={task} />
      </LiveRegion>
      {task.notes !== '' && (
        <LinkedText text={task.notes} color="textSecondary" numberOfLines={6} />
      )}
      {task.steps.length > 0 && <NextStepCard task={task} />}
      <Button
        label="Open task"
        icon="create-outline"
        variant="tonal"
        size="small"
        style={styles.openButton}
        onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
      />
    </Animated.View>
  );
}
