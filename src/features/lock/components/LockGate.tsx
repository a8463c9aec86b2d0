import { useState, type ReactElement, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { isConcealed } from '@/src/domain/lock/machine';
import { useLockState } from '@/src/hooks/useLockState';
import { LoginScreen } from '../screens/LoginScreen';

/**
 * Stands between the user and the whole app. The app is not mounted before the first login. After
 * that, locking only freezes and hides it, so that a half-typed edit is still there.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const state = useLockState();
  const [admitted, setAdmitted] = useState(!state.locked);
  if (!admitted && !state.locked) setAdmitted(true);
  return (
    <>
      <Freeze freeze={isConcealed(state)}>{admitted && children}</Freeze>
      {state.locked && <LoginScreen />}
    </>
  );
}
