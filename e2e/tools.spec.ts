import { version } from '../package.json';
import { expect, test } from './fixtures';

test('acceptance 11: combine', async ({ app }) => {
  await app.open();
  for (const [name, amount] of Object.entries({ Ten: 10, Fifteen: 15 }))
    await app.addItem(name, amount);
  await app.addItem('Debt', -1259.5, '€');
  await app.more('Combine');
  const sum = app.byId('combine-sum');
  for (const name of ['Ten', 'Fifteen']) await app.checkbox(name).tap();
  await sum.tap();
  await expect(app.text('Copied')).toBeVisible();
  expect(await app.clipboard()).toBe('25');

  await app.checkbox('Debt').tap();
  await expect(sum).toHaveText('−1,234.50');
  await expect(app.text('Mixed symbols')).toBeVisible();
  await sum.tap();
  await expect.poll(app.clipboard).toBe('-1234.50');
});

test('the pie shares out by item and by tab, and follows its two pickers', async ({ app }) => {
  await app.open();
  for (const [name, amount] of Object.entries({ Debt: -10_000, Cash: 20_000, Slow: 50_000 }))
    await app.addItem(name, amount);
  await app.rowAction('Slow', 'Select');
  await app.addTab('Bank');
  await app.addItem('Savings', 30_000);
  await app.tab('Pie chart').tap();
  const lines = app.byId('pie-line');
  await expect(lines).toHaveText([/Savings.*30,00060%/, /Cash.*20,00040%/, /Debt.*−10,000$/]);
  await expect
    .poll(() => app.paintedShare(app.page.locator('canvas'), 'green'))
    .toBeGreaterThan(0.1);
  await app.radio('By tab').tap();
  await expect(lines).toHaveText([/Bank.*75%/, /Main.*25%/]);

  await app.choose('Tab', 'Main');
  await app.button('Items: 2 of 3').tap();
  await expect(app.checkbox('Slow')).not.toBeChecked();
  await app.checkbox('Cash').tap();
  await expect(app.text('No positive amount')).toBeVisible();
  await app.checkbox('Slow').tap();
  await expect(app.byId('pie-total')).toHaveText('$ 50,000');
});

test('Help explains the app, and gives its version', async ({ app }) => {
  await app.open();
  await app.more('Help');
  await expect(app.page.getByRole('heading', { level: 2 })).toHaveText([
    'Gestures',
    'The eight totals',
    'Month ends',
    'Recovery and backup',
  ]);
  await expect(app.text(`version ${version}`)).toBeVisible();
});
