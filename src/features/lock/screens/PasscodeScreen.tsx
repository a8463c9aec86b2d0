import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/src/components/layout';
import type { RouteProps } from '@/src/contexts/routes';
import { useLockState } from '@/src/hooks/useLockState';
import { useServices } from '@/src/hooks/useServices';
import { CurrentCodeForm } from '../components/CurrentCodeForm';
import { NewCodeForm } from '../components/NewCodeForm';

/** Asks for proof if there is a lock. Then it takes a new code, or lengthens the login period. */
export function PasscodeScreen({ route }: RouteProps<'Passcode'>): ReactElement {
  const { t } = useTranslation();
  const { lock } = useServices();
  const navigation = useNavigation();
  const { record, permit, locked } = useLockState();
  const { keepLoginMinutes } = route.params;
  // While the app is locked, a permit belongs to the recovery on Login.
  const proved = !locked && (permit || !record);

  useEffect(() => () => void lock.endPermit(), [lock]);
  useEffect(() => {
    if (proved && keepLoginMinutes !== undefined)
      void lock.setKeepLogin(keepLoginMinutes).then(() => navigation.goBack());
  }, [keepLoginMinutes, lock, navigation, proved]);

  return (
    <Page title={t(keepLoginMinutes === undefined ? 'lock.passcode' : 'lock.keepLogin')}>
      {!proved && !locked && <CurrentCodeForm />}
      {proved && keepLoginMinutes === undefined && (
        <NewCodeForm onStored={() => navigation.goBack()} />
      )}
    </Page>
  );
}
