import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { useUiActions } from '@/contexts/UiContext';
import type { Selection } from '@/hooks/useSelection';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { useStyles } from './SelectionBar.styles';
import { StyledText } from './StyledText';

/** With more actions, a 320 px screen has room only for the number. */
const MAX_ACTIONS_BESIDE_FULL_LABEL = 3;

export interface SelectionAction {
  label: string;
  icon: IconName;
  onPress(selectedIds: string[]): void;
  /** For an action that asks for confirmation. By default a press clears the selection. */
  keepsSelection?: boolean;
}

interface SelectionBarProps {
  selection: Selection;
  actions: SelectionAction[];
}

function SelectionToolbar({ selection, actions }: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const selectedCount = selection.selectedIds.length;
  const countLabel = `${selectedCount} selected`;

  function runSelectionAction(action: SelectionAction): void {
    action.onPress(selection.selectedIds);
    if (!action.keepsSelection) selection.clearSelection();
  }

  return (
    <View role="toolbar" aria-label="Selection" style={styles.toolbar}>
      <StatusBar style="dark" />
      <IconButton
        icon="close"
        label="Cancel selection"
        color="onBrand"
        onPress={selection.clearSelection}
      />
      <StyledText
        variant="title"
        color="onBrand"
        headingLevel={1}
        aria-label={countLabel}
        aria-live="polite"
      >
        {actions.length > MAX_ACTIONS_BESIDE_FULL_LABEL ? selectedCount : countLabel}
      </StyledText>
      <View style={styles.actions}>
        {actions.map((action) => (
          <IconButton
            key={action.label}
            icon={action.icon}
            label={action.label}
            color="onBrand"
            onPress={() => runSelectionAction(action)}
          />
        ))}
      </View>
    </View>
  );
}

/** Render it anywhere in a list screen. While rows are selected, it replaces the `HeaderBar`. */
export function SelectionBar({ selection, actions }: SelectionBarProps): ReactNode {
  const { setSelectionBar } = useUiActions();

  useLayoutEffect(() => {
    if (!selection.isSelecting) return;
    setSelectionBar(<SelectionToolbar selection={selection} actions={actions} />);
    return () => setSelectionBar(null);
  }, [selection, actions, setSelectionBar]);

  return null;
}
