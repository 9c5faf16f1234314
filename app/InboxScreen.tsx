import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ShortcutRow } from '@/components/home/ShortcutRow';
import { CaptureMenu } from '@/components/inbox/CaptureMenu';
import { InboxRow } from '@/components/inbox/InboxRow';
import { ParkedRow } from '@/components/parking/ParkedRow';
import { EmptyState, PagedListView, type SelectionAction, SelectionBar } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { useCaptureState } from '@/contexts/CaptureContext';
import { matchItemTypes } from '@/contexts/databaseQueries';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { useCaptureReminders } from '@/hooks/capture/useCaptureReminders';
import { useSortWithAi } from '@/hooks/sorting/useSortWithAi';
import { usePagedList } from '@/hooks/usePagedList';
import { useSelection } from '@/hooks/useSelection';
import type { Capture } from '@/types/items';

export function InboxScreen(): ReactNode {
  const navigation = useNavigation();
  const { captures } = useServices();
  const actions = useCaptureActions();
  const sortWithAi = useSortWithAi();
  const list = usePagedList(
    ['inbox'],
    (cursor) => captures.listInbox(cursor),
    matchItemTypes('capture'),
  );
  const reminderTimes = useCaptureReminders(list.items.length > 0);
  const selection = useSelection(list.items);
  const activeAudioPath = useCaptureState((state) => state.activePlayer?.audioPath);
  const [menuCapture, setMenuCapture] = useState<Capture | null>(null);
  // Part of the data, because FlashList rereads item types only when that changes or it scrolls.
  const rows = list.items.map((capture) =>
    capture.audioPath === activeAudioPath ? { ...capture, hasActivePlayer: true } : capture,
  );

  const selectionActions: SelectionAction[] = [
    { label: 'Accept suggestions', icon: 'checkmark-done', onPress: actions.acceptSelection },
    {
      label: 'Make Task',
      icon: ITEM_TYPE_DISPLAY.task.icon,
      onPress: (ids) => actions.convertCaptures(ids, 'task'),
    },
    {
      label: 'Make Memory',
      icon: ITEM_TYPE_DISPLAY.memory.icon,
      onPress: (ids) => actions.convertCaptures(ids, 'memory'),
    },
    { label: 'Sort with AI', icon: 'sparkles-outline', onPress: sortWithAi },
    { label: 'Delete', icon: 'trash-outline', onPress: actions.deleteCaptures },
  ];

  const header = (
    <>
      <ParkedRow />
      {list.items.length > 1 && (
        <ShortcutRow
          icon="albums-outline"
          title="Sort one at a time"
          onPress={() => navigation.navigate('Triage')}
        />
      )}
    </>
  );
  const emptyState = (
    <>
      <ParkedRow />
      <EmptyState
        icon={ITEM_TYPE_DISPLAY.capture.icon}
        title="Nothing waiting. Capture something."
      />
    </>
  );

  return (
    <>
      <PagedListView
        list={{ ...list, items: rows }}
        keyExtractor={(capture) => capture.id}
        // A type of its own keeps the playing row from being recycled, which would stop it.
        getItemType={(capture) => ('hasActivePlayer' in capture ? 'playing' : 'default')}
        ListHeaderComponent={header}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <InboxRow
            capture={item}
            reminderTimes={reminderTimes?.[item.id]}
            onOpenMenu={setMenuCapture}
            selection={selection}
          />
        )}
      />
      <SelectionBar selection={selection} actions={selectionActions} />
      {menuCapture && <CaptureMenu capture={menuCapture} onClose={() => setMenuCapture(null)} />}
    </>
  );
}
