import {
  duplicateItem,
  markItem,
  moveItem,
  reorderItem,
  toggleCounted,
} from '@/src/domain/actions/items';
import { addPreset, changeSettings } from '@/src/domain/actions/settings';
import { FAVORITES } from '@/src/domain/book/model';
import type { SortMode } from '@/src/domain/book/settings';
import { presetsOf, symbolForNewItem } from '@/src/domain/book/symbols';
import { TEXT_RULES } from '@/src/domain/textRules';
import { createDevice } from '../support/device';

async function withItems(...names: string[]) {
  const device = createDevice();
  const user = await device.launch();
  for (const name of names) await user.add(name, 10);
  return { device, user, main: user.tabId('Main') };
}

test('a fresh install has no tab, and its first item makes one', async () => {
  const { user } = await withItems();
  expect(user.read().tabs).toEqual([]);
  await user.add('Wallet', 1);
  expect(user.names('Main')).toEqual(['Wallet']);
});

test('a new item stands where the new-item row is', async () => {
  const { user } = await withItems('A', 'B');
  await user.run(changeSettings, { newRowPosition: 'top' });
  await user.add('C', 1);
  expect(user.names()).toEqual(['C', 'A', 'B']);
});

test('a duplicate sits under its original, with one entry and no mark', async () => {
  const { user } = await withItems('A', 'B');
  await user.set('A', 20);
  await user.run(markItem, user.item('A').id, 2);
  const { entries } = await user.run(duplicateItem, user.item('A').id);
  expect([user.names(), user.names(FAVORITES), user.total()]).toEqual([
    ['A', 'A', 'B'],
    ['A'],
    '50',
  ]);
  expect(await user.history.listEntries({ itemId: entries![0].itemId })).toMatchObject([
    { kind: 'add' },
  ]);
});

test('moving, marking and selecting leave the updated time alone', async () => {
  const { device, user, main } = await withItems('A');
  const { id, updatedAt } = user.item('A');
  device.now += 1000;
  await user.addTab('Other');
  await user.run(toggleCounted, id, main);
  await user.run(markItem, id, 1);
  await user.run(moveItem, id, user.tabId('Other'));
  expect(user.item('A')).toMatchObject({
    updatedAt,
    tabId: user.tabId('Other'),
    includeInTotal: false,
  });
});

test('the hand-made order survives edits, sorting and a relaunch', async () => {
  const { device, user, main } = await withItems('A', 'B', 'C');
  await user.run(reorderItem, main, user.item('C').id, 0);
  await user.set('A', 70);
  await user.run(toggleCounted, user.item('C').id, main);
  await user.run(changeSettings, { sortMode: 'amountDesc' });
  await user.run(changeSettings, { sortMode: 'manual' });
  expect((await device.launch()).names()).toEqual(['C', 'A', 'B']);
});

test('a drag in a sorted list keeps the order on screen', async () => {
  const { user, main } = await withItems('C', 'A', 'D', 'B');
  await user.run(changeSettings, { sortMode: 'kana' });
  await user.run(reorderItem, main, user.item('D').id, 0);
  expect([user.read().settings.sortMode, ...user.names()]).toEqual(['manual', 'D', 'A', 'B', 'C']);
});

test('favourites keep an order of their own', async () => {
  const { user } = await withItems('A', 'B');
  for (const name of ['A', 'B']) await user.run(markItem, user.item(name).id, 1);
  await user.run(reorderItem, FAVORITES, user.item('B').id, 0);
  expect([user.names(FAVORITES), user.names()]).toEqual([
    ['B', 'A'],
    ['A', 'B'],
  ]);
});

test('each sort mode, with ties in manual order', async () => {
  const { device, user } = await withItems('ゆうちょ', 'サイフ', 'あおぞら', 'ｶｰﾄﾞ', 'がいか');
  device.now += 1;
  await user.set('ｶｰﾄﾞ', -5, { comment: 'box 10' });
  device.now += 1;
  await user.set('がいか', 99, { comment: 'box 9' });
  const sorted = async (sortMode: SortMode) =>
    user.run(changeSettings, { sortMode }).then(() => user.names().join(' '));
  expect(await sorted('kana')).toBe('あおぞら ｶｰﾄﾞ がいか サイフ ゆうちょ');
  expect(await sorted('kanaDesc')).toBe('ゆうちょ サイフ がいか ｶｰﾄﾞ あおぞら');
  expect(await sorted('amountAsc')).toBe('ｶｰﾄﾞ ゆうちょ サイフ あおぞら がいか');
  expect(await sorted('amountDesc')).toBe('がいか ゆうちょ サイフ あおぞら ｶｰﾄﾞ');
  expect(await sorted('comment')).toBe('がいか ｶｰﾄﾞ ゆうちょ サイフ あおぞら');
  expect(await sorted('updated')).toBe('がいか ｶｰﾄﾞ ゆうちょ サイフ あおぞら');
});

test('a new item takes the symbol most used in its tab, else in the app, else the region’s', async () => {
  const { user } = await withItems();
  const symbol = (tab: string) => symbolForNewItem(user.read(), user.tabId(tab), '￥');
  for (const tab of ['Home', 'Abroad', 'Empty']) await user.addTab(tab);
  expect(symbol('Home')).toBe('¥');
  for (const currencySymbol of ['£', '€', '€'])
    await user.add('A', 1, { tab: 'Home', currencySymbol });
  await user.add('B', 1, { tab: 'Abroad', currencySymbol: '$' });
  expect(['Home', 'Abroad', 'Empty'].map(symbol)).toEqual(['€', '$', '€']);
});

test('presets start with the region’s symbol, hold no repeat, and stop at ten', async () => {
  const { user } = await withItems();
  expect(presetsOf(user.read().settings, '€')).toEqual(['€', '¥', '$', '£']);
  for (const symbol of ['￥', '', ...'ABCDEF']) await user.run(addPreset, symbol, '€');
  expect(presetsOf(user.read().settings, '€').join('')).toBe('€¥$£ABCDEF');
  await expect(user.run(addPreset, 'G', '€')).rejects.toMatchObject({ reason: 'presetLimit' });
});

test('lengths count code points, after trimming', () => {
  expect(TEXT_RULES.itemName.validateSync(`\u3000${'𠮷'.repeat(40)} `)).toBe('𠮷'.repeat(40));
  expect(() => TEXT_RULES.itemName.validateSync('a'.repeat(41))).toThrow('tooLong');
  expect(() => TEXT_RULES.itemName.validateSync('  ')).toThrow('required');
});

test('users’ text stays text in the database', async () => {
  const { device, user } = await withItems();
  const name = `'); DROP TABLE items; -- %s $rows`;
  const comment = TEXT_RULES.comment.validateSync('{"a": [1]}\0 家賃 "5月" 🏠\r\n\\n');
  await user.add(name, 1, { comment, currencySymbol: '007' });
  expect((await device.launch()).item(name)).toMatchObject({
    comment: '{"a": [1]}  家賃 "5月" 🏠\n\\n',
    currencySymbol: '007',
  });
});
