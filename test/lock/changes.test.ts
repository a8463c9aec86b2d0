import { createDevice } from '../support/device';
import { atLogin, failFiveTimes, SECOND, showsMain, withPasscode } from './lockedDevice';

const unproved = { reason: 'unproved' };

test('recovery works during the block, clears it, and keeps the data', async () => {
  const { device, user } = await atLogin();
  await failFiveTimes(user);
  await user.lock.checkBiometrics('change');
  expect(showsMain(user)).toBe(false);
  await user.lock.setCode('567890');
  expect([showsMain(user), user.total()]).toEqual([true, '120,000']);
  const { lock } = await device.launch();
  expect(await lock.checkCode('1234', 'login')).toBe('wrong');
  expect(await lock.checkCode('567890', 'login')).toBe('passed');
});

test.each(['failed', 'cancelled', 'lockedOut', 'unavailable'] as const)(
  'a check that is %s changes nothing',
  async (answer) => {
    const { device, user } = await atLogin();
    const { stored } = device.lock;
    device.lock.onPrompt = async () => answer;
    await user.lock.checkBiometrics('change');
    await expect(user.lock.setCode('')).rejects.toMatchObject(unproved);
    await expect(user.lock.setBiometricLogin(false)).rejects.toMatchObject(unproved);
    expect([showsMain(user), device.lock.stored]).toEqual([false, stored]);
  },
);

test('one check allows one change, and lapses on leaving the screen or the app', async () => {
  const { device, user } = await withPasscode(60);
  for (const spend of [
    () => user.lock.setCode('5678'),
    user.lock.endPermit,
    () => device.stepAway(SECOND),
  ]) {
    await user.lock.checkBiometrics('change');
    await spend();
    await expect(user.lock.setCode('0000')).rejects.toMatchObject(unproved);
  }
});

test('a login is no permit to loosen the lock, and tightening it needs none', async () => {
  const { user } = await withPasscode(30);
  await user.lock.checkCode('1234', 'login');
  await expect(user.lock.setKeepLogin(60)).rejects.toMatchObject(unproved);
  await expect(user.lock.setBiometricLogin(true)).rejects.toMatchObject(unproved);
  await user.lock.setKeepLogin(5);
  expect(user.lock.state.getState().memory.keepLoginMinutes).toBe(5);
});

test.each(['123', '123456789', '12a4', '１２３４'])('%s is no passcode', async (code) => {
  const device = createDevice();
  await expect((await device.launch()).lock.setCode(code)).rejects.toThrow('4 to 8 digits');
  expect(device.lock.stored).toBeNull();
});

test('a failed write keeps the old code', async () => {
  const { device, user } = await atLogin();
  await user.lock.checkBiometrics('change');
  device.lock.writable = false;
  await expect(user.lock.setCode('5678')).rejects.toThrow('unwritable');
  expect(showsMain(user)).toBe(false);
  expect(await user.lock.checkCode('1234', 'login')).toBe('passed');
});

test('the record is salted, and nothing of it is stored anywhere else', async () => {
  const { device, user } = await withPasscode();
  const first = JSON.parse(device.lock.stored!);
  expect(first).toMatchObject({ version: 1, cost: 600_000, length: 4, biometric: false });
  const elsewhere = [...device.preferences.values(), Buffer.from(device.file.bytes())].join();
  for (const secret of [first.hash, first.salt, '1234']) expect(elsewhere).not.toContain(secret);
  await user.lock.checkCode('1234', 'change');
  await user.lock.setCode('1234');
  expect(JSON.parse(device.lock.stored!).hash).not.toBe(first.hash);
});

test('an unreadable secure store opens the app with a notice, and the lock returns with it', async () => {
  const { device } = await withPasscode();
  device.lock.readable = false;
  const user = await device.launch();
  expect([showsMain(user), user.question()]).toEqual([true, 'The lock is off for now']);
  device.lock.readable = true;
  expect(showsMain(await device.launch())).toBe(false);
});

test('a record that has vanished is reported once', async () => {
  const { device } = await withPasscode();
  device.lock.stored = null;
  expect((await device.launch()).question()).toBe('Your passcode is gone');
  expect((await device.launch()).question()).toBeUndefined();
});

test('a record left by an earlier install is dropped, but not if only the preferences are lost', async () => {
  const { device } = await withPasscode();
  const reinstalled = createDevice();
  reinstalled.lock.stored = device.lock.stored;
  expect([showsMain(await reinstalled.launch()), reinstalled.lock.stored]).toEqual([true, null]);
  device.preferences.clear();
  expect(showsMain(await device.launch())).toBe(false);
});
