import type { i18n } from 'i18next';
import { blockLeft } from '@/src/domain/lock/clocks';
import type { Purpose } from '@/src/domain/lock/machine';
import { isSameHash } from '@/src/domain/lock/record';
import type { Ports } from '@/src/ports';
import type { BiometricAnswer } from '@/src/ports/lock';
import type { LockStore } from './store';

/** `ignored`: input is blocked, or another check is under way. */
export type CheckAnswer = BiometricAnswer | 'wrong' | 'unchecked' | 'ignored';

/** The two ways in which the owner proves who they are. */
export interface LockChecks {
  checkCode(code: string, purpose: Purpose): Promise<CheckAnswer>;
  checkBiometrics(purpose: Purpose): Promise<CheckAnswer>;
  secondsBlocked(): Promise<number>;
}

export function createLockChecks(
  { hasher, biometrics }: Ports,
  { state, send, readClocks, errand }: LockStore,
  { t }: i18n,
): LockChecks {
  let busy = false;

  async function check(ask: () => Promise<CheckAnswer>): Promise<CheckAnswer> {
    if (busy) return 'ignored';
    busy = true;
    const answer = await ask().catch(() => 'unchecked' as const);
    const now = await readClocks();
    busy = false;
    await send({ type: 'answered', passed: answer === 'passed', now });
    return answer;
  }

  return {
    checkCode: (code, purpose) =>
      check(async () => {
        await send({ type: 'codeTried', purpose, now: await readClocks() });
        const { record, checking } = state.getState();
        if (!record || !checking) return 'ignored';
        const hash = await hasher.hash(code, record.salt, record.cost);
        return isSameHash(hash, record.hash) ? 'passed' : 'wrong';
      }),
    checkBiometrics: (purpose) =>
      check(async () => {
        await send({ type: 'prompted', purpose });
        return errand(() =>
          biometrics.authenticate({
            prompt: t(`lock.prompt.${purpose}`),
            cancel: t('common.cancel'),
          }),
        );
      }),
    secondsBlocked: async () =>
      Math.ceil(blockLeft(state.getState().memory.blockedAt, await readClocks()) / 1000),
  };
}
