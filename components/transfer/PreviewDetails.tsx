import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner, SettingsGroup, SwitchRow, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import { FORMAT_NAMES } from '@/services/transfer/importText';
import type { ImportPreview, ReadOptions } from '@/types/transfer';
import { formatQuantity } from '@/utils/quantity';

import { DateOrderQuestion } from './DateOrderQuestion';
import { PreviewExamples } from './PreviewExamples';
import { PreviewCounts, PreviewNotices } from './PreviewSummary';

interface PreviewDetailsProps {
  preview: ImportPreview;
  parksLateTasks: boolean;
  onParkingChange(parksLateTasks: boolean): void;
}

export function PreviewDetails({
  preview,
  parksLateTasks,
  onParkingChange,
}: PreviewDetailsProps): ReactNode {
  const { transfer } = useServices();
  const runAction = useRunAction();
  const { formats, records, options, ambiguousDate, lateTaskCount } = preview;
  const isPlainText = formats.includes('text') || formats.includes('todoTxt');

  function changeOptions(patch: ReadOptions): void {
    void runAction(() => transfer.changeReadOptions(patch));
  }

  return (
    <>
      <View>
        <StyledText variant="headline" headingLevel={2}>
          {formats.map((format) => FORMAT_NAMES[format]).join(', ')}
        </StyledText>
        <StyledText color="textSecondary">{preview.fileName}</StyledText>
      </View>
      {ambiguousDate !== null && (
        <DateOrderQuestion
          dateText={ambiguousDate}
          selectedOrder={options.dateOrder}
          onSelect={(dateOrder) => changeOptions({ dateOrder })}
        />
      )}
      {records.length > 0 || preview.audioCount > 0 ? (
        <PreviewCounts preview={preview} />
      ) : (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          title="Nothing new"
          message="Everything in this file is already in OhAlso or its Trash."
        />
      )}
      {(isPlainText || lateTaskCount > 0) && (
        <SettingsGroup>
          {isPlainText && (
            <SwitchRow
              icon="list-outline"
              title="One capture per line"
              description="Each line goes to your Inbox"
              isOn={options.isCapturePerLine ?? false}
              onChange={(isCapturePerLine) => changeOptions({ isCapturePerLine })}
            />
          )}
          {lateTaskCount > 0 && (
            <SwitchRow
              icon="archive-outline"
              title={`Park ${formatQuantity(lateTaskCount, 'old late task')}`}
              description="Out of your way, and back a few at a time"
              isOn={parksLateTasks}
              onChange={onParkingChange}
            />
          )}
        </SettingsGroup>
      )}
      {records.length > 0 && (
        <>
          <PreviewNotices notices={preview.notices} />
          <PreviewExamples records={records} />
        </>
      )}
    </>
  );
}
