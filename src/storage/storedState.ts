import type { FileStorage } from '@/device';
import type { AppStore, RootState } from '@/store';

import { readVersionedJson, writeVersionedJson } from './versionedJson';

const STATE_FILE = { path: 'state.json', formatVersion: 1 };

/** A missing, truncated or unknown file gives the initial state. */
export async function readStoredState(
  fileStorage: FileStorage,
): Promise<Partial<RootState>> {
  return (
    (await readVersionedJson<Partial<RootState>>(fileStorage, STATE_FILE)) ?? {}
  );
}

/** Writes one state at a time, so that a burst of actions, such as a slider's, costs two writes. */
export function persistState(
  store: AppStore,
  fileStorage: FileStorage,
): () => void {
  let writtenState = store.getState();
  let isWriting = false;

  async function writeLatestState(): Promise<void> {
    isWriting = true;
    while (writtenState !== store.getState()) {
      writtenState = store.getState();
      const { comparison, ...state } = writtenState;
      // After a failed write, such as on a full disk, the next action writes the state again.
      await writeVersionedJson(fileStorage, STATE_FILE, state).catch(
        () => undefined,
      );
    }
    isWriting = false;
  }

  return store.subscribe(() => {
    if (!isWriting) {
      void writeLatestState();
    }
  });
}
