import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import type { DriveBehavior, SimulatedDrive } from './simulatedDrive';
import { PanelButton, PanelNote, PanelRow, PanelSection, PanelSelect } from '../panel/controls';

const BEHAVIOR_LABELS: Record<DriveBehavior, string> = {
  normal: 'Works normally',
  slow: 'Transfers take 20 s',
  uploadFails: 'Uploads fail',
  full: 'Is full',
  consentLost: 'Access was removed',
};

export function DriveSection({ drive }: { drive: SimulatedDrive }): ReactElement {
  const { behavior } = useStore(drive.store);
  const [hasDeleted, setHasDeleted] = useState(false);

  return (
    <PanelSection title="Google Drive" icon="cloud-outline">
      <PanelSelect
        label="Drive service"
        value={behavior}
        options={BEHAVIOR_LABELS}
        onChange={(value) => drive.store.setState({ behavior: value })}
      />
      <PanelRow>
        <PanelButton
          label="Delete all backups"
          onClick={() => drive.deleteAllBackups().then(() => setHasDeleted(true))}
        />
      </PanelRow>
      <PanelNote>
        {hasDeleted
          ? 'The backups were deleted.'
          : 'A test account whose backups stay in this browser and survive a reinstall.'}
      </PanelNote>
    </PanelSection>
  );
}
