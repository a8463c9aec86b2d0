import fc from 'fast-check';
import { amountText, bareText, changeText, numberStyleOf } from './display';

const US = numberStyleOf('en-US');

test('whole amounts have no decimals, and others two', () => {
  expect(amountText(12_000_000n, '¥', US)).toBe('¥ 120,000');
  expect(amountText(1250n, '', US)).toBe('12.50');
  expect(amountText(-94n, '', US)).toBe('−0.94');
  expect(amountText(0n, '', US)).toBe('0');
});

test('a change always shows its sign', () => {
  expect([957n, -2_500_000n, 0n].map((cents) => changeText(cents, US))).toEqual([
    '+9.57',
    '−25,000',
    '±0',
  ]);
});

test('the clipboard gets bare digits and a hyphen', () => {
  expect([2500n, -123_450n].map(bareText)).toEqual(['25', '-1234.50']);
});

test.each(['en-US', 'ja-JP-u-ca-japanese', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'])(
  '%s groups as Intl does',
  (tag) => {
    const reference = new Intl.NumberFormat(tag, { minimumFractionDigits: 2 });
    fc.assert(
      fc.property(fc.bigInt(0n, 10n ** 12n), (units) => {
        expect(amountText(units * 100n + 25n, '', numberStyleOf(tag))).toBe(
          reference.format(Number(units) + 0.25),
        );
      }),
      { seed: 2 },
    );
  },
);

test('a locale with its own digits gets Latin ones, which the keypad has', () => {
  expect(amountText(123_456n, '', numberStyleOf('ar-EG'))).toBe('1,234.56');
});
