import { latestAfterEdit } from '@/src/domain/book/entries';
import { lastMonthEnd, movedToDay } from '@/src/domain/time';
import { createDevice } from '../support/device';
import { inZone, local } from '../support/time';
import { cents } from '../support/user';

async function withSavings() {
  const device = createDevice();
  const user = await device.launch();
  await user.add('Savings', 120_000, { comment: 'opening' });
  device.now += 60_000;
  const amounts = async () =>
    (await user.entries('Savings')).map((entry) => Number(entry.amount / 100n));
  return { device, user, amounts };
}

test('an overwrite is kept, with the comment of that moment', async () => {
  const { user } = await withSavings();
  await user.set('Savings', 95_000, { comment: 'rent' });
  expect(await user.entries('Savings')).toMatchObject([
    { amount: cents(95_000), previousAmount: cents(120_000), comment: 'rent', kind: 'update' },
    { amount: cents(120_000), previousAmount: null, comment: 'opening', kind: 'add' },
  ]);
});

test('an unchanged amount writes no entry, but confirms the balance', async () => {
  const { device, user, amounts } = await withSavings();
  await user.set('Savings', 120_000);
  expect(await amounts()).toEqual([120_000]);
  expect(user.item('Savings').updatedAt).toBe(device.now);
});

test('amounts that a float would bend survive a save and a relaunch', async () => {
  const device = createDevice();
  const user = await device.launch();
  for (const amount of ['92.96', '19.99', '1.15', '4362.65']) {
    await user.add(amount, amount);
    await user.set(amount, amount);
  }
  const again = await device.launch();
  expect(again.total()).toBe('4,476.75');
  expect(await again.history.listEntries({})).toHaveLength(4);
});

test('a save after the clock was set back is still the latest', async () => {
  const { device, user, amounts } = await withSavings();
  device.now = local('2020-01-01');
  await user.set('Savings', 1);
  await user.set('Savings', 2);
  expect(await amounts()).toEqual([2, 1, 120_000]);
  expect((await device.launch()).total()).toBe('2');
});

test('a save as of an earlier day is compared with the balance of that day', async () => {
  const { user, amounts } = await withSavings();
  await user.set('Savings', 120_000, { asOf: local('2026-01-31') });
  await user.set('Savings', 120_000, { asOf: local('2026-02-28') });
  await user.set('Savings', 90_000, { asOf: local('2026-03-31') });
  expect(await amounts()).toEqual([120_000, 90_000, 120_000]);
  expect(user.item('Savings')).toMatchObject({
    amount: cents(120_000),
    monthEndAmount: cents(90_000),
  });
});

test('the end of last month is noon on its last day, or follows a later entry of that day', async () => {
  const { device, user, amounts } = await withSavings();
  const asOf = lastMonthEnd(device.now);
  await user.set('Savings', 1, { asOf });
  const [, first] = await user.entries('Savings');
  expect(first.recordedAt).toBe(local('2026-03-31 12:00'));

  await user.history.changeEntry({ ...first, recordedAt: asOf });
  await user.set('Savings', 2, { asOf });
  expect(await amounts()).toEqual([120_000, 2, 1]);
  expect(user.item('Savings').monthEndAmount).toBe(cents(2));
});

test('moving the latest entry back changes the item, as the form foretells', async () => {
  const { user } = await withSavings();
  await user.set('Savings', 95_000);
  const entries = await user.entries('Savings');
  const moved = { ...entries[0], recordedAt: local('2026-01-01') };
  expect(latestAfterEdit(entries, { ...entries[0], amount: 1n })).toBeUndefined();
  expect(latestAfterEdit(entries, moved)?.amount).toBe(cents(120_000));
  await user.history.changeEntry(moved);
  expect(user.total()).toBe('120,000');
});

test('a mistaken entry can be deleted, but never the only one', async () => {
  const { user, amounts } = await withSavings();
  await user.set('Savings', 9);
  const [mistake, first] = await user.entries('Savings');
  await user.history.deleteEntry(mistake);
  await expect(user.history.deleteEntry(first)).rejects.toMatchObject({ reason: 'onlyEntry' });
  expect([await amounts(), user.total()]).toEqual([[120_000], '120,000']);
});

test('a zone that abolished summer time shows the right hour', async () => {
  inZone('America/Mexico_City');
  const { formats } = await createDevice().launch();
  const at = Date.parse('2024-08-01T05:30Z');
  expect([formats.date(at), formats.time(at)]).toEqual(['Jul 31, 2024', '23:30']);
});

test('an entry moved to another season keeps its time of day', () => {
  inZone('Europe/Berlin');
  expect(movedToDay(local('2026-07-14 23:30'), local('2026-01-31'))).toBe(
    Date.parse('2026-01-31T22:30Z'),
  );
});
