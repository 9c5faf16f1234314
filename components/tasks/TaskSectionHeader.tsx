import type { ReactNode } from 'react';

import { Icon, Touchable, StyledText } from '@/components/ui';
import type { TaskSection } from '@/services/tasks/task.repository';
import { formatCount } from '@/utils/items';

import { useStyles } from './TaskSectionHeader.styles';

const SECTION_TITLES: Record<TaskSection, string> = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: 'Upcoming',
  noDate: 'No date',
  done: 'Done',
};

interface TaskSectionHeaderProps {
  section: TaskSection;
  count: number;
  isExpanded: boolean;
  onToggle(): void;
}

export function TaskSectionHeader({
  section,
  count,
  isExpanded,
  onToggle,
}: TaskSectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${SECTION_TITLES[section]}, ${formatCount(count)}`}
      aria-expanded={isExpanded}
      feedback="highlight"
      onPress={onToggle}
      style={styles.header}
    >
      <StyledText variant="label">{SECTION_TITLES[section]}</StyledText>
      <StyledText variant="caption" color="textSecondary" style={styles.count}>
        {formatCount(count)}
      </StyledText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" color="outline" />
    </Touchable>
  );
}
