import { expect, test } from './fixtures';
import type { AppPage } from './pages/AppPage';
import { longPress } from './pages/gestures';

async function openTwoEntries(app: AppPage) {
  await app.setClock('2026-03-10T09:00');
  await app.open();
  await app.addItem('Savings', 120_000);
  await app.setClock('2026-04-15T10:00');
  await app.row('Savings').tap();
  await app.keys('95000');
  await app.byId('field-comment').fill('rent');
  await app.save();
  await app.rowAction('Savings', 'History');
  return app.byId('history-entry');
}

test('acceptance 2: history kept', async ({ app }) => {
  const entries = await openTwoEntries(app);
  await expect(entries).toHaveText([
    /Apr 15, 2026.*95,000.*10:00 AM · rent$/,
    /Mar 10, 2026.*120,000/,
  ]);
  await longPress(entries.first());
  await expect(entries.first()).toContainText('−25,000');
  await longPress(entries.last(), 'mouse');
  await expect(entries.last()).toContainText('First entry');
  await expect(
    app.page.getByRole('img', { name: /Lowest 95,000, highest 120,000/ }).locator('canvas'),
  ).toBeVisible();
});

test('an entry’s date, time and amount change, and the form says what the item will show', async ({
  app,
}) => {
  const entries = await openTwoEntries(app);
  await entries.first().tap();
  await app.keys('80000');
  await app.button(/^Date/).tap();
  await app.button('Previous month').tap();
  await app.radio('Mar 2, 2026').tap();
  await app.button(/^Time/).tap();
  for (const choice of ['23', ':30', ':37']) await app.radio(choice).tap();
  await app.button('Done').tap();
  await expect(app.text('Savings will show $ 120,000')).toBeVisible();
  await app.save();
  await expect(entries).toHaveText([/120,000/, /Mar 2, 2026.*80,000.*11:37 PM/]);
  await app.back();
  await expect(app.total).toHaveText('$ 120,000');
});

test('an entry is deleted after a confirmation, but never the only one', async ({ app }) => {
  const entries = await openTwoEntries(app);
  await entries.first().tap();
  await app.button('Delete entry').tap();
  await expect(app.text('Savings will show $ 120,000')).toBeVisible();
  await app.confirm();
  await expect(entries).toHaveCount(1);
  await entries.tap();
  await expect(app.byId('save')).toBeVisible();
  await expect(app.button('Delete entry')).toHaveCount(0);
});

test('an entry that a wrong clock left in the future is marked', async ({ app }) => {
  const entries = await openTwoEntries(app);
  await app.setClock('2026-03-20T10:00');
  await app.open();
  await app.rowAction('Savings', 'History');
  await expect(entries.first()).toContainText('Future date');
  await expect(entries.last()).not.toContainText('Future date');
});

test('a long history loads as it scrolls, down to the first entry', async ({ app, page }) => {
  await app.setClock('2026-12-15T10:00');
  await app.open('sample=heavy');
  await app.rowAction('Savings', 'History');
  await app.byId('history-entry').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.byId('history-entry').filter({ hasText: ', 2017' }).first()).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});
