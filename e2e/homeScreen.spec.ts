import { expect, test } from './fixtures';

test('acceptance 12: widget limit', async ({ app }) => {
  await app.open('sample=usual');
  await app.byId('open-settings').tap();
  await app.button(/^Widgets/).tap();
  for (const name of ['Wallet', 'Savings', 'Postal savings', 'Time deposit'])
    await app.checkbox(name).tap();
  await expect(app.page.getByRole('alert')).toHaveText('Up to 3 items');
  await expect(app.checkbox('Time deposit')).not.toBeChecked();
  await expect(app.byId('widget-preview')).toHaveText(
    /^Wallet¥ [\d,]+Savings¥ [\d,]+Postal savings¥ [\d,]+$/,
  );
});

test('the owner is warned that widgets ignore the lock, whichever is set first', async ({
  app,
  lock,
}) => {
  const warning = app.text('Widgets ignore the lock');
  await app.open('sample=usual');
  await app.byId('open-settings').tap();
  await app.button(/^Widgets/).tap();
  await app.checkbox('Savings').tap();
  await expect(warning).toHaveCount(0);
  await app.back();
  await app.byId('set-passcode').tap();
  await expect(warning).toBeVisible();
  await lock.enterNewCode('1234');
  await app.button(/^Widgets/).tap();
  await expect(warning).toBeVisible();
});

test('the app icon can be changed, and the choice is kept', async ({ app, page }) => {
  await app.open();
  await app.inSettings(() => app.choose('App icon', 'Night'));
  await expect(page.locator('link[rel=icon]').last()).toHaveAttribute('href', /night/);
  await app.open();
  await app.inSettings(() => expect(app.button(/^App icon/)).toContainText('Night'));
});
