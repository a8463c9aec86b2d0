import { isCurrencyWord } from './currencyWords';
import { draftOf, pressKey, type AmountDraft } from './keypad';
import { keypadSpelling, readPaste } from './paste';

function typed(draft: AmountDraft, character: string, decimalSign: string): AmountDraft {
  const key = keypadSpelling(character);
  if (key.trim() === '' || (isCurrencyWord(key) && !/\w/.test(key))) return draft;
  // Unlike the keypad's, a second decimal sign is kept: it may be grouping, as in 1.234.567.
  if (key === decimalSign && !draft.replaceable && /\d$/.test(draft.formula)) {
    return draftOf(draft.formula + key);
  }
  return pressKey(draft, key === '=' ? 'equals' : key, decimalSign);
}

function pasted(draft: AmountDraft, head: string, text: string, decimalSign: string): AmountDraft {
  const formula = readPaste(text, decimalSign);
  if (typeof formula !== 'string') return { ...draft, refusal: formula };
  const isSumAfterOperator = head !== '' && /.[+−×÷]./.test(formula);
  const tail = isSumAfterOperator
    ? pressKey(draftOf(formula), 'equals', decimalSign).formula
    : formula;
  return draftOf((head + tail).replace('+−', '−').replace(/^−−/, '−'));
}

function isCutFrom(before: string, after: string): boolean {
  let kept = 0;
  while (kept < after.length && before[kept] === after[kept]) kept += 1;
  return after.length < before.length && before.endsWith(after.slice(kept));
}

/**
 * Follows a change of the field's text, made by a hardware keyboard or a paste. One inserted
 * character is a key, and several are a paste. `overAll` says that all the text was selected.
 */
export function editDraft(
  draft: AmountDraft,
  text: string,
  overAll: boolean,
  decimalSign: string,
): AmountDraft {
  if (text === '' || (!overAll && isCutFrom(draft.formula, text))) return draftOf(text);
  const appended = !overAll && text.startsWith(draft.formula);
  const inserted = appended ? text.slice(draft.formula.length) : text;
  const base = appended || draft.replaceable ? draft : draftOf('');
  if (inserted.length <= 1) return typed(base, inserted, decimalSign);
  const head = base.replaceable ? '' : base.formula;
  // A paste such as "+3" or ",500" has no meaning apart from the digits before it.
  const continues = /\d$/.test(head) && /^[.,+×÷]/.test(keypadSpelling(inserted));
  return continues
    ? pasted(draft, '', text, decimalSign)
    : pasted(draft, head, inserted, decimalSign);
}
