import fc from 'fast-check';
import { MAX_CENTS } from '@/src/constants/limits';
import { calculate } from './calculator';
import { amountText, decimalText, numberStyleOf } from './display';
import { draftOf, openingDraft, type AmountDraft } from './keypad';
import { editDraft } from './typing';

function outcome({ formula, refusal }: AmountDraft, sign = '.') {
  const { cents, problem } = calculate(formula, sign);
  return refusal?.reason ?? (cents === null ? problem : decimalText(cents));
}

const insert = (draft: AmountDraft, text: string, sign = '.') =>
  editDraft(draft, draft.formula + text, false, sign);
const paste = (text: string, sign = '.') => outcome(insert(draftOf(''), text, sign), sign);
const type = (text: string, sign = '.', start = draftOf('')) =>
  outcome(
    [...text].reduce((draft, key) => insert(draft, key, sign), start),
    sign,
  );
const old = (cents: bigint, signLock = false) => openingDraft(cents, signLock, '.');

describe('a paste', () => {
  test.each([
    ['¥120,000', '120000.00'],
    ['120,000円', '120000.00'],
    ['１２００００', '120000.00'],
    ['1 234,56 €', '1234.56'],
    ['1\u202f234,56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1,234.56', '1234.56'],
    ['1,23,456', '123456.00'],
    ["12'345.67", '12345.67'],
    ['(3.00)', '-3.00'],
    ['▲3,000', '-3000.00'],
    ['1.234,56-', '-1234.56'],
    ['−100', '-100.00'],
    ['¥ −3,000', '-3000.00'],
    ['1.234 €', '1234.00'],
    ['$699,000', '699000.00'],
    ['0,125', '0.13'],
    ['123.45', '123.45'],
    ['+500', '500.00'],
    ['  88.10\r\n', '88.10'],
    ['¥1,200 + ¥300*2', '1800.00'],
    ['75,- Kč', '75.00'],
    ['Rs.40', '40.00'],
    ['US $7.50', '7.50'],
    ['９，８００', '9800.00'],
  ])('of %s is %s on any phone', (text, expected) => {
    expect([paste(text, '.'), paste(text, ',')]).toEqual([expected, expected]);
  });

  test('of a bare number follows the device’s decimal sign', () => {
    expect([paste('1.234', '.'), paste('1.234', ',')]).toEqual(['1.23', '1234.00']);
    expect([paste('1,234', '.'), paste('1,234', ',')]).toEqual(['1234.00', '1.23']);
  });

  test.each([
    ['5万', 'word'],
    ['3k', 'word'],
    ['$2 M', 'word'],
    ['50¢', 'word'],
    ['120.00 DR', 'word'],
    ['15%', 'word'],
    ['1.2.3', 'notANumber'],
    ['12 34', 'notANumber'],
    ['100\n200', 'notANumber'],
    ['100\n-200', 'notANumber'],
    ['100\t-200', 'notANumber'],
    ['5²', 'notANumber'],
    ['1234,567', 'notANumber'],
    ['(5', 'notANumber'],
    ['2026-01-10', 'date'],
    ['1/7/2027', 'date'],
    ['9'.repeat(5000), 'tooLong'],
  ])('of %j is refused as %s', (text, reason) => expect(paste(text)).toBe(reason));

  test('that is refused keeps what was typed, and the next key goes on from it', () => {
    const refused = insert(draftOf('500+'), '5万');
    expect(refused).toMatchObject({ formula: '500+', refusal: { word: '万' } });
    expect(outcome(insert(refused, '2'))).toBe('502.00');
  });

  test('goes where digits would', () => {
    expect(insert(old(50_000n), '¥1,200').formula).toBe('1200');
    expect(insert(old(50_000n, true), '¥1,200').formula).toBe('500+1200');
    expect(insert(old(50_000n, true), '(20)').formula).toBe('500−20');
    expect(outcome(insert(draftOf('500−'), '10+20'))).toBe('470.00');
    expect(outcome(insert(draftOf('600÷'), '2*3'))).toBe('100.00');
  });

  test('that starts with an operator or a separator continues the digits before it', () => {
    expect(outcome(insert(draftOf('2'), '+3×4'))).toBe('14.00');
    expect(outcome(insert(draftOf('1'), ',234.5'))).toBe('1234.50');
  });

  test('over the selected text replaces it, even with text that starts the same', () => {
    expect(editDraft(old(50_000n), '5000', true, '.').formula).toBe('5000');
    expect(editDraft(old(100n), '1,000', true, '.').formula).toBe('1000');
    expect(editDraft(old(12_000_000n), '95000', false, '.').formula).toBe('95000');
  });

  test('of an amount as any locale shows it is that amount', () => {
    const styles = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'].map(numberStyleOf);
    fc.assert(
      fc.property(
        fc.oneof(
          fc.bigInt(-MAX_CENTS, MAX_CENTS),
          fc.bigInt(-999_999n, 999_999n).map((units) => units * 100n),
        ),
        fc.constantFrom(...styles),
        fc.constantFrom('.', ','),
        (cents, style, sign) => {
          expect(paste(amountText(cents, '€', style), sign)).toBe(decimalText(cents));
        },
      ),
      { seed: 3, numRuns: 1000 },
    );
  });
});

describe('a hardware keyboard', () => {
  test.each([
    ['120,000', '.', '120000.00'],
    ['1,23,456', '.', '123456.00'],
    ['$1,234.50', '.', '1234.50'],
    ['6*7-2/4', '.', '41.50'],
    ['500-', '.', '500.00'],
    ['3,45', '.', '3.45'],
    ['1.5', ',', '1.50'],
    ['1.234.567,89', ',', '1234567.89'],
    ['200*1.0825', ',', '216.50'],
    ['１２３', '.', '123.00'],
    ['1.2.3', '.', 'unreadable'],
    ['1e5', '.', 'unreadable'],
    ['5万', '.', 'unreadable'],
  ])('reads %s, with the decimal sign "%s", as %s', (text, sign, expected) => {
    expect(type(text, sign)).toBe(expected);
  });

  test('replaces the old value with a digit, and continues from it with an operator', () => {
    expect(type('20', '.', old(50_000n))).toBe('20.00');
    expect(type('-20', '.', old(50_000n))).toBe('480.00');
  });

  test('can edit in the middle', () => {
    expect(editDraft(draftOf('1e5'), '15', false, '.').formula).toBe('15');
    expect(editDraft(draftOf('1200'), '12500', false, '.').formula).toBe('12500');
  });
});
