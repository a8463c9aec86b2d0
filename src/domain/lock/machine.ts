import { blockLeft, isWithin, type Reading } from './clocks';
import type { LockRecord } from './record';

export const KEEP_LOGIN_MINUTES = [0, 5, 30, 60] as const;
const TRIES = 5;
/** How long the app's own prompt, picker or sheet may keep it in the background, unlocked. */
const ERRAND_MS = 3 * 60_000;

/** What outlives a launch, beside the record. Nothing in it is secret. */
export interface LockMemory {
  /** Lets a record that has vanished be reported. */
  wasSet: boolean;
  keepLoginMinutes: number;
  unlockedAt: Reading | null;
  failures: number;
  blockedAt: Reading | null;
}

export const NO_MEMORY: LockMemory = {
  wasSet: false,
  keepLoginMinutes: 0,
  unlockedAt: null,
  failures: 0,
  blockedAt: null,
};

/** What a code or a biometric check is given for. */
export type Purpose = 'login' | 'change';

export interface LockState {
  record: LockRecord | null;
  memory: LockMemory;
  locked: boolean;
  /** The check under way. Its answer counts only while this holds. */
  checking: Purpose | null;
  /** A check has passed, and allows one change of the lock. */
  permit: boolean;
  /** The biometric prompt has yet to come by itself on this visit. */
  promptDue: boolean;
  /** When the system prompt, picker or sheet that the app has open was opened. */
  errandAt: Reading | null;
  /** In the background, with the errand that was under way on leaving. */
  away: { errandAt: Reading | null } | null;
}

export const NO_LOCK: LockState = {
  record: null,
  memory: NO_MEMORY,
  locked: false,
  checking: null,
  permit: false,
  promptDue: false,
  errandAt: null,
  away: null,
};

export type LockEvent =
  | { type: 'launched'; record: LockRecord; memory: LockMemory; now: Reading }
  | { type: 'codeTried'; purpose: Purpose; now: Reading }
  | { type: 'prompted'; purpose: Purpose }
  | { type: 'answered'; passed: boolean; now: Reading }
  | { type: 'permitEnded' }
  | { type: 'recordStored'; record: LockRecord | null; now: Reading }
  | { type: 'keepLoginSet'; minutes: number }
  | { type: 'errand'; startedAt: Reading | null }
  | { type: 'left' }
  | { type: 'returned'; now: Reading };

function remembering(state: LockState, change: Partial<LockMemory>): LockState {
  return { ...state, memory: { ...state.memory, ...change } };
}

/** A visit begins. A login that has ended is forgotten, so that no change of the clock revives it. */
function arriving(state: LockState, now: Reading): LockState {
  const { keepLoginMinutes, unlockedAt } = state.memory;
  const fresh = { ...state, checking: null, permit: false };
  if (!state.record || isWithin(keepLoginMinutes * 60_000, unlockedAt, now)) return fresh;
  return remembering(
    { ...fresh, locked: true, promptDue: state.record.biometric },
    { unlockedAt: null },
  );
}

/** A try counts as a failure until it has passed, so that killing the app does not undo it. */
function trying(state: LockState, purpose: Purpose, now: Reading): LockState {
  if (blockLeft(state.memory.blockedAt, now) > 0) return state;
  const failures = (state.memory.failures + 1) % TRIES;
  return remembering(
    { ...state, checking: purpose },
    { failures, blockedAt: failures === 0 ? now : null },
  );
}

function unlocked(state: LockState, now: Reading): LockState {
  return remembering({ ...state, locked: false, promptDue: false }, { unlockedAt: now });
}

function answered(state: LockState, passed: boolean, now: Reading): LockState {
  const done = { ...state, checking: null };
  if (!passed || state.checking === null) return done;
  const proved = remembering(done, { failures: 0, blockedAt: null });
  return state.checking === 'login' ? unlocked(proved, now) : { ...proved, permit: true };
}

/** A recovery ends in a login, unless its permit lapsed while the record was being written. */
function withRecord(state: LockState, record: LockRecord, now: Reading): LockState {
  const stored = remembering({ ...state, record, permit: false }, { wasSet: true });
  return state.permit || !state.record ? unlocked(stored, now) : stored;
}

/** All the lock's rules. */
export function nextLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'launched':
      return arriving(
        { ...state, record: event.record, memory: { ...event.memory, wasSet: true } },
        event.now,
      );
    case 'codeTried':
      return trying(state, event.purpose, event.now);
    case 'prompted':
      return { ...state, checking: event.purpose, promptDue: false };
    case 'answered':
      return answered(state, event.passed, event.now);
    case 'permitEnded':
      return { ...state, permit: false, checking: state.checking === 'login' ? 'login' : null };
    case 'recordStored':
      return event.record ? withRecord(state, event.record, event.now) : NO_LOCK;
    case 'keepLoginSet':
      return remembering(state, { keepLoginMinutes: event.minutes });
    case 'errand':
      return { ...state, errandAt: event.startedAt };
    case 'left':
      return { ...state, permit: false, away: { errandAt: state.errandAt } };
    case 'returned': {
      const back = { ...state, away: null };
      const excused = !state.away || isWithin(ERRAND_MS, state.away.errandAt, event.now);
      return excused ? back : arriving(back, event.now);
    }
  }
}

/** Whether names and amounts must be off the screen. While away, they wait for the verdict. */
export function isConcealed({ record, locked, away }: LockState): boolean {
  return locked || (record !== null && away !== null);
}
