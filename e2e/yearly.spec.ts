import { expect, test } from './fixtures';
import type { AppPage } from './pages/AppPage';
import { centreOf, stroke } from './pages/gestures';

async function keepTwoMonths(app: AppPage) {
  await app.setClock('2026-03-10T09:00');
  await app.open();
  await app.addItem('Savings', 1000);
  await app.setClock('2026-04-15T10:00');
  await app.row('Savings').tap();
  await app.keys('1500');
  await app.byId('field-comment').fill('bonus');
  await app.save();
}

test('acceptance 8: backdated entry', async ({ app }) => {
  await keepTwoMonths(app);
  await app.tab('Yearly').tap();
  await expect(app.byId('month-total')).toHaveText('$ 1,500');
  await expect(app.text('On the month').locator('..')).toContainText('+500');
  await app.radio(/^March 2026/).tap();
  await expect(app.byId('month-total')).toHaveText('$ 1,000');

  await app.tab('Log').tap();
  await app.byId('log-entry').first().tap();
  await app.byId('history-entry').first().tap();
  await app.button(/^Date/).tap();
  await app.button('Previous month').tap();
  await app.radio('Mar 20, 2026').tap();
  await app.save();
  await app.back();
  await app.tab('Yearly').tap();
  await expect(app.text('End of March 2026')).toBeVisible();
  await expect(app.byId('month-total')).toHaveText('$ 1,500');
  await expect(app.byId('month-row')).toHaveText([/April.*1,500.*±0/, /March.*1,500$/]);
});

test('one tab has a calendar that follows the chosen month, and leads to histories', async ({
  app,
}) => {
  await keepTwoMonths(app);
  await app.setClock('2026-04-18T10:00');
  await app.addItem('Wallet', 20);
  await app.addTab('Other');
  await app.addItem('Elsewhere', 7);
  await app.tab('Yearly').tap();
  await app.choose('Tab', 'Main');
  const entries = app.byId('calendar-entry');
  await expect(app.byId('month-total')).toHaveText('$ 1,520');
  await expect(entries).toHaveText([/Wallet.*20.*Apr 18/, /Savings.*1,500.*Apr 15, 2026 · bonus/]);
  await expect(app.radio(/^Apr \d+, 2026/)).toHaveText(['15', '18']);
  await app.radio('Apr 18, 2026').tap();
  await expect(entries).toHaveText([/Wallet/]);
  await app.radio(/^March 2026/).tap();
  await expect(entries).toHaveText([/Savings.*1,000.*Mar 10/]);
  await entries.tap();
  await expect(app.byId('history-entry')).toHaveCount(2);
});

test('the graph and the log follow selecting and deleting', async ({ app }) => {
  await keepTwoMonths(app);
  await app.addItem('Card', -300);
  await app.tab('Log').tap();
  await expect(app.byId('log-entry')).toHaveText([
    /Card.*−300.*Main.*Added/,
    /Savings.*1,500.*10:00 AM · Main · bonus.*\+500/,
    /Savings.*1,000.*Added/,
  ]);
  await expect(app.text('Wed, Apr 15, 2026')).toBeVisible();
  await app.tab('Yearly').tap();
  await expect(app.byId('month-total')).toHaveText('$ 1,200');

  await app.tab('Balances').tap();
  await app.rowAction('Savings', 'Select');
  await app.tab('Yearly').tap();
  await expect(app.byId('month-total')).toHaveText('$ −300');
  await expect
    .poll(() => app.paintedShare(app.page.locator('canvas'), 'red'))
    .toBeGreaterThan(0.05);
  await app.tab('Balances').tap();
  await app.rowAction('Card', 'Delete');
  await app.tab('Yearly').tap();
  await expect(app.text('Nothing is counted here')).toBeVisible();
  await app.tab('Log').tap();
  await expect(app.byId('log-entry')).toHaveCount(2);
});

test('mixed symbols can be looked at one at a time', async ({ app }) => {
  await keepTwoMonths(app);
  await app.addItem('Trip', 200, '€');
  await app.tab('Yearly').tap();
  await expect(app.byId('month-total')).toHaveText('1,700');
  await app.radio('€').tap();
  await expect(app.byId('month-total')).toHaveText('€ 200');
});

test('ten years open on the latest months and scroll back, and the period can be set', async ({
  app,
  page,
}) => {
  await app.setClock('2026-12-15T10:00');
  await app.open('sample=heavy');
  await app.tab('Yearly').tap();
  await expect(app.radio(/^December 2026/)).toBeInViewport({ ratio: 0.9 });
  const { y } = await centreOf(app.radio(/^December 2026/));
  await expect(async () => {
    await stroke(page, 'touch', { x: 90, y }, { x: 350, y });
    await expect(app.radio(/^February 2017/)).toBeInViewport({ timeout: 400 });
  }).toPass({ intervals: [0] });

  await app.inSettings(() => app.choose('History period', '6 months'));
  await app.tab('Yearly').tap();
  await expect(app.radio(/ 20\d\d: /)).toHaveCount(6);
  await expect(app.radio(/^July 2026/)).toBeInViewport({ ratio: 0.9 });
});

test('the log loads older days as it scrolls', async ({ app, page }) => {
  await app.setClock('2026-12-15T10:00');
  await app.open('sample=usual');
  await app.tab('Log').tap();
  await app.byId('log-entry').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.text('Added').first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('with no items, each screen says what to do', async ({ app }) => {
  await app.open();
  for (const [screen, words] of [
    ['Yearly', 'No history yet'],
    ['Pie chart', 'Nothing to share out yet'],
    ['Log', 'Nothing logged yet'],
  ]) {
    await app.tab(screen).tap();
    await expect(app.text(words)).toBeVisible();
  }
  await app.button('Add a balance').tap();
  await app.byId('field-name').fill('First');
  await app.save();
  await expect(app.byId('log-entry')).toContainText('First');
});
