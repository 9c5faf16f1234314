import type { ReactNode } from 'react';

import { ShortcutRow } from '@/components/home/ShortcutRow';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';

/** Sorts the due captures, so that their tasks appear in the list. Renders nothing without any. */
export function DueCapturesRow({ captureIds }: { captureIds: string[] }): ReactNode {
  const { acceptDueCaptures } = useCaptureActions();
  if (captureIds.length === 0) return null;

  return (
    <ShortcutRow
      icon="file-tray-outline"
      title={`Add ${captureIds.length} due from your Inbox`}
      trailingIcon="add"
      onPress={() => acceptDueCaptures(captureIds)}
    />
  );
}
