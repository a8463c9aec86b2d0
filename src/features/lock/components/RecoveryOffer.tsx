import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Label } from '@/src/components/core';
import { useServices } from '@/src/hooks/useServices';

interface Props {
  available: boolean | null;
  onRecover: () => void;
}

/** Under the pad: the way out of a forgotten code or, without biometrics, why there is none. */
export function RecoveryOffer({ available, onRecover }: Props): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useServices().ports;
  return (
    <View style={styles.offer}>
      {available && <Button look="link" label={t('lock.forgot')} onPress={onRecover} />}
      {available === false && (
        <>
          <Label kind="caption" tone="muted" style={styles.text}>
            {`${t('lock.noReset')} ${t('lock.howToEnable')}`}
          </Label>
          <Button look="link" label={t('lock.openSettings')} onPress={biometrics.openSettings} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ offer: { minHeight: 50 }, text: { textAlign: 'center' } });
