import { useNavigation } from '@react-navigation/native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, LinkRow, SwitchRow } from '@/src/components/core';
import { TitledCard } from '@/src/components/layout';
import { KEEP_LOGIN_MINUTES } from '@/src/domain/lock/machine';
import { useFailureText } from '@/src/hooks/useAction';
import { useLockState } from '@/src/hooks/useLockState';
import { useServices } from '@/src/hooks/useServices';
import { useBiometricsAvailable } from '../hooks/useBiometricsAvailable';

/** The lock's rows in Settings. */
export function LockCard(): ReactElement {
  const { t } = useTranslation();
  const { lock, notices, ports } = useServices();
  const navigation = useNavigation();
  const failureText = useFailureText();
  const available = useBiometricsAvailable();
  const { record, memory } = useLockState();

  async function setBiometricLogin(on: boolean): Promise<void> {
    const answer = on ? await lock.checkBiometrics('change') : 'passed';
    if (answer === 'ignored') return;
    if (answer !== 'passed') return notices.tell(t(`lock.answer.${answer}`));
    await lock.setBiometricLogin(on).catch((error: unknown) => notices.tell(failureText(error)));
    await lock.endPermit();
  }

  function setKeepLogin(keepLoginMinutes: number): void {
    if (keepLoginMinutes > memory.keepLoginMinutes)
      navigation.navigate('Passcode', { keepLoginMinutes });
    else void lock.setKeepLogin(keepLoginMinutes);
  }

  return (
    <TitledCard title={t('lock.title')} note={record ? t('lock.keepLoginHint') : undefined}>
      <LinkRow
        testID="set-passcode"
        icon={LockKeyhole}
        title={t(record ? 'lock.change' : 'lock.set')}
        hint={record ? undefined : t('lock.setHint')}
        onPress={() => navigation.navigate('Passcode', {})}
      />
      {record && available && (
        <SwitchRow
          icon={Fingerprint}
          title={t('lock.biometricLogin')}
          hint={t('lock.biometricLoginHint')}
          checked={record.biometric}
          onPress={() => setBiometricLogin(!record.biometric)}
        />
      )}
      {record && available === false && (
        <LinkRow
          icon={Fingerprint}
          title={t('lock.openSettings')}
          hint={t('lock.howToEnable')}
          onPress={ports.biometrics.openSettings}
        />
      )}
      {record && (
        <ChoiceRow
          icon={Timer}
          title={t('lock.keepLogin')}
          values={KEEP_LOGIN_MINUTES}
          value={memory.keepLoginMinutes}
          labelOf={(minutes) =>
            minutes === 0 ? t('lock.notKept') : t('lock.minutes', { minutes })
          }
          onChange={setKeepLogin}
        />
      )}
    </TitledCard>
  );
}
