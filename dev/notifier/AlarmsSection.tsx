import { DAY_MS } from '@/constants/time';
import type { NotifierRestriction } from '@/types/notifier';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelNote, PanelRow, PanelSection, PanelSwitch } from '../panel/controls';
import type { PhoneProps } from '../phone/phone';

const RESTRICTION_SWITCHES: { restriction: NotifierRestriction; label: string }[] = [
  { restriction: 'exactAlarms', label: 'Exact alarms denied' },
  { restriction: 'battery', label: 'Battery restricted' },
  { restriction: 'channel', label: 'Reminders category off' },
];

export function AlarmsSection({ phone }: PhoneProps): ReactElement {
  const { clock, lifecycle, notifier } = phone.platform;
  const { alarms, restrictions } = useStore(notifier.store);
  const [nextAlarm] = alarms;

  function setRestriction(restriction: NotifierRestriction, isRestricted: boolean): void {
    const others = restrictions.filter((other) => other !== restriction);
    notifier.store.setState({ restrictions: isRestricted ? [...others, restriction] : others });
    lifecycle.notifyResumed();
  }

  function powerOffForOneDay(): void {
    notifier.simulatePowerOff(DAY_MS);
    clock.advanceBy(DAY_MS);
  }

  return (
    <PanelSection title="Alarms" icon="alarm-outline">
      <PanelNote>
        {nextAlarm
          ? `${alarms.length} pending, the next on ${dayjs(nextAlarm.atISO).format('ddd D MMM, HH:mm')}`
          : 'None pending'}
      </PanelNote>
      <PanelRow>
        <PanelButton
          label="Skip to next alarm"
          disabled={!nextAlarm}
          onClick={() => nextAlarm && clock.setTime(new Date(nextAlarm.atISO))}
        />
        <PanelButton label="Phone off for a day" onClick={powerOffForOneDay} />
      </PanelRow>
      {RESTRICTION_SWITCHES.map(({ restriction, label }) => (
        <PanelSwitch
          key={restriction}
          label={label}
          value={restrictions.includes(restriction)}
          onChange={(isRestricted) => setRestriction(restriction, isRestricted)}
        />
      ))}
    </PanelSection>
  );
}
