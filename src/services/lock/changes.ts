import { HASH_COST, isPasscode, type LockRecord } from '@/src/domain/lock/record';
import { Refusal } from '@/src/domain/refusal';
import type { Ports } from '@/src/ports';
import type { LockStore } from './store';

/** A change that loosens or replaces a lock is refused unless a check for a `change` has passed. */
export interface LockChanges {
  /** A blank code clears the lock. If the write fails, the old code holds. */
  setCode(code: string): Promise<void>;
  setBiometricLogin(on: boolean): Promise<void>;
  setKeepLogin(minutes: number): Promise<void>;
  /** Called when the user leaves the screen that a check was passed for. */
  endPermit(): Promise<void>;
}

export function createLockChanges(
  { hasher, vault }: Ports,
  { state, send, readClocks }: LockStore,
): LockChanges {
  const endPermit = (): Promise<void> => send({ type: 'permitEnded' });
  let busy = false;

  /** A change that fails leaves the permit, so that the user can try again. */
  async function change(loosens: boolean, write: () => Promise<void>): Promise<void> {
    const { record, permit, locked } = state.getState();
    if (busy || (record && (loosens || locked) && !permit)) throw new Refusal('unproved');
    busy = true;
    await write().finally(() => (busy = false));
    await endPermit();
  }

  async function store(record: LockRecord | null): Promise<void> {
    await vault.write(record && JSON.stringify(record));
    await send({ type: 'recordStored', record, now: await readClocks() });
  }

  async function recordOf(code: string): Promise<LockRecord> {
    if (!isPasscode(code)) throw new Error('A passcode is 4 to 8 digits');
    const salt = hasher.newSalt();
    const hash = await hasher.hash(code, salt, HASH_COST);
    const biometric = state.getState().record?.biometric ?? false;
    return { version: 1, salt, hash, cost: HASH_COST, length: code.length, biometric };
  }

  return {
    setCode: (code) => change(true, async () => store(code === '' ? null : await recordOf(code))),
    setBiometricLogin: (biometric) =>
      change(biometric, async () => {
        const { record } = state.getState();
        if (record) await store({ ...record, biometric });
      }),
    setKeepLogin: (minutes) =>
      change(minutes > state.getState().memory.keepLoginMinutes, () =>
        send({ type: 'keepLoginSet', minutes }),
      ),
    endPermit,
  };
}
