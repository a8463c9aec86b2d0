import fc from 'fast-check';
import { numberStyleOf, shortText } from './display';
import { axisOf, extentOf } from './scale';

const UNITS = {
  en: { zeros: 3, names: ['K', 'M', 'B', 'T'] },
  ja: { zeros: 4, names: ['万', '億', '兆'] },
};

test.each([
  ['en', [0], '0 1'],
  ['en', [10_000], '0 5K 10K'],
  ['en', [-1, 1_700_000], '−500K 0 500K 1M 1.5M 2M'],
  ['en', [-35], '−40 −30 −20 −10 0'],
  ['ja', [17_000], '0 5,000 1万 1.5万 2万'],
  ['ja', [91e12], '0 50兆 100兆'],
] as const)('in %s, the axis for %j reads %s', (language, amounts, labels) => {
  const { ticks } = axisOf(extentOf(amounts.map((amount) => BigInt(amount) * 100n)));
  const style = numberStyleOf(language);
  expect(ticks.map((tick) => shortText(tick, UNITS[language], style)).join(' ')).toBe(labels);
});

test('an axis holds zero and every amount, with two to six labels', () => {
  fc.assert(
    fc.property(fc.array(fc.bigInt(-(10n ** 17n), 10n ** 17n)), (amounts) => {
      const { low, high, ticks } = axisOf(extentOf(amounts));
      expect(amounts.every((amount) => low <= amount && amount <= high)).toBe(true);
      expect(ticks).toEqual(expect.arrayContaining([low, 0n, high]));
      expect([2, 3, 4, 5, 6]).toContain(ticks.length);
    }),
    { seed: 32 },
  );
});
