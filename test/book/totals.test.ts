import { markItem, toggleCounted } from '@/src/domain/actions/items';
import { changeSettings } from '@/src/domain/actions/settings';
import { deleteTab } from '@/src/domain/actions/tabs';
import { sumOf } from '@/src/domain/amounts/sum';
import { FAVORITES } from '@/src/domain/book/model';
import { TOTAL_MODES, type TotalMode } from '@/src/domain/book/settings';
import { summarizeTotal } from '@/src/domain/book/totals';
import { createDevice } from '../support/device';
import { local } from '../support/time';
import { cents, type User } from '../support/user';

async function threeTabs() {
  const user = await createDevice().launch();
  for (const name of ['Bank', 'Cash', 'Card']) await user.addTab(name);
  await user.add('Current', 1000, { tab: 'Bank' });
  await user.add('Deposit', 400, { tab: 'Bank' });
  await user.add('Wallet', 300, { tab: 'Cash' });
  await user.add('Visa', -50, { tab: 'Card' });
  await user.run(toggleCounted, user.item('Deposit').id, user.tabId('Bank'));
  return user;
}

const summary = (user: User, openTab: string, mode: TotalMode) =>
  summarizeTotal(user.read(), user.tabId(openTab), mode);

test('the eight modes', async () => {
  const user = await threeTabs();
  const amounts = TOTAL_MODES.map((mode) => summary(user, 'Bank', mode).sum.amount);
  expect(amounts).toEqual([1000, 300, 1300, 700, 1250, 400, 1650, 850].map(cents));
});

test('the small print shows only what applies', async () => {
  const user = await threeTabs();
  expect(summary(user, 'Bank', 0)).toMatchObject({
    change: null,
    grandTotal: { amount: cents(1250) },
    leftOut: { amount: cents(400) },
  });
  expect(summary(user, 'Cash', 0).leftOut).toBeNull();
  expect(summary(user, 'Cash', 4).grandTotal).toBeNull();
});

test('a pin holds, and falls back when it equals tab 1 or its tab is deleted', async () => {
  const user = await threeTabs();
  await user.run(changeSettings, { compareTabIds: [null, user.tabId('Card')] });
  expect(summary(user, 'Bank', 3).sum.amount).toBe(cents(1050));
  expect(summary(user, 'Card', 1).secondTabId).toBe(user.tabId('Bank'));
  await user.run(changeSettings, { compareTabIds: [user.tabId('Card'), null] });
  expect(summary(user, 'Cash', 0).sum.amount).toBe(cents(-50));
  await user.run(deleteTab, user.tabId('Card'));
  expect(summary(user, 'Cash', 3).sum.amount).toBe(cents(-700));
});

test('with favourites as tab 1, 1 + 2 counts each item once', async () => {
  const user = await threeTabs();
  await user.run(markItem, user.item('Wallet').id, 1);
  await user.run(changeSettings, { compareTabIds: [null, user.tabId('Cash')] });
  expect(summary(user, FAVORITES, 2).sum.amount).toBe(cents(300));
});

test('with one tab every mode shows the single total', async () => {
  const user = await createDevice().launch();
  await user.add('A', 70);
  expect(TOTAL_MODES.map((mode) => summary(user, 'Main', mode).sum.amount)).toEqual(
    Array(8).fill(cents(70)),
  );
});

test('an item left out of its tab counts in favourites only while the select state is not linked', async () => {
  const user = await createDevice().launch();
  await user.add('A', 100, { tab: FAVORITES });
  await user.add('B', 50, { tab: FAVORITES });
  await user.run(toggleCounted, user.item('B').id, user.tabId('Main'));
  expect([user.total('Main'), user.total(), user.total(FAVORITES)]).toEqual(['100', '100', '100']);
  await user.run(changeSettings, { linkSelect: false });
  expect(user.total(FAVORITES)).toBe('150');
  await user.run(toggleCounted, user.item('A').id, FAVORITES);
  expect([user.total('Main'), user.total(FAVORITES)]).toEqual(['100', '50']);
});

test('totals are exact', async () => {
  const device = createDevice();
  const user = await device.launch();
  for (const amount of ['0.30', '-0.10', '-0.20']) await user.add(amount, amount);
  expect(user.total()).toBe('0');
  for (let count = 0; count < 91; count += 1) await user.add('Most', '999999999999.99');
  expect((await device.launch()).total()).toBe('90,999,999,999,999.09');
});

test('a total carries one symbol, or none with a subtotal for each', () => {
  const sum = (...symbols: string[]) =>
    sumOf(symbols.map((currencySymbol) => ({ amount: 2500n, currencySymbol })));
  expect(sum('￥', '¥', '')).toEqual({ amount: 7500n, currencySymbol: '¥', subtotals: [] });
  expect(sum('$', '¥', '$')).toEqual({
    amount: 7500n,
    currencySymbol: '',
    subtotals: [
      { amount: 5000n, currencySymbol: '$' },
      { amount: 2500n, currencySymbol: '¥' },
    ],
  });
});

test('adding an account is not a gain, and a new month starts the change afresh', async () => {
  const device = createDevice();
  const user = await device.launch();
  await user.add('Old', 100, { asOf: local('2026-03-31') });
  await user.set('Old', 120);
  await user.set('Old', 130);
  await user.add('New', 5000);
  expect(summary(user, 'Main', 0).change).toBe(cents(30));

  device.now = local('2026-05-01 00:00');
  device.enter('active');
  await user.history.listEntries({ limit: 1 });
  await new Promise(setImmediate);
  expect(summary(user, 'Main', 0).change).toBe(0n);
});
