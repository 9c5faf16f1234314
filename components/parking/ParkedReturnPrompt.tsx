import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Touchable, StyledText } from '@/components/ui';
import { DETAIL_ROUTES } from '@/constants/routes';
import { isParkedItemChange } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useHomePromptSlot } from '@/hooks/useHomePromptSlot';
import { useParkingActions } from '@/hooks/useParkingActions';
import { getRowTitle } from '@/utils/items';

import { useStyles } from './ParkedReturnPrompt.styles';

/** Shows today's returning items one at a time. */
export function ParkedReturnPrompt(): ReactNode {
  const styles = useStyles();
  const { parking } = useServices();
  const navigation = useNavigation();
  const { trashItems, unparkItems } = useParkingActions();
  const today = useToday();
  const [dismissedOn, setDismissedOn] = useState<string | null>(null);
  const { data: items = [] } = useDatabaseQuery(
    ['parkedReturns', today],
    parking.loadReturningItems,
    { isLowPriority: true, isAffectedBy: isParkedItemChange },
  );
  const [item] = items;
  const isVisible = useHomePromptSlot('catchUp', item !== undefined && dismissedOn !== today);
  if (!isVisible || !item) return null;

  return (
    <View role="group" aria-label="Back from Parked">
      <Card variant="sand" style={styles.card}>
        <Touchable
          onPress={() => navigation.navigate(DETAIL_ROUTES[item.type], { id: item.id })}
          style={styles.body}
        >
          <StyledText variant="captionStrong" color="textSecondary">
            Back from Parked · {items.length === 1 ? 'last one' : `${items.length} left`} today
          </StyledText>
          <StyledText variant="bodyStrong" numberOfLines={2} aria-live="polite">
            {getRowTitle(item)}
          </StyledText>
        </Touchable>
        <View style={styles.actions}>
          <Button
            label="Not now"
            variant="plain"
            size="small"
            onPress={() => setDismissedOn(today)}
          />
          <Button
            label="Let go"
            variant="text"
            size="small"
            onPress={() => trashItems([item.id])}
          />
          <Button
            label="Keep"

            size="small"
            onPress={() => unparkItems([item.id])}
          />
        </View>
      </Card>
    </View>
  );
}
