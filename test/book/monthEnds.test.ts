import fc from 'fast-check';
import { MAX_CENTS } from '@/src/constants/limits';
import { markItem, toggleCounted } from '@/src/domain/actions/items';
import { restoreItem, trashItem } from '@/src/domain/actions/trash';
import { monthTotals } from '@/src/domain/book/monthEnds';
import { countedItems } from '@/src/domain/book/totals';
import { createDevice } from '../support/device';
import { inZone, local } from '../support/time';
import type { User } from '../support/user';

async function monthsOf(user: User, period: number | 'auto' = 'auto') {
  const items = countedItems(user.read(), null);
  const timelines = await user.history.timelines(items.map((item) => item.id));
  const withSymbols = timelines.map((timeline, index) => ({ ...items[index], ...timeline }));
  return monthTotals(withSymbols, period, user.ports.clock.now());
}

async function bars(user: User, period?: number) {
  return (await monthsOf(user, period)).map(({ sum }) =>
    user.formats.amount(sum.amount, sum.currencySymbol),
  );
}

/** Saves each `[when, item, amount]` with the clock at that time, and leaves it at `today`. */
async function kept(today: string, saves: [string | number, string, number][]) {
  const device = createDevice();
  const user = await device.launch();
  for (const [when, name, amount] of saves) {
    device.now = typeof when === 'number' ? when : local(when);
    await (user.item(name) ? user.set(name, amount) : user.add(name, amount));
  }
  device.now = local(today);
  return user;
}

test.each(['Asia/Tokyo', 'America/Los_Angeles'])('in %s a month ends at midnight', async (zone) => {
  inZone(zone);
  const user = await kept('2026-12-05', [
    ['2026-11-15', 'A', 100],
    ['2026-12-01 00:00', 'A', 250],
  ]);
  expect(await bars(user)).toEqual(['100', '250']);
});

test('an entry moved to the last minute of a leap February counts in February', async () => {
  inZone('America/Los_Angeles');
  const user = await kept('2024-03-20', [
    ['2024-01-10', 'A', 100],
    ['2024-03-05', 'A', 300],
  ]);
  expect(await bars(user)).toEqual(['100', '100', '300']);
  const [latest] = await user.entries('A');
  await user.history.changeEntry({ ...latest, recordedAt: local('2024-02-29 23:59') });
  expect(await bars(user)).toEqual(['100', '300', '300']);
});

test.each([
  ['America/Mexico_City', '2024-08-01T05:30Z', '2024-08-15', 'July 2024'],
  ['Europe/Berlin', '2026-01-31T22:30Z', '2026-07-15', 'January 2026'],
])('in %s, an entry at %s counts in its local month', async (zone, instant, today, month) => {
  inZone(zone);
  const user = await kept(today, [[Date.parse(instant), 'A', 5]]);
  const [first] = await monthsOf(user);
  expect([user.formats.date(first.month, 'month'), first.sum.amount]).toEqual([month, 500n]);
});

test('balances carry through quiet months, and the last bar is the grand total', async () => {
  const user = await kept('2026-04-15', [
    ['2026-01-10', 'A', 1000],
    ['2026-02-10', 'B', -200],
    ['2026-04-15', 'B', -300],
  ]);
  await user.run(markItem, user.item('A').id, 1);
  expect(await bars(user)).toEqual(['1,000', '800', '800', '700']);
  expect(user.total()).toBe('700');
});

test('an item that is left out or trashed is in no month, until it is back', async () => {
  const user = await kept('2026-03-15', [
    ['2026-01-10', 'Old', 1000],
    ['2026-03-10', 'Old', 0],
    ['2026-03-10', 'New', 1000],
  ]);
  const { id, tabId } = user.item('Old');
  await user.run(trashItem, id);
  expect(await bars(user, 3)).toEqual(['0', '0', '1,000']);
  await user.run(restoreItem, id, 'Restored');
  expect(await bars(user, 3)).toEqual(['1,000', '1,000', '1,000']);
  await user.run(toggleCounted, id, tabId);
  expect(await bars(user, 3)).toEqual(['0', '0', '1,000']);
});

test('a month is compared with months from before the period', async () => {
  const user = await kept('2026-04-15', [
    ['2025-04-10', 'A', 100],
    ['2026-03-10', 'A', 130],
    ['2026-04-10', 'A', 125],
  ]);
  expect(await monthsOf(user, 2)).toMatchObject([
    { onMonth: 3000n, onYear: null },
    { onMonth: -500n, onYear: 2500n },
  ]);
});

test('a month is mixed only once a second symbol has a balance', async () => {
  const user = await kept('2026-04-15', []);
  await user.add('Yen', 100, { currencySymbol: '¥', asOf: local('2026-03-10') });
  await user.add('Dollars', 5, { currencySymbol: '$' });
  expect(await bars(user)).toEqual(['¥ 100', '105']);
});

test.each(['Asia/Tokyo', 'America/Los_Angeles', 'Europe/Berlin'])(
  'in %s, each month is the sum of each item’s latest entry up to its end',
  (zone) => {
    inZone(zone);
    const hour = 3_600_000;
    const entry = fc.record({
      // Near the turn of a month, from January 2024 to some months after today.
      at: fc
        .tuple(
          fc.nat(30),
          fc.oneof(fc.constantFrom(-1, 0), fc.integer({ min: -30 * hour, max: 30 * hour })),
        )
        .map(([month, offset]) => new Date(2024, month, 1).getTime() + offset),
      amount: fc.bigInt(-MAX_CENTS, MAX_CENTS),
    });
    const history = fc.array(entry, { minLength: 1 }).map((all) => all.sort((a, b) => a.at - b.at));

    fc.assert(
      fc.property(fc.array(history), (items) => {
        const timelines = items.map((entries) => ({
          times: entries.map(({ at }) => at),
          amounts: entries.map(({ amount }) => Number(amount)),
          currencySymbol: '',
        }));
        const expected = Array.from({ length: 29 }, (_, month) => {
          const end = month === 28 ? Infinity : new Date(2024, month, 1).getTime() - 1;
          return items.reduce(
            (sum, all) => sum + (all.findLast(({ at }) => at <= end)?.amount ?? 0n),
            0n,
          );
        });
        const months = monthTotals(timelines, 29, local('2026-04-15'));
        expect(months.map(({ sum }) => sum.amount)).toEqual(expected);
      }),
      { seed: 31, numRuns: 300 },
    );
  },
);
