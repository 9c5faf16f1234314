import { useMemo, useState } from 'react';

import { playHaptic } from './haptics';
import { useBackButton } from './useBackButton';
import { useScreenBlur } from './useScreenBlur';

export interface SelectableRowProps {
  /** Undefined while nothing is selected. */
  isSelected: boolean | undefined;
  onPress(): void;
  onLongPress(): void;
}

export interface Selection {
  /** In list order. */
  selectedIds: string[];
  isSelecting: boolean;
  toggleItem(id: string): void;
  clearSelection(): void;
  /** Props for a `ListRow` or `Card`: a long press selects; a press toggles or calls `onOpen`. */
  getRowProps(id: string, onOpen: () => void): SelectableRowProps;
}

// One shared array, so that loading a page does not give every mounted row new props.
const EMPTY_SELECTION: string[] = [];

function listSelectedIds(items: readonly { id: string }[], markedIds: readonly string[]): string[] {
  if (markedIds.length === 0) return EMPTY_SELECTION;
  return items.map((item) => item.id).filter((id) => markedIds.includes(id));
}

/** Multi-select state for `items`. Back, or leaving the screen or tab, clears it. */
export function useSelection(items: readonly { id: string }[]): Selection {
  const [markedIds, setMarkedIds] = useState<readonly string[]>([]);
  const selectedIds = useMemo(() => listSelectedIds(items, markedIds), [items, markedIds]);
  const isSelecting = selectedIds.length > 0;

  function toggleItem(id: string): void {
    playHaptic(isSelecting ? 'selection' : 'longPress');
    setMarkedIds(
      selectedIds.includes(id)
        ? selectedIds.filter((selectedId) => selectedId !== id)
        : [...selectedIds, id],
    );
  }

  function clearSelection(): void {
    if (markedIds.length > 0) setMarkedIds([]);
  }

  useBackButton(isSelecting, clearSelection);
  useScreenBlur(clearSelection);

  return {
    selectedIds,
    isSelecting,
    toggleItem,
    clearSelection,
    getRowProps: (id, onOpen) => ({
      isSelected: isSelecting ? selectedIds.includes(id) : undefined,
      onPress: isSelecting ? () => toggleItem(id) : onOpen,
      onLongPress: () => toggleItem(id),
    }),
  };
}
