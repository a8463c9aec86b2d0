import { useRef, useState } from 'react';
import { useFailureText } from './useAction';
import { useServices } from './useServices';

interface Saving {
  failure: string | null;
  /** A form is saved once: after a call, further ones do nothing unless it failed. */
  save: (write: () => Promise<unknown>, onSaved: () => void) => void;
}

export function useSaving(): Saving {
  const { haptics } = useServices().ports;
  const failureText = useFailureText();
  const [failure, setFailure] = useState<string | null>(null);
  const started = useRef(false);

  function save(write: () => Promise<unknown>, onSaved: () => void): void {
    if (started.current) return;
    started.current = true;
    write().then(
      () => {
        haptics.play('success');
        onSaved();
      },
      (error: unknown) => {
        started.current = false;
        haptics.play('error');
        setFailure(failureText(error));
      },
    );
  }

  return { failure, save };
}
