import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PhoneProps } from './phone';
import { useClockTime } from './useClockTime';
import { PanelIcon } from '../panel/controls';

interface StatusBarProps extends PhoneProps {
  isPanelOpen: boolean;
  onTogglePanel(): void;
}

export function StatusBar({ phone, isPanelOpen, onTogglePanel }: StatusBarProps): ReactElement {
  const { clock, device, network } = phone.platform;
  const time = useClockTime(clock);
  const { isAirplaneMode, isWifiEnabled } = useStore(network.store);
  const onlineIcon = isWifiEnabled ? 'wifi' : 'cellular';

  return (
    <header className="status-bar">
      <span>{dayjs(time).format(device.getLocale().uses24HourClock ? 'HH:mm' : 'h:mm')}</span>
      <button type="button" aria-expanded={isPanelOpen} onClick={onTogglePanel}>
        Phone panel <PanelIcon name={isPanelOpen ? 'chevron-up' : 'chevron-down'} size={13} />
      </button>
      <span className="status-bar-icons">
        <PanelIcon name={isAirplaneMode ? 'airplane' : onlineIcon} size={14} />
        <PanelIcon name="battery-full" size={17} />
      </span>
    </header>
  );
}
