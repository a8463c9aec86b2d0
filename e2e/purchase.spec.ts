import { expect, test } from './fixtures';
import type { AppPage } from './pages/AppPage';

const THANKS = 'Thank you, Supporter';

async function openRemoveAds(app: AppPage, switches: string) {
  await app.open(switches);
  await app.byId('open-settings').tap();
  await app.byId('remove-ads').tap();
}

for (const [billing, tapsBuy, words, banners] of [
  ['success', true, THANKS, 0],
  ['cancel', true, 'Cancelled. You have not been charged.', 1],
  ['error', true, 'The test store declined this request.', 1],
  ['pending', true, 'Your payment is pending', 1],
  ['owned', false, THANKS, 0],
  ['unreachable', false, 'The store cannot be reached', 1],
] as const) {
  test(`when the store says "${billing}", the banner is rightly ${banners ? 'on' : 'off'}`, async ({
    app,
  }) => {
    await openRemoveAds(app, `billing=${billing}`);
    if (tapsBuy) await app.byId('buy').tap();
    await expect(app.text(words)).toBeVisible();
    await app.back();
    await app.tab('Balances').tap();
    await expect(app.byId('ad-banner')).toHaveCount(banners);
    await app.open(`billing=${billing}`);
    await expect(app.byId('ad-banner')).toHaveCount(banners);
  });
}

test('a Supporter sees no banner for a single frame, until a refund', async ({ app }) => {
  await app.open('ads=shipped');
  await app.byId('ad-banner').tap();
  await expect(app.text('$2.99')).toBeVisible();
  await app.byId('buy').tap();
  await expect(app.text(THANKS)).toBeVisible();

  const hasShown = await app.watchFor(/ad-banner/);
  await openRemoveAds(app, 'billing=unreachable');
  await app.button('Restore purchase').tap();
  for (const words of [THANKS, 'The store cannot be reached'])
    await expect(app.text(words)).toBeVisible();
  expect(await hasShown()).toBe(false);

  await openRemoveAds(app, 'billing=refunded');
  await app.button('Restore purchase').tap();
  await expect(app.text('Nothing to restore')).toBeVisible();
  expect(await hasShown()).toBe(true);
});

test('a payment that is approved, or could not be saved, is put right at the next launch', async ({
  app,
}) => {
  await openRemoveAds(app, 'billing=pending');
  await app.byId('buy').tap();
  await expect(app.text('Your payment is pending')).toBeVisible();
  await openRemoveAds(app, 'billing=success&storage=failing');
  await expect(app.text('could not be saved on this phone')).toBeVisible();
  await expect(app.byId('buy')).toBeDisabled();
  await app.open();
  await app.inSettings(() => expect(app.byId('remove-ads')).toContainText('Supporter'));
  await expect(app.byId('ad-banner')).toHaveCount(0);
});

test('after a reinstall, Restore finds what the account bought', async ({ app, page }) => {
  await openRemoveAds(app, '');
  await expect(app.byId('buy')).toBeEnabled();
  await page.evaluate(() => localStorage.setItem('stand-in.store', 'acknowledged'));
  await app.button('Restore purchase').tap();
  await expect(app.text(THANKS)).toBeVisible();
});

test('the banner covers no row, and its space collapses offline and with no ad', async ({
  app,
  context,
}) => {
  const listFoot = () =>
    app.byId('item-new').evaluate((row) => {
      let list = row;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
      return list.getBoundingClientRect().bottom;
    });
  await app.open('ads=none');
  const whole = await listFoot();
  await app.open('ads=shipped');
  const banner = (await app.byId('ad-banner').boundingBox())!;
  expect([await listFoot(), whole]).toEqual([banner.y, banner.y + banner.height]);
  await context.setOffline(true);
  await expect.poll(listFoot).toBe(whole);
});
