import { deleteTab, duplicateTab, editTab, reorderTab } from '@/src/domain/actions/tabs';
import { purgeItem, restoreItem, trashItem } from '@/src/domain/actions/trash';
import { colorIndexOf, trashedItems } from '@/src/domain/book/lookup';
import { createDevice } from '../support/device';

async function withBank(otherTabs = 0) {
  const user = await createDevice().launch();
  await user.addTab('Bank');
  await user.add('A', 1);
  await user.add('B', 2);
  await user.set('B', 3);
  for (let count = 1; count <= otherTabs; count += 1) await user.addTab(`Tab ${count}`);
  return user;
}

test('a 51st tab is refused, also as a duplicate', async () => {
  const user = await withBank(49);
  await expect(user.addTab('More')).rejects.toMatchObject({ reason: 'tabLimit' });
  await expect(user.run(duplicateTab, user.tabId('Bank'), ' copy')).rejects.toMatchObject({
    reason: 'tabLimit',
  });
  expect([user.read().tabs.length, user.total()]).toEqual([50, '4']);
});

test('a duplicate tab has new items with one entry each, and a name that fits', async () => {
  const user = await withBank();
  const id = user.tabId('Bank');
  await user.run(editTab, id, { name: 'Twenty letters long.' });
  const { items } = await user.run(duplicateTab, id, ' copy');
  expect(user.names('Twenty letters  copy')).toEqual(['A', 'B']);
  for (const item of items!)
    expect(await user.history.listEntries({ itemId: item.id })).toMatchObject([{ kind: 'add' }]);
  expect(user.total()).toBe('8');
});

test('automatic colours cycle by position, and a chosen one stays', async () => {
  const user = await withBank(11);
  await user.run(editTab, user.tabId('Tab 1'), { colorIndex: 7 });
  await user.run(reorderTab, user.tabId('Bank'), 11);
  const color = (name: string) => colorIndexOf(user.read().tabs, user.tabId(name));
  expect(['Tab 1', 'Tab 2', 'Tab 11', 'Bank'].map(color)).toEqual([7, 1, 0, 1]);
});

test('a restored item returns to its place with its history', async () => {
  const user = await withBank();
  await user.add('C', 4);
  await user.run(trashItem, user.item('B').id);
  expect([user.total(), (await user.history.listEntries({})).length]).toEqual(['5', 2]);
  await user.run(restoreItem, user.item('B').id, 'Restored');
  expect([user.names('Bank'), (await user.entries('B')).length]).toEqual([['A', 'B', 'C'], 2]);
});

test('the items of a deleted tab return to one "Restored" tab', async () => {
  const user = await withBank(1);
  await user.run(deleteTab, user.tabId('Bank'));
  for (const item of trashedItems(user.read())) await user.run(restoreItem, item.id, 'Restored');
  expect(user.read().tabs.map((tab) => tab.name)).toEqual(['Tab 1', 'Restored']);
  expect(user.names('Restored')).toEqual(['A', 'B']);
});

test('with no room for that tab they go to the first', async () => {
  const user = await withBank(49);
  await user.run(deleteTab, user.tabId('Bank'));
  await user.addTab('Fiftieth');
  await user.run(restoreItem, user.item('A').id, 'Restored');
  expect(user.names('Tab 1')).toEqual(['A']);
});

test('only an item in the trash can be deleted for good, and its entries go with it', async () => {
  const user = await withBank();
  const { id } = user.item('B');
  await expect(user.run(purgeItem, id)).rejects.toMatchObject({ reason: 'gone' });
  await user.run(trashItem, id);
  await user.run(purgeItem, id);
  expect(await user.ports.repository.readArchive()).toMatchObject({
    items: [{ name: 'A' }],
    history: [{ amount: 100n }],
  });
});
