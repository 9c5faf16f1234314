import { Fragment, type ReactNode } from 'react';

import { type IconName, InlineIcon, StyledText } from '@/components/ui';
import { useDateFormatter } from '@/hooks/useClock';
import { describeRepeat } from '@/services/repeats/describeRepeat';
import { countDoneSteps } from '@/services/tasks/taskSteps';
import type { Task } from '@/types/items';
import { formatTagList } from '@/utils/tagList';

const MAX_LINES_PER_LABEL = 2;
const NO_BREAK_SPACE = '\u00a0';
const LABEL_GAP = ' '.repeat(4);

interface SummaryLabel {
  icon?: IconName;
  text: string;
  isHighlighted?: boolean;
}

function renderLabel({ icon, text, isHighlighted }: SummaryLabel, index: number): ReactNode {
  const content = (
    <>
      {index > 0 && LABEL_GAP}
      {icon && <InlineIcon name={icon} />}
      {icon ? NO_BREAK_SPACE + text : text}
    </>
  );
  // Keyed by index, so that a recycled row updates its labels and does not recreate them.
  return isHighlighted ? (
    <StyledText key={index} variant="caption" color="brandText">
      {content}
    </StyledText>
  ) : (
    <Fragment key={index}>{content}</Fragment>
  );
}

/** The due time, repeat, last completion, step progress and tags of a task. */
export function TaskSummary({ task }: { task: Task }): ReactNode {
  const formatter = useDateFormatter();
  const { formatRelative, formatTimestamp } = formatter;
  const { dueAt, doneAt, lastDoneAt, repeatRule, steps, tags } = task;

  const labels: SummaryLabel[] = [];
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

  // One text, because Android measures and mounts each separate one while the list scrolls.
  return (
    <StyledText
      variant="caption"
      color="textSecondary"
      numberOfLines={labels.length * MAX_LINES_PER_LABEL}
      aria-label={labels.map((label) => label.text).join(', ')}
    >
      {labels.map(renderLabel)}
    </StyledText>
  );
}
