import { pbkdf2Sync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createDevice } from '../support/device';
import { createSqlJsFile } from '../support/sqlJsFile';
import type { User } from '../support/user';

// Each file was written by the release that introduced its format. None is ever edited.
const stored = (name: string) => new Uint8Array(readFileSync(path.join(__dirname, name)));

async function expectTheSameBook(user: User) {
  expect(user.read().tabs).toMatchObject([
    { name: 'Bank', colorIndex: 6 },
    { name: '財布', colorIndex: null },
  ]);
  expect([user.total('Bank'), user.total('財布'), user.total('favorites')]).toEqual([
    '¥ 95,000',
    '€ −12.34',
    '¥ 95,000',
  ]);
  expect(await user.entries('Savings')).toMatchObject([
    { amount: 9_500_000n, comment: '家賃 "5月" 🏠', recordedAt: Date.parse('2026-04-15T01:00Z') },
    { amount: 12_000_000n, kind: 'add' },
  ]);
  expect(user.item('Deposit')).toMatchObject({
    amount: 99_999_999_999_999n,
    includeInTotal: false,
  });
  expect(user.item('Closed').deletedAt).not.toBeNull();
  expect(user.read().settings).toMatchObject({ signLock: true, currencyPresets: ['¥', 'zł'] });
}

test('a version 1 database opens whole', async () => {
  await expectTheSameBook(
    await createDevice({}, createSqlJsFile(stored('database-v1.db'))).launch(),
  );
});

test('a version 1 backup restores whole', async () => {
  const user = await createDevice().launch();
  await user.restore(stored('backup-v1.zip'));
  await expectTheSameBook(user);
});

test('a version 1 lock record takes its passcode', async () => {
  const hash = async (code: string, salt: string, rounds: number) =>
    pbkdf2Sync(code, salt, rounds, 32, 'sha256').toString('hex');
  const device = createDevice({ hasher: { hash, newSalt: () => '' } });
  await device.launch();
  device.lock.stored = Buffer.from(stored('lock-v1.json')).toString();
  expect(await (await device.launch()).lock.checkCode('001234', 'login')).toBe('passed');
});
