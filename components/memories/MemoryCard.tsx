import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Card, Icon, StyledText } from '@/components/ui';
import { useDateFormatter } from '@/hooks/useClock';
import type { SelectableRowProps } from '@/hooks/useSelection';
import type { Memory } from '@/types/items';
import { formatTagList } from '@/utils/tagList';
import { abbreviateText } from '@/utils/text';

import { useStyles } from './MemoryCard.styles';

// Bounds the cost of text layout; `numberOfLines` does the visible truncation.
const MAX_PREVIEW_LENGTH = 400;

interface MemoryPreviewProps {
  memory: Memory;
  /** The maximum for the title, and again for the body. */
  lineCount?: number;
}

export function MemoryPreview({ memory, lineCount = 3 }: MemoryPreviewProps): ReactNode {
  const styles = useStyles();
  const bodyPreview = abbreviateText(memory.body.trim(), MAX_PREVIEW_LENGTH).replace(/\n+/g, '\n');
  return (
    <View style={styles.preview}>
      <StyledText variant="bodyStrong" numberOfLines={lineCount}>
        {memory.title}
      </StyledText>
      {bodyPreview !== '' && (
        <StyledText color="textSecondary" numberOfLines={lineCount}>
          {bodyPreview}
        </StyledText>
      )}
    </View>
  );
}

interface MemoryCardProps extends SelectableRowProps {
  memory: Memory;
}

export function MemoryCard({ memory, ...selectableProps }: MemoryCardProps): ReactNode {
  const styles = useStyles();
  const { formatTimestamp } = useDateFormatter();
  return (
    <View style={styles.cell}>
      <Card variant="sand" {...selectableProps}>
        <MemoryPreview memory={memory} />
        <View style={styles.footer}>
          {memory.pinnedAt !== null && <Badge label="Pinned" icon="pin" tone="brand" />}
          <StyledText variant="caption" color="textSecondary">
            {formatTimestamp(memory.createdAt)}
          </StyledText>
          {memory.audioPath !== null && <Icon name="mic-outline" size="sm" color="textSecondary" />}
          {memory.tags.length > 0 && (
            <StyledText variant="caption" color="brandText" numberOfLines={2} style={styles.tags}>
              {formatTagList(memory.tags)}
            </StyledText>
          )}
        </View>
      </Card>
    </View>
  );
}
