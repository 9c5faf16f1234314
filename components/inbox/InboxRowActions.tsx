import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTypeAndDate } from '@/components/capture/suggestionSummary';
import { Button, IconButton, type IconName } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import type { CaptureAnalysis } from '@/hooks/capture/useCaptureAnalysis';
import { useDateFormatter } from '@/hooks/useClock';
import type { Capture } from '@/types/items';
import { formatItemCounts } from '@/utils/itemSummary';

import { useStyles } from './InboxRowActions.styles';

const ITEM_TYPES = ['task', 'memory'] as const;
type SortedType = (typeof ITEM_TYPES)[number];

interface ProposedAction {
  label: string;
  accessibleName?: string;
  icon?: IconName;
  /** Set when the action is Make Task or Make Memory, which then needs no icon button. */
  itemType?: SortedType;
  onPress(): void;
}

interface ConvertButtonProps {
  type: SortedType;
  hasLabel: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function ConvertButton({ type, hasLabel, isDisabled, onPress }: ConvertButtonProps): ReactNode {
  const styles = useStyles();
  const { name, icon } = ITEM_TYPE_DISPLAY[type];
  const buttonProps = { icon, isDisabled, onPress };
  if (!hasLabel) return <IconButton iconSize="md" label={`Make ${name}`} {...buttonProps} />;
  return (
    <Button
      size="small"
      variant="neutral"
      label={name}
      aria-label={`Make ${name}`}
      style={styles.typeButton}
      {...buttonProps}
    />
  );
}

interface InboxRowActionsProps {
  capture: Capture;
  analysis: CaptureAnalysis;
  isDisabled: boolean;
}

/** One line: the proposed action as a labelled button, then the other actions as icons. */
export function InboxRowActions({
  capture,
  analysis,
  isDisabled,
}: InboxRowActionsProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const actions = useCaptureActions();
  const { id } = capture;

  function getProposedAction(): ProposedAction | null {
    const { duplicate, sortStatus, suggestions } = analysis;
    if (sortStatus === 'ready') {
      const onPress = (): void => navigation.navigate('SortReview', { captureId: id });
      return { label: 'Ready to review', onPress };
    }
    if (duplicate) {
      const onPress = (): void => actions.mergeIntoTask(id, duplicate.task.id);
      return { label: 'Merge', icon: 'git-merge-outline', onPress };
    }
    if (suggestions.length > 1) {
      const label = `Split into ${suggestions.length}`;
      return {
        label,
        accessibleName: `${label}: ${formatItemCounts(suggestions)}`,
        onPress: () => actions.acceptSuggestion(id),
      };
    }

    const [suggestion] = suggestions;
    if (!suggestion) return null;
    const summary = formatTypeAndDate(suggestion, formatter);
    const { name, icon } = ITEM_TYPE_DISPLAY[suggestion.type];
    return {
      ...(summary === name ? { label: `Make ${name}`, icon } : { label: summary }),
      accessibleName: `Make ${summary}`,
      itemType: suggestion.type,
      onPress: () => actions.acceptSuggestion(id),
    };
  }

  const proposedAction = getProposedAction();
  const hasTypeLabels = !proposedAction;

  const convertButtons = ITEM_TYPES.filter((type) => type !== proposedAction?.itemType).map(
    (type) => (
      <ConvertButton
        key={type}
        type={type}
        hasLabel={hasTypeLabels}
        isDisabled={isDisabled}
        onPress={() => actions.convertCaptures([id], type)}
      />
    ),
  );

  return (
    <View style={[styles.line, !proposedAction?.itemType && styles.wrappingLine]}>
      {proposedAction && (
        <Button
          size="small"
          variant="tonal"
          icon={proposedAction.icon}
          label={proposedAction.label}
          aria-label={proposedAction.accessibleName ?? proposedAction.label}
          isDisabled={isDisabled}
          onPress={proposedAction.onPress}
          style={styles.proposedButton}
        />
      )}
      {hasTypeLabels && convertButtons}
      <View style={styles.icons}>
        {!hasTypeLabels && convertButtons}
        <IconButton
          icon="trash-outline"
          iconSize="md"
          label="Delete"
          isDisabled={isDisabled}
          onPress={() => actions.deleteCaptures([id])}
        />
      </View>
    </View>
  );
}

/** Reserves the height of `InboxRowActions` that have not been rendered yet. */
export function InboxRowActionsSkeleton(): ReactNode {
  const styles = useStyles();
  return <View style={styles.skeleton} />;
}
