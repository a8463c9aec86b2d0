import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_CENTS } from '@/src/constants/limits';
import { calculate } from '@/src/domain/amounts/calculator';
import type { Cents } from '@/src/domain/amounts/cents';
import {
  openingDraft,
  pressKey,
  type AmountDraft,
  type KeypadKey,
} from '@/src/domain/amounts/keypad';
import { editDraft } from '@/src/domain/amounts/typing';
import { useServices } from './useServices';

export interface AmountEntry {
  draft: AmountDraft;
  /** What Save would store, or null while the field is invalid. */
  cents: Cents | null;
  problem: { text: string; isError: boolean } | null;
  touched: boolean;
  /** It holds something that leaving would lose. */
  changed: boolean;
  press: (key: KeypadKey) => void;
  edit: (text: string, overAll: boolean) => void;
}

interface Options {
  signLock?: boolean;
  blankIsZero?: boolean;
}

/** The state of an amount field and its keypad. Until it is touched, it follows `opening`. */
export function useAmountEntry(
  opening: Cents | null,
  { signLock = false, blankIsZero = false }: Options = {},
): AmountEntry {
  const { t } = useTranslation();
  const { formats } = useServices();
  const { decimalSign } = formats.numbers;
  const [typed, setTyped] = useState<AmountDraft | null>(null);
  const start = openingDraft(opening, signLock, decimalSign);
  const draft = typed ?? start;
  const { refusal } = draft;
  const result = calculate(blankIsZero && draft.formula === '' ? '0' : draft.formula, decimalSign);
  const cents = refusal ? null : result.cents;

  let problem: AmountEntry['problem'] = null;
  if (refusal) {
    const word = 'word' in refusal ? refusal.word : '';
    problem = { text: t(`amount.paste.${refusal.reason}`, { word }), isError: true };
  } else if (result.problem) {
    const text = t(`amount.problem.${result.problem}`, { limit: formats.amount(MAX_CENTS) });
    problem = { text, isError: result.problem !== 'blank' };
  }

  return {
    draft,
    cents,
    problem,
    touched: typed !== null,
    changed: draft.formula !== start.formula && (cents === null || cents !== opening),
    press: (key) => setTyped((last) => pressKey(last ?? start, key, decimalSign)),
    edit: (text, overAll) =>
      setTyped((last) => editDraft(last ?? start, text, overAll, decimalSign)),
  };
}
