import { MIGRATIONS } from '@/src/data/database/migrations';
import { createDevice } from '../support/device';
import { createSqlJsFile } from '../support/sqlJsFile';
import type { User } from '../support/user';

const statusOf = (user: User) => user.book.state.getState().status;

test('a damaged database is reported, and neither written to nor replaced', async () => {
  const device = createDevice({}, createSqlJsFile(new Uint8Array(4096).fill(7)));
  const statements: string[] = [];
  device.file.beforeStatement = (sql) => void statements.push(sql);
  const user = await device.launch();
  expect(statusOf(user)).toBe('damaged');
  await expect(user.add('A', 1)).rejects.toThrow();
  expect(statements.filter((sql) => !sql.startsWith('PRAGMA'))).toEqual([]);
  expect(device.file.timesSetAside).toBe(0);
});

test('a database from a later release is left as it is', async () => {
  const device = createDevice();
  await (await device.launch()).add('A', 1);
  await (await device.file.connect()).execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = device.file.bytes();
  expect(statusOf(await device.launch())).toBe('newer');
  expect(Buffer.compare(device.file.bytes(), before)).toBe(0);
});

test('a first launch that fails part-way can be tried again', async () => {
  const device = createDevice();
  device.file.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('disk full');
  };
  const user = await device.launch();
  expect(statusOf(user)).toBe('damaged');
  device.file.beforeStatement = () => {};
  expect([await user.book.open(), statusOf(user)]).toEqual([{ created: true }, 'ready']);
});
