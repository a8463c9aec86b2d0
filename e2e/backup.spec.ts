import { readFileSync } from 'node:fs';
import { extractText } from 'unpdf';
import { expect, test } from './fixtures';

test('acceptance 10: backup and restore', async ({ app }) => {
  await app.open();
  await app.addItem('Savings', 120_000);
  await app.addItem('Wallet', 500);
  await app.setAmount('Savings', 95_000);
  const file = await app.makeBackup();
  await expect(app.byId('make-backup')).toContainText('Last made');
  await app.tab('Balances').tap();
  for (const name of ['Savings', 'Wallet']) {
    await app.rowAction(name, 'Delete');
    await expect(app.row(name)).toHaveCount(0);
  }
  await app.addItem('Newer', 1);

  await app.inSettings(async () => {
    await app.pickBackup(file);
    await expect(app.page.getByRole('dialog')).toContainText(/Tabs11.*Items32.*Entries43/);
    const safetyCopy = await app.download(app.button('Back up what is here first'));
    expect(safetyCopy).toMatch(/aridaka-backup-\d{4}-\d\d-\d\d-\d{4}\.zip$/);
    await app.confirm();
  });
  await expect.poll(() => app.names()).toEqual(['Savings', 'Wallet']);
  await app.open();
  await app.rowAction('Savings', 'History');
  await expect(app.byId('history-entry')).toHaveText([/95,000/, /120,000/]);
});

test('a bad file and a failed write each say so, and change nothing', async ({ app }) => {
  await app.open();
  const emptyBook = await app.makeBackup();
  await app.open('sample=usual&storage=failing');
  const total = await app.total.innerText();
  await app.inSettings(async () => {
    await app.pickBackup({
      name: 'half.json',
      mimeType: 'text/plain',
      buffer: Buffer.from('{"ver'),
    });
    await expect(app.page.getByRole('dialog')).toHaveText(/Backup file unreadable.*not valid JSON/);
    await app.confirm();
    await app.pickBackup(emptyBook);
    await app.confirm();
    await expect(app.text('Could not restore')).toBeVisible();
    await app.confirm();
  });
  await expect(app.total).toHaveText(total);
});

for (const [storage, words] of Object.entries({
  damaged: 'could not be opened',
  newer: 'from a newer Aridaka',
})) {
  test(`${storage} data gets a screen that offers a retry, and a restore`, async ({
    app,
    page,
  }) => {
    await page.goto(`/?storage=${storage}`);
    await expect(app.text(words)).toBeVisible();
    await app.button('Try again').tap();
    await expect(app.text('It still cannot be opened')).toBeVisible();
    await app.pickBackup('test/formats/backup-v1.zip');
    await expect(app.text('set aside, not deleted')).toBeVisible();
    await app.confirm();
    await expect(app.total).toHaveText('¥ 95,000');
  });
}

test('Clip copies the tab, and Export gives a CSV of the balances or of the history', async ({
  app,
}) => {
  await app.open('sample=usual');
  await app.more('Clip');
  await expect(app.text('Copied')).toBeVisible();
  expect((await app.clipboard()).split('\n').slice(-2)).toEqual([
    expect.stringMatching(/^Time deposit: ¥ [\d,]+ \(left out\)$/),
    `Total: ${await app.total.innerText()}`,
  ]);

  const rows = async () =>
    readFileSync(await app.download(app.button('Export')), 'utf8')
      .trim()
      .split('\r\n').length - 1;
  await app.more('Export');
  await app.radio(/^CSV/).tap();
  expect(await rows()).toBe(12);
  await app.radio(/^Current tab/).tap();
  await app.toggle('Whole history').tap();
  expect(await rows()).toBe(100);
});

test('the PDF prints every script and keeps markup as text, over several sheets', async ({
  app,
  page,
  context,
}) => {
  const names = ['ゆうちょ銀行', 'Oszczędności', 'Карта', '<b>x</b>', '=1+1', 'Bank, "main" &amp;'];
  await app.open('sample=heavy&storage=memory');
  for (const name of names) await app.addItem(name, -300);
  await app.more('Export');
  await app.button('Export').tap();

  const sheet = await context.newPage();
  await sheet.setContent((await page.locator('iframe').getAttribute('srcdoc'))!);
  const input = await sheet.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('statement.pdf'),
  });
  const { text: sheets } = await extractText(new Uint8Array(input));
  for (const name of names)
    await expect(sheet.getByRole('cell', { name, exact: true })).toBeVisible();
  // A machine without a Japanese font draws every kanji as the same box.
  const hasJapanese = await sheet.evaluate(() => {
    const [gin, ichi] = [...'銀一'].map((kanji) =>
      new OffscreenCanvas(1, 1).getContext('2d')!.measureText(kanji),
    );
    return gin.actualBoundingBoxAscent !== ichi.actualBoundingBoxAscent;
  });
  for (const words of [
    ...names.slice(hasJapanese ? 0 : 1),
    '¥ -300',
    'Left out',
    'All tabs, counted',
  ])
    expect(sheets.join().normalize('NFKC')).toContain(words);
  expect(sheets.length).toBeGreaterThan(2);
  for (const each of sheets.slice(0, -1)) expect(each).toMatch(/Updated +Amount/);
});
