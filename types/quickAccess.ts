import type { QuickAccessState, WidgetKind } from '@/modules/ohalso';

import type { Unsubscribe } from './system';

export type { QuickAccessState, WidgetKind };

/** The writer of the outbox, whose entries are read through the `FileStore`. */
export interface Outbox {
  /** Publishes the recordings and drafts left by a killed process. Idempotent. */
  recoverCaptures(): Promise<void>;
  /** Fires after an entry is published. */
  addChangeListener(listener: () => void): Unsubscribe;
}

/** The shade notification, the Quick Settings tile and the widgets. */
export interface QuickAccess {
  /** Idempotent. */
  setShadeEnabled(isEnabled: boolean): Promise<void>;
  /** Replaces the notification's text for ten minutes. `text` is visible on the lock screen. */
  setShadeStatus(text: string | null): Promise<void>;
  getState(): Promise<QuickAccessState>;
  /** Resolves to true when the tile is in Quick Settings afterwards. */
  requestAddTile(): Promise<boolean>;
  /** Resolves to true when the launcher showed its prompt. */
  requestPinWidget(kind: WidgetKind): Promise<boolean>;
}

/** Links that open the app. Any other app can send one. */
export interface Links {
  /** `listener` also receives the URL that launched the app. */
  addListener(listener: (url: string) => void): Unsubscribe;
}
