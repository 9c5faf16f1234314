import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, Icon, StyledText } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import type { CaptureAnalysis } from '@/hooks/capture/useCaptureAnalysis';
import { useDateFormatter } from '@/hooks/useClock';

import { useStyles } from './ProposalCard.styles';
import { formatDuplicateNote, formatSuggestion } from './suggestionSummary';

interface ProposalCardProps {
  analysis: CaptureAnalysis;
  /** Draws Accept or Merge as the screen's main action. */
  isPrimary?: boolean;
  onAccept(): void;
  onMerge(taskId: string): void;
  onReview?(): void;
}

/** The task that a capture repeats, or else each item that is suggested for it. */
export function ProposalCard({
  analysis,
  isPrimary = false,
  onAccept,
  onMerge,
  onReview,
}: ProposalCardProps): ReactNode {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const { duplicate, suggestions } = analysis;
  const items = duplicate ? [duplicate.task] : suggestions;
  if (items.length === 0) return null;

  return (
    <Card style={styles.card}>
      <StyledText variant="captionStrong" color="textSecondary" headingLevel={2}>
        {duplicate ? formatDuplicateNote(duplicate, formatter) : 'Suggestion'}
      </StyledText>
      {items.map((item, index) => (
        <View key={index} style={styles.item}>
          <Icon name={ITEM_TYPE_DISPLAY[item.type].icon} color="brandText" />
          <View style={styles.itemText}>
            <StyledText variant="bodyStrong" numberOfLines={3}>
              {item.title}
            </StyledText>
            <StyledText variant="caption" color="textSecondary">
              {formatSuggestion(item, formatter)}
            </StyledText>
          </View>
        </View>
      ))}
      <View style={styles.buttons}>
        {onReview && !duplicate && (
          <Button label="Review" size="small" variant="plain" onPress={onReview} />
        )}
        <Button
          label={duplicate ? 'Merge' : 'Accept'}
          size="small"
          variant={isPrimary ? 'primary' : 'tonal'}
          onPress={duplicate ? () => onMerge(duplicate.task.id) : onAccept}
        />
      </View>
    </Card>
  );
}
