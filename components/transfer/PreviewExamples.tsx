import { type ReactNode, useState } from 'react';

import { joinDetails } from '@/components/capture/suggestionSummary';
import { Card, ListRow, SettingsGroup, Sheet, StyledText } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { useDateFormatter } from '@/hooks/useClock';
import { formatRecordText } from '@/services/items/itemText';
import { describeRepeat } from '@/services/repeats/describeRepeat';
import type { FingerprintedRecord, ImportRecord } from '@/types/transfer';
import { formatQuantity } from '@/utils/quantity';
import { formatTagList } from '@/utils/tagList';
import { abbreviateText } from '@/utils/text';

const EXAMPLE_COUNT = 5;
const MAX_SUBTITLE_LENGTH = 100;
const MAX_DETAIL_LENGTH = 2000;

export function PreviewExamples({ records }: { records: FingerprintedRecord[] }): ReactNode {
  const formatter = useDateFormatter();
  const [openRecord, setOpenRecord] = useState<ImportRecord | null>(null);

  function describeRecord(record: ImportRecord): string | undefined {
    const details = [
      record.isDone && 'Done',
      record.dueAt && formatter.formatDueAtWithWeekday(record.dueAt),
      record.repeatRule && describeRepeat(record, formatter),
      record.steps.length > 0 && formatQuantity(record.steps.length, 'step'),
      record.audioEntryName && 'Recording',
      formatTagList(record.tags),
    ];
    const text = joinDetails(details) || record.notes;
    return text ? abbreviateText(text, MAX_SUBTITLE_LENGTH) : undefined;
  }

  return (
    <>
      <SettingsGroup title="Examples">
        {records.slice(0, EXAMPLE_COUNT).map((record) => (
          <ListRow
            key={record.fingerprint}
            icon={ITEM_TYPE_DISPLAY[record.type].icon}
            title={record.title}
            subtitle={describeRecord(record)}
            onPress={() => setOpenRecord(record)}
          />
        ))}
      </SettingsGroup>
      {openRecord && (
        <Sheet
          isOpen
          title={ITEM_TYPE_DISPLAY[openRecord.type].name}
          onClose={() => setOpenRecord(null)}
        >
          <Card variant="sand">
            <StyledText>
              {abbreviateText(formatRecordText(openRecord), MAX_DETAIL_LENGTH)}
            </StyledText>
          </Card>
        </Sheet>
      )}
    </>
  );
}
