import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export interface SheetEntry {
  id: string;
  /** Accessible name of the dialog. */
  label: string;
  isDismissible: boolean;
  hasAutoFocusField?: boolean;
  onClose(): void;
}

export interface StackedSheet extends SheetEntry {
  /** Differs each time the sheet opens, so its content always mounts with fresh state. */
  key: number;
  /** True while the exit animation runs. */
  isClosing: boolean;
}

/** Highest first: something is broken, items are waiting, a feature could be turned on. */
const HOME_PROMPT_PRIORITIES = ['warning', 'catchUp', 'offer'] as const;

export interface HomePromptRequest {
  id: string;
  priority: (typeof HOME_PROMPT_PRIORITIES)[number];
}

export interface UiState {
  toast: (ToastOptions & { key: number }) | null;
  /** Height of the focused screen's bottom controls, which a toast must not cover. */
  toastClearance: number;
  /** Bottom to top. */
  sheets: StackedSheet[];
  /** By sheet `key`. Apart from `sheets`, so that new content does not render the frames. */
  sheetContents: Record<number, ReactNode>;
  /** The `key` of the next sheet that opens. */
  nextSheetKey: number;
  /** Replaces the header of the focused screen. */
  selectionBar: ReactNode;
  homePromptRequests: HomePromptRequest[];
  /** The first prompt that closed during this visit to the app. */
  closedHomePromptId: string | null;
  isHomeFocused: boolean;
  tapGuardCount: number;
}

export interface UiActions {
  showToast(options: ToastOptions): void;
  dismissToast(): void;
  /** Does nothing when the visible toast has another message. */
  dismissToastWithMessage(message: string): void;
  setToastClearance(toastClearance: number): void;
  upsertSheet(entry: SheetEntry, content: ReactNode): void;
  markSheetClosing(id: string): void;
  removeSheet(key: number): void;
  /** Has the effect of a tap on the backdrop of every open sheet. */
  dismissSheets(): void;
  setSelectionBar(selectionBar: ReactNode): void;
  addHomePromptRequest(request: HomePromptRequest): void;
  removeHomePromptRequest(id: string): void;
  resetClosedHomePrompt(): void;
  setHomeFocused(isHomeFocused: boolean): void;
  /** Mounts a new `DoubleTapGuard` over the screens and sheets. */
  startTapGuard(): void;
}

export function selectHasOpenSheet(state: UiState): boolean {
  return state.sheets.some((sheet) => !sheet.isClosing);
}

export function selectIsHomeCovered(state: UiState): boolean {
  return !state.isHomeFocused || selectHasOpenSheet(state);
}

/** The earliest request of the highest priority. */
export function selectActiveHomePromptId({ homePromptRequests }: UiState): string | undefined {
  const [activeRequest] = HOME_PROMPT_PRIORITIES.flatMap((priority) =>
    homePromptRequests.filter((request) => request.priority === priority),
  );
  return activeRequest?.id;
}

export function createUiStore(): StoreApi<UiState & UiActions> {
  let nextToastKey = 0;

  return createStore<UiState & UiActions>((set, get) => ({
    toast: null,
    toastClearance: 0,
    sheets: [],
    sheetContents: {},
    nextSheetKey: 0,
    selectionBar: null,
    homePromptRequests: [],
    closedHomePromptId: null,
    isHomeFocused: false,
    tapGuardCount: 0,

    showToast: (options) => set({ toast: { ...options, key: nextToastKey++ } }),
    dismissToast: () => set({ toast: null }),
    dismissToastWithMessage(message) {
      if (get().toast?.message === message) set({ toast: null });
    },
    setToastClearance: (toastClearance) => set({ toastClearance }),

    upsertSheet: (entry, content) =>
      set(({ sheets, sheetContents, nextSheetKey }) => {
        const openSheet = sheets.find((sheet) => sheet.id === entry.id && !sheet.isClosing);
        if (!openSheet) {
          return {
            sheets: [...sheets, { ...entry, key: nextSheetKey, isClosing: false }],
            sheetContents: { ...sheetContents, [nextSheetKey]: content },
            nextSheetKey: nextSheetKey + 1,
          };
        }
        const updatedSheet = { ...openSheet, ...entry };
        return {
          sheets: shallow(openSheet, updatedSheet)
            ? sheets
            : sheets.map((sheet) => (sheet === openSheet ? updatedSheet : sheet)),
          sheetContents: { ...sheetContents, [openSheet.key]: content },
        };
      }),
    markSheetClosing: (id) =>
      set(({ sheets }) => ({
        sheets: sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
      })),
    removeSheet: (key) =>
      set(({ sheets, sheetContents: { [key]: _removedContent, ...sheetContents } }) => ({
        sheets: sheets.filter((sheet) => sheet.key !== key),
        sheetContents,
      })),
    dismissSheets() {
      for (const sheet of get().sheets) {
        if (sheet.isDismissible && !sheet.isClosing) sheet.onClose();
      }
    },

    setSelectionBar: (selectionBar) => set({ selectionBar }),

    addHomePromptRequest: (request) =>
      set(({ homePromptRequests }) => ({ homePromptRequests: [...homePromptRequests, request] })),
    removeHomePromptRequest(id) {
      const state = get();
      set({ homePromptRequests: state.homePromptRequests.filter((request) => request.id !== id) });
      if (selectActiveHomePromptId(state) !== id) return;
      set({ closedHomePromptId: state.closedHomePromptId ?? id });
      // The list moves up into the position of the prompt.
      state.startTapGuard();
    },
    resetClosedHomePrompt: () => set({ closedHomePromptId: null }),
    setHomeFocused: (isHomeFocused) => set({ isHomeFocused }),

    startTapGuard: () => set(({ tapGuardCount }) => ({ tapGuardCount: tapGuardCount + 1 })),
  }));
}
