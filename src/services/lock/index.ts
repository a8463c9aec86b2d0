import type { i18n } from 'i18next';
import { NO_MEMORY } from '@/src/domain/lock/machine';
import { parseLockRecord, type LockRecord } from '@/src/domain/lock/record';
import type { Ports } from '@/src/ports';
import type { NoticesService } from '../notices';
import type { PreferencesService } from '../preferences';
import { createLockChanges, type LockChanges } from './changes';
import { createLockChecks, type LockChecks } from './checks';
import { createLockStore, type LockStore } from './store';

export interface LockService extends LockChecks, LockChanges, Pick<LockStore, 'state' | 'errand'> {
  /** Reads the lock, after the preferences. `firstLaunch` says that nothing at all was stored. */
  start(firstLaunch: boolean): Promise<void>;
}

export function createLockService(
  ports: Ports,
  preferences: PreferencesService,
  notices: NoticesService,
  words: i18n,
): LockService {
  const store = createLockStore(ports, preferences);

  function report(trouble: 'unreadable' | 'vanished'): null {
    void notices.ask(words.t(`lock.trouble.${trouble}`, { returnObjects: true }));
    return null;
  }

  async function readRecord(): Promise<LockRecord | null> {
    const text = await ports.vault.read();
    if (text !== null) return parseLockRecord(text);
    if (!preferences.state.getState().lock.wasSet) return null;
    await preferences.set({ lock: NO_MEMORY });
    return report('vanished');
  }

  return {
    ...createLockChecks(ports, store, words),
    ...createLockChanges(ports, store),
    state: store.state,
    errand: store.errand,
    async start(firstLaunch) {
      // The iOS keychain outlives a reinstall, and its old record would lock an empty app.
      const found = firstLaunch ? ports.vault.write(null) : readRecord();
      const record = await found.catch(() => report('unreadable'));
      if (!record) return;
      const memory = preferences.state.getState().lock;
      await store.send({ type: 'launched', record, memory, now: await store.readClocks() });
    },
  };
}
