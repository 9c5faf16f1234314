import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { joinDetails } from '@/components/capture/suggestionSummary';
import { DueDateField } from '@/components/fields/DueDateField';
import { NotesField } from '@/components/fields/NotesField';
import { TagField } from '@/components/fields/TagField';
import { TitleField } from '@/components/fields/TitleField';
import { ReminderField } from '@/components/reminders/ReminderField';
import { RepeatField } from '@/components/reminders/RepeatField';
import {
  Badge,
  Chip,
  ChipRow,
  Icon,
  IconButton,
  SettingsGroup,
  Touchable,
  StyledText,
} from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { useDateFormatter, useNow } from '@/hooks/useClock';
import { describeRepeat } from '@/services/repeats/describeRepeat';
import { changeDueAt } from '@/services/repeats/taskSchedule';
import { canSplitItem } from '@/services/sorting/proposalEditing';
import { isOverdue } from '@/services/tasks/rescheduleRules';
import type { ProposedItem } from '@/types/sorting';
import type { DateFormatter } from '@/utils/dateFormatter';
import { formatTagList } from '@/utils/tagList';

import { useStyles } from './ProposedItemCard.styles';
import { SplitSheet } from './SplitSheet';

const PROPOSED_TYPES = ['task', 'memory'] as const;

interface ProposedItemCardProps {
  item: ProposedItem;
  /** The accessible name of the card. */
  label: string;
  /** The only item is always expanded and cannot be dropped. */
  isOnlyItem: boolean;
  onChange(patch: Partial<ProposedItem>): void;
  onSplit(splitIndex: number): void;
  onDrop(): void;
}

function summarizeDetails(item: ProposedItem, formatter: DateFormatter): string {
  const isTask = item.type === 'task';
  const parts = [
    isTask && (item.dueAt ? formatter.formatDueAtWithWeekday(item.dueAt) : 'No date'),
    isTask && item.repeatRule && describeRepeat(item, formatter),
    formatTagList(item.tags),
    item.body,
  ];
  return joinDetails(parts) || 'Add details or tags';
}

export function ProposedItemCard({
  item,
  label,
  isOnlyItem,
  ...handlers
}: ProposedItemCardProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const formatter = useDateFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isSplitSheetOpen, setIsSplitSheetOpen] = useState(false);
  // Stable, so that typing in one card does not render the fields of all the others.
  const onChange = useLatestCallback(handlers.onChange);
  const onSplit = useLatestCallback(handlers.onSplit);
  const onDrop = useLatestCallback(handlers.onDrop);
  const isTask = item.type === 'task';
  const showsDetails = isOnlyItem || isExpanded;
  // Apart from `item`, so that typing does not render the schedule fields.
  const { dueAt, reminderOffsetMin, repeatRule, repeatStart, repeatFromDone } = item;
  const schedule = { dueAt, reminderOffsetMin, repeatRule, repeatStart, repeatFromDone };

  return (
    <View role="group" aria-label={label}>
      <SettingsGroup>
        <View style={styles.header}>
          <ChipRow label="Type" style={styles.typeChips}>
            {PROPOSED_TYPES.map((type) => (
              <Chip
                key={type}
                label={ITEM_TYPE_DISPLAY[type].name}
                icon={ITEM_TYPE_DISPLAY[type].icon}
                isSelected={item.type === type}
                onPress={() => onChange({ type })}
              />
            ))}
          </ChipRow>
          {canSplitItem(item) && (
            <IconButton
              icon="cut-outline"
              iconSize="md"
              label="Split"
              color="textSecondary"
              onPress={() => setIsSplitSheetOpen(true)}
            />
          )}
          {!isOnlyItem && (
            <IconButton icon="close" label="Drop" color="textSecondary" onPress={onDrop} />
          )}
        </View>

        <View style={styles.textFields}>
          <TitleField value={item.title} onChange={(title) => onChange({ title })} />
          {showsDetails && (
            <NotesField
              label={isTask ? 'Notes' : 'Body'}
              placeholder={isTask ? 'Add notes' : 'Add details'}
              title={item.title}
              value={item.body}
              onChange={(body) => onChange({ body })}
            />
          )}
          {isTask && item.dueAt !== null && isOverdue(item.dueAt, now) && (
            <Badge label="This date is in the past" icon="alert-circle-outline" tone="danger" />
          )}
        </View>

        {showsDetails && isTask && (
          <>
            <DueDateField
              value={dueAt}
              onChange={(newDueAt) => onChange(changeDueAt(schedule, newDueAt))}
            />
            <ReminderField value={schedule} onChange={onChange} />
            <RepeatField value={schedule} onChange={onChange} />
          </>
        )}
        {showsDetails && (
          <View style={styles.tagField}>
            <TagField value={item.tags} onChange={(tags) => onChange({ tags })} />
          </View>
        )}

        {!isOnlyItem && (
          <Touchable
            aria-expanded={isExpanded}
            feedback="highlight"
            style={styles.detailsToggle}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <StyledText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={styles.summary}
            >
              {isExpanded ? 'Hide details' : summarizeDetails(item, formatter)}
            </StyledText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" color="outline" />
          </Touchable>
        )}
      </SettingsGroup>

      {isSplitSheetOpen && (
        <SplitSheet item={item} onSplit={onSplit} onClose={() => setIsSplitSheetOpen(false)} />
      )}
    </View>
  );
}
