.round-control,
.pill-control {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border: 0;
  border-radius: 28px;
  background: var(--brand);
  color: var(--on-brand);
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}

.round-control:hover,
.pill-control:hover {
  filter: brightness(0.95);
}

.round-control {
  flex: none;
  width: 56px;
  height: 56px;
}

.pill-control {
  height: 44px;
  padding: 0 16px;
}

.muted-control {
  background: var(--fill);
  color: var(--text);
}

.wide-widget {
  display: grid;
  flex: 1;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  padding: 5px;
  border: 1px solid var(--border);
  border-radius: 28px;
}

.wide-widget .pill-control {
  padding: 0 8px;
}

.text-form input {
  flex: 1 1 100px;
}

.overlay {
  position: absolute;
  z-index: 1;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  background: rgb(0 0 0 / 55%);
  font: var(--font);
}

.overlay-backdrop {
  flex: 1;
  border: 0;
  background: none;
}

.overlay-sheet {
  display: grid;
  gap: 16px;
  padding: 10px 16px 20px;
  border-radius: 24px 24px 0 0;
  background: var(--card);
}

.overlay-sheet::before {
  justify-self: center;
  width: 40px;
  height: 4px;
  border-radius: 2px;
  background: var(--border);
  content: '';
}

.overlay-sheet h2 {
  margin: 0;
  font-size: 16px;
}

.overlay-composer {
  display: flex;
  align-items: flex-end;
  gap: 8px;
  min-width: 0;
}

.overlay-composer textarea {
  flex: 1;
  min-width: 0;
  max-height: 160px;
  padding: 16px 20px;
  border: 1px solid var(--border);
  border-radius: 28px;
  outline-color: var(--brand);
  background: var(--fill);
  color: inherit;
  font: inherit;
  font-size: 16px;
  line-height: 22px;
  resize: none;
  field-sizing: content;
}

.overlay-recorder {
  justify-items: center;
}

.overlay-timer {
  font-size: 40px;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 44px;
}

.overlay-levels {
  display: flex;
  align-items: center;
  gap: 3px;
  height: 48px;
}

.overlay-levels span {
  width: 4px;
  min-height: 4px;
  border-radius: 2px;
  background: var(--brand);
}

.overlay-controls {
  display: flex;
  align-items: center;
  gap: 40px;
  height: 56px;
}

.overlay-toast {
  position: absolute;
  z-index: 2;
  bottom: 160px;
  align-self: center;
  max-width: 75%;
  padding: 10px 18px;
  border-radius: 20px;
  background: var(--text);
  color: var(--screen);
  font: var(--font);
  pointer-events: none;
}
