:root {
  --backdrop: #e9edf3;
  --screen: #f8fafc;
  --card: #ffffff;
  --fill: #f1f5f9;
  --border: #d9dee6;
  --text: #111827;
  --text-secondary: #566070;
  --brand: #f97316;
  --brand-text: #c2410c;
  --on-brand: #111827;
  --bezel: #111827;
  --font: 14px/20px system-ui, sans-serif;
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: #0a0f1a;
    --screen: #111827;
    --card: #1a2230;
    --fill: #283243;
    --border: #374151;
    --text: #f3f4f6;
    --text-secondary: #aab2c0;
    --brand-text: #fb923c;
    --bezel: #374151;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  background: var(--backdrop);
  color: var(--text);
}

.phone-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 0;
  padding: 0 24px;
}

.phone-frame {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100% - 48px);
  overflow: clip;
  border-radius: 30px;
  background: var(--screen);
  box-shadow:
    0 0 0 8px var(--bezel),
    0 20px 50px rgb(15 23 42 / 30%);
}

.phone-screen {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  /* Clips the app and makes this the containing block of its fixed elements. */
  contain: strict;
}

/* A multiline TextInput grows with its text on Android. */
.phone-screen textarea {
  field-sizing: content;
}

/* On Android, a vertical drag on a slider scrolls the list. Gesture Handler sets `none` inline. */
.phone-screen [role='slider'] {
  touch-action: pan-y !important;
}

/* A covered screen keeps its layout on Android. Without one, FlashList would mount every row. */
.phone-screen [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.status-bar {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  height: 28px;
  padding: 0 22px;
  font: var(--font);
  font-size: 12px;
  font-weight: 600;
}

.status-bar-icons {
  display: flex;
  align-items: center;
  gap: 6px;
}

.status-bar button {
  display: none;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 4px;
  height: 100%;
  border: 0;
  background: none;
  color: var(--text-secondary);
  font: inherit;
  cursor: pointer;
}

.navigation-bar {
  display: grid;
  flex: none;
  grid-template-columns: repeat(3, 1fr);
  height: 32px;
  padding: 0 40px;
}

.navigation-bar button {
  display: grid;
  place-items: center;
  border: 0;
  background: none;
  color: var(--text-secondary);
  cursor: pointer;
}

.launcher {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  padding: 56px 24px 48px;
  background: linear-gradient(165deg, #334155, #1e293b 55%, #7c2d12);
  color: #ffffff;
  font: var(--font);
}

.launcher h1 {
  margin: 0;
  font-size: 22px;
  font-weight: 400;
}

.launcher button {
  display: grid;
  gap: 6px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.other-tab-notice {
  margin: auto;
  padding: 24px;
  font: var(--font);
  text-align: center;
  /* Stays hidden during a normal start, which also waits briefly for the tab lock. */
  animation: hide-notice 2s step-end;
}

.other-tab-notice h1 {
  font-size: 20px;
}

@keyframes hide-notice {
  from {
    visibility: hidden;
  }
}

@media (max-width: 799px) {
  .phone-page {
    padding: 0;
  }

  .phone-frame {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }

  .status-bar button {
    display: flex;
  }

  .navigation-bar {
    display: none;
  }
}
