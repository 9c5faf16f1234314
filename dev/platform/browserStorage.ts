import { createStore, type StoreApi } from 'zustand/vanilla';

/** `app` state is erased by a reinstall. `phone` state belongs to the phone or a cloud service. */
export type StorageScope = 'app' | 'phone';

/** Directories of the origin private file system that a reinstall erases. */
export const APP_FILES_DIRECTORY = 'app-files';
export const APP_DATABASE_DIRECTORY = 'app-database';

const REINSTALL_KEY = getStorageKey('phone', 'reinstallRequested');
const ERASE_RETRY_DELAY_MS = 50;

export function getStorageKey(scope: StorageScope, name: string): string {
  return `ohalso.${scope}.${name}`;
}

/** A zustand store of JSON values that survives a reload. Read it in React with `useStore`. */
export function createPersistedStore<State extends object>(
  scope: StorageScope,
  name: string,
  initialState: State,
): StoreApi<State> {
  const key = getStorageKey(scope, name);
  const storedState: Partial<State> = JSON.parse(localStorage.getItem(key) ?? '{}');
  const store = createStore<State>(() => ({ ...initialState, ...storedState }));
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
  return store;
}

/** The data is erased after the reload, when nothing has it open. */
export function reinstallApp(): void {
  localStorage.setItem(REINSTALL_KEY, 'true');
  location.reload();
}

async function eraseDirectory(name: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.getDirectoryHandle(name, { create: true });
  try {
    await root.removeEntry(name, { recursive: true });
  } catch (error) {
    // The previous page's database worker releases its file handles shortly after the reload.
    if (!(error instanceof DOMException && error.name.includes('Modification'))) throw error;
    await new Promise((resolve) => setTimeout(resolve, ERASE_RETRY_DELAY_MS));
    await eraseDirectory(name);
  }
}

export async function completePendingReinstall(): Promise<void> {
  if (!localStorage.getItem(REINSTALL_KEY)) return;
  await eraseDirectory(APP_DATABASE_DIRECTORY);
  await eraseDirectory(APP_FILES_DIRECTORY);
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(getStorageKey('app', ''))) localStorage.removeItem(key);
  }
  localStorage.removeItem(REINSTALL_KEY);
}
