import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeSource } from '@/components/capture/captureSources';
import { CaptureAudio } from '@/components/capture/OriginalCaptureCard';
import { SortStatusBadge } from '@/components/sorting/SortStatusBadge';
import { TranscriptionBadge } from '@/components/transcription/TranscriptionBadge';
import { Button, IconButton, ListRow, Typography } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { type CaptureAnalysis, useCaptureAnalysis } from '@/hooks/capture/useCaptureAnalysis';
import { useScheduledReminder } from '@/hooks/capture/useScheduledReminder';
import { useSortWithAi } from '@/hooks/sorting/useSortWithAi';
import { useDateFormatter } from '@/hooks/useClock';
import type { SelectableRowProps } from '@/hooks/useSelection';
import { useSettings } from '@/hooks/useSettings';
import { describeScheduledReminder } from '@/services/reminders/reminderContent';
import type { Capture } from '@/types/items';
import { getItemTitle } from '@/utils/items';
import { abbreviateText, collapseWhitespace } from '@/utils/text';

import { useStyles } from './InboxRow.styles';
import { ProposalLine } from './ProposalLine';

/** More than three lines hold, so that long text is neither laid out nor read aloud in full. */
const MAX_PREVIEW_LENGTH = 240;

interface InboxRowProps extends SelectableRowProps {
  capture: Capture;
  onOpenMenu(capture: Capture): void;
}

/**
 * The suggested type, when the type is all there is to propose. The row then highlights the
 * matching button and needs no line for the proposal.
 */
function getBareType({
  suggestions,
  isStoredProposal,
  duplicate,
}: CaptureAnalysis): 'task' | 'memory' | null {
  const [suggestion] = suggestions;
  if (!suggestion || suggestions.length > 1 || isStoredProposal || duplicate) return null;
  return suggestion.dueAt || suggestion.tags.length > 0 ? null : suggestion.type;
}

function getTypeNote(capture: Capture, bareType: 'task' | 'memory' | null): string | null {
  if (capture.hint === 'task') return 'Task hint';
  return bareType && `Looks like a ${ITEM_TYPE_DISPLAY[bareType].name}`;
}

export function InboxRow({ capture, onOpenMenu, ...selectionProps }: InboxRowProps): ReactNode {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const { aiEnabled } = useSettings();
  const actions = useCaptureActions();
  const sortWithAi = useSortWithAi();
  const analysis = useCaptureAnalysis(capture);
  const bareType = getBareType(analysis);
  const hasSuggestedDate = analysis.suggestions.some((suggestion) => suggestion.dueAt);
  const remindAt = useScheduledReminder(capture.id, hasSuggestedDate);
  const isSelecting = selectionProps.isSelected !== undefined;

  const source = describeSource(capture);
  const title = collapseWhitespace(abbreviateText(getItemTitle(capture), MAX_PREVIEW_LENGTH));
  const subtitle = [
    formatter.formatTimestamp(capture.createdAt),
    getTypeNote(capture, bareType),
    remindAt && describeScheduledReminder(remindAt, formatter),
  ]
    .filter(Boolean)
    .join(' · ');

  const controls = (
    <>
      <CaptureAudio capture={capture} />
      {capture.kind === 'voice' && <TranscriptionBadge captureId={capture.id} />}
      <SortStatusBadge capture={capture} />
      {!bareType && !analysis.isStoredProposal && (
        <ProposalLine captureId={capture.id} analysis={analysis} isDisabled={isSelecting} />
      )}
      <View style={styles.actions}>
        {(['task', 'memory'] as const).map((type) => (
          <Button
            key={type}
            size="small"
            variant={type === bareType ? 'tonal' : 'plain'}
            icon={ITEM_TYPE_DISPLAY[type].icon}
            label={ITEM_TYPE_DISPLAY[type].name}
            aria-label={`Make ${ITEM_TYPE_DISPLAY[type].name}`}
            isDisabled={isSelecting}
            onPress={() => actions.convertCaptures([capture.id], type)}
          />
        ))}
        <View style={styles.iconActions}>
          {aiEnabled && (
            <IconButton
              icon="sparkles-outline"
              iconSize="md"
              label="Sort with AI"
              isDisabled={isSelecting}
              onPress={() => sortWithAi([capture.id])}
            />
          )}
          <IconButton
            icon="trash-outline"
            iconSize="md"
            label="Delete"
            isDisabled={isSelecting}
            onPress={() => actions.deleteCaptures([capture.id])}
          />
        </View>
      </View>
    </>
  );

  return (
    <View role="group" aria-label={title}>
      <ListRow
        icon={source.icon}
        iconTone="neutral"
        title={title}
        titleLineCount={3}
        subtitle={
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        }
        label={`${title}, ${subtitle}, ${source.label}`}
        trailing={
          <IconButton
            icon="ellipsis-vertical"
            iconSize="md"
            label="More actions"
            isDisabled={isSelecting}
            onPress={() => onOpenMenu(capture)}
          />
        }
        footer={controls}
        {...selectionProps}
      />
    </View>
  );
}
