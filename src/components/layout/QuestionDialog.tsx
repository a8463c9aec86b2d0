import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '@/src/hooks/useServices';
import { Button, Label } from '../core';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

export function QuestionDialog(): ReactElement | null {
  const { t } = useTranslation();
  const question = useStore(useServices().notices.state, (state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, danger, answer } = question;
  return (
    <Dialog title={title} onClose={() => answer(false)}>
      <Label tone="muted">{message}</Label>
      <ButtonRow>
        {confirmLabel !== undefined && (
          <Button
            look="quiet"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
        )}
        <Button
          testID="confirm"
          look={danger ? 'danger' : 'primary'}
          label={confirmLabel ?? t('common.ok')}
          onPress={() => answer(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
