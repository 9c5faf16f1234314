import './quickAccess.css';

import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { RecordingOverlay } from './RecordingOverlay';
import { TextSheet } from './TextSheet';
import type { PhoneProps } from '../phone/phone';

/** What the Kotlin module draws over other apps on a phone. */
export function OutsideOverlays({ phone }: PhoneProps): ReactElement {
  const { backButton } = phone.platform;
  const { closeTextSheet, stopRecording, store } = phone.outsideCapture;
  const { draft, session, toastMessage } = useStore(store);

  // Back saves and closes the top overlay.
  useEffect(() => {
    if (!draft && !session) return;
    return backButton.addListener(() => {
      void (draft ? closeTextSheet() : stopRecording());
      return true;
    });
  }, [backButton, draft, session, closeTextSheet, stopRecording]);

  return (
    <>
      {session && <RecordingOverlay phone={phone} session={session} />}
      {draft && <TextSheet phone={phone} draft={draft} />}
      {toastMessage && (
        <div className="overlay-toast" role="status">
          {toastMessage}
        </div>
      )}
    </>
  );
}
