import { type ReactNode, useState } from 'react';

import { Button, ConfirmSheet, SettingsGroup, SettingsRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useDateFormatter } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRunAction } from '@/hooks/useRunAction';
import type { ImportRun, UndoResult } from '@/types/transfer';
import { formatQuantity } from '@/utils/quantity';

function describeUndo(result: UndoResult | null): string {
  if (!result?.keptCount) return 'Import undone';
  return `Import undone. Kept ${formatQuantity(result.keptCount, 'item')} you changed.`;
}

export function RecentImports(): ReactNode {
  const { transfer } = useServices();
  const { formatDateTime } = useDateFormatter();
  const runAction = useRunAction();
  const { data: runs = [] } = useDatabaseQuery(['recentImports'], transfer.listRecentImports);
  const [selectedRun, setSelectedRun] = useState<ImportRun | null>(null);
  if (runs.length === 0) return null;

  function renderRun(run: ImportRun): ReactNode {
    const isComplete = run.importedCount === run.totalCount;
    const description = isComplete
      ? `${formatQuantity(run.importedCount, 'item')} · ${formatDateTime(run.startedAt)}`
      : `Stopped after ${run.importedCount} of ${run.totalCount}. Importing it again adds only what's missing.`;
    return (
      <SettingsRow
        key={run.id}
        icon={isComplete ? 'checkmark-circle-outline' : 'pause-circle-outline'}
        title={run.fileName}
        description={description}
        trailing={
          <Button
            variant="text"
            size="small"
            label="Undo"
            aria-label={`Undo import of ${run.fileName}`}
            onPress={() => setSelectedRun(run)}
          />
        }
      />
    );
  }

  return (
    <>
      <SettingsGroup title="Recent imports">{runs.map(renderRun)}</SettingsGroup>
      {selectedRun && (
        <ConfirmSheet
          isOpen
          isDestructive
          title="Undo this import?"
          message={`${formatQuantity(selectedRun.importedCount, 'item')} from “${selectedRun.fileName}” will be removed. Anything you've changed since stays.`}
          confirmLabel="Undo import"
          onClose={() => setSelectedRun(null)}
          onConfirm={() => runAction(() => transfer.undoImport(selectedRun.id), describeUndo)}
        />
      )}
    </>
  );
}
