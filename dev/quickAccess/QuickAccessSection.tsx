import './quickAccess.css';

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TextForm } from './TextForm';
import {
  PanelButton,
  PanelIcon,
  PanelNote,
  PanelRow,
  PanelSection,
  PanelSwitch,
} from '../panel/controls';
import type { PhoneProps } from '../phone/phone';

export function QuickAccessSection({ phone }: PhoneProps): ReactElement {
  const { lifecycle, quickAccess, recorder } = phone.platform;
  const { openTextSheet, saveText, startRecording } = phone.outsideCapture;
  const { canRequestTile } = useStore(quickAccess.store);

  function setOldAndroid(isOld: boolean): void {
    quickAccess.store.setState({ canRequestTile: !isOld, canPinWidget: !isOld });
    lifecycle.notifyResumed();
  }

  return (
    <PanelSection title="Outside the app" icon="flash-outline">
      <PanelNote>Home screen widgets</PanelNote>
      <PanelRow>
        <button
          type="button"
          className="round-control"
          aria-label="Small widget"
          onClick={() => startRecording('widget')}
        >
          <PanelIcon name="mic" size={24} />
        </button>
        <div className="wide-widget" role="group" aria-label="Wide widget">
          <button
            type="button"
            className="pill-control muted-control"
            onClick={() => openTextSheet('widget')}
          >
            <PanelIcon name="pencil" /> Type
          </button>
          <button type="button" className="pill-control" onClick={() => startRecording('widget')}>
            <PanelIcon name="mic" /> Speak
          </button>
        </div>
      </PanelRow>
      <PanelNote>Quick Settings tile</PanelNote>
      <PanelRow>
        <button
          type="button"
          className="pill-control muted-control"
          onClick={() => startRecording('tile')}
        >
          <PanelIcon name="mic" /> Record thought
        </button>
        <PanelButton label="Incoming call" onClick={recorder.interruptRecording} />
      </PanelRow>
      <PanelNote>Share sheet</PanelNote>
      <TextForm
        label="Text or link"
        submitLabel="Save to OhAlso"
        onSubmit={(text) => saveText(text, 'share')}
      />
      <PanelSwitch
        label="Old Android: manual set-up"
        value={!canRequestTile}
        onChange={setOldAndroid}
      />
    </PanelSection>
  );
}
