import { type ReactNode, useDeferredValue, useState } from 'react';
import type { LayoutRectangle } from 'react-native';

import { Chip, ChipRow } from '@/components/ui';
import { matchItemTypes } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { TagCount } from '@/services/tags/tag.repository';

import { useStyles } from './TagFilter.styles';

const INITIAL_CHIP_COUNT = 8;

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
  // The chips that start off screen render later, so that they do not delay the list.
  const renderedCount = Math.max(useDeferredValue(tags.length), INITIAL_CHIP_COUNT);
  const [chipCenters, setChipCenters] = useState(() => new Map<string | null, number>());
  if (tags.length === 0) return null;

  function handleChipLayout(name: string, { x, width }: LayoutRectangle): void {
    setChipCenters((centers) => new Map(centers).set(name, x + width / 2));
  }

  return (
    <ChipRow
      label="Filter by tag"
      isScrollable
      centeredX={chipCenters.get(selectedTag)}
      style={styles.row}
    >
      <Chip
        label="All"
        count={memoryCount}
        isSelected={selectedTag === null}
        onPress={() => onSelect(null)}
      />
      {tags.slice(0, renderedCount).map(({ name, count }) => (
        <Chip
          key={name}
          label={name}
          count={count}
          isSelected={name === selectedTag}
          onPress={() => onSelect(name === selectedTag ? null : name)}
          onLayout={(event) => handleChipLayout(name, event.nativeEvent.layout)}
        />
      ))}
    </ChipRow>
  );
}
