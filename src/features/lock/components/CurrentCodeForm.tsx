import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBiometricsAvailable } from '../hooks/useBiometricsAvailable';
import { useProof } from '../hooks/useProof';
import { PadBody } from './PadBody';
import { PasscodePad } from './PasscodePad';
import { RecoveryOffer } from './RecoveryOffer';

export function CurrentCodeForm(): ReactElement {
  const { t } = useTranslation();
  const available = useBiometricsAvailable();
  const { pad, askBiometrics } = useProof('change');
  const ask = (): void => askBiometrics('change');
  return (
    <PadBody>
      <PasscodePad
        pad={pad}
        title={t('lock.enterCurrent')}
        onBiometrics={available ? ask : undefined}
      />
      <RecoveryOffer available={available} onRecover={ask} />
    </PadBody>
  );
}
