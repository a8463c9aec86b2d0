interface Numeral {
  whole: string;
  fraction: string;
}

const IN_THOUSANDS = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
const IN_LAKHS = /^[1-9]\d?(?:,\d\d)+,\d{3}$/;

/** Where the fraction starts, -1 if there is none, or null if that cannot be told. */
function decimalPlace(text: string, decimalSign: string, bare: boolean): number | null {
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const sign = text.charAt(last);
  if (last < 0 || text.indexOf(sign) < last) return -1;
  if (!/^[1-9]\d*[.,]\d{3}$/.test(text)) return last;
  if (last > 3) return sign === decimalSign ? last : null;
  return bare && sign === decimalSign ? last : -1;
}

/**
 * Reads digits and separators as a person would, in any locale's style. A lone separator before
 * three digits groups thousands, unless the number is `bare` (has no currency beside it) and the
 * separator is the device's own decimal sign.
 */
export function readNumeral(text: string, decimalSign: string, bare: boolean): Numeral | null {
  const place = decimalPlace(text, decimalSign, bare);
  if (place === null || !/\d/.test(text)) return null;
  const whole = place < 0 ? text : text.slice(0, place);
  const fraction = place < 0 ? '' : text.slice(place + 1);
  const wellGrouped = /^\d*$/.test(whole) || IN_THOUSANDS.test(whole) || IN_LAKHS.test(whole);
  return wellGrouped && /^\d*$/.test(fraction)
    ? { whole: whole.replace(/\D/g, ''), fraction }
    : null;
}
