import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  ListRow,
  PagedListView,
  Screen,
  SelectionBar,
  StyledText,
} from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { DETAIL_ROUTES } from '@/constants/routes';
import { useServices } from '@/contexts/ServicesContext';
import { useDateFormatter } from '@/hooks/useClock';
import { usePagedList } from '@/hooks/usePagedList';
import { useParkingActions } from '@/hooks/useParkingActions';
import { useSelection } from '@/hooks/useSelection';
import type { ParkableItem } from '@/services/parking/parkingRules';
import { useStyles } from '@/styles/parked.styles';
import type { RootScreenProps } from '@/types/navigation';
import { getRowTitle } from '@/utils/items';

export function ParkedScreen({ navigation }: RootScreenProps<'Parked'>): ReactNode {
  const styles = useStyles();
  const { parking } = useServices();
  const { trashItems, unparkItems } = useParkingActions();
  const { formatTimestamp } = useDateFormatter();
  const list = usePagedList(['parkedItems'], (cursor) => parking.listParkedItems(cursor));
  const selection = useSelection(list.items);

  function renderRow(item: ParkableItem): ReactElement {
    const { id, type } = item;
    const { name, icon } = ITEM_TYPE_DISPLAY[type];
    const title = getRowTitle(item);
    return (
      <ListRow
        title={title}
        subtitle={`${name} · ${formatTimestamp(item.createdAt)}`}
        icon={icon}
        iconTone="neutral"
        footer={
          !selection.isSelecting && (
            <View role="group" aria-label={title} style={styles.rowActions}>
              <Button label="Keep" variant="tonal" size="small" onPress={() => unparkItems([id])} />
              <Button
                label="Let go"
                variant="plain"
                size="small"
                onPress={() => trashItems([id])}
              />
            </View>
          )
        }
        {...selection.getRowProps(id, () => navigation.navigate(DETAIL_ROUTES[type], { id }))}
      />
    );
  }

  return (
    <Screen title="Parked" isScrollable={false}>
      <PagedListView
        list={list}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <StyledText variant="caption" color="textSecondary" style={styles.introduction}>
            No need to go through these. They come back three a day, and search still finds them.
          </StyledText>
        }
        emptyState={
          <EmptyState
            icon="archive-outline"
            title="Nothing parked."
            message="When things pile up, Home offers a fresh start and they wait here."
          />
        }
      />
      <SelectionBar
        selection={selection}
        actions={[
          { label: 'Keep', icon: 'arrow-undo-outline', onPress: unparkItems },
          { label: 'Let go', icon: 'trash-outline', onPress: trashItems },
        ]}
      />
    </Screen>
  );
}
