import { toggleWidgetItem } from '@/src/domain/actions/settings';
import { deleteTab } from '@/src/domain/actions/tabs';
import { restoreItem, trashItem } from '@/src/domain/actions/trash';
import { createDevice, settled } from '../support/device';

async function withWidget(...names: string[]) {
  const showInWidgets = jest.fn().mockResolvedValue(undefined);
  const device = createDevice({ homeScreen: { showInWidgets } });
  const user = await device.launch();
  const toggle = (name: string) => user.run(toggleWidgetItem, user.item(name).id);
  for (const name of names) await user.add(name, 500).then(() => toggle(name));
  async function refreshes() {
    await settled();
    return showInWidgets.mock.calls.map(([{ lines }]) =>
      lines.map(({ name, figure }) => `${name} ${figure}`).join(),
    );
  }
  return { device, user, toggle, refreshes, showInWidgets };
}

test('the snapshot follows a save, a rename, a deletion and a restore, and nothing else', async () => {
  const { device, user, refreshes } = await withWidget('Wallet');
  await user.add('Private', 1);
  await user.set('Wallet', 900);
  await user.backup.make();
  await user.set('Wallet', 420);
  await user.set('Wallet', 420, { name: 'Cash' });
  await user.run(deleteTab, user.tabId('Main'));
  await user.restore(device.shared.content);
  expect(await refreshes()).toEqual([
    '',
    'Wallet 500',
    'Wallet 900',
    'Wallet 420',
    'Cash 420',
    '',
    'Wallet 900',
  ]);
});

test('a fourth item is refused until a deleted one leaves its slot', async () => {
  const { user, toggle, refreshes } = await withWidget('A', 'B', 'C');
  await user.add('D', -1);
  await expect(toggle('D')).rejects.toMatchObject({ reason: 'widgetLimit' });
  await user.run(trashItem, user.item('B').id);
  await toggle('D');
  await user.run(restoreItem, user.item('B').id, 'Restored');
  expect((await refreshes()).at(-1)).toBe('A 500,C 500,D −1');
});

test('a widget that fails does not fail the save, and is refreshed on the next return', async () => {
  const { device, user, refreshes, showInWidgets } = await withWidget('Wallet');
  showInWidgets.mockRejectedValueOnce(new Error());
  await user.set('Wallet', 7);
  await device.stepAway(1);
  expect((await refreshes()).slice(-2)).toEqual(['Wallet 7', 'Wallet 7']);
});
