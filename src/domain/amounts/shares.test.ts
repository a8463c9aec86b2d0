import fc from 'fast-check';
import { MAX_CENTS } from '@/src/constants/limits';
import { sharesOf } from './shares';

function pieOf(...amounts: (number | bigint)[]) {
  const { slices, negative } = sharesOf(
    amounts.map((amount) => ({ amount: BigInt(amount), currencySymbol: '' })),
  );
  return {
    permilles: slices.map(({ permille }) => permille),
    sizes: slices.map(({ parts }) => parts.length),
    negative: negative.map(({ amount }) => Number(amount)),
  };
}

test('a negative amount is listed apart, and is no slice', () => {
  expect(pieOf(-10_000, 20_000, 30_000)).toMatchObject({
    permilles: [600, 400],
    negative: [-10_000],
  });
  expect(pieOf(0, -5)).toMatchObject({ permilles: [], negative: [-5] });
});

test('amounts under one percent are gathered in the last slice', () => {
  expect(pieOf(9, 976, 10, 5)).toMatchObject({ permilles: [976, 10, 14], sizes: [1, 1, 2] });
});

test('the shares add up to 100%', () => {
  expect(pieOf(1, 1, 1).permilles).toEqual([334, 333, 333]);
  fc.assert(
    fc.property(fc.array(fc.bigInt(1n, MAX_CENTS), { minLength: 1, size: 'medium' }), (amounts) => {
      expect(pieOf(...amounts).permilles.reduce((a, b) => a + b)).toBe(1000);
    }),
    { seed: 61 },
  );
});
