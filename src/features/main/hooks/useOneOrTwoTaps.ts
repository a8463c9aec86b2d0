import { useRef } from 'react';
import { DOUBLE_TAP_MS } from '@/src/constants/tokens';

/** A press handler. Only if a second tap would mean something does the first wait for it. */
export function useOneOrTwoTaps(onOne: () => void, onTwo: (() => void) | null): () => void {
  const waiting = useRef<ReturnType<typeof setTimeout>>(null);
  return () => {
    if (!onTwo) return onOne();
    if (waiting.current !== null) {
      clearTimeout(waiting.current);
      waiting.current = null;
      return onTwo();
    }
    waiting.current = setTimeout(() => {
      waiting.current = null;
      onOne();
    }, DOUBLE_TAP_MS);
  };
}
