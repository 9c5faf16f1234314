import type { ReactNode } from 'react';

import { Chip, ChipRow, Sheet, StyledText } from '@/components/ui';
import { listSplitWords, type SplitWord } from '@/services/sorting/proposalEditing';
import type { ProposedItem } from '@/types/sorting';

interface SplitSheetProps {
  item: ProposedItem;
  onClose(): void;
  onSplit(splitIndex: number): void;
}

/** Open while mounted. */
export function SplitSheet({ item, onClose, onSplit }: SplitSheetProps): ReactNode {
  function selectWord(word: SplitWord): void {
    onClose();
    onSplit(word.startIndex);
  }

  return (
    <Sheet isOpen onClose={onClose} title="Split in two">
      <StyledText color="textSecondary">Tap the word where the second one starts.</StyledText>
      <ChipRow label="Words">
        {listSplitWords(item).map((word, index) => (
          <Chip
            key={word.startIndex}
            label={word.text}
            isDisabled={index === 0}
            onPress={() => selectWord(word)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
