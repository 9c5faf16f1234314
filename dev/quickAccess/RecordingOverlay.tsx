import { LIMITS } from '@/constants/limits';
import { SECOND_MS } from '@/constants/time';
import { convertAmplitudeToLevel } from '@/services/recording/audioLevels';
import type { RecordingSession } from '@/types/recorder';
import { formatDuration } from '@/utils/items';
import { type ReactElement, useEffect, useState } from 'react';

import { PanelButton, PanelIcon } from '../panel/controls';
import type { PhoneProps } from '../phone/phone';

const METERING_INTERVAL_MS = 100;
const BAR_COUNT = 36;

export function RecordingOverlay({
  phone,
  session,
}: PhoneProps & { session: RecordingSession }): ReactElement {
  const { cancelRecording, stopRecording } = phone.outsideCapture;
  const [durationMs, setDurationMs] = useState(0);
  const [levels, setLevels] = useState(() => new Array<number>(BAR_COUNT).fill(0));
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);

  useEffect(() => {
    const intervalId = setInterval(() => {
      const level = convertAmplitudeToLevel(session.getAmplitude());
      setLevels((previousLevels) => [...previousLevels.slice(1), level]);
      setDurationMs(session.getDurationMs());
      if (session.getDurationMs() >= LIMITS.maxRecordingMs) void stopRecording();
    }, METERING_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [session, stopRecording]);

  function requestCancel(): void {
    if (durationMs > LIMITS.cancelConfirmationMs) setIsConfirmingCancel(true);
    else void cancelRecording();
  }

  return (
    <div className="overlay">
      <div className="overlay-sheet overlay-recorder" role="dialog" aria-label="Recording">
        <h2>{isConfirmingCancel ? 'Discard this recording?' : 'Recording'}</h2>
        <div className="overlay-timer" role="timer">
          {formatDuration(durationMs / SECOND_MS)}
        </div>
        <div className="overlay-levels">
          {levels.map((level, index) => (
            <span key={index} style={{ height: `${level * 100}%` }} />
          ))}
        </div>
        {isConfirmingCancel ? (
          <div className="overlay-controls">
            <PanelButton label="Discard" onClick={cancelRecording} />
            <PanelButton label="Keep recording" onClick={() => setIsConfirmingCancel(false)} />
          </div>
        ) : (
          <div className="overlay-controls">
            <button
              type="button"
              className="round-control muted-control"
              aria-label="Cancel"
              onClick={requestCancel}
            >
              <PanelIcon name="close" size={24} />
            </button>
            <button
              autoFocus
              type="button"
              className="round-control"
              aria-label="Stop"
              onClick={stopRecording}
            >
              <PanelIcon name="stop" size={24} />
            </button>
          </div>
        )}
      </div>
    </div>
  );
}
