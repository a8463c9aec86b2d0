import { expect, test } from './fixtures';
import { centreOf, doubleTap, drag, LONG, stroke, swipe } from './pages/gestures';

test('acceptance 1: first item', async ({ app }) => {
  await app.open();
  await expect(app.text('No items yet — add your first balance')).toBeVisible();
  await app.addTab('Bank');
  await app.byId('item-new').tap();
  await app.page.keyboard.type('Savings');
  await app.keys('120000');
  await app.save();
  await app.open();
  await expect(app.row('Savings').getByTestId('item-amount')).toHaveText('$ 120,000');
  await expect(app.total).toHaveText('$ 120,000');
  await expect(app.byId('total-label')).toHaveText('Bank total');
  await expect(app.byId('passcode-pad')).toHaveCount(0);
});

test('acceptance 3: exclude from total', async ({ app }) => {
  await app.open();
  await app.addItem('Kept', 100);
  await app.addItem('Slow', 50);
  await app.rowAction('Slow', 'Select');
  await expect(app.total).toHaveText('$ 100');
  await expect(app.row('Slow')).toContainText('Left out');
  await app.rowAction('Slow', 'Select');
  await expect(app.total).toHaveText('$ 150');
});

test('acceptance 4: negative amount', async ({ app }) => {
  await app.open();
  await app.addItem('Bank', 10_000);
  await app.byId('item-new').tap();
  await app.byId('field-name').fill('Lent to friend');
  await app.keys('−3000');
  await app.save();
  await expect(app.row('Lent to friend')).toContainText('$ −3,000');
  await expect(app.total).toHaveText('$ 7,000');
});

test('acceptance 5: tab limit', async ({ app }) => {
  await app.open('sample=tenfold&storage=memory');
  await app.byId('tab-add').tap();
  await expect(app.text('Up to 50 tabs')).toBeVisible();
  await expect(app.byId('tab')).toHaveCount(50);
});

test('a tab needs a name of 1 to 20 characters, and the open tab is remembered', async ({
  app,
}) => {
  await app.open('sample=usual');
  await app.byId('tab-add').tap();
  await app.byId('save').tap();
  await expect(app.text('Enter a name')).toBeVisible();
  await app.byId('field-name').fill('x'.repeat(21));
  await expect(app.text('Up to 20 characters')).toBeVisible();
  await app.button('Clear Tab name').tap();
  await app.page.keyboard.type('Travel\n');
  await expect(app.byId('total-label')).toHaveText('Travel total');
  await app.open();
  await expect(app.tab('Travel')).toHaveAttribute('aria-selected', 'true');
  await expect(app.tab('Travel')).toBeInViewport({ ratio: 0.9 });
});

for (const hand of ['touch', 'mouse'] as const) {
  test(`by ${hand}: a swipe opens the sheet, a drag reorders, and neither opens the editor`, async ({
    app,
  }) => {
    await app.open();
    for (const name of ['A', 'B', 'C']) await app.addItem(name, 1);
    await drag(app.row('C'), app.row('A'), hand);
    await expect.poll(() => app.names()).toEqual(['C', 'A', 'B']);
    await drag(app.row('A'), app.row('B'), hand);
    await expect.poll(() => app.names()).toEqual(['C', 'B', 'A']);
    await swipe(app.row('B'), hand);
    await app.button('Duplicate').click();
    await expect(app.total).toHaveText('$ 4');
    await app.open();
    await expect.poll(() => app.names()).toEqual(['C', 'B', 'B', 'A']);
  });
}

test('a long list scrolls by touch, and under a row that is held at its edge', async ({
  app,
  page,
}) => {
  await app.open('sample=wide&storage=memory');
  await expect(app.row('Phone pay')).toBeInViewport({ ratio: 1 });
  expect(await app.byId('item-row').count()).toBeLessThan(40);
  const from = await centreOf(app.row('Salary account'));
  await stroke(
    page,
    'touch',
    from,
    { x: from.x, y: 770 },
    {
      hold: LONG,
      beforeRelease: () => expect(app.row('Savings')).toHaveCount(0),
    },
  );
  await expect(app.row('Salary account')).toHaveCount(1);
  await expect(async () => {
    await stroke(page, 'touch', { x: 200, y: 280 }, { x: 200, y: 700 });
    expect((await app.names()).slice(0, 2)).toEqual(['Savings', 'Postal savings']);
  }).toPass({ intervals: [50] });
});

test('an item moves to another tab', async ({ app }) => {
  await app.open('sample=usual');
  await app.rowAction('Savings', 'Move to tab');
  await app.radio('Cards').tap();
  await expect(app.row('Savings')).toHaveCount(0);
  await app.tab('Cards').tap();
  await expect.poll(async () => (await app.names()).at(-1)).toBe('Savings');
});

test('deleting says that past totals change, and can be undone', async ({ app }) => {
  await app.open();
  await app.addItem('Old', 5);
  await app.rowAction('Old', 'Delete');
  await expect(app.text(/Past totals change too; setting it to 0/)).toBeVisible();
  await expect(app.total).toHaveText('0');
  await app.button('Undo').tap();
  await expect(app.total).toHaveText('$ 5');
});

test('a double tap cycles the eight totals, and the card chooses the compared tabs', async ({
  app,
}) => {
  await app.open();
  await app.addTab('Bank');
  await app.addItem('Current', 1000);
  await app.addItem('Deposit', 400);
  await app.rowAction('Deposit', 'Select');
  await doubleTap(app.total);
  await expect(app.text('Add a second tab to compare totals')).toBeVisible();
  for (const [name, amount] of [
    ['Cash', 300],
    ['Card', -50],
  ] as const) {
    await app.addTab(name);
    await app.addItem('Item', amount);
  }
  await app.tab('Bank').tap();

  const modes = Object.entries({
    'Cash total': '300',
    'Bank + Cash': '1,300',
    'Bank − Cash': '700',
    'All tabs, counted': '1,250',
    'All tabs, left out': '400',
    'All tabs, counted + left out': '1,650',
    'All tabs, counted − left out': '850',
    'Bank total': '1,000',
  });
  for (const [index, [label, amount]] of modes.entries()) {
    await doubleTap(app.total, index % 2 ? 'mouse' : 'touch');
    await expect(app.byId('total-label')).toHaveText(label);
    await expect(app.total).toHaveText(`$ ${amount}`);
  }

  await app.button('Choose what the total shows').tap();
  await app.button(/^Tab 2/).tap();
  await app.radio('Card').tap();
  await app.radio(/^Bank − Card/).tap();
  await expect(app.total).toHaveText('$ 1,050');
});

test('a total over two symbols carries neither, and shows a subtotal for each', async ({ app }) => {
  await app.open();
  await app.addItem('Dollars', 2500);
  await app.addItem('Yen', 2500, '¥');
  await expect(app.total).toHaveText('5,000');
  await expect(app.text('Mixed symbols').locator('..')).toHaveText(/\$ 2,500.*¥ 2,500/);
});

test('the eye hides every amount on Main, also after a relaunch', async ({ app, page }) => {
  await app.open('sample=usual');
  await expect(page.locator('body')).toContainText(/\d,\d{3}/);
  await app.button('Hide amounts').tap();
  await app.open();
  await app.button('Choose what the total shows').tap();
  await expect(app.radio(/^Bank total/)).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/\d,\d{3}/);
});

test('a balance unconfirmed for over a month has a cue, until it is saved again', async ({
  app,
}) => {
  const cue = app.page.getByRole('img', { name: 'Not confirmed for over a month' });
  await app.setClock('2026-03-10T09:00');
  await app.open();
  await app.addItem('Wallet', 5);
  await app.setClock('2026-04-12T09:00');
  await app.open();
  await expect(cue).toBeVisible();
  await expect(app.row('Wallet')).toContainText('Mar 10');
  await app.row('Wallet').tap();
  await app.save();
  await expect(app.row('Wallet')).toContainText('Today');
  await expect(cue).toHaveCount(0);
});

test.describe('on a Japanese phone', () => {
  test.use({ locale: 'ja-JP' });
  test('the first balance takes two taps, and lands in yen in a first tab', async ({ app }) => {
    await app.open();
    await app.byId('item-new').tap();
    await app.page.keyboard.insertText('ゆうちょ');
    await app.keys('500');
    await app.save();
    await expect(app.byId('total-label')).toHaveText('メインの合計');
    await expect(app.total).toHaveText('¥ 500');
  });
});
