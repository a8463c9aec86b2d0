import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Purpose } from '@/src/domain/lock/machine';
import { useLockState } from '@/src/hooks/useLockState';
import { useServices } from '@/src/hooks/useServices';
import type { CheckAnswer } from '@/src/services/lock/checks';
import type { PadState } from '../components/PasscodePad';

interface Proof {
  pad: PadState;
  askBiometrics: (purpose: Purpose) => void;
}

function useSecondsBlocked(): number {
  const { lock } = useServices();
  const { memory, checking } = useLockState();
  const [seconds, setSeconds] = useState(0);
  const blockedAt = checking ? null : memory.blockedAt;
  useEffect(() => {
    if (!blockedAt) return;
    const count = (): void => void lock.secondsBlocked().then(setSeconds);
    count();
    const timer = setInterval(count, 250);
    return () => clearInterval(timer);
  }, [blockedAt, lock]);
  return blockedAt ? seconds : 0;
}

/** A pad that checks the current code as soon as its length matches. */
export function useProof(purpose: Purpose): Proof {
  const { t } = useTranslation();
  const { lock } = useServices();
  const length = useLockState().record?.length ?? 0;
  const seconds = useSecondsBlocked();
  const [code, setCode] = useState('');
  const [rebuff, setRebuff] = useState<PadState['rebuff']>(null);

  function follow(answer: CheckAnswer): void {
    setCode('');
    if (answer === 'passed' || answer === 'ignored') return;
    setRebuff({ text: t(`lock.answer.${answer}`), shakes: answer === 'wrong' });
  }

  return {
    pad: {
      code,
      length,
      rebuff,
      countdown: seconds > 0 ? t('lock.blocked', { seconds }) : undefined,
      onChange(typed) {
        setCode(typed);
        setRebuff(null);
        if (typed.length === length) void lock.checkCode(typed, purpose).then(follow);
      },
    },
    askBiometrics: (wantedFor) => lock.checkBiometrics(wantedFor).then(follow),
  };
}
