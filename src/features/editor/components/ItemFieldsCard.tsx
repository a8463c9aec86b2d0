import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField, FormField } from '@/src/components/common';
import { Callout, Card, type FieldHandle } from '@/src/components/core';
import { ChipRow } from '@/src/components/layout';
import { LIMITS } from '@/src/constants/limits';
import { dayEnd, type Instant } from '@/src/domain/time';
import { useServices } from '@/src/hooks/useServices';
import type { ItemForm } from '../hooks/useItemForm';
import type { Round } from '../hooks/useRound';
import { AsOfChip } from './AsOfChip';
import { SymbolButton } from './SymbolButton';

export function ItemFieldsCard({ form, round }: { form: ItemForm; round: Round }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  const amountField = useRef<FieldHandle>(null);
  const { control } = form;
  const { item, asOf } = round;

  function redate(day: Instant | null): void {
    round.setAsOf(day);
    // The field can take the focus only once the sheet has gone.
    requestAnimationFrame(() => amountField.current?.focus());
  }

  return (
    <Card>
      <FormField
        testID="field-name"
        control={control}
        name="name"
        label={t('editor.name')}
        limit={LIMITS.itemName}
        placeholder={t('editor.nameExample')}
        autoFocus={!item}
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={() => amountField.current?.focus()}
      />
      <View>
        <AmountField
          ref={amountField}
          entry={form.amount}
          previous={form.previous}
          lead={<SymbolButton control={control} />}
          autoFocus={item !== undefined}
          onSubmit={form.save}
        />
        <ChipRow>
          <AsOfChip asOf={asOf} onChange={redate} />
        </ChipRow>
        {item && asOf !== null && item.recordedAt > dayEnd(asOf) && (
          <Callout
            text={t('editor.laterEntry', {
              amount: formats.amount(item.amount, item.currencySymbol),
            })}
          />
        )}
      </View>
      <FormField
        testID="field-comment"
        control={control}
        name="comment"
        label={t('editor.comment')}
        limit={LIMITS.comment}
        placeholder={t('editor.commentExample')}
        multiline
      />
    </Card>
  );
}
