import { useEffect, type ReactElement } from 'react';
import { Frame } from '@/src/components/layout';
import { useLockState } from '@/src/hooks/useLockState';
import { useServices } from '@/src/hooks/useServices';
import { LoginForm } from '../components/LoginForm';
import { NewCodeForm } from '../components/NewCodeForm';

/** The pad or, once "Forgot passcode?" has passed its check, the new code. */
export function LoginScreen(): ReactElement {
  const {
    lock,
    ports: { surface },
  } = useServices();
  const { permit } = useLockState();
  // Back must not reach the screens behind the lock.
  useEffect(
    () => surface.onBack(permit ? lock.endPermit : surface.leaveApp),
    [lock, permit, surface],
  );
  return (
    <Frame>
      {permit ? <NewCodeForm store={lock.setCode} onCancel={lock.endPermit} /> : <LoginForm />}
    </Frame>
  );
}
