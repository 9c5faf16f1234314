import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import { Button } from '@/components/ui';
import type { ProposalEditor } from '@/hooks/sorting/useProposalEditor';

import { ProposedItemCard } from './ProposedItemCard';
import { useStyles } from './ProposedItemList.styles';

interface MergeButtonProps {
  /** Of the item above the button. Starts at 1. */
  itemNumber: number;
  onPress(): void;
}

function MergeButton({ itemNumber, onPress }: MergeButtonProps): ReactNode {
  const styles = useStyles();
  // Stable, so that typing in a card does not render the button.
  const mergeItems = useLatestCallback(onPress);
  return (
    <Button
      label="Merge"
      aria-label={`Merge items ${itemNumber} and ${itemNumber + 1}`}
      icon="git-merge-outline"
      variant="text"
      size="small"
      style={styles.mergeButton}
      onPress={mergeItems}
    />
  );
}

export function ProposedItemList({ editor }: { editor: ProposalEditor }): ReactNode {
  const items = useStore(editor.proposalStore, (proposal) => proposal.items);
  return (
    <View>
      {items.map((item, index) => {
        const nextItem = items[index + 1];
        return (
          <Fragment key={item.key}>
            <ProposedItemCard
              item={item}
              label={`Item ${index + 1}`}
              isOnlyItem={items.length === 1}
              onChange={(patch) => editor.updateItem(item.key, patch)}
              onSplit={(splitIndex) => editor.splitItem(item, splitIndex)}
              onDrop={() => editor.dropItem(item)}
            />
            {nextItem && (
              <MergeButton
                itemNumber={index + 1}
                onPress={() => editor.mergeItems(item, nextItem)}
              />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}
