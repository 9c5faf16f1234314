import { type ReactNode, useDeferredValue, useRef, useState } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import { matchItemTypes } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { TagCount } from '@/services/tags/tag.repository';

import { useStyles } from './TagFilter.styles';

const INITIAL_CHIP_COUNT = 8;
/** More than the widest screen shows, so that the row can be scrolled for the next page. */
const CHIP_PAGE_SIZE = 30;

interface TagChipProps extends TagCount {
  isSelected: boolean;
  /** `centerX` is the chip's position in the row. */
  onSelect(tag: string | null, centerX?: number): void;
}

function TagChip({ name, count, isSelected, onSelect }: TagChipProps): ReactNode {
  const centerXRef = useRef(0);
  return (
    <Chip
      label={name}
      count={count}
      isSelected={isSelected}
      onPress={() => (isSelected ? onSelect(null) : onSelect(name, centerXRef.current))}
      onLayout={({ nativeEvent: { layout } }) => {
        centerXRef.current = layout.x + layout.width / 2;
      }}
    />
  );
}

interface TagFilterProps {
  tags: TagCount[];
  /** Null selects "All". */
  selectedTag: string | null;
  onSelect(tag: string | null): void;
}

export function TagFilter({ tags, selectedTag, onSelect }: TagFilterProps): ReactNode {
  const styles = useStyles();
  const { memories } = useServices();
  const { data: memoryCount } = useDatabaseQuery(['memoryCount'], memories.countMemories, {
    isAffectedBy: matchItemTypes('memory'),
  });
  const [chipLimit, setChipLimit] = useState(CHIP_PAGE_SIZE);
  // The chips that start off screen render later, so that they do not delay the list.
  const deferredCount = useDeferredValue(Math.min(tags.length, chipLimit));
  const renderedCount = Math.max(deferredCount, INITIAL_CHIP_COUNT);
  const [centeredX, setCenteredX] = useState<number>();
  if (tags.length === 0) return null;

  function selectTag(tag: string | null, centerX?: number): void {
    setCenteredX(centerX);
    onSelect(tag);
  }

  return (
    <ChipRow
      label="Filter by tag"
      isScrollable
      centeredX={centeredX}
      onEndReached={() => setChipLimit(renderedCount + CHIP_PAGE_SIZE)}
      style={styles.row}
    >
      <Chip
        label="All"
        count={memoryCount}
        isSelected={selectedTag === null}
        onPress={() => selectTag(null)}
      />
      {tags.slice(0, renderedCount).map((tag) => (
        <TagChip
          key={tag.name}
          {...tag}
          isSelected={tag.name === selectedTag}
          onSelect={selectTag}
        />
      ))}
    </ChipRow>
  );
}
