import { expect, test } from './fixtures';

test('acceptance 9: sign lock', async ({ app }) => {
  await app.open();
  await app.addItem('Wallet', 500);
  await app.inSettings(() => app.toggle('Sign lock').tap());
  await app.row('Wallet').tap();
  await expect(app.byId('field-amount')).toHaveValue('500+');
  await app.page.keyboard.type('2');
  await app.keys('0');
  await app.save();
  await expect(app.total).toHaveText('$ 520');
  await expect(app.row('Wallet')).toContainText('+20');
});

test('an item opens ready for digits, and shows the result, the old amount and the change', async ({
  app,
  page,
}) => {
  await app.open();
  await app.addItem('Wallet', 500);
  await app.row('Wallet').tap();
  await expect(app.byId('field-amount')).toBeFocused();
  await page.keyboard.type('120,000/4-30100');
  await expect(app.byId('amount-result')).toHaveText('−100');
  for (const text of ['Was 500', '−600', 'Now negative'])
    await expect(app.text(text)).toBeVisible();
  await app.button('Change sign').click();
  await expect(app.byId('field-amount')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(app.total).toHaveText('$ 100');
});

test('an invalid or blank amount says why, and turns Save off', async ({ app }) => {
  await app.open();
  await app.addItem('Wallet', '');
  await expect(app.total).toHaveText('$ 0');
  await app.row('Wallet').tap();
  await app.keys('1÷0');
  await expect(app.text('Cannot divide by zero')).toBeVisible();
  await expect(app.byId('amount-result')).toHaveCount(0);
  await expect(app.byId('save')).toBeDisabled();
  await app.keys('.05');
  await expect(app.byId('amount-result')).toHaveText('20');
  await app.button('Clear Amount').tap();
  await expect(app.byId('save')).toBeDisabled();
  await app.page.keyboard.type('999999999999.99+0.01');
  await expect(app.text('Too large: the limit is ±999,999,999,999.99')).toBeVisible();
});

test('a paste is read whole, or refused with the reason', async ({ app, page }) => {
  const paste = async (text: string) => {
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await app.byId('field-amount').press('ControlOrMeta+v');
  };
  await app.open();
  await app.addItem('Wallet', 500);
  await app.row('Wallet').tap();
  await paste('5万');
  await expect(app.text(/Not pasted: “万”/)).toBeVisible();
  await expect(app.byId('save')).toBeDisabled();
  await page.keyboard.press('ControlOrMeta+a');
  await paste('5000');
  await expect(app.byId('field-amount')).toHaveValue('5000');
  await app.keys('+');
  await paste('¥1,200');
  await app.save();
  await expect(app.total).toHaveText('$ 6,200');
  await app.setAmount('Wallet', 62_000);
  await expect(app.total).toHaveText('$ 62,000');
});

test('limits are explained beside their fields, and nothing typed is cut', async ({ app }) => {
  await app.open();
  await app.byId('item-new').tap();
  await app.byId('save').tap();
  await expect(app.text('Enter a name')).toBeVisible();
  await app.byId('field-name').fill('銀'.repeat(41));
  await app.byId('field-comment').fill('x'.repeat(201));
  for (const limit of [40, 200]) await expect(app.text(`Up to ${limit} characters`)).toBeVisible();
  for (const key of ['End', 'Backspace']) await app.byId('field-name').press(key);
  await app.button('Clear Comment').tap();
  await app.button('Currency symbol: $').tap();
  await app.button('Type another symbol').tap();
  await app.page.getByRole('textbox', { name: 'Symbol' }).fill('pt');
  await app.page.keyboard.press('Enter');
  await expect(app.button('Currency symbol: pt')).toBeVisible();
  await app.save();
  await expect(app.row('銀'.repeat(40))).toContainText('pt 0');
});

test('a double tap on Save saves once', async ({ app }) => {
  await app.open();
  await app.byId('item-new').tap();
  await app.byId('field-name').fill('Once');
  await app.keys('7');
  await app.byId('save').evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expect(app.total).toBeVisible();
  await app.open();
  await expect(app.total).toHaveText('$ 7');
});

test('a round keeps its order and its date, and an item can be skipped', async ({ app, page }) => {
  await app.setClock('2026-02-10T09:00');
  await app.open();
  for (const name of ['A', 'B', 'C']) await app.addItem(name, 1);
  await app.setClock('2026-04-03T09:00');
  await app.row('A').tap();
  await app.button('As of now').tap();
  await app.radio(/^End of last month/).tap();
  await app.keys('10');
  await app.button('Save and next').tap();
  await expect(app.text('Item 2 of 3')).toBeVisible();
  await app.button('Skip').tap();
  await expect(app.byId('field-name')).toHaveValue('C');
  await expect(app.button('As of Mar 31, 2026')).toBeVisible();
  await page.keyboard.type('30\n');
  await expect(app.total).toHaveText('$ 41');
  await app.rowAction('C', 'History');
  await expect(app.byId('history-entry').first()).toHaveText(/Mar 31, 2026.*\$ 30.*12:00 PM/);
});

test('the past can be filled in without touching today’s balance', async ({ app }) => {
  await app.setClock('2026-04-03T09:00');
  await app.open();
  await app.addItem('Savings', 900);
  await app.row('Savings').tap();
  await app.button('As of now').tap();
  await app.button('Pick a date').tap();
  await expect(app.radio('Apr 4, 2026')).toBeDisabled();
  await app.button('Previous year').tap();
  await app.radio('Apr 30, 2025').tap();
  await expect(app.byId('save')).toBeDisabled();
  await expect(app.text(/will still show \$ 900/)).toBeVisible();
  await app.keys('700');
  await app.save();
  await expect(app.row('Savings')).toHaveText(/\$ 900.*\+200/);

  await app.row('Savings').tap();
  await app.choose('As of now', 'Feb 28');
  await expect(app.text('Was 700')).toBeVisible();
  await expect(app.byId('field-amount')).toBeFocused();
  await app.page.keyboard.type('850\n');
  await expect(app.row('Savings')).toHaveText(/\$ 900.*\+50/);
});

test('a failed write keeps the editor and what was typed, and leaving asks first', async ({
  app,
}) => {
  await app.open();
  await app.addItem('Wallet', 500);
  await app.open('storage=failing');
  await app.row('Wallet').tap();
  await app.keys('42');
  await app.byId('save').tap();
  await expect(app.text('Could not save')).toBeVisible();
  await app.back();
  await app.button('Keep editing').tap();
  await expect(app.byId('field-amount')).toHaveValue('42');
  await app.back();
  await app.confirm();
  await expect(app.total).toHaveText('$ 500');
});

test('the keypad size and the presets are kept, and reach the editor', async ({ app }) => {
  const keyHeight = async () => (await app.button('7').boundingBox())!.height;
  await app.open();
  await app.byId('item-new').tap();
  const large = await keyHeight();
  await app.back();
  await app.byId('open-settings').tap();
  await app.page.getByRole('radiogroup', { name: 'Keypad size' }).getByText('Small').tap();
  await app.button(/^Currency presets/).tap();
  await app.button('Remove £').tap();
  await expect(app.button('Remove £')).toHaveCount(0);
  await app.button('Add symbol').tap();
  await app.byId('field-name').fill('zł');
  await app.save();
  await app.open();
  await app.byId('item-new').tap();
  expect(await keyHeight()).toBeLessThan(large);
  await app.button('Currency symbol: $').tap();
  await expect(app.page.getByRole('radio')).toHaveText(['$', '¥', '€', 'zł', 'No symbol']);
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });
  test('the keypad has a decimal comma', async ({ app }) => {
    await app.open();
    await app.addItem('Konto', '1.234,56');
    await app.row('Konto').tap();
    await app.keys('+0,5');
    await app.save();
    await expect(app.total).toHaveText('€ 1.235,06');
  });
});
