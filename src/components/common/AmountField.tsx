import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputSelectionChangeEvent } from 'react-native';
import { FONT, SPACE } from '@/src/constants/tokens';
import type { Cents } from '@/src/domain/amounts/cents';
import type { AmountEntry } from '@/src/hooks/useAmountEntry';
import { Field, type FieldHandle } from '../core';
import { AmountResult } from './AmountResult';

interface Props {
  ref?: Ref<FieldHandle>;
  entry: AmountEntry;
  /** What the result is compared with. */
  previous: Cents | null;
  lead?: ReactNode;
  autoFocus?: boolean;
  onSubmit: () => void;
}

function fontSizeFor(formula: string): number {
  return Math.max(16, Math.min(28, Math.floor(240 / (formula.length || 1))));
}

/** A real text input without the system keyboard, so that paste and a hardware keyboard work. */
export function AmountField({
  ref,
  entry,
  previous,
  lead,
  autoFocus,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const field = useRef<FieldHandle>(null);
  const allSelected = useRef<boolean>(null);
  const { draft, touched } = entry;
  useImperativeHandle(ref, () => ({ focus: () => field.current?.focus() }), []);

  useEffect(() => {
    if (!touched) return;
    allSelected.current = false;
    field.current?.focus();
  }, [draft, touched]);

  function followSelection({ nativeEvent: { selection } }: TextInputSelectionChangeEvent): void {
    // iOS reports the caret after an edit before it reports the edit.
    if (selection.end > draft.formula.length) return;
    allSelected.current = selection.end - selection.start === draft.formula.length;
  }

  return (
    <View style={styles.group}>
      <Field
        ref={field}
        testID="field-amount"
        label={t('amount.label')}
        hint={t('amount.limit')}
        lead={lead}
        value={draft.formula}
        placeholder={entry.cents === null ? undefined : '0'}
        selection={draft.replaceable ? { start: 0, end: draft.formula.length } : undefined}
        onChangeText={(text) => entry.edit(text, allSelected.current ?? draft.replaceable)}
        onSelectionChange={followSelection}
        onSubmitEditing={onSubmit}
        blurOnSubmit={false}
        inputMode="none"
        showSoftInputOnFocus={false}
        autoCorrect={false}
        autoFocus={autoFocus}
        style={[styles.input, { fontSize: fontSizeFor(draft.formula) }]}
      />
      <AmountResult entry={entry} previous={previous} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  input: {
    minHeight: 54,
    paddingVertical: 0,
    fontFamily: FONT.bold,
    fontVariant: ['tabular-nums'],
  },
});
