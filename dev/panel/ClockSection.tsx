import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelField, PanelRow, PanelSection } from './controls';
import type { PhoneProps } from '../phone/phone';
import { useClockTime } from '../phone/useClockTime';

const CLOCK_STEPS = [
  { label: '+1 min', durationMs: MINUTE_MS },
  { label: '+10 min', durationMs: 10 * MINUTE_MS },
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
  { label: '+31 days', durationMs: 31 * DAY_MS },
];

export function ClockSection({ phone }: PhoneProps): ReactElement {
  const { clock } = phone.platform;
  const time = useClockTime(clock);
  const { offsetMs } = useStore(clock.store);
  // Applied by a button, because a half-typed year would purge Trash and fire reminders.
  const [editedTime, setEditedTime] = useState<string | null>(null);

  function applyEditedTime(): void {
    if (editedTime) clock.setTime(dayjs(editedTime).toDate());
    setEditedTime(null);
  }

  return (
    <PanelSection title="Clock" icon="time-outline">
      <PanelField
        label="Phone time"
        type="datetime-local"
        value={editedTime ?? dayjs(time).format('YYYY-MM-DDTHH:mm')}
        onChange={setEditedTime}
      />
      <PanelRow>
        {editedTime !== null && <PanelButton label="Set clock" onClick={applyEditedTime} />}
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <PanelButton key={label} label={label} onClick={() => clock.advanceBy(durationMs)} />
        ))}
        <PanelButton label="Real time" disabled={offsetMs === 0} onClick={clock.resetTime} />
      </PanelRow>
    </PanelSection>
  );
}
