import { magnitude, type Cents } from './cents';

export const MINUS = '−';

export interface NumberStyle {
  decimalSign: string;
  groupSign: string;
  /** Digits in each group above the thousands: 2 in India, 3 elsewhere. */
  upperGroupSize: number;
}

/** Learnt from one sample, because Hermes can format neither a bigint nor into parts. */
export function numberStyleOf(languageTag: string): NumberStyle {
  const [locale] = languageTag.split('-u-');
  const sample = new Intl.NumberFormat(`${locale}-u-nu-latn`).format(1234567.5);
  const [, group = '234', groupSign = ',', decimalSign = '.'] =
    /(\d+)(\D)567([.,])5/.exec(sample) ?? [];
  return { decimalSign, groupSign, upperGroupSize: group.length };
}

function digitsOf(cents: Cents): { whole: string; fraction: string } {
  const digits = magnitude(cents).toString().padStart(3, '0');
  return { whole: digits.slice(0, -2), fraction: digits.slice(-2) };
}

/** For files: `-1234.50`, `25.00`. */
export function decimalText(cents: Cents): string {
  const { whole, fraction } = digitsOf(cents);
  return `${cents < 0n ? '-' : ''}${whole}.${fraction}`;
}

/** For the clipboard: `-1234.50`, `25`. */
export function bareText(cents: Cents): string {
  return decimalText(cents).replace(/\.00$/, '');
}

/** The size of an amount as the locale writes it, without a sign: `120,000`, `12.50`. */
function groupedText(cents: Cents, style: NumberStyle): string {
  const { whole, fraction } = digitsOf(cents);
  let text = whole.slice(-3);
  for (let end = whole.length - 3; end > 0; end -= style.upperGroupSize) {
    text = whole.slice(Math.max(0, end - style.upperGroupSize), end) + style.groupSign + text;
  }
  return fraction === '00' ? text : text + style.decimalSign + fraction;
}

/** For the screen: `¥ 120,000`, `¥ −3,000`. */
export function amountText(cents: Cents, symbol: string, style: NumberStyle): string {
  const figure = (cents < 0n ? MINUS : '') + groupedText(cents, style);
  return symbol === '' ? figure : `${symbol} ${figure}`;
}

/** A difference, which always shows its sign: `+9.57`, `−25,000`, `±0`. */
export function changeText(cents: Cents, style: NumberStyle): string {
  if (cents === 0n) return '±0';
  return (cents < 0n ? MINUS : '+') + groupedText(cents, style);
}

/** Names for large numbers: the first stands for `zeros` zeros, and each next for as many more. */
interface LargeUnits {
  zeros: number;
  names: readonly string[];
}

/** A round amount for an axis: `500`, `1.5M`, `−20万`. */
export function shortText(cents: Cents, { zeros, names }: LargeUnits, style: NumberStyle): string {
  const rank = Math.min(names.length, Math.floor((digitsOf(cents).whole.length - 1) / zeros));
  const scaled = cents / BigInt('1'.padEnd(rank * zeros + 1, '0'));
  const text = amountText(scaled, '', style);
  return (scaled % 100n === 0n ? text : text.replace(/0$/, '')) + (names[rank - 1] ?? '');
}
