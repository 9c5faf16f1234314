import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import type { PhoneProps } from './phone';
import { useClockTime } from './useClockTime';
import { PanelIcon } from '../panel/controls';

/** The phone's home screen, shown while the app is closed. */
export function Launcher({ phone }: PhoneProps): ReactElement {
  const { clock, lifecycle } = phone.platform;
  const time = useClockTime(clock);

  return (
    <main className="launcher">
      <h1>{dayjs(time).format('dddd, D MMMM')}</h1>
      <button type="button" aria-label="Open OhAlso" onClick={lifecycle.openApp}>
        <span className="launcher-icon">
          <PanelIcon name="chatbubble-ellipses" size={28} />
        </span>
        OhAlso
      </button>
    </main>
  );
}
