import type { PropsWithChildren, ReactElement } from 'react';

import { PanelSection } from './controls';

/** `children` render `ShadeNotification` elements. */
export function ShadeSection({ children }: PropsWithChildren): ReactElement {
  return (
    <PanelSection title="Notification shade" icon="notifications-outline">
      {children}
    </PanelSection>
  );
}
