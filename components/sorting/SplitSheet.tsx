import type { ReactNode } from 'react';

import { Chip, ChipRow, Sheet, Typography } from '@/components/ui';
import type { SplitWord } from '@/services/sorting/proposalEditing';

interface SplitSheetProps {
  isOpen: boolean;
  onClose(): void;
  words: SplitWord[];
  onSplit(splitIndex: number): void;
}

export function SplitSheet({ isOpen, onClose, words, onSplit }: SplitSheetProps): ReactNode {
  function selectWord(word: SplitWord): void {
    onClose();
    onSplit(word.startIndex);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Split in two">
      <Typography color="textSecondary">Tap the word where the second one starts.</Typography>
      <ChipRow label="Words">
        {words.map((word, index) => (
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
