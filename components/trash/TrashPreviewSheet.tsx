import type { ReactNode } from 'react';

import { AudioPlayer } from '@/components/audio/AudioPlayer';
import { Button, Card, Sheet, StyledText } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getSearchableText } from '@/services/search/searchableText';
import type { Item } from '@/types/items';
import { getItemTitle, getSourceCaptureId } from '@/utils/items';

interface TrashPreviewSheetProps {
  item: Item;
  onRestore(): void;
  onDelete(): void;
  onClose(): void;
}

/** The whole content of a trashed item, read-only. */
export function TrashPreviewSheet({
  item,
  onRestore,
  onDelete,
  onClose,
}: TrashPreviewSheetProps): ReactNode {
  const { body, tags } = getSearchableText(item);
  const { captures } = useServices();
  const captureId = getSourceCaptureId(item) ?? item.id;
  const { data: capture } = useDatabaseQuery(['capture', captureId], () =>
    captures.getCapture(captureId),
  );

  return (
    <Sheet
      isOpen
      title={`Deleted ${ITEM_TYPE_DISPLAY[item.type].name}`}
      onClose={onClose}
      footer={
        <>
          <Button icon="arrow-undo-outline" label="Restore" onPress={onRestore} />
          <Button variant="dangerText" label="Delete forever" onPress={onDelete} />
        </>
      }
    >
      <Card variant="sand">
        <StyledText variant={item.type === 'capture' ? 'body' : 'bodyStrong'} selectable>
          {getItemTitle(item)}
        </StyledText>
        {body.trim() !== '' && <StyledText selectable>{body.trim()}</StyledText>}
        {tags !== '' && (
          <StyledText variant="caption" color="textSecondary">
            {tags}
          </StyledText>
        )}
        {item.audioPath ? (
          <AudioPlayer
            audioPath={item.audioPath}
            durationSec={capture?.durationSec ?? null}
            levels={capture?.audioLevels ?? []}
          />
        ) : null}
      </Card>
    </Sheet>
  );
}
