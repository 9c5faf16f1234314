.panel {
  box-sizing: border-box;
  flex: 0 1 740px;
  height: min(892px, 100%);
  padding: 20px 4px;
  overflow-y: auto;
  font: var(--font);
  scrollbar-width: thin;
}

.panel-heading {
  margin-bottom: 16px;
}

.panel-heading h2 {
  margin: 0 0 2px;
  font-size: 18px;
  line-height: 24px;
}

.panel-heading p,
.panel-note {
  margin: 0;
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}

.panel-sections {
  columns: 300px;
  column-gap: 12px;
}

.panel-section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  margin-bottom: 12px;
  padding: 14px 16px 16px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
}

.panel-section h3 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0;
  font-size: 14px;
}

.panel-section h3 .panel-icon {
  color: var(--brand-text);
}

.panel-icon {
  display: inline-flex;
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.panel-control {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}

.panel-field {
  display: grid;
  flex: 1;
  gap: 4px;
}

.panel-button,
.panel-input {
  box-sizing: border-box;
  min-width: 0;
  min-height: 34px;
  border: 1px solid var(--border);
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-size: 13px;
}

.panel-input {
  padding: 6px 10px;
  border-radius: 8px;
}

select.panel-input {
  flex: 0 1 160px;
}

.panel-button {
  padding: 6px 14px;
  border-radius: 17px;
  cursor: pointer;
}

.panel-button:hover:enabled {
  background: var(--fill);
}

.panel-button:disabled {
  opacity: 0.5;
  cursor: default;
}

.panel :focus-visible,
.panel-section:focus {
  outline: 2px solid var(--brand);
  outline-offset: 1px;
}

.panel-switch {
  flex: none;
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #ffffff 8.5px, transparent 9.5px) left / 24px no-repeat
    #8b95a5;
  appearance: none;
  cursor: pointer;
  transition: background 120ms;
}

.panel-switch:checked {
  background-color: var(--brand);
  background-position: right;
}

@media (max-width: 799px) {
  .panel {
    position: fixed;
    inset: 28px 0 0;
    height: auto;
    padding: 16px 12px;
    background: var(--backdrop);
  }

  [data-panel-open='false'] .panel {
    display: none;
  }
}
