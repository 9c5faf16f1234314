import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, StyledText } from '@/components/ui';
import { useDateFormatter } from '@/hooks/useClock';
import { describeRepeat } from '@/services/repeats/describeRepeat';
import { countDoneSteps } from '@/services/tasks/taskSteps';
import type { Task } from '@/types/items';
import { formatTagList } from '@/utils/tagList';

import { useStyles } from './TaskSummary.styles';

interface SummaryLabelProps {
  icon?: IconName;
  text: string;
  isHighlighted?: boolean;
}

function SummaryLabel({ icon, text, isHighlighted }: SummaryLabelProps): ReactNode {
  const styles = useStyles();
  const color = isHighlighted ? 'brandText' : 'textSecondary';
  return (
    <View style={styles.label}>
      {icon && <Icon name={icon} size="sm" color={color} />}
      <StyledText variant="caption" color={color} numberOfLines={2} style={styles.text}>
        {text}
      </StyledText>
    </View>
  );
}

/** The due time, repeat, last completion, step progress and tags of a task. */
export function TaskSummary({ task }: { task: Task }): ReactNode {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const { formatRelative, formatTimestamp } = formatter;
  const { dueAt, doneAt, lastDoneAt, repeatRule, steps, tags } = task;

  const labels: SummaryLabelProps[] = [];
  if (doneAt) {
    labels.push({ icon: 'checkmark-done', text: `Done: ${formatTimestamp(doneAt)}` });
  } else if (dueAt) {
    labels.push({
      icon: task.reminderOffsetMin === null ? 'calendar-clear-outline' : 'notifications-outline',
      text: formatRelative(dueAt),
      isHighlighted: formatter.getDayOffset(dueAt) === 0,
    });
  }
  if (repeatRule) labels.push({ icon: 'repeat', text: describeRepeat(task, formatter) });
  if (repeatRule && lastDoneAt && !doneAt) {
    labels.push({ icon: 'checkmark-done', text: `Last done: ${formatTimestamp(lastDoneAt)}` });
  }
  if (steps.length > 0) {
    labels.push({ icon: 'checkbox-outline', text: `${countDoneSteps(steps)}/${steps.length}` });
  }
  if (tags.length > 0) labels.push({ text: formatTagList(tags) });
  if (labels.length === 0) return null;

  return (
    <View style={styles.summary}>
      {/* Keyed by index, so that a recycled row updates its labels and does not recreate them. */}
      {labels.map((label, index) => (
        <SummaryLabel key={index} {...label} />
      ))}
    </View>
  );
}
