import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { DETAIL_ROUTES } from '@/constants/routes';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Item, ItemOfType } from '@/types/items';

type DetailType = 'task' | 'memory';

function hasType<Type extends DetailType>(item: Item, type: Type): item is ItemOfType<Type> {
  return item.type === type;
}

interface DetailLoaderProps<Type extends DetailType> {
  type: Type;
  id: string;
  title: string;
  renderItem(item: ItemOfType<Type>): ReactNode;
}

/** Loads a task or memory. After a conversion or its Undo, it switches to the other screen. */
export function DetailLoader<Type extends DetailType>({
  type,
  id,
  title,
  renderItem,
}: DetailLoaderProps<Type>): ReactNode {
  const { memories, tasks } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const query = useDatabaseQuery<Item | null>(
    ['detailItem', type, id],
    async () => (await tasks.getTask(id)) ?? memories.getMemory(id),
  );
  const item = query.data;
  const storedType = item?.type ?? type;

  useEffect(() => {
    if (storedType === type || !isFocused) return;
    navigation.dispatch(StackActions.replace(DETAIL_ROUTES[storedType], { id }));
  }, [storedType, type, id, isFocused, navigation]);

  if (item && hasType(item, type)) return renderItem(item);

  function renderPlaceholder(): ReactNode {
    if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
    if (item !== null) return <LoadingState />;
    return (
      <EmptyState
        icon="help-circle-outline"
        title={`This ${type} isn't here any more.`}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen title={title} isScrollable={false}>
      {renderPlaceholder()}
    </Screen>
  );
}
