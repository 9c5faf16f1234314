import { type ReactNode, useDeferredValue } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Chip, ChipRow } from '@/components/ui';

import { useStyles } from './TagField.styles';

interface TagCompletionsProps {
  tags: string[];
  onSelect(tag: string): void;
}

export function TagCompletions({ tags, onSelect }: TagCompletionsProps): ReactNode {
  const styles = useStyles();
  // Deferred, with a stable handler, so that the chips do not delay a keystroke.
  const deferredTags = useDeferredValue(tags);
  const selectTag = useLatestCallback(onSelect);
  if (deferredTags.length === 0) return null;

  return (
    <ChipRow label="Suggested tags" isScrollable style={styles.completions}>
      {deferredTags.map((tag, index) => (
        <Chip
          // By index, so that a keystroke updates the chips and does not recreate them.
          key={index}
          label={tag}
          aria-label={`Add tag ${tag}`}
          icon="add"
          onPress={() => selectTag(tag)}
        />
      ))}
    </ChipRow>
  );
}
