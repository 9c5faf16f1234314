import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { TextForm } from './TextForm';
import { PanelNote } from '../panel/controls';
import { ShadeNotification } from '../panel/ShadeNotification';
import type { PhoneProps } from '../phone/phone';
import { useClockTime } from '../phone/useClockTime';

/** The persistent notification with "Add Task" and "Record". */
export function CaptureNotification({ phone }: PhoneProps): ReactElement {
  const { clock, permissions, quickAccess } = phone.platform;
  const { openTextSheet, saveText, startRecording } = phone.outsideCapture;
  const { isShadeEnabled, shadeStatus, shadeStatusExpiresAtMs } = useStore(quickAccess.store);
  const isPermitted = useStore(permissions.store, (state) => state.notifications === 'granted');
  const isStatusCurrent = useClockTime(clock).getTime() < shadeStatusExpiresAtMs;
  const [isReplying, setIsReplying] = useState(false);

  async function sendReply(text: string): Promise<boolean> {
    const isSaved = await saveText(text, 'notification', 'task');
    if (isSaved) await quickAccess.setShadeStatus('Saved');
    setIsReplying(!isSaved);
    return isSaved;
  }

  if (!isPermitted) return <PanelNote>Notifications are not allowed.</PanelNote>;
  if (!isShadeEnabled) {
    return <PanelNote>To capture from here, turn on “Capture notification” in Settings.</PanelNote>;
  }

  return (
    <ShadeNotification
      title="Quick Capture"
      text={isStatusCurrent && shadeStatus ? shadeStatus : 'Tap to type a thought'}
      onOpen={() => openTextSheet('notification')}
      actions={[
        { label: 'Add Task', onClick: () => setIsReplying(true) },
        { label: 'Record', onClick: () => startRecording('notification') },
      ]}
    >
      {isReplying && (
        <TextForm autoFocus label="What needs doing?" submitLabel="Send" onSubmit={sendReply} />
      )}
    </ShadeNotification>
  );
}
