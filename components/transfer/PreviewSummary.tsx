import type { ReactNode } from 'react';

import { SettingsGroup, SettingsRow } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { describeNotice } from '@/services/transfer/importText';
import type { ImportNotice, ImportPreview } from '@/types/transfer';
import { formatQuantity } from '@/utils/quantity';

const DISPLAYED_TYPES = ['task', 'memory', 'capture'] as const;

export function PreviewCounts({ preview }: { preview: ImportPreview }): ReactNode {
  const { countsByType, doneCount, audioCount, duplicateCount } = preview;
  const footnote = `Skipping ${formatQuantity(duplicateCount, 'item')} you already have.`;
  return (
    <SettingsGroup title="Coming in" footnote={duplicateCount > 0 ? footnote : undefined}>
      {DISPLAYED_TYPES.filter((type) => countsByType[type] > 0).map((type) => (
        <SettingsRow
          key={type}
          icon={ITEM_TYPE_DISPLAY[type].icon}
          title={ITEM_TYPE_DISPLAY[type].listName}
          description={type === 'task' && doneCount > 0 ? `${doneCount} already done` : undefined}
          value={String(countsByType[type])}
        />
      ))}
      {audioCount > 0 && (
        <SettingsRow icon="mic-outline" title="Recordings" value={String(audioCount)} />
      )}
    </SettingsGroup>
  );
}

export function PreviewNotices({ notices }: { notices: ImportNotice[] }): ReactNode {
  if (notices.length === 0) return null;
  return (
    <SettingsGroup title="Good to know">
      {notices.map((notice) => (
        <SettingsRow
          key={notice.kind}
          icon="information-circle-outline"
          title={describeNotice(notice)}
          description={notice.examples.join(', ')}
        />
      ))}
    </SettingsGroup>
  );
}
