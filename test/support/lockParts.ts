import { createHash } from 'node:crypto';
import type { BiometricAnswer } from '@/src/ports/lock';

/** A secure store, a quick hash and scripted biometrics, with the knobs that a test turns. */
export function createLockParts() {
  let salts = 0;
  const knobs = {
    stored: null as string | null,
    readable: true,
    writable: true,
    covered: false,
    onPrompt: async (): Promise<BiometricAnswer> => 'passed',
    onHash: async () => {},
  };
  const ports = {
    vault: {
      read: async () => (knobs.readable ? knobs.stored : Promise.reject(new Error('unreadable'))),
      async write(text: string | null) {
        if (!knobs.writable) throw new Error('unwritable');
        knobs.stored = text;
      },
    },
    hasher: {
      newSalt: () => `salt-${++salts}`,
      async hash(code: string, salt: string, rounds: number) {
        await knobs.onHash();
        return createHash('sha256').update([code, salt, rounds].join()).digest('hex');
      },
    },
    biometrics: {
      isAvailable: async () => true,
      authenticate: () => knobs.onPrompt(),
      openSettings: async () => {},
    },
    coverSwitcher: async (on: boolean) => void (knobs.covered = on),
  };
  return { knobs, ports };
}
