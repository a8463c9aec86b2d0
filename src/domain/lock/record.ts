export const CODE_LENGTH = { least: 4, most: 8 } as const;
/** Rounds of PBKDF2-SHA256 for a new code. A stored one is checked at its own cost. */
export const HASH_COST = 600_000;

/** All that the secure store holds. */
export interface LockRecord {
  version: 1;
  salt: string;
  hash: string;
  cost: number;
  /** The pad checks the code as soon as it has this many digits. */
  length: number;
  /** Biometric login is on. */
  biometric: boolean;
}

export function isPasscode(text: string): boolean {
  return /^\d+$/.test(text) && text.length >= CODE_LENGTH.least && text.length <= CODE_LENGTH.most;
}

/** Throws for a record that no code could be checked against. */
export function parseLockRecord(text: string): LockRecord {
  const record = JSON.parse(text) as LockRecord;
  const usable =
    record.version === 1 &&
    typeof record.salt === 'string' &&
    /^[0-9a-f]{64}$/.test(record.hash) &&
    record.cost > 0 &&
    isPasscode('0'.repeat(record.length));
  if (!usable) throw new Error('The lock record is damaged');
  return record;
}

/** Takes as long wherever the two differ. */
export function isSameHash(a: string, b: string): boolean {
  let difference = a.length ^ b.length;
  for (let at = 0; at < a.length; at += 1) difference |= a.charCodeAt(at) ^ b.charCodeAt(at);
  return difference === 0;
}
