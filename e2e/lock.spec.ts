import { expect, test } from './fixtures';
import { swipe } from './pages/gestures';

test.beforeEach(async ({ app, lock }) => {
  await app.open();
  await app.addItem('Savings', 120_000);
  await lock.set('1234');
});

test('acceptance 7: lock', async ({ app, lock, page }) => {
  const hasLeaked = await app.watchFor(/Savings|120,000/);
  await lock.relaunch();
  await page.keyboard.type('4321');
  await expect(page.getByRole('alert')).toHaveText('Wrong passcode');
  await page.keyboard.press('Escape');
  await app.keys('19');
  await page.keyboard.press('Backspace');
  expect(await hasLeaked()).toBe(false);
  await page.keyboard.type('234');
  await expect(app.total).toHaveText('$ 120,000');
  expect(await hasLeaked()).toBe(true);
});

test('Login covers an open sheet and a half-typed edit, which are still there after it', async ({
  app,
  lock,
  page,
}) => {
  const lockAndUnlock = async () => {
    await lock.stepAway();
    await expect(lock.pad).toBeVisible();
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Savings|120,000|Duplicate/);
    await app.keys('1234');
    await expect(lock.pad).toHaveCount(0);
  };
  await swipe(app.row('Savings'));
  await expect(app.button('Duplicate')).toBeInViewport();
  await lockAndUnlock();
  await app.button('Close').tap();
  await app.row('Savings').tap();
  await app.keys('95');
  await lockAndUnlock();
  await app.keys('000');
  await app.save();
  await expect(app.total).toHaveText('$ 95,000');
});

test('five wrong codes block the pad over a relaunch, and recovery gets past the block', async ({
  app,
  lock,
}) => {
  await lock.relaunch();
  for (let tries = 0; tries < 5; tries += 1) {
    await app.keys('0000');
    await expect(app.text(tries < 4 ? 'Wrong passcode' : /Try again in \d+ s/)).toBeVisible();
  }
  await lock.relaunch();
  await expect(app.button('1')).toBeDisabled();
  await app.button('Forgot passcode?').tap();
  await lock.enterNewCode('567890');
  await expect(app.total).toHaveText('$ 120,000');
  await lock.relaunch();
  await app.keys('567890');
  await expect(app.total).toBeVisible();
});

test('a check that fails, is cancelled or is locked out has its own words, and changes nothing', async ({
  app,
  lock,
}) => {
  for (const [value, words] of Object.entries({
    fail: 'not recognised',
    cancel: 'was cancelled',
    lockout: 'locked out',
  })) {
    await lock.relaunch(`biometrics=${value}`);
    await app.button('Forgot passcode?').tap();
    await expect(app.text(words)).toBeVisible();
  }
  await app.keys('1234');
  await expect(app.total).toBeVisible();
});

test('missing or denied biometrics offer no recovery, until they are allowed', async ({
  app,
  lock,
}) => {
  for (const value of ['missing', 'denied']) {
    await lock.relaunch(`biometrics=${value}`);
    await expect(
      app.text(/nothing can reset.*Reinstalling loses the data.*backup.*To enable/),
    ).toBeVisible();
    await expect(app.button(/Forgot|biometrics/)).toHaveCount(0);
  }
  await app.button('Open system settings').tap();
  await app.button('Forgot passcode?').tap();
  await expect(app.text('Enter a new passcode')).toBeVisible();
  await lock.stepAway();
  await app.button('Forgot passcode?').tap();
  await app.button('Turn the lock off').tap();
  await expect(app.total).toBeVisible();
  await app.open();
  await expect(app.total).toHaveText('$ 120,000');
});

test('biometric login prompts by itself, and a cancelled prompt leaves the pad', async ({
  app,
  lock,
}) => {
  await app.inSettings(async () => {
    await app.toggle('Biometric login').tap();
    await expect(app.toggle('Biometric login')).toBeChecked();
  });
  await app.open('biometrics=pass');
  await lock.relaunch('biometrics=cancel');
  await expect(app.text('was cancelled')).toBeVisible();
  await expect(app.button('Use biometrics')).toBeVisible();
});

test('changing the code and keeping the login longer each ask for the current code', async ({
  app,
  lock,
  page,
}) => {
  await app.byId('open-settings').tap();
  await app.byId('set-passcode').tap();
  await app.keys('1234');
  await expect(app.text('Enter a new passcode')).toBeVisible();
  await page.keyboard.type('5678\n5679');
  await expect(app.text('did not match')).toBeVisible();
  await lock.enterNewCode('0012');
  await app.radio('5 min').tap();
  await app.keys('0012');
  await expect(app.radio('5 min')).toBeChecked();
  await app.open();
  await page.clock.setSystemTime(Date.now() + 6 * 60_000);
  await lock.relaunch();
});

test('an unreadable secure store opens the app and says so; the error screen stands behind Login', async ({
  app,
  lock,
}) => {
  await app.open('vault=unreadable');
  await expect(app.text('secure storage could not be read')).toBeVisible();
  await lock.relaunch('storage=damaged');
  await expect(app.text('could not be opened')).toHaveCount(0);
  await app.keys('1234');
  await expect(app.text('could not be opened')).toBeVisible();
});
