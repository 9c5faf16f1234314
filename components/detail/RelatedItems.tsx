import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SettingsGroup, SettingsRow } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { DETAIL_ROUTES } from '@/constants/routes';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Memory, Task } from '@/types/items';
import { getItemTitle } from '@/utils/items';
import { abbreviateText, collapseWhitespace } from '@/utils/text';

const MAX_ROW_TITLE_LENGTH = 80;

export function RelatedItems({ item }: { item: Task | Memory }): ReactNode {
  const { related } = useServices();
  const navigation = useNavigation();
  const { data: relatedItems = [] } = useDatabaseQuery(
    ['relatedItems', item.id, item.title, item.tags],
    () => related.listRelatedItems(item),
    { keepsPreviousData: true },
  );
  if (relatedItems.length === 0) return null;

  return (
    <SettingsGroup title="Related">
      {relatedItems.map((relatedItem) => {
        const { id, type } = relatedItem;
        const title = collapseWhitespace(getItemTitle(relatedItem));
        return (
          <SettingsRow
            key={id}
            icon={ITEM_TYPE_DISPLAY[type].icon}
            title={abbreviateText(title, MAX_ROW_TITLE_LENGTH)}
            description={relatedItem.type === 'task' && relatedItem.doneAt ? 'Done' : undefined}
            onPress={() => navigation.navigate(DETAIL_ROUTES[type], { id }, { pop: true })}
          />
        );
      })}
    </SettingsGroup>
  );
}
