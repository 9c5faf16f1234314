import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Image } from 'react-native';

import type { PhoneProps } from './phone';
import { useClockTime } from './useClockTime';

const ICON_STYLE = { width: 60, height: 60, borderRadius: 30 };

/** The phone's home screen, shown while the app is closed. */
export function Launcher({ phone }: PhoneProps): ReactElement {
  const { clock, lifecycle } = phone.platform;
  const time = useClockTime(clock);

  return (
    <main className="launcher">
      <h1>{dayjs(time).format('dddd, D MMMM')}</h1>
      <button type="button" aria-label="Open OhAlso" onClick={lifecycle.openApp}>
        <Image source={require('@/assets/images/icon.png')} style={ICON_STYLE} />
        OhAlso
      </button>
    </main>
  );
}
