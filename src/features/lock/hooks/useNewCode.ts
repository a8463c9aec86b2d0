import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPasscode } from '@/src/domain/lock/record';
import { useFailureText } from '@/src/hooks/useAction';
import { useLockState } from '@/src/hooks/useLockState';
import { useServices } from '@/src/hooks/useServices';
import type { PadState } from '../components/PasscodePad';

interface NewCode {
  pad: PadState;
  repeating: boolean;
  /** There is a code, which a blank one would clear. */
  clearable: boolean;
  /** Takes what is on the pad. Null while that is neither a code nor a blank that clears one. */
  submit: (() => void) | null;
}

/** A new code, typed twice. */
export function useNewCode(write: (code: string) => Promise<void>): NewCode {
  const { t } = useTranslation();
  const { notices } = useServices();
  const failureText = useFailureText();
  const clearable = useLockState().record !== null;
  const [first, setFirst] = useState<string | null>(null);
  const [code, setCode] = useState('');
  const [rebuff, setRebuff] = useState<PadState['rebuff']>(null);

  function startOver(text: string): void {
    setFirst(null);
    setCode('');
    setRebuff({ text, shakes: true });
  }

  function store(chosen: string): void {
    write(chosen).then(
      () => notices.tell(t(chosen === '' ? 'lock.cleared' : 'lock.stored')),
      (error: unknown) => startOver(`${failureText(error)}\n${t('lock.oldCodeHolds')}`),
    );
  }

  function submit(): void {
    if (code === '') return store('');
    setFirst(code);
    setCode('');
  }

  return {
    repeating: first !== null,
    clearable,
    submit: first === null && (isPasscode(code) || (clearable && code === '')) ? submit : null,
    pad: {
      code,
      length: first?.length ?? null,
      rebuff,
      onChange(typed) {
        setCode(typed);
        setRebuff(null);
        if (typed === first) store(typed);
        else if (typed.length === first?.length) startOver(t('lock.mismatch'));
      },
    },
  };
}
