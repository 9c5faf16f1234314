import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, Icon, Touchable, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useDateFormatter, useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRunAction } from '@/hooks/useRunAction';
import type { Memory } from '@/types/items';

import { MemoryPreview } from './MemoryCard';
import { useStyles } from './ReturningMemory.styles';

function ReturningMemoryCard({ memory }: { memory: Memory }): ReactNode {
  const styles = useStyles();
  const { conversion, memoryReturns } = useServices();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { formatTimestamp } = useDateFormatter();
  const { id } = memory;

  function keepMemory(): void {
    void runAction(() => memoryReturns.answerReturn(id, 'kept'), 'Kept. It will come back later.');
  }

  function convertToTask(): void {
    void runAction(() => conversion.convertMemoryToTask(id), 'Now a Task');
  }

  function excludeMemory(): void {
    void runAction(
      () => memoryReturns.answerReturn(id, 'excluded'),
      "It stays in Memories, but won't come back.",
    );
  }

  return (
    <View role="group" aria-label="Remember this?" style={styles.cell}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Icon name="time-outline" size="sm" color="brandText" />
          <StyledText variant="captionStrong" color="brandText" style={styles.headingText}>
            Remember this?
          </StyledText>
          <StyledText variant="caption" color="textSecondary">
            {formatTimestamp(memory.createdAt)}
          </StyledText>
        </View>
        <Touchable onPress={() => navigation.navigate('MemoryDetail', { id })} style={styles.body}>
          <MemoryPreview memory={memory} />
        </Touchable>
        <View style={styles.actions}>
          <Button label="Keep" variant="tonal" size="small" onPress={keepMemory} />
          <Button label="Make Task" variant="text" size="small" onPress={convertToTask} />
          <Button label="Don't show again" variant="plain" size="small" onPress={excludeMemory} />
        </View>
      </Card>
    </View>
  );
}

export function ReturningMemory(): ReactNode {
  const { memoryReturns } = useServices();
  // Loading records the memory as shown, so it must not happen while the tab is out of view.
  const isFocused = useIsFocused();
  const { data: memory } = useDatabaseQuery(
    ['returningMemory', useToday()],
    memoryReturns.loadReturningMemory,
    { isEnabled: isFocused },
  );
  return memory ? <ReturningMemoryCard memory={memory} /> : null;
}
