import { expect, test } from './fixtures';
import { doubleTap, drag, longPress, swipe } from './pages/gestures';

test('acceptance 6: trash round trip', async ({ app }) => {
  await app.open();
  await app.addTab('Bank');
  await app.addItem('Savings', 100);
  await app.addItem('Deposit', 50);
  await doubleTap(app.tab('Bank'));
  await app.button('Delete').tap();
  await expect(app.text('2 items go to the trash. Past totals change too.')).toBeVisible();
  await app.confirm();
  await app.more('Trash');
  const rows = app.byId('trash-row');
  await expect(rows).toHaveText([/Savings.*100.*Deleted/, /Deposit.*50.*Deleted/]);
  await swipe(rows.first());
  await app.button('Restore').tap();
  await expect(rows).toHaveCount(1);
  await app.back();
  await expect(app.byId('tab')).toHaveText(['Restored']);
  await expect(app.row('Savings')).toContainText('100');
});

test('deleting for good asks first', async ({ app }) => {
  await app.open('sample=usual');
  await app.rowAction('Savings', 'Delete');
  await app.more('Trash');
  for (const answer of [app.button('Cancel'), app.byId('confirm')]) {
    await app.byId('trash-row').tap();
    await app.button('Delete for good').tap();
    await answer.tap();
  }
  await expect(app.text('The trash is empty')).toBeVisible();
});

test('a tab is renamed, recoloured, duplicated and dragged', async ({ app }) => {
  const card = app.byId('total-card');
  await app.open('sample=usual');
  await doubleTap(app.tab('Bank'), 'mouse');
  await app.button('Rename').tap();
  await app.byId('field-name').fill('B');
  await app.save();
  await app.more('Edit this tab');
  await app.choose('Recolour', 'Sky');
  await expect(card).toHaveCSS('background-color', 'rgb(196, 220, 249)');
  await drag(app.tab('B'), app.tab('Everyday'));
  await expect(app.byId('tab')).toHaveText(['Everyday', 'B', 'Cards']);
  const total = await app.total.innerText();
  await app.more('Edit this tab');
  await app.button('Duplicate').tap();
  await expect(app.byId('total-label')).toHaveText('B copy total');
  await expect(app.total).toHaveText(total);

  await app.inSettings(async () => {
    await app.button(/^Colours/).tap();
    await app.choose('B copy', 'Plum');
    await expect(app.button(/^B copy/)).toContainText('Plum');
    await app.back();
  });
  await app.open();
  await expect(app.byId('tab')).toHaveText(['Everyday', 'B', 'Cards', 'B copy']);
  await expect(card).toHaveCSS('background-color', 'rgb(102, 53, 110)');
});

test('a mark gathers an item in favourites, and a long press changes its style', async ({
  app,
}) => {
  await app.open();
  await app.addItem('Wallet', 100);
  await app.addItem('Card', 50);
  await app.checkbox('Favourite: Wallet').tap();
  await longPress(app.checkbox('Favourite: Card'));
  await app.radio('Heart').tap();
  await app.button('Jump to favourites').tap();
  await expect(app.total).toHaveText('$ 150');
  await expect(app.checkbox('Favourite: Card').locator('.lucide-heart')).toBeVisible();
  for (const name of ['Wallet', 'Card']) {
    await app.checkbox(`Favourite: ${name}`).tap();
    await expect(app.row(name)).toHaveCount(0);
  }
  await expect(app.text('No favourites yet')).toBeVisible();
});

test('the three options of favourites', async ({ app }) => {
  await app.open();
  await app.addTab('Bank');
  await app.tab('Favourites').tap();
  await app.addItem('A', 100);
  await app.addItem('B', 50);
  await app.rowAction('B', 'Select');
  await expect(app.total).toHaveText('$ 100');
  await expect(app.row('A')).toContainText('Bank');
  await app.inSettings(async () => {
    for (const name of ['Show the source tab', 'Link the select', 'Double-tap to jump'])
      await app.toggle(name).tap();
  });
  await expect(app.total).toHaveText('$ 150');
  await expect(app.row('A')).not.toContainText('Bank');
  await doubleTap(app.row('A'), 'mouse');
  await expect(app.byId('total-label')).toHaveText('Bank total');
  await expect(app.total).toHaveText('$ 100');
});

test('each sort has its order, and a drag asks before it switches to manual', async ({ app }) => {
  await app.open();
  for (const [name, amount] of Object.entries({ さ: 2, あ: 3, カ: 1 }))
    await app.addItem(name, amount);
  await app.row('あ').tap();
  await app.byId('field-comment').fill('note');
  await app.save();
  for (const [mode, order] of Object.entries({
    'Kana order (A to Z)': 'あカさ',
    'Reverse kana order (Z to A)': 'さカあ',
    Comment: 'あさカ',
    'Updated time': 'あカさ',
    'Amount descending': 'あさカ',
    'Amount ascending': 'カさあ',
  })) {
    await app.inSettings(() => app.choose('Sort', mode));
    await expect.poll(() => app.names()).toEqual([...order]);
  }
  await drag(app.row('あ'), app.row('カ'));
  await app.button('Cancel').tap();
  await expect.poll(() => app.names()).toEqual([...'カさあ']);
  await drag(app.row('あ'), app.row('さ'));
  await app.confirm();
  await expect.poll(() => app.names()).toEqual([...'カあさ']);
  await app.inSettings(() => expect(app.button(/^Sort/)).toContainText('Manual'));
});
