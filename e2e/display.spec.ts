import { expect, test } from './fixtures';

test('each display setting shows at once, and is kept', async ({ app }) => {
  await app.setClock('2026-03-10T09:00');
  await app.open();
  await app.addItem('Wallet', 5);
  const name = app.text('Wallet');
  const newRowIsAbove = async () =>
    (await app.byId('item-new').boundingBox())!.y < (await name.boundingBox())!.y;
  await expect(app.row('Wallet')).toHaveText(/Today$/);
  await expect(app.tab('Yearly').locator('svg')).toHaveCount(1);
  expect(await newRowIsAbove()).toBe(false);

  await app.inSettings(async () => {
    for (const [control, checked] of [
      [app.page.getByRole('radiogroup', { name: 'Font size' }).getByRole('radio').last(), true],
      [app.radio('Bold'), true],
      [app.radio('Top'), true],
      [app.toggle('Menu icons'), false],
      [app.toggle('Show date'), false],
      [app.toggle('Show time'), true],
    ] as const) {
      await control.tap();
      await expect(control).toBeChecked({ checked });
    }
  });
  for (const launch of [async () => {}, () => app.open()]) {
    await launch();
    await expect(name).toHaveCSS('font-size', '18px');
    await expect(name).toHaveCSS('font-family', /700Bold/);
    await expect(app.row('Wallet')).toHaveText('Wallet$ 59:00 AM');
    await expect(app.tab('Yearly').locator('svg')).toHaveCount(0);
    await expect.poll(newRowIsAbove).toBe(true);
  }
});

test('an inline graph measures each amount against the largest, negatives too', async ({ app }) => {
  await app.open();
  await app.addItem('Savings', 300);
  await app.addItem('Card', -100);
  await app.inSettings(() => app.toggle('Inline graphs').tap());
  const length = (name: string, color: 'red' | 'green') => () =>
    app.paintedShare(app.row(name).locator('canvas'), color);
  await expect.poll(length('Savings', 'green')).toBeCloseTo(0.75, 1);
  await expect.poll(length('Card', 'red')).toBeCloseTo(0.25, 1);
});

test('inline graphs stay drawn through a scroll of 200 rows', async ({ app, page }) => {
  await app.open('sample=wide&storage=memory');
  await app.inSettings(() => app.toggle('Inline graphs').tap());
  await app.row('Savings').hover();
  // The sample's names come round every 17 rows.
  const round = 17 * (await app.row('Savings').boundingBox())!.height + 17;
  for (let number = 2; number <= 13; number += 1) {
    await page.mouse.wheel(0, round);
    await expect(app.row(`Savings ${number}`)).toBeInViewport();
  }
  for (const name of ['Savings 13', 'Time deposit 13'])
    await expect
      .poll(() => app.paintedShare(app.row(name).locator('canvas'), 'green'))
      .toBeGreaterThan(0.4);
});
