import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { LIMITS } from '@/src/constants/limits';
import { TEXT_RULES } from '@/src/domain/textRules';
import { useSaving } from '@/src/hooks/useSaving';
import { Button, Callout } from '../core';
import { ButtonRow, Dialog } from '../layout';
import { FormField } from './FormField';

interface Props {
  title: string;
  label: string;
  rule: keyof typeof TEXT_RULES;
  initial?: string;
  /** The dialog stays open, with the reason, if this rejects. */
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one short text. */
export function TextDialog({
  title,
  label,
  rule,
  initial = '',
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { failure, save } = useSaving();
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { text: initial },
    resolver: yupResolver(object({ text: TEXT_RULES[rule] })),
  });
  const submit = handleSubmit(({ text }) => save(() => onSave(text), onClose));
  return (
    <Dialog title={title} onClose={onClose}>
      <FormField
        testID="field-name"
        control={control}
        name="text"
        label={label}
        limit={LIMITS[rule]}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      {failure !== null && <Callout tone="danger" text={failure} />}
      <ButtonRow>
        <Button look="quiet" label={t('common.cancel')} onPress={onClose} />
        <Button testID="save" label={t('common.save')} onPress={submit} />
      </ButtonRow>
    </Dialog>
  );
}
