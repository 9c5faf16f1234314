import { type ReactNode, useEffect, useState } from 'react';

import { ImportSources } from '@/components/transfer/ImportSources';
import { PreviewDetails } from '@/components/transfer/PreviewDetails';
import { RecentImports } from '@/components/transfer/RecentImports';
import { TransferProgress } from '@/components/transfer/TransferProgress';
import { Banner, Button, Screen } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import { useTransferState } from '@/hooks/useTransferState';
import type { ImportPreview } from '@/types/transfer';
import { UserFacingError } from '@/utils/errors';
import { formatQuantity } from '@/utils/quantity';

/** "3 items"; null when the file has nothing new. */
function describeNewContent({ records, audioCount }: ImportPreview): string | null {
  if (records.length > 0) return formatQuantity(records.length, 'item');
  return audioCount > 0 ? formatQuantity(audioCount, 'recording') : null;
}

export function ImportScreen(): ReactNode {
  const { transfer, platform, crashLog } = useServices();
  const { activity, preview } = useTransferState();
  const runAction = useRunAction();
  const [parksLateTasks, setParksLateTasks] = useState(false);
  const [refusal, setRefusal] = useState<{ title: string; message: string } | null>(null);

  useEffect(
    () => () => {
      // A running import continues, and the discard waits for it.
      if (transfer.getState().activity?.phase === 'reading') transfer.cancelOperation();
      crashLog.runInBackground('import.discard', transfer.discardPreview);
    },
    [crashLog, transfer],
  );

  async function chooseFile(): Promise<void> {
    const file = await platform.sharing.pickFile();
    if (!file) return;
    setRefusal(null);
    await transfer.previewImport(file).catch((error) => {
      if (!(error instanceof UserFacingError)) throw error;
      setRefusal({ title: `Couldn't import “${file.name}”`, message: error.userMessage });
    });
  }

  function startImport(contentLabel: string): void {
    void runAction(
      async () => {
        const run = await transfer.runImport({ parksLateTasks });
        return run && { ...run, undo: () => transfer.undoImport(run.runId) };
      },
      (run) => (run ? `Imported ${contentLabel}` : 'Import cancelled and undone'),
    );
  }

  function renderPreviewButtons(currentPreview: ImportPreview): ReactNode {
    const { ambiguousDate, options } = currentPreview;
    const contentLabel = describeNewContent(currentPreview);
    const needsDateOrder = ambiguousDate !== null && !options.dateOrder;
    return (
      <>
        {contentLabel !== null && (
          <Button
            label={`Import ${contentLabel}`}
            isDisabled={needsDateOrder}
            onPress={() => startImport(contentLabel)}
          />
        )}
        <Button variant="text" label="Choose another file" onPress={() => runAction(chooseFile)} />
      </>
    );
  }

  if (activity) {
    return (
      <Screen title="Import">
        <TransferProgress {...activity} />
      </Screen>
    );
  }
  if (preview) {
    return (
      <Screen title="Import" footer={renderPreviewButtons(preview)}>
        <PreviewDetails
          preview={preview}
          parksLateTasks={parksLateTasks}
          onParkingChange={setParksLateTasks}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Import"
      footer={
        <Button
          icon="folder-open-outline"
          label="Choose a file"
          onPress={() => runAction(chooseFile)}
        />
      }
    >
      {refusal && <Banner tone="danger" icon="alert-circle-outline" {...refusal} />}
      <RecentImports />
      <ImportSources />
    </Screen>
  );
}
