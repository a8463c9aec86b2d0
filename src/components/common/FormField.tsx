import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { codePointLength } from '@/src/domain/text';
import type { TextProblem } from '@/src/domain/textRules';
import { Field } from '../core';

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  /** Checked by the form, because `maxLength` breaks Japanese input. */
  limit: number;
}

/** A text field of a form that is checked by `TEXT_RULES`. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  limit,
  ...input
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      {...input}
      ref={ref}
      value={value}
      onChangeText={onChange}
      hint={`${codePointLength(String(value).trim())} / ${limit}`}
      error={error && t(`common.problem.${error.message as TextProblem}`, { limit })}
    />
  );
}
