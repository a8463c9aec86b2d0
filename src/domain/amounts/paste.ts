import { LIMITS } from '@/src/constants/limits';
import { stepsOf, TRAILING_OPERATORS } from './calculator';
import { isCurrencyWord } from './currencyWords';
import { MINUS } from './display';
import { readNumeral } from './numeral';

export type PasteRefusal =
  { reason: 'word'; word: string } | { reason: 'notANumber' | 'date' | 'tooLong' };

/** Stands where a currency word stood. */
const CURRENCY = '¤';
/** A dot belongs to a word that ends in a letter: `Rs.50` is 50, and `$.50` is a half. */
const WORD = /[^\d\s.,'()+−×÷▲]*[A-Za-zА-я]\.|[^\d\s.,'()+−×÷▲]+/g;
const DATE = /^(?:(?:19|20)\d\d([−÷])\d\d?\1\d\d?|\d\d?([−÷])\d\d?\2(?:19|20)\d\d)$/;
/** Superscripts, fractions and circled numbers, which NFKC would turn into plain digits. */
const LOOKS_LIKE_A_DIGIT = /[²³¹¼-¾⁰-₟⅐-⅟①-⓿]/;
const NEGATIVE_FORMS = [/^(¤?)\(([^+−×÷]+)\)(¤?)$/, /^(¤?)▲([^+−×÷]+)$/, /^([^+−×÷]+)−(¤?)$/];

/** Full-width forms, and each way of writing an operator, as the keypad writes them. */
export function keypadSpelling(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[-‐-―ー]/g, MINUS)
    .replace(/\*/g, '×')
    .replace(/\//g, '÷')
    .replace(/[’ʼ]/g, "'")
    .replace(/△/g, '▲');
}

function withLeadingSign(text: string): string {
  for (const form of NEGATIVE_FORMS) {
    const parts = form.exec(text);
    if (parts) return MINUS + parts.slice(1).join('');
  }
  return text.replace(/(^|[+−×÷])¤([+−])/g, '$1$2¤').replace(/^\+/, '');
}

/** Rewrites pasted text as a formula of the keypad, or says why it cannot be read whole. */
export function readPaste(pasted: string, decimalSign: string): string | PasteRefusal {
  if (pasted.length > LIMITS.formula) return { reason: 'tooLong' };
  if (LOOKS_LIKE_A_DIGIT.test(pasted)) return { reason: 'notANumber' };
  const spelled = keypadSpelling(pasted).trim().replace(/^=|=$/g, '').trim();
  if (DATE.test(spelled)) return { reason: 'date' };
  const word = spelled.match(WORD)?.find((found) => !isCurrencyWord(found));
  if (word !== undefined) return { reason: 'word', word };

  const text = withLeadingSign(
    spelled
      .replace(WORD, CURRENCY)
      .replace(/ *([¤()+−×÷▲]) */g, '$1')
      // Price tags write "50,-" for fifty and no cents.
      .replace(/(\d[.,])−(¤?)$/, '$100$2'),
  );
  const complete = text.replace(TRAILING_OPERATORS, '');
  // Japanese notation has a decimal point, whatever the phone's own sign.
  const writtenSign = /[▲△０-９]/.test(pasted) ? '.' : decimalSign;
  let formula = '';
  for (const { operator, negative, operand } of stepsOf(complete)) {
    const digits = operand.replace(/^¤+|¤+$/g, '');
    const numeral = readNumeral(digits, writtenSign, digits === operand);
    if (!numeral) return { reason: 'notANumber' };
    formula += operator + (negative ? MINUS : '') + (numeral.whole || '0');
    if (numeral.fraction !== '') formula += decimalSign + numeral.fraction;
  }
  return formula.slice(1) + text.slice(complete.length);
}
