import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, ErrorState, LoadingState } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { useStyles } from './RoundSummary.styles';

interface RoundSummaryProps {
  seenIds: string[];
  onContinue(): void;
  onStop(): void;
}

function getSummaryText(
  nextRoundSize: number,
  inboxCount: number,
): { title: string; message: string } {
  if (nextRoundSize > 0)
    return { title: 'Round done', message: 'This is a good place to stop. The rest can wait.' };
  if (inboxCount > 0)
    return {
      title: "That's everything",
      message: 'The rest can wait in your Inbox.',
    };
  return { title: 'Inbox clear', message: 'Nothing is waiting to be sorted.' };
}

export function RoundSummary({ seenIds, onContinue, onStop }: RoundSummaryProps): ReactNode {
  const styles = useStyles();
  const { captures, triage } = useServices();
  const { data, isError, refetch } = useDatabaseQuery(['triageSummary', seenIds], async () => ({
    nextRoundSize: (await triage.loadRound(seenIds)).length,
    inboxCount: await captures.countInbox(),
  }));

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!data) return <LoadingState />;
  return (
    <>
      <EmptyState
        icon="checkmark-done"
        headingLevel={2}
        {...getSummaryText(data.nextRoundSize, data.inboxCount)}
      />
      <View style={styles.buttons}>
        <Button label="Done for now" onPress={onStop} />
        {data.nextRoundSize > 0 && (
          <Button
            label={`Sort ${data.nextRoundSize} more`}
            variant="neutral"
            onPress={onContinue}
          />
        )}
      </View>
    </>
  );
}
