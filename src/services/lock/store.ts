import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Reading } from '@/src/domain/lock/clocks';
import { nextLockState, NO_LOCK, type LockEvent, type LockState } from '@/src/domain/lock/machine';
import type { Ports } from '@/src/ports';
import type { PreferencesService } from '../preferences';

/** The lock's state machine, connected to the device's clocks, lifecycle and preferences. */
export interface LockStore {
  state: StoreApi<LockState>;
  /** Resolves once what must outlive the launch has been written. */
  send(event: LockEvent): Promise<void>;
  readClocks(): Promise<Reading>;
  /** Runs something that opens a system prompt, picker or sheet, without the app locking. */
  errand<T>(task: () => Promise<T>): Promise<T>;
}

export function createLockStore(
  { clock, lifecycle, coverSwitcher }: Ports,
  preferences: PreferencesService,
): LockStore {
  const state = createStore(() => NO_LOCK);

  async function readClocks(): Promise<Reading> {
    // A failure here must not keep the lock from closing, so the clock then decides alone.
    return { uptime: await clock.uptime().catch(() => 0), clock: clock.now() };
  }

  function cover(): void {
    // Android refuses this while the app has no window, and forgets it with one. Each return repeats it.
    coverSwitcher(state.getState().record !== null).catch(() => undefined);
  }

  async function send(event: LockEvent): Promise<void> {
    const before = state.getState();
    const after = nextLockState(before, event);
    state.setState(after);
    if (after.record !== before.record) cover();
    if (after.memory !== before.memory) await preferences.set({ lock: after.memory });
  }

  lifecycle.onChange(async (phase) => {
    if (phase === 'background') await send({ type: 'left' });
    const { away } = state.getState();
    if (phase !== 'active' || !away) return;
    cover();
    const now = await readClocks();
    if (state.getState().away === away) await send({ type: 'returned', now });
  });

  return {
    state,
    send,
    readClocks,
    async errand(task) {
      await send({ type: 'errand', startedAt: await readClocks() });
      return task().finally(() => send({ type: 'errand', startedAt: null }));
    },
  };
}
