import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { TagCount } from '@/services/tags/tag.repository';

import { useStyles } from './TagFilter.styles';

interface TagFilterProps {
  tags: TagCount[];
  /** Null selects "All". */
  selectedTag: string | null;
  onSelect(tag: string | null): void;
}

export function TagFilter({ tags, selectedTag, onSelect }: TagFilterProps): ReactNode {
  const styles = useStyles();
  const { memories } = useServices();
  const { data: memoryCount } = useDatabaseQuery(['memoryCount'], memories.countMemories);
  if (tags.length === 0) return null;

  return (
    <ChipRow label="Filter by tag" isScrollable style={styles.row}>
      <Chip
        label="All"
        count={memoryCount}
        isSelected={selectedTag === null}
        onPress={() => onSelect(null)}
      />
      {tags.map(({ name, count }) => (
        <Chip
          key={name}
          label={name}
          count={count}
          isSelected={name === selectedTag}
          onPress={() => onSelect(name === selectedTag ? null : name)}
        />
      ))}
    </ChipRow>
  );
}
