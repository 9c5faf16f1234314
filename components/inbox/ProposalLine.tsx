import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDuplicateNote, summarizeSuggestions } from '@/components/capture/suggestionSummary';
import { Button, Chip, Typography } from '@/components/ui';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import type { CaptureAnalysis } from '@/hooks/capture/useCaptureAnalysis';
import { useDateFormatter } from '@/hooks/useClock';
import { abbreviateText } from '@/utils/text';

import { useStyles } from './ProposalLine.styles';

const MAX_TASK_TITLE_LENGTH = 40;

interface ProposalLineProps {
  captureId: string;
  analysis: CaptureAnalysis;
  isDisabled: boolean;
}

/** A row's one proposal: merging into the task that it repeats, or else its suggestion. */
export function ProposalLine({ captureId, analysis, isDisabled }: ProposalLineProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const actions = useCaptureActions();
  const { duplicate, suggestions } = analysis;

  if (duplicate) {
    const { task } = duplicate;
    return (
      <View>
        <Typography variant="captionStrong" color="brandText" style={styles.note}>
          {formatDuplicateNote(duplicate, formatter)}
        </Typography>
        <View style={styles.line}>
          <Chip
            icon="checkmark-circle-outline"
            label={abbreviateText(task.title, MAX_TASK_TITLE_LENGTH)}
            aria-label={`Open Task: ${task.title}`}
            isDisabled={isDisabled}
            onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
            style={styles.chip}
          />
          <Button
            label="Merge"
            size="small"
            variant="tonal"
            isDisabled={isDisabled}
            onPress={() => actions.mergeIntoTask(captureId, task.id)}
          />
        </View>
      </View>
    );
  }

  if (suggestions.length === 0) return null;
  const summary = summarizeSuggestions(suggestions, formatter);
  return (
    <View style={styles.line}>
      <Chip
        {...summary}
        aria-label={`Review suggestion: ${summary.label}`}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('SortReview', { captureId })}
        style={styles.chip}
      />
      <Button
        label="Accept"
        size="small"
        variant="tonal"
        isDisabled={isDisabled}
        onPress={() => actions.acceptSuggestion(captureId)}
      />
    </View>
  );
}
