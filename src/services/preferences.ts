import { createStore, type StoreApi } from 'zustand/vanilla';
import { NO_MEMORY, type LockMemory } from '@/src/domain/lock/machine';
import type { Instant } from '@/src/domain/time';
import type { KeyValueStore } from '@/src/ports/system';

/** Light preferences of this device. Losing them loses no data, and a backup has none of them. */
export interface Preferences {
  openTabId: string | null;
  amountsHidden: boolean;
  lastBackupAt: Instant | null;
  lock: LockMemory;
}

export interface PreferencesService {
  state: StoreApi<Preferences>;
  /** `absent` says that there certainly are none, as on a first launch. */
  load(): Promise<{ absent: boolean }>;
  /** Takes effect at once, and never rejects. */
  set(change: Partial<Preferences>): Promise<void>;
}

const KEY = 'preferences';

export function createPreferencesService(store: KeyValueStore): PreferencesService {
  const state = createStore<Preferences>(() => ({
    openTabId: null,
    amountsHidden: false,
    lastBackupAt: null,
    lock: NO_MEMORY,
  }));

  return {
    state,
    async load() {
      try {
        const stored = await store.getItem(KEY);
        state.setState(JSON.parse(stored ?? '{}') as Partial<Preferences>);
        return { absent: stored === null };
      } catch {
        return { absent: false };
      }
    },
    set(change) {
      state.setState(change);
      // A preference that cannot be stored still holds until the app closes.
      return store.setItem(KEY, JSON.stringify(state.getState())).catch(() => undefined);
    },
  };
}
