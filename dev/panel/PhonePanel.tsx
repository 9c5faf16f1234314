import type { ReactElement } from 'react';

import { AppSection } from './AppSection';
import { ClockSection } from './ClockSection';
import { PermissionsSection } from './PermissionsSection';
import { ShadeSection } from './ShadeSection';
import { SystemSection } from './SystemSection';
import { DriveSection } from '../backup/DriveSection';
import { AlarmsSection } from '../notifier/AlarmsSection';
import { ReminderNotifications } from '../notifier/ReminderNotifications';
import type { PhoneProps } from '../phone/phone';
import { CaptureNotification } from '../quickAccess/CaptureNotification';
import { QuickAccessSection } from '../quickAccess/QuickAccessSection';
import { AiSection } from '../sorting/AiSection';
import { SpeechSection } from '../transcription/SpeechSection';

export function PhonePanel({ phone }: PhoneProps): ReactElement {
  return (
    <>
      <ShadeSection>
        <CaptureNotification phone={phone} />
        <ReminderNotifications phone={phone} />
      </ShadeSection>
      <QuickAccessSection phone={phone} />
      <AppSection phone={phone} />
      <ClockSection phone={phone} />
      <AlarmsSection phone={phone} />
      <PermissionsSection phone={phone} />
      <SystemSection phone={phone} />
      <SpeechSection phone={phone} />
      <AiSection ai={phone.platform.ai} />
      <DriveSection drive={phone.platform.drive} />
    </>
  );
}
