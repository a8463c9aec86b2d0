import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from './browser';
import { expect, test } from './fixtures';
import { AppPage } from './pages/AppPage';

/** The app in a browser of its own, whose files outlive it. */
async function launchOnDisk(switches = '') {
  const context = await chromium.launchPersistentContext(test.info().outputPath('profile'), {
    ...launchOptions,
    ...PHONE,
  });
  const app = new AppPage(context.pages()[0]);
  await app.open(switches);
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const kill = () => {
    for (const { id } of processInfo
      .filter(({ type }) => ['renderer', 'browser'].includes(type))
      .reverse()) {
      try {
        process.kill(id, 'SIGKILL');
      } catch {
        // A spare renderer may have ended by itself.
      }
    }
    return context.waitForEvent('close');
  };
  return { app, kill };
}

test('a reload right after a save never loses it', async ({ app }) => {
  const saves = Number(process.env.SAVES ?? 10);
  test.setTimeout(60_000 + saves * 5000);
  await app.open();
  await app.addItem('Wallet', 0);
  for (let amount = 1; amount <= saves; amount += 1) {
    await app.setAmount('Wallet', amount);
    await app.open();
    await expect(app.total).toHaveText(`$ ${amount}`);
  }
});

test('killing the browser during a save leaves the item and its history in step', async () => {
  let { app, kill } = await launchOnDisk();
  await app.addItem('Wallet', 1);
  let entries = 1;
  for (const delay of [0, 5, 20]) {
    await app.row('Wallet').click();
    await app.keys('+1');
    await app.byId('save').evaluate((button: HTMLElement) => button.click());
    await new Promise((resolve) => setTimeout(resolve, delay)).then(kill);

    ({ app, kill } = await launchOnDisk());
    const amount = Number((await app.total.innerText()).slice(2));
    expect([entries, entries + 1]).toContain(amount);
    await app.rowAction('Wallet', 'History');
    await expect(app.byId('history-entry')).toHaveCount((entries = amount));
    await app.back();
  }
  await kill();
});

test('killing the browser during a restore leaves the old data whole', async ({ app: source }) => {
  test.slow();
  await source.open('sample=tenfold&storage=memory');
  const file = await source.makeBackup();
  const first = await launchOnDisk('sample=usual');
  const total = await first.app.total.innerText();
  await first.app.byId('open-settings').click();
  await first.app.pickBackup(file);
  await first.app.confirm();
  await first.app.page.waitForFunction(
    () => Number(document.querySelector('[role=progressbar]')?.ariaValueNow) > 30,
  );
  await first.kill();

  const { app, kill } = await launchOnDisk();
  await expect(app.total).toHaveText(total);
  await app.pickBackup(await app.makeBackup());
  await expect(app.page.getByRole('dialog')).toContainText('Tabs33Items1212Entries300300');
  await kill();
});

test('with the network cut, everything but the banner works', async ({ app, context, page }) => {
  await app.open('sample=usual');
  await app.tab('Pie chart').tap();
  await page.locator('canvas').waitFor();
  // A browser fetches these pictures and the backup's code, which a phone has built in.
  await app.makeBackup();
  await context.setOffline(true);
  await app.tab('Yearly').tap();
  await expect(app.byId('month-total')).toBeVisible();
  await app.tab('Balances').tap();
  await app.setAmount('Savings', 7);
  await expect(app.byId('ad-banner')).toHaveCount(0);
  await app.pickBackup(await app.makeBackup());
  await app.confirm();
  await expect(app.text('Backup restored')).toBeVisible();
});

test('a screen that throws leaves the rest usable, and can be tried again', async ({ page }) => {
  const app = new AppPage(page);
  await app.open('sample=usual');
  // Only the pie needs a sine.
  const sine = await page.evaluateHandle(() => Math.sin);
  await page.evaluate('Math.sin = null');
  await app.tab('Pie chart').tap();
  await expect(app.text('This screen ran into a problem')).toBeVisible();
  await app.tab('Balances').tap();
  await app.setAmount('Savings', 7);
  await page.evaluate((original) => void (Math.sin = original), sine);
  await app.tab('Pie chart').tap();
  await app.button('Try again').tap();
  await expect(app.byId('pie-total')).toBeVisible();
});
