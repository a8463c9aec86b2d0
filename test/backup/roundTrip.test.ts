import fc from 'fast-check';
import { MAX_CENTS } from '@/src/constants/limits';
import { DEFAULT_SETTINGS, SORT_MODES, TOTAL_MODES } from '@/src/domain/book/settings';
import { cleanLine, cleanText } from '@/src/domain/text';
import { showsMain } from '../lock/lockedDevice';
import { createDevice } from '../support/device';
import { createSqlJsFile } from '../support/sqlJsFile';
import { backedUp, withSavings, zipOf } from './backups';

const text = (maxLength: number) =>
  fc.string({
    maxLength,
    unit: fc.oneof(
      fc.constantFrom(...'家賃"\'\\\n🏠[{='),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
  });
const name = (maxLength: number) => text(maxLength).map((typed) => cleanLine(typed) || 'x');
const instant = fc.oneof(fc.constant(1e12), fc.integer({ min: 0, max: 4e12 }));
const position = fc.integer({ min: -9, max: 9 });

const anyEntry = fc.record({
  amount: fc.bigInt(-MAX_CENTS, MAX_CENTS),
  comment: text(200).map(cleanText),
  recordedAt: instant,
  kind: fc.constantFrom('add', 'update'),
});
const anyItem = fc.record({
  name: name(40),
  currencySymbol: text(4).map(cleanLine),
  comment: text(200).map(cleanText),
  includeInTotal: fc.boolean(),
  favoriteMark: fc.nat(5),
  favIncludeInTotal: fc.boolean(),
  position,
  favoritePosition: position,
  updatedAt: instant,
  deletedAt: fc.option(instant),
  entries: fc.array(anyEntry, { minLength: 1 }),
});
const anyArchive = fc
  .record({
    tabs: fc.array(
      fc.record({ name: name(20), colorIndex: fc.option(fc.nat(9)), position, createdAt: instant }),
      { minLength: 1 },
    ),
    items: fc.array(anyItem),
    settings: fc.record({
      sortMode: fc.constantFrom(...SORT_MODES),
      totalMode: fc.constantFrom(...TOTAL_MODES),
      signLock: fc.boolean(),
      historyPeriodMonths: fc.constantFrom('auto', 24),
      currencyPresets: fc.option(fc.array(name(4), { maxLength: 10 })),
      compareTabIds: fc.tuple(fc.option(fc.constant('favorites')), fc.option(fc.constant('t0'))),
      widgetItemIds: fc.subarray(['i0', 'purged']),
    }),
  })
  .map(({ tabs, items, settings }) => ({
    tabs: tabs.map((tab, n) => ({ ...tab, id: `t${n}` })),
    items: items.map((item, n) => ({
      ...item,
      id: `i${n}`,
      tabId: item.deletedAt === null ? `t${n % tabs.length}` : 'a deleted tab',
    })),
    history: items.flatMap(({ entries }, n) =>
      entries.map((entry, m) => ({ ...entry, id: `e${n}.${m}`, itemId: `i${n}` })),
    ),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  }));

test('any data comes back field for field', async () => {
  const source = createDevice();
  const [owner, heir] = [await source.launch(), await createDevice().launch()];
  await fc.assert(
    fc.asyncProperty(anyArchive, async (archive) => {
      await owner.book.replace(() => archive);
      await owner.backup.make();
      await heir.restore(source.shared.content);
      expect(await heir.archive()).toEqual(await owner.archive());
      expect(await heir.archive()).toMatchObject({
        history: archive.history,
        settings: archive.settings,
      });
    }),
    { seed: 71, numRuns: 100 },
  );
});

test('10,000 entries come back whole, and a failure half-way changes nothing', async () => {
  const { device: source, zip, archive } = await backedUp('heavy');
  expect(source.shared.name).toBe('aridaka-backup-2026-04-15-1000.zip');
  const { device, user } = await withSavings();
  let batches = 0;
  device.file.beforeStatement = (sql) => {
    if (sql.startsWith('INSERT INTO entries') && ++batches === 3) throw new Error('disk full');
  };
  await expect(user.restore(zip)).rejects.toThrow('disk full');
  expect([user.total(), (await device.launch()).total()]).toEqual(['120,000', '120,000']);
  await user.restore(zip);
  expect(await user.archive()).toEqual(archive);
});

test('the ordinary re-savings of a backup restore the same data', async () => {
  const { zip, json, archive } = await backedUp();
  const data = JSON.parse(json);
  for (const file of [
    json,
    `\uFEFF${JSON.stringify(data, null, '\t').replaceAll('\n', '\r\n')}\r\n`,
    json.replace(/"amount":"([^"]+)"/g, '"amount":$1'),
    json.replace(/T([\d:.]+)Z/g, ' $1+0000'),
    JSON.stringify({ note: { by: 'an editor' }, ...data, settings: undefined }),
    await zipOf({
      'Backups/コピー.txt': json,
      '__MACOSX/Backups/._コピー.txt': 'x',
      'Backups/.DS_Store': 'x',
    }),
    await zipOf({ 'backup.json': json, 'read me.txt': 'x' }),
    await zipOf({ 'Backups/backup.zip': zip }),
  ]) {
    const { user } = await withSavings();
    await user.restore(file);
    expect(await user.archive()).toEqual(archive);
  }
});

test('an amount edited in the file gets an entry of its own', async () => {
  const { user, json } = await backedUp();
  const data = JSON.parse(json);
  Object.assign(data.items[1], { amount: 19.99, updatedAt: '2020-01-01T00:00:00Z' });
  data.history = data.history.filter(
    ({ itemId }: { itemId: string }) => itemId !== data.items[4].id,
  );
  await user.restore(JSON.stringify(data));
  expect([user.item('Savings').amount, (await user.entries('Savings')).length]).toEqual([
    1999n,
    26,
  ]);
  expect(await user.entries('Wallet')).toMatchObject([{ kind: 'add' }]);
});

test('a backup changes neither the lock, the purchase nor the icon', async () => {
  const data = JSON.parse((await backedUp()).json);
  Object.assign(data.settings, {
    passwordHash: 'x',
    biometricEnabled: true,
    keepLoginMinutes: 60,
    adsRemoved: true,
    appIcon: 'Night',
  });
  const { device, user } = await withSavings();
  await user.restore(JSON.stringify(data));
  expect(user.read().settings).toEqual(DEFAULT_SETTINGS);
  expect(showsMain(await device.launch())).toBe(true);

  await user.lock.setCode('5678');
  await user.purchase.request('purchase');
  await user.restore(JSON.stringify({ ...data, settings: { adsRemoved: false } }));
  expect(user.read().settings.adsRemoved).toBe(true);
  expect(await (await device.launch()).lock.checkCode('5678', 'login')).toBe('passed');
});

test('restoring over a database that cannot be opened sets it aside', async () => {
  const { zip, archive } = await backedUp();
  const damaged = new Uint8Array(4096).fill(7);
  const device = createDevice({}, createSqlJsFile(damaged));
  const user = await device.launch();
  await user.restore(zip);
  expect([await user.archive(), device.file.timesSetAside]).toEqual([archive, 1]);
});

test('so does restoring over one that opens, but whose history is damaged', async () => {
  const { device: source, zip, archive } = await backedUp();
  const bytes = Buffer.from(source.file.bytes());
  const page = bytes.indexOf(archive.history[150].id + archive.history[150].itemId) & ~4095;
  const device = createDevice(
    {},
    createSqlJsFile(new Uint8Array(bytes.fill(7, page, page + 4096))),
  );
  const user = await device.launch();
  expect(user.read().items).toHaveLength(12);
  await user.restore(zip);
  expect([await user.archive(), device.file.timesSetAside]).toEqual([archive, 1]);
});
