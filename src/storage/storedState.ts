import type { FileStorage } from '@/device';
import type { AppStore, RootState } from '@/store';

const STATE_PATH = 'state.json';
const FORMAT_VERSION = 1;

interface StoredState {
  formatVersion: number;
  state: Partial<RootState>;
}

/** A missing, truncated or unknown file gives the initial state. */
export async function readStoredState(
  fileStorage: FileStorage,
): Promise<Partial<RootState>> {
  try {
    const stored = JSON.parse(
      (await fileStorage.readText(STATE_PATH)) ?? '',
    ) as StoredState;
    return stored.formatVersion === FORMAT_VERSION ? stored.state : {};
  } catch {
    return {};
  }
}

export function persistState(
  store: AppStore,
  fileStorage: FileStorage,
): () => void {
  return store.subscribe(() => {
    const { comparison, ...state } = store.getState();
    const stored: StoredState = { formatVersion: FORMAT_VERSION, state };
    void fileStorage.writeText(STATE_PATH, JSON.stringify(stored));
  });
}
