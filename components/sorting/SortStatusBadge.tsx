import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Button, LiveRegion, StyledText } from '@/components/ui';
import { useSortWithAi } from '@/hooks/sorting/useSortWithAi';
import type { Capture } from '@/types/items';
import type { SortStatus } from '@/types/sorting';

import { useStyles } from './SortStatusBadge.styles';

const PENDING_BADGES = {
  processing: { label: 'Sorting…', icon: 'sparkles', tone: 'brand' },
  queued: { label: 'Waiting to sort', icon: 'time-outline' },
  offline: { label: 'Will sort when online', icon: 'cloud-offline-outline' },
  awaitingTranscript: { label: 'Will sort once it has a transcript', icon: 'time-outline' },
} satisfies Record<string, ComponentProps<typeof Badge>>;

function SortFailure({ capture }: { capture: Capture }): ReactNode {
  const styles = useStyles();
  const sortWithAi = useSortWithAi();
  return (
    <View style={styles.failure}>
      <LiveRegion style={styles.failureText}>
        <Badge label="Couldn't sort — try again" icon="alert-circle-outline" tone="danger" />
        <StyledText variant="caption" color="textSecondary">
          {capture.error}
        </StyledText>
      </LiveRegion>
      <Button label="Retry" variant="tonal" size="small" onPress={() => sortWithAi([capture.id])} />
    </View>
  );
}

interface SortStatusBadgeProps {
  capture: Capture;
  status: SortStatus;
}

/** Can contain a button, so it must not be placed inside a pressable row. */
export function SortStatusBadge({ capture, status }: SortStatusBadgeProps): ReactNode {
  const styles = useStyles();
  // A finished proposal is shown with the capture's actions.
  if (status === 'idle' || status === 'ready') return null;
  if (status === 'failed') return <SortFailure capture={capture} />;

  return (
    <LiveRegion style={styles.pending}>
      <Badge {...PENDING_BADGES[status]} />
    </LiveRegion>
  );
}
