import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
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
  const { record, permit } = useLockState();
  // Storing spends the permit, and the form should stay until the screen has gone.
  const [storing, setStoring] = useState(false);
  const { keepLoginMinutes } = route.params;
  const forCode = keepLoginMinutes === undefined;

  useEffect(() => () => void lock.endPermit(), [lock]);
  useEffect(() => {
    if (permit && !forCode)
      void lock.setKeepLogin(keepLoginMinutes).then(() => navigation.goBack());
  }, [forCode, keepLoginMinutes, lock, navigation, permit]);

  function store(code: string): Promise<void> {
    setStoring(true);
    return lock
      .setCode(code)
      .then(() => (navigation.isFocused() ? navigation.goBack() : undefined))
      .finally(() => setStoring(false));
  }

  return (
    <Page title={t(forCode ? 'lock.passcode' : 'lock.keepLogin')}>
      {forCode && (permit || storing || !record) ? (
        <NewCodeForm store={store} />
      ) : (
        <CurrentCodeForm />
      )}
    </Page>
  );
}
