import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, ListRow, StyledText } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { useDateFormatter } from '@/hooks/useClock';
import type { TextSegment } from '@/services/search/highlighting';
import { buildSearchPreview, type SearchResult } from '@/services/search/searchPreview';
import type { Item } from '@/types/items';

import { useStyles } from './SearchResultRow.styles';

interface HighlightedTextProps extends Pick<
  ComponentProps<typeof StyledText>,
  'variant' | 'color'
> {
  segments: TextSegment[];
}

function HighlightedText({ segments, variant, color }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <StyledText variant={variant} color={color} numberOfLines={2}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <StyledText key={index} variant={variant} testID="search-match" style={styles.match}>
            {text}
          </StyledText>
        ) : (
          text
        ),
      )}
    </StyledText>
  );
}

interface SearchResultRowProps {
  result: SearchResult;
  onOpen(item: Item): void;
}

export function SearchResultRow({ result, onOpen }: SearchResultRowProps): ReactNode {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const { item } = result;
  const { title, snippet } = buildSearchPreview(result);
  const { name, icon } = ITEM_TYPE_DISPLAY[item.type];
  const task = item.type === 'task' ? item : null;

  return (
    <ListRow
      icon={icon}
      title={<HighlightedText segments={title} />}
      subtitle={
        snippet.length > 0 && (
          <HighlightedText segments={snippet} variant="caption" color="textSecondary" />
        )
      }
      meta={formatter.formatTimestamp(item.createdAt)}
      onPress={() => onOpen(item)}
    >
      <View style={styles.badges}>
        <Badge label={name} />
        {item.type !== 'memory' && item.parkedAt ? (
          <Badge label="Parked" icon="archive-outline" />
        ) : null}
        {task?.doneAt ? <Badge label="Done" icon="checkmark" tone="success" /> : null}
        {task?.dueAt && !task.doneAt ? (
          <Badge label={formatter.formatDueAt(task.dueAt)} icon="calendar-outline" />
        ) : null}
      </View>
    </ListRow>
  );
}
