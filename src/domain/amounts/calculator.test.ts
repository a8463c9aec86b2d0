import fc from 'fast-check';
import { MAX_CENTS } from '@/src/constants/limits';
import { calculate, formulaOf } from './calculator';
import { decimalText } from './display';

function result(formula: string, decimalSign = '.') {
  const { cents, problem } = calculate(formula, decimalSign);
  return cents === null ? problem : decimalText(cents);
}

test.each([
  ['2+3×4', '14.00'],
  ['10÷3×3', '10.00'],
  ['2.01÷2', '1.01'],
  ['−2.01÷2', '-1.01'],
  ['20.15÷2', '10.08'],
  ['200×1.0825', '216.50'],
  ['5×−2', '-10.00'],
  ['0.1+0.2−0.3', '0.00'],
  ['500+', '500.00'],
  ['500×−', '500.00'],
  ['3+4×5', '23.00'],
  ['10−8+2', '4.00'],
  ['100÷4×2', '50.00'],
  ['500+20×3', '560.00'],
  ['1÷0.05', '20.00'],
  ['81.98×1.0725', '87.92'],
  ['100÷3×3', '100.00'],
  ['−10.51+9.57', '-0.94'],
  ['−0', '0.00'],
  ['−0.01÷3', '0.00'],
  ['7÷−2+1', '-2.50'],
  ['2147483648', '2147483648.00'],
  ['−999999999999.99', '-999999999999.99'],
  ['9999999999999×2÷100', '199999999999.98'],
])('%s is %s', (formula, expected) => expect(result(formula)).toBe(expected));

test.each([
  ['5÷0', 'divisionByZero'],
  ['1÷0.', 'divisionByZero'],
  ['999999999999.99+0.01', 'outOfRange'],
  ['−999999999999.995', 'outOfRange'],
  ['', 'blank'],
  ['−', 'blank'],
  ['1.2.3', 'unreadable'],
  ['1e5', 'unreadable'],
  ['5万', 'unreadable'],
  ['2××3', 'unreadable'],
  ['1+'.repeat(101), 'tooLong'],
])('%s is refused as %s', (formula, problem) => expect(result(formula)).toBe(problem));

test('a decimal comma keeps the fractions of both numbers', () => {
  expect(result('1,25+0,5', ',')).toBe('1.75');
  expect(result('1234,56+0,5', ',')).toBe('1235.06');
});

test('every amount reopens as itself', () => {
  fc.assert(
    fc.property(fc.bigInt(-MAX_CENTS, MAX_CENTS), fc.constantFrom('.', ','), (cents, sign) => {
      expect(calculate(formulaOf(cents, sign), sign).cents).toBe(cents);
    }),
    {
      seed: 1,
      numRuns: 500,
      examples: [
        [9296n, '.'],
        [1999n, '.'],
        [115n, '.'],
        [436265n, '.'],
      ],
    },
  );
});
