import type { ReactElement } from 'react';

import type { TextDraft } from './simulatedOutbox';
import { PanelIcon } from '../panel/controls';
import type { PhoneProps } from '../phone/phone';

export function TextSheet({ phone, draft }: PhoneProps & { draft: TextDraft }): ReactElement {
  const { closeTextSheet, editDraft, startRecording } = phone.outsideCapture;
  const hasText = draft.text.trim() !== '';

  return (
    <div className="overlay">
      <button
        type="button"
        className="overlay-backdrop"
        aria-label="Close"
        onClick={closeTextSheet}
      />
      <div className="overlay-sheet" role="dialog" aria-label="Quick Capture">
        <h2>Quick Capture</h2>
        <div className="overlay-composer">
          <textarea
            autoFocus
            aria-label="Thought"
            placeholder="Oh, also…"
            value={draft.text}
            onChange={(event) => editDraft(event.target.value)}
          />
          <button
            type="button"
            className="round-control"
            aria-label={hasText ? 'Save' : 'Record'}
            onClick={hasText ? closeTextSheet : () => startRecording(draft.source)}
          >
            <PanelIcon name={hasText ? 'checkmark' : 'mic'} size={24} />
          </button>
        </div>
      </div>
    </div>
  );
}
