import { constants, deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { BackupProblem } from '@/src/domain/backup/problem';
import { backedUp, withSavings, zipOf } from './backups';

const made = backedUp();

/** The backup's JSON, with one value replaced. `path` is such as `items[0].name`. */
function edited(json: string, path: string, value: unknown) {
  const data = JSON.parse(json);
  const keys = path.match(/\w+/g)!;
  keys.slice(0, -1).reduce((part, key) => part[key], data)[keys.at(-1)!] = value;
  return JSON.stringify(data);
}

async function expectRefusal(file: string | Uint8Array, reason: string, place = '') {
  const { device, user } = await withSavings();
  await expect(user.restore(file)).rejects.toMatchObject({ reason, place });
  expect((await device.launch()).total()).toBe('120,000');
}

test('a file that is no whole backup is refused with its cause', async () => {
  const { device, user, json, zip } = await made;
  await user.exporting.shareCsv(null, 'balances');
  const stored = Buffer.from(await zipOf({ 'backup.json': json }, 'STORE'));
  stored.write('X', stored.indexOf('Savings'));

  for (const [reason, files] of Object.entries({
    empty: ['', '\uFEFF\n'],
    notJson: [json.slice(0, json.length / 2), device.shared.content],
    notABackup: ['[]', 'null', '{"name":"other"}', '['.repeat(1e7), `[${'{},'.repeat(2e6)}0]`],
    newer: [edited(json, 'version', 999)],
    encoding: [
      Buffer.from(json, 'latin1'),
      Buffer.from(`\uFEFF${json}`, 'utf16le'),
      Buffer.from(json.replaceAll('¥', '$'), 'utf16le'),
    ],
    damagedZip: [zip.slice(0, -30), stored],
    notOneFile: [await zipOf({}), await zipOf({ 'a.json': json, 'b.json': json })],
  })) {
    for (const file of files) await expectRefusal(file, reason);
  }
});

test.each([
  ['items[1].amount', '1,000', 'badValue'],
  ['items[1].amount', 0.001, 'badValue'],
  ['items[1].amount', '1000000000000.00', 'overLimit'],
  ['items[1].name', ' ', 'badValue'],
  ['items[1].name', '銀'.repeat(41), 'overLimit'],
  ['items[1].includeInTotal', 'yes', 'badValue'],
  ['items[1].tabId', 'no such tab', 'missingReference'],
  ['tabs[0].colorIndex', 10, 'overLimit'],
  ['tabs', Array(51).fill({}), 'overLimit'],
  ['history', undefined, 'badValue'],
  ['history[7].itemId', 'no such item', 'missingReference'],
  ['history[7].recordedAt', '2026-02-30T00:00:00Z', 'badValue'],
  ['history[7].recordedAt', '2026-02-03T10:00:00', 'badValue'],
  ['history[7].recordedAt', '0026-02-03T10:00:00Z', 'overLimit'],
  ['settings.totalMode', 8, 'badValue'],
])('a wrong %s is refused by name (%#)', async (place, value, reason) => {
  await expectRefusal(edited((await made).json, place, value), reason, place);
});

test.each(['tabs', 'items', 'history'])('an id used twice in %s is refused', async (list) => {
  const { json } = await made;
  const place = `${list}[1].id`;
  await expectRefusal(edited(json, place, JSON.parse(json)[list][0].id), 'repeatedId', place);
});

test('a zip that unpacks to 1 GB, and understates that, is refused in bounded memory', async () => {
  const megabyte = deflateRawSync(Buffer.alloc(1e6, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const packed = Buffer.concat([...Array(1000).fill(megabyte), deflateRawSync('')]);
  const bomb = Buffer.from(await zipOf({ 'backup.json': packed }, 'STORE'));
  for (const methodAt of [8, bomb.lastIndexOf('PK\x01\x02') + 10]) bomb[methodAt] = 8;
  const before = process.memoryUsage().arrayBuffers;
  await expectRefusal(bomb, 'tooLarge');
  expect(process.memoryUsage().arrayBuffers - before).toBeLessThan(200e6);
});

test('a file over the limit is not even read', async () => {
  const read = jest.fn();
  await expect((await made).user.backup.read({ size: 2e9, read })).rejects.toThrow('tooLarge');
  expect(read).not.toHaveBeenCalled();
});

test('a cut, flipped or retyped backup ends in a full restore or a clean refusal', async () => {
  const { zip, json } = await made;
  const data = JSON.parse(json);
  const paths = [
    ...Object.keys(data),
    ...Object.keys(data.settings).map((key) => `settings.${key}`),
    ...['tabs', 'items', 'history'].flatMap((list) =>
      Object.keys(data[list][0]).map((key) => `${list}[0].${key}`),
    ),
  ];
  const whole = fc.constantFrom(Buffer.from(json), Buffer.from(zip));
  const anyFile = fc.oneof(
    fc.tuple(whole, fc.nat()).map(([bytes, at]) => bytes.subarray(0, at % bytes.length)),
    fc
      .tuple(whole, fc.nat(), fc.nat(7))
      .map(([bytes, at, bit]) =>
        bytes.map((byte, index) => (index === at % bytes.length ? byte ^ (1 << bit) : byte)),
      ),
    fc
      .tuple(fc.constantFrom(...paths), fc.jsonValue())
      .map(([path, value]) => edited(json, path, value)),
  );
  const { device, user } = await withSavings();
  const endings = new Set();

  await fc.assert(
    fc.asyncProperty(anyFile, async (file) => {
      const before = await user.archive();
      const refusal = await user.restore(file).catch((error) => error);
      endings.add(Boolean(refusal));
      if (refusal)
        return expect([refusal, await user.archive()]).toEqual([expect.any(BackupProblem), before]);
      expect(user.read().items).toHaveLength(12);
      await user.backup.make();
      await user.restore(device.shared.content);
    }),
    { seed: 72, numRuns: 400 },
  );
  expect(endings.size).toBe(2);
});
