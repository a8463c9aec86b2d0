import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout } from '@/src/components/core';
import { ButtonRow, PageFoot } from '@/src/components/layout';
import { useSetting } from '@/src/hooks/useBook';
import { useBiometricsAvailable } from '../hooks/useBiometricsAvailable';
import { useNewCode } from '../hooks/useNewCode';
import { PadBody } from './PadBody';
import { PasscodePad } from './PasscodePad';

interface Props {
  store: (code: string) => Promise<void>;
  onCancel?: () => void;
}

export function NewCodeForm({ store, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const available = useBiometricsAvailable();
  const { pad, repeating, clearable, submit } = useNewCode(store);
  const hasWidgets = useSetting('widgetItemIds').length > 0;
  const clearing = submit !== null && pad.code === '';
  return (
    <>
      <PadBody>
        {available === false ? (
          <Callout tone="warning" text={t('lock.resetByNothing')} />
        ) : (
          <Callout text={t('lock.resetByBiometrics')} />
        )}
        {hasWidgets && <Callout tone="warning" text={t('homeScreen.lockWarning')} />}
        <PasscodePad
          pad={pad}
          title={t(repeating ? 'lock.repeat' : 'lock.newCode')}
          hint={repeating ? undefined : t(clearable ? 'lock.newCodeOrBlank' : 'lock.newCodeHint')}
          onEnter={() => submit?.()}
        />
      </PadBody>
      <PageFoot>
        <ButtonRow>
          {onCancel && <Button look="plain" label={t('common.cancel')} onPress={onCancel} />}
          <Button
            testID="save"
            look={clearing ? 'danger' : 'primary'}
            label={t(clearing ? 'lock.clear' : 'lock.next')}
            disabled={!submit}
            onPress={() => submit?.()}
          />
        </ButtonRow>
      </PageFoot>
    </>
  );
}
