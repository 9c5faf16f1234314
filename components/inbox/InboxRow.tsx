import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { AudioPlayerSkeleton } from '@/components/audio/AudioPlayer';
import { describeSource } from '@/components/capture/captureSources';
import { CaptureAudio } from '@/components/capture/OriginalCaptureCard';
import {
  formatDuplicateNote,
  formatRepeatAndTags,
  joinDetails,
} from '@/components/capture/suggestionSummary';
import { SortStatusBadge } from '@/components/sorting/SortStatusBadge';
import { TranscriptionBadge } from '@/components/transcription/TranscriptionBadge';
import { IconButton, ListRow, StyledText } from '@/components/ui';
import { useRowAnalysis } from '@/hooks/capture/useCaptureAnalysis';
import { useSortWithAi } from '@/hooks/sorting/useSortWithAi';
import { useDateFormatter, useNow } from '@/hooks/useClock';
import type { Selection } from '@/hooks/useSelection';
import { useSettings } from '@/hooks/useSettings';
import { useSettledRowItem } from '@/hooks/useSettledRowItem';
import { describeScheduledReminder } from '@/services/reminders/reminderLabels';
import type { Capture } from '@/types/items';
import { getRowTitle } from '@/utils/items';
import { abbreviateText } from '@/utils/text';

import { InboxRowActions, InboxRowActionsSkeleton } from './InboxRowActions';

const MAX_TASK_TITLE_LENGTH = 40;

interface InboxRowProps {
  capture: Capture;
  /** The ISO times of the capture's scheduled reminders, earliest first. */
  reminderTimes: string[] | undefined;
  selection: Selection;
  onOpenMenu(capture: Capture): void;
}

export function InboxRow({
  capture,
  reminderTimes,
  selection,
  onOpenMenu,
}: InboxRowProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const now = useNow();
  const { aiEnabled } = useSettings();
  const sortWithAi = useSortWithAi();
  const settledCapture = useSettledRowItem(capture);
  const analysis = useRowAnalysis(capture, settledCapture);
  const { duplicate, suggestions } = analysis;
  const { isSelecting } = selection;
  // Stable handlers, so that recycling the row for another capture does not render its buttons.
  const sortCapture = useLatestCallback(() => sortWithAi([capture.id]));
  const openMenu = useLatestCallback(() => onOpenMenu(capture));

  /** At most one note, and none that repeats the proposed action's label. */
  function getNote(): string | null {
    if (duplicate) {
      const taskTitle = abbreviateText(duplicate.task.title, MAX_TASK_TITLE_LENGTH);
      return formatDuplicateNote(duplicate, formatter, taskTitle);
    }
    const remindAt = reminderTimes?.find((time) => new Date(time) > now);
    if (remindAt) {
      return suggestions.length > 1
        ? describeScheduledReminder(remindAt, formatter)
        : 'Reminder set';
    }
    return capture.hint === 'task' ? 'Task hint' : null;
  }

  const source = describeSource(capture);
  const title = getRowTitle(capture);
  const onlySuggestion = suggestions.length === 1 && !duplicate ? suggestions[0] : null;
  const subtitle = joinDetails([
    formatter.formatTimestamp(capture.createdAt),
    getNote(),
    onlySuggestion && formatRepeatAndTags(onlySuggestion, formatter),
  ]);

  const isSettled = settledCapture?.id === capture.id;
  const recording = isSettled ? (
    <>
      <CaptureAudio capture={capture} />
      <TranscriptionBadge captureId={capture.id} />
    </>
  ) : (
    <AudioPlayerSkeleton />
  );
  // The buttons wait for the analysis, which decides their positions, so none moves under a finger.
  const actions = analysis.isLoading ? (
    <InboxRowActionsSkeleton />
  ) : (
    <>
      <SortStatusBadge capture={capture} status={analysis.sortStatus} />
      <InboxRowActions capture={capture} analysis={analysis} isDisabled={isSelecting} />
    </>
  );

  return (
    <ListRow
      icon={source.icon}
      iconTone="neutral"
      title={title}
      groupLabel={title}
      titleLineCount={3}
      subtitle={
        <StyledText variant="caption" color="textSecondary">
          {subtitle}
        </StyledText>
      }
      label={`${title}, ${subtitle}, ${source.label}`}
      trailing={
        <>
          {aiEnabled && (
            <IconButton
              icon="sparkles-outline"
              iconSize="md"
              label="Sort with AI"
              isDisabled={isSelecting}
              onPress={sortCapture}
            />
          )}
          <IconButton
            icon="ellipsis-vertical"
            iconSize="md"
            label="More actions"
            isDisabled={isSelecting}
            onPress={openMenu}
          />
        </>
      }
      footer={
        <>
          {capture.audioPath !== null && recording}
          {actions}
        </>
      }
      {...selection.getRowProps(capture.id, () =>
        navigation.navigate('CaptureDetail', { id: capture.id }),
      )}
    />
  );
}
