import { calculate, formulaOf, TRAILING_OPERATORS } from './calculator';
import type { Cents } from './cents';
import { MINUS } from './display';
import type { PasteRefusal } from './paste';

/** What the amount field holds. */
export interface AmountDraft {
  formula: string;
  /** The formula is still the old value, which the first digit replaces. */
  replaceable: boolean;
  /** Why the last paste was not taken. It blocks Save until the next key. */
  refusal: PasteRefusal | null;
}

/** A command, or the characters to write: digits, a separator or an operator. */
export type KeypadKey = 'erase' | 'flip' | 'equals' | (string & {});

export function draftOf(formula: string): AmountDraft {
  return { formula, replaceable: false, refusal: null };
}

export function openingDraft(
  previous: Cents | null,
  signLock: boolean,
  decimalSign: string,
): AmountDraft {
  if (previous === null) return draftOf('');
  const formula = formulaOf(previous, decimalSign);
  return signLock ? draftOf(`${formula}+`) : { formula, replaceable: true, refusal: null };
}

function withOperator({ formula, replaceable }: AmountDraft, operator: string): string {
  if (operator === MINUS && replaceable && formula.startsWith(MINUS)) return MINUS;
  if (operator === MINUS && /[×÷]−?$/.test(formula)) return formula.replace(/−?$/, MINUS);
  const operands = formula.replace(TRAILING_OPERATORS, '');
  return operands === '' && operator !== MINUS ? '' : operands + operator;
}

function withCharacters(formula: string, characters: string, decimalSign: string): string {
  const head = formula.replace(/[^+−×÷]*$/, '');
  const operand = formula.slice(head.length);
  if (characters !== decimalSign) return head + (operand + characters).replace(/^0+(?=\d)/, '');
  return operand.includes(decimalSign) ? formula : head + (operand || '0') + decimalSign;
}

function workedOut(formula: string, factor: bigint, decimalSign: string): string {
  const { cents } = calculate(formula, decimalSign);
  return cents === null ? formula : formulaOf(cents * factor, decimalSign);
}

function flipped(formula: string, decimalSign: string): string {
  if (/.[+−×÷]./.test(formula)) return workedOut(formula, -1n, decimalSign);
  return formula.startsWith(MINUS) ? formula.slice(1) : MINUS + formula;
}

export function pressKey(draft: AmountDraft, key: KeypadKey, decimalSign: string): AmountDraft {
  const { formula, replaceable } = draft;
  if (key === 'erase') return draftOf(formula.slice(0, -1));
  if (key === 'flip') return draftOf(flipped(formula, decimalSign));
  if (key === 'equals') return draftOf(workedOut(formula, 1n, decimalSign));
  if (TRAILING_OPERATORS.test(key)) return draftOf(withOperator(draft, key));
  return draftOf(withCharacters(replaceable ? '' : formula, key, decimalSign));
}
