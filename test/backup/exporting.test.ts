import { parse } from 'csv-parse/sync';
import { toggleCounted } from '@/src/domain/actions/items';
import { changeSettings } from '@/src/domain/actions/settings';
import { trashItem } from '@/src/domain/actions/trash';
import { createDevice } from '../support/device';
import { local } from '../support/time';

async function phoneIn(languageTag: string) {
  const locale = {
    languageTags: [languageTag],
    currencySymbol: '',
    uses24HourClock: true,
    firstWeekday: 1,
  };
  const device = createDevice({ locale });
  const user = await device.launch();
  async function csv(tab: string | null, content: 'balances' | 'history' = 'balances') {
    await user.exporting.shareCsv(tab && user.tabId(tab), content);
    return parse<Record<string, string>>(device.shared.content as string, {
      bom: true,
      columns: true,
    });
  }
  return { device, user, csv };
}

test.each(['en-US', 'de-DE'])(
  'in %s a CSV parser reads the same text and a plain number',
  async (tag) => {
    const { device, user, csv } = await phoneIn(tag);
    await user.add('Bank, "main" ゆうちょ Café', -1234.59, {
      comment: 'a\nb',
      currencySymbol: '€',
    });
    expect(await csv(null)).toEqual([
      {
        Tab: 'Main',
        Name: 'Bank, "main" ゆうちょ Café',
        Symbol: '€',
        Amount: '-1234.59',
        Counted: 'TRUE',
        Comment: 'a\nb',
        Updated: '2026-04-15 10:00:00',
      },
    ]);
    expect(Buffer.from(device.shared.content).toString('hex', 0, 3)).toBe('efbbbf');
  },
);

test.each(['=1+1', '+1', '-1', '@A1', '＝1'])(
  '%s is no formula in any text column',
  async (text) => {
    const { user, csv } = await phoneIn('en-US');
    await user.addTab(text);
    await user.add(text, -5, { comment: text, currencySymbol: text });
    const safe = `'${text}`;
    for (const content of ['balances', 'history'] as const)
      expect(await csv(null, content)).toMatchObject([
        { Tab: safe, Name: safe, Symbol: safe, Comment: safe, Amount: '-5' },
      ]);
  },
);

test('the history runs by date, keeps to its scope, and has nothing from the trash', async () => {
  const { user, csv } = await phoneIn('en-US');
  await user.add('A', 2);
  await user.set('A', 1, { asOf: local('2026-01-10') });
  await user.run(toggleCounted, user.item('A').id, user.tabId('Main'));
  await user.add('Gone', 9);
  await user.run(trashItem, user.item('Gone').id);
  await user.addTab('Other');
  await user.add('B', 3, { tab: 'Other' });
  const rows = async (tab: string | null) =>
    (await csv(tab, 'history')).map((row) => `${row.Name} ${row.Amount} ${row.Counted}`);
  expect(await rows(null)).toEqual(['A 1 FALSE', 'A 2 FALSE', 'B 3 TRUE']);
  expect(await rows('Other')).toEqual(['B 3 TRUE']);
});

test('the clip has the order shown, marks what is left out, and totals the tab', async () => {
  const { user } = await phoneIn('en-US');
  await user.add('Savings', 120_000, { currencySymbol: '¥' });
  await user.add('Slow', 50, { currencySymbol: '¥' });
  await user.add('Lent', -3000.5);
  const tabId = user.tabId('Main');
  await user.run(toggleCounted, user.item('Slow').id, tabId);
  await user.run(changeSettings, { sortMode: 'amountAsc', totalMode: 6 });
  expect(user.exporting.clip(tabId)).toBe(
    'Lent: -3,000.50\nSlow: ¥ 50 (left out)\nSavings: ¥ 120,000\nTotal: ¥ 116,999.50',
  );
  await user.set('Lent', 2500, { currencySymbol: '$' });
  expect(user.exporting.clip(tabId)).toContain(
    'Total: 122,500 (Mixed symbols: ¥ 120,000 / $ 2,500)',
  );
});
