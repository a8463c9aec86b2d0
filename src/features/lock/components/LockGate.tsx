import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isConcealed } from '@/src/domain/lock/machine';
import { useLockState } from '@/src/hooks/useLockState';
import { LoginScreen } from '../screens/LoginScreen';

/**
 * Stands between the user and the whole app. The app is not mounted before the first login. After
 * that, locking only hides it, so that a half-typed edit is still there.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const state = useLockState();
  const [admitted, setAdmitted] = useState(!state.locked);
  if (!admitted && !state.locked) setAdmitted(true);
  const concealed = isConcealed(state);
  return (
    <>
      <View
        aria-hidden={concealed}
        collapsable={false}
        style={concealed ? styles.hidden : styles.shown}
      >
        {admitted && children}
      </View>
      {state.locked && <LoginScreen />}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
