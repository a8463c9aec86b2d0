import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, type InferType } from 'yup';
import { DOUBLE_TAP_MS } from '@/src/constants/tokens';
import { addItem, type BalanceInput } from '@/src/domain/actions/balances';
import type { Cents } from '@/src/domain/amounts/cents';
import { symbolForNewItem } from '@/src/domain/book/symbols';
import { TEXT_RULES } from '@/src/domain/textRules';
import { useAmountEntry, type AmountEntry } from '@/src/hooks/useAmountEntry';
import { useBook } from '@/src/hooks/useBook';
import { useHistoryRead } from '@/src/hooks/useHistoryRead';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useSaving } from '@/src/hooks/useSaving';
import { useServices } from '@/src/hooks/useServices';
import type { Round } from './useRound';

const SCHEMA = object({
  name: TEXT_RULES.itemName,
  currencySymbol: TEXT_RULES.symbol,
  comment: TEXT_RULES.comment,
});

export type ItemControl = Control<InferType<typeof SCHEMA>>;

export interface ItemForm {
  control: ItemControl;
  amount: AmountEntry;
  /** The balance that is being overwritten: today's, or that of the "as of" day. */
  previous: Cents | null;
  failure: string | null;
  save: () => void;
  saveAndNext: () => void;
  skip: () => void;
  leave: () => void;
}

function usePreviousAmount({ item, asOf }: Round): Cents | null {
  const entry = useHistoryRead(`balance on ${asOf}`, async (history) =>
    item && asOf !== null ? history.balanceOn(item.id, asOf) : undefined,
  );
  return (asOf === null ? item : entry)?.amount ?? null;
}

export function useItemForm(round: Round): ItemForm {
  const { item, tabId, asOf, next, underWay } = round;
  const { t } = useTranslation();
  const services = useServices();
  const { book } = useBook();
  const [shownAt] = useState(() => performance.now());
  const [defaultValues] = useState(() => ({
    name: item?.name ?? '',
    comment: item?.comment ?? '',
    currencySymbol:
      item?.currencySymbol ?? symbolForNewItem(book, tabId, services.ports.locale.currencySymbol),
  }));
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues,
    resolver: yupResolver(SCHEMA),
  });
  const { isDirty } = useFormState({ control });
  const previous = usePreviousAmount(round);
  const amount = useAmountEntry(previous, { signLock: book.settings.signLock, blankIsZero: !item });
  const { mayDiscard, leave } = useLeaveGuard(isDirty || amount.changed);
  const { failure, save } = useSaving();

  function write(input: BalanceInput): Promise<unknown> {
    return item
      ? services.history.saveBalance(item.id, input)
      : services.book.run(addItem, tabId, input, t('editor.firstTabName'));
  }

  function submit(onSaved: () => void): void {
    const { cents } = amount;
    if (cents === null) return;
    void handleSubmit((texts) => save(() => write({ ...texts, amount: cents, asOf }), onSaved))();
  }

  function saveAndNext(): void {
    // The second tap of a double tap must not confirm an item that the user has not seen.
    const isEcho = underWay && !amount.touched && performance.now() - shownAt < DOUBLE_TAP_MS;
    if (!isEcho) submit(next ?? leave);
  }

  return {
    control,
    amount,
    previous,
    failure,
    save: () => submit(leave),
    saveAndNext,
    skip: async () => (await mayDiscard()) && next?.(),
    leave,
  };
}
