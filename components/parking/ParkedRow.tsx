import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Icon, Touchable, Typography } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { formatCount } from '@/utils/items';

import { useStyles } from './ParkedRow.styles';

/** Opens the parked list. Renders nothing while no item is parked. */
export function ParkedRow(): ReactNode {
  const styles = useStyles();
  const { parking } = useServices();
  const navigation = useNavigation();
  const { data: parkedCount } = useDatabaseQuery(['parkedCount'], parking.countParkedItems);
  if (!parkedCount) return null;

  return (
    <Touchable
      aria-label={`Parked, ${formatCount(parkedCount)}`}
      feedback="highlight"
      onPress={() => navigation.navigate('Parked')}
      style={styles.row}
    >
      <Icon name="archive-outline" color="textSecondary" />
      <Typography variant="label" color="textSecondary" style={styles.title}>
        Parked
      </Typography>
      <Typography variant="caption" color="textSecondary">
        {formatCount(parkedCount)}
      </Typography>
      <Icon name="chevron-forward" size="sm" color="outline" />
    </Touchable>
  );
}
