import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label, Logo } from '@/src/components/core';
import { SPACE } from '@/src/constants/tokens';
import { useLockState } from '@/src/hooks/useLockState';
import { useBiometricsAvailable } from '../hooks/useBiometricsAvailable';
import { useProof } from '../hooks/useProof';
import { PadBody } from './PadBody';
import { PasscodePad } from './PasscodePad';
import { RecoveryOffer } from './RecoveryOffer';

export function LoginForm(): ReactElement {
  const { t } = useTranslation();
  const { record, promptDue } = useLockState();
  const available = useBiometricsAvailable();
  const { pad, askBiometrics } = useProof('login');

  const prompt = useEffectEvent(() => askBiometrics('login'));
  useEffect(() => {
    if (promptDue && available) prompt();
  }, [promptDue, available]);

  return (
    <PadBody>
      <View style={styles.name}>
        <Logo size={40} />
        <Label kind="title">{t('common.appName')}</Label>
      </View>
      <PasscodePad
        pad={pad}
        title={t('lock.enter')}
        onBiometrics={available && record?.biometric ? () => askBiometrics('login') : undefined}
      />
      <RecoveryOffer available={available} onRecover={() => askBiometrics('change')} />
    </PadBody>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
});
