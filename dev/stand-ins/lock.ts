import type { BiometricAnswer, Biometrics, Hasher, Vault } from '@/src/ports/lock';
import { setSwitch, switches, type Switches } from '../switches';

const KEY = 'stand-in.vault';

function vaultStorage(): Storage {
  if (switches.getState().vault === 'unreadable') throw new Error('The vault switch says so');
  return localStorage;
}

export const browserVault: Vault = {
  read: async () => vaultStorage().getItem(KEY),
  write: async (text) =>
    text === null ? vaultStorage().removeItem(KEY) : vaultStorage().setItem(KEY, text),
};

function hex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const browserHasher: Hasher = {
  newSalt: () => hex(crypto.getRandomValues(new Uint8Array(16))),
  async hash(code, salt, iterations) {
    const utf8 = new TextEncoder();
    const key = await crypto.subtle.importKey('raw', utf8.encode(code), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const method = { name: 'PBKDF2', hash: 'SHA-256', salt: utf8.encode(salt), iterations };
    return hex(new Uint8Array(await crypto.subtle.deriveBits(method, key, 256)));
  },
};

const ANSWERS: Record<Switches['biometrics'], BiometricAnswer> = {
  pass: 'passed',
  fail: 'failed',
  cancel: 'cancelled',
  lockout: 'lockedOut',
  missing: 'unavailable',
  denied: 'unavailable',
};

export const scriptedBiometrics: Biometrics = {
  isAvailable: async () => ANSWERS[switches.getState().biometrics] !== 'unavailable',
  authenticate: async () => ANSWERS[switches.getState().biometrics],
  /** Plays a user who allows the app there, and comes back. */
  async openSettings() {
    if (switches.getState().biometrics === 'denied') setSwitch('biometrics', 'pass');
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
