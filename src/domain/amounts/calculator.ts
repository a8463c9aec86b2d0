import { LIMITS } from '@/src/constants/limits';
import { divideRounded, fitsAnItem, type Cents } from './cents';
import { bareText, MINUS } from './display';
import { readNumeral } from './numeral';

type AmountProblem = 'blank' | 'unreadable' | 'divisionByZero' | 'outOfRange' | 'tooLong';
type Calculation = { cents: Cents; problem: null } | { cents: null; problem: AmountProblem };

interface Ratio {
  over: bigint;
  under: bigint;
}

/** One operand with the operator before it. The first has `+`. */
interface Step {
  operator: string;
  negative: boolean;
  operand: string;
}

export const TRAILING_OPERATORS = /[+−×÷]+$/;

export function stepsOf(formula: string): Step[] {
  return Array.from(
    `+${formula}`.matchAll(/([+−×÷])(−?)([^+−×÷]*)/g),
    ([, operator = '', sign, operand = '']) => ({ operator, negative: sign === MINUS, operand }),
  );
}

function plus(a: Ratio, b: Ratio): Ratio {
  return { over: a.over * b.under + b.over * a.under, under: a.under * b.under };
}

function failed(problem: AmountProblem): Calculation {
  return { cents: null, problem };
}

/** Works a formula out exactly, × and ÷ first, and rounds once. A trailing operator is ignored. */
export function calculate(formula: string, decimalSign: string): Calculation {
  if (formula.length > LIMITS.formula) return failed('tooLong');
  const complete = formula.replace(TRAILING_OPERATORS, '');
  if (complete === '') return failed('blank');

  let sum: Ratio = { over: 0n, under: 1n };
  let term = sum;
  for (const { operator, negative, operand } of stepsOf(complete)) {
    const numeral = readNumeral(operand, decimalSign, true);
    if (!numeral) return failed('unreadable');
    const over = BigInt(numeral.whole + numeral.fraction) * (negative ? -1n : 1n);
    const under = BigInt('1'.padEnd(numeral.fraction.length + 1, '0'));
    if (operator === '×') {
      term = { over: term.over * over, under: term.under * under };
    } else if (operator === '÷') {
      if (over === 0n) return failed('divisionByZero');
      term = { over: term.over * under, under: term.under * over };
    } else {
      sum = plus(sum, term);
      term = { over: operator === MINUS ? -over : over, under };
    }
  }
  sum = plus(sum, term);
  const cents = divideRounded(sum.over * 100n, sum.under);
  return fitsAnItem(cents) ? { cents, problem: null } : failed('outOfRange');
}

/** An amount as the keypad would have written it. */
export function formulaOf(cents: Cents, decimalSign: string): string {
  return bareText(cents).replace('-', MINUS).replace('.', decimalSign);
}
