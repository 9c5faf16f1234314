import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';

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
  onSelect(tag: string | null): void;
  /** Receives the position of the chip's centre while the chip is selected. */
  onCenterChange(centerX: number | undefined): void;
}

function TagChip({ name, count, isSelected, onSelect, onCenterChange }: TagChipProps): ReactNode {
  const [centerX, setCenterX] = useState<number>();

  useEffect(() => {
    if (!isSelected) return;
    onCenterChange(centerX);
    return () => onCenterChange(undefined);
  }, [isSelected, centerX, onCenterChange]);

  return (
    <Chip
      label={name}
      count={count}
      isSelected={isSelected}
      onPress={() => onSelect(isSelected ? null : name)}
      onLayout={({ nativeEvent: { layout } }) => setCenterX(layout.x + layout.width / 2)}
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
  const selectedIndex = tags.findIndex(({ name }) => name === selectedTag);
  const renderedCount = Math.max(deferredCount, INITIAL_CHIP_COUNT, selectedIndex + 1);
  const [centeredX, setCenteredX] = useState<number>();
  if (tags.length === 0) return null;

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
        onPress={() => onSelect(null)}
      />
      {tags.slice(0, renderedCount).map((tag) => (
        <TagChip
          key={tag.name}
          {...tag}
          isSelected={tag.name === selectedTag}
          onSelect={onSelect}
          onCenterChange={setCenteredX}
        />
      ))}
    </ChipRow>
  );
}
