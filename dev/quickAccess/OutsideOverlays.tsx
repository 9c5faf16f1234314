import './quickAccess.css';

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RecordingOverlay } from './RecordingOverlay';
import { TextOverlay } from './TextOverlay';
import type { PhoneProps } from '../phone/phone';

/** What the Kotlin module draws over other apps on a phone. */
export function OutsideOverlays({ phone }: PhoneProps): ReactElement {
  const { draft, session, toastMessage } = useStore(phone.outsideCapture.store);
  return (
    <>
      {session && <RecordingOverlay phone={phone} session={session} />}
      {draft && <TextOverlay phone={phone} draft={draft} />}
      {toastMessage && (
        <div className="overlay-toast" role="status">
          {toastMessage}
        </div>
      )}
    </>
  );
}
