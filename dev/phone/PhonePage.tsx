import './phone.css';

import { App } from '@/app/App';
import {
  type PointerEvent,
  type ReactElement,
  Suspense,
  type UIEvent,
  use,
  useEffect,
  useState,
} from 'react';
import { useStore } from 'zustand';

import { Launcher } from './Launcher';
import type { Phone } from './phone';
import { StatusBar } from './StatusBar';
import { PanelIcon } from '../panel/controls';
import { PhonePanel } from '../panel/PhonePanel';
import { OutsideOverlays } from '../quickAccess/OutsideOverlays';

interface PhonePageProps {
  phonePromise: Promise<Phone>;
}

/** A browser scrolls a clipping view, such as the tab pager, to reveal focus. Android does not. */
function resetClippedScroll({ target }: UIEvent): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
    target.scroll(0, 0);
  }
}

/** A browser follows a tap with mouse events, which move the focus to a button. Android does not. */
function preventMouseEmulation(event: PointerEvent): void {
  const isTextField = event.target instanceof Element && event.target.matches('input, textarea');
  if (event.pointerType === 'touch' && !isTextField) event.preventDefault();
}

function RunningPhone({ phonePromise }: PhonePageProps): ReactElement {
  const phone = use(phonePromise);
  const { outsideCapture } = phone;
  const { backButton, lifecycle, links, permissions } = phone.platform;
  const { isAppOpen } = useStore(lifecycle.store);
  // Has an effect only in a narrow window, where the panel is otherwise hidden.
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => permissions.addOpenSettingsListener(() => setIsPanelOpen(true)), [permissions]);
  useEffect(() => links.addOpenListener(() => setIsPanelOpen(false)), [links]);
  // The overlays and toasts of an outside capture appear on the screen behind the panel.
  useEffect(
    () =>
      outsideCapture.store.subscribe(({ draft, session, toastMessage }) => {
        if (draft || session || toastMessage) setIsPanelOpen(false);
      }),
    [outsideCapture],
  );

  function pressHome(): void {
    void outsideCapture.closeTextSheet();
    lifecycle.closeApp();
  }

  return (
    <div className="phone-page" data-panel-open={isPanelOpen}>
      <div className="phone-frame">
        <StatusBar
          phone={phone}
          isPanelOpen={isPanelOpen}
          onTogglePanel={() => setIsPanelOpen(!isPanelOpen)}
        />
        <div
          className="phone-screen"
          data-testid="phone-screen"
          onPointerDownCapture={preventMouseEmulation}
          onScrollCapture={resetClippedScroll}
        >
          {isAppOpen ? <App loadServices={phone.loadServices} /> : <Launcher phone={phone} />}
          <OutsideOverlays phone={phone} />
        </div>
        <nav className="navigation-bar" aria-label="System navigation">
          <button type="button" aria-label="System back" onClick={backButton.pressBack}>
            <PanelIcon name="caret-back" />
          </button>
          <button type="button" aria-label="System home" onClick={pressHome}>
            <PanelIcon name="ellipse" size={14} />
          </button>
        </nav>
      </div>
      <aside className="panel" aria-label="Phone panel" data-testid="phone-panel">
        <div className="panel-heading">
          <h2>Phone panel</h2>
          <p>Stands in for the rest of the phone. It is not part of the app.</p>
        </div>
        <div className="panel-sections">
          <PhonePanel phone={phone} />
        </div>
      </aside>
    </div>
  );
}

export function PhonePage({ phonePromise }: PhonePageProps): ReactElement {
  const otherTabNotice = (
    <main className="other-tab-notice">
      <h1>OhAlso is open in another tab</h1>
      <p>Only one tab can use the database. Close the other tab and this one will start.</p>
    </main>
  );
  return (
    <Suspense fallback={otherTabNotice}>
      <RunningPhone phonePromise={phonePromise} />
    </Suspense>
  );
}
