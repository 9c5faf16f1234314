import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ShortcutRow } from '@/components/home/ShortcutRow';
import { isParkedItemChange } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** Opens the parked list. Renders nothing while no item is parked. */
export function ParkedRow(): ReactNode {
  const { parking } = useServices();
  const navigation = useNavigation();
  const { data: parkedCount } = useDatabaseQuery(['parkedCount'], parking.countParkedItems, {
    isAffectedBy: isParkedItemChange,
  });
  if (!parkedCount) return null;

  return (
    <ShortcutRow
      icon="archive-outline"
      title="Parked"
      count={parkedCount}
      onPress={() => navigation.navigate('Parked')}
    />
  );
}
