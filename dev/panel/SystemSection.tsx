import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelSection, PanelSwitch } from './controls';
import type { PhoneProps } from '../phone/phone';

export function SystemSection({ phone }: PhoneProps): ReactElement {
  const { disk, network } = phone.platform;
  const networkState = useStore(network.store);
  const diskState = useStore(disk.store);

  return (
    <PanelSection title="Network and storage" icon="wifi-outline">
      <PanelSwitch
        label="Airplane mode"
        value={networkState.isAirplaneMode}
        onChange={(isAirplaneMode) => network.store.setState({ isAirplaneMode })}
      />
      <PanelSwitch
        label="Wi-Fi"
        value={networkState.isWifiEnabled}
        onChange={(isWifiEnabled) => network.store.setState({ isWifiEnabled })}
      />
      <PanelSwitch
        label="Storage full"
        value={diskState.isFull}
        onChange={(isFull) => disk.store.setState({ isFull })}
      />
    </PanelSection>
  );
}
