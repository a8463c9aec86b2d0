import { createDevice } from '../support/device';
import { atLogin, failFiveTimes, MINUTE, SECOND, showsMain, withPasscode } from './lockedDevice';

test('only the right code opens the app, and leading zeros count', async () => {
  const device = createDevice();
  await (await device.launch()).lock.setCode('001200');
  const user = await device.launch();
  for (const wrong of ['1200', '120000', ''])
    expect(await user.lock.checkCode(wrong, 'login')).toBe('wrong');
  expect(showsMain(user)).toBe(false);
  await user.lock.checkCode('001200', 'login');
  expect(showsMain(user)).toBe(true);
});

test('leaving and returning, also during a biometric lockout, stays at Login', async () => {
  const { device, user } = await atLogin();
  device.lock.onPrompt = async () => device.stepAway(SECOND).then(() => 'lockedOut');
  for (let round = 0; round < 2; round += 1) {
    await device.stepAway(SECOND);
    expect(await user.lock.checkBiometrics('login')).toBe('lockedOut');
    expect(showsMain(user)).toBe(false);
  }
});

test('a login is kept for its period from the unlock, over returns and relaunches', async () => {
  const { device } = await withPasscode(5);
  device.wait(2 * MINUTE);
  const user = await device.launch();
  await device.stepAway(3 * MINUTE - 1);
  expect(showsMain(user)).toBe(true);
  await device.stepAway(1);
  expect(showsMain(user)).toBe(false);
});

test.each([
  ['the clock was set back', -60 * MINUTE, MINUTE],
  ['the clock was held back', MINUTE, 6 * MINUTE],
  ['the phone slept', 6 * MINUTE, MINUTE],
  ['the phone restarted', MINUTE, -MINUTE],
])('a kept login ends when %s', async (_, clock, uptime) => {
  const { device } = await withPasscode(5);
  device.now += clock;
  device.uptime += uptime;
  expect(showsMain(await device.launch())).toBe(false);
});

test('a login that has ended is not revived by setting the clock back', async () => {
  const { device } = await withPasscode(5);
  device.now += 60 * MINUTE;
  await device.launch();
  device.now -= 59 * MINUTE;
  expect(showsMain(await device.launch())).toBe(false);
});

test('five failures anywhere block input for 30 seconds, also over a relaunch', async () => {
  const { device, user } = await atLogin();
  await failFiveTimes(user);
  device.wait(10 * SECOND);
  const { lock } = await device.launch();
  expect(await lock.secondsBlocked()).toBe(20);
  expect(await lock.checkCode('1234', 'login')).toBe('ignored');
  device.now -= 60 * MINUTE;
  device.wait(20 * SECOND);
  expect(await lock.checkCode('1234', 'login')).toBe('passed');
});

test('killing the app while a code is checked does not undo the try', async () => {
  const { device } = await atLogin();
  for (let tries = 0; tries < 5; tries += 1) {
    const { lock } = await device.launch();
    await new Promise<void>((hashing) => {
      device.lock.onHash = () => new Promise(() => hashing());
      void lock.checkCode('0000', 'login');
    });
  }
  expect(await (await device.launch()).lock.secondsBlocked()).toBe(30);
});

test('a code typed before leaving opens nothing for whoever returns', async () => {
  const { device, user } = await atLogin();
  device.lock.onHash = () => device.stepAway(60 * MINUTE);
  await user.lock.checkCode('1234', 'login');
  expect(showsMain(user)).toBe(false);
});

test.each([
  ['passed', 'inactive', true],
  ['passed', 'background', true],
  ['cancelled', 'inactive', false],
  ['cancelled', 'background', false],
] as const)(
  'a prompt that is %s while the app is %s comes only once',
  async (answer, phase, opens) => {
    const { device, user: owner } = await withPasscode();
    await owner.lock.checkBiometrics('change');
    await owner.lock.setBiometricLogin(true);
    const user = await device.launch();
    expect(user.lock.state.getState().promptDue).toBe(true);
    device.lock.onPrompt = () => device.enter(phase).then(() => answer);
    await user.lock.checkBiometrics('login');
    device.wait(3 * SECOND);
    await device.enter('active');
    expect([showsMain(user), user.lock.state.getState().promptDue]).toEqual([opens, false]);
  },
);

test.each([
  [10 * SECOND, true],
  [10 * MINUTE, false],
])(
  'after %i ms in the app’s own picker, Main shows: %s; and the file is kept',
  async (ms, shows) => {
    const { device, user } = await withPasscode();
    expect(await user.lock.errand(() => device.stepAway(ms).then(() => 'file'))).toBe('file');
    expect(showsMain(user)).toBe(shows);
    await device.stepAway(SECOND);
    expect(showsMain(user)).toBe(false);
  },
);

test('the app is covered in the background whenever a code is set, and only then', async () => {
  const { device, user } = await withPasscode(60);
  await device.enter('background');
  expect([showsMain(user), device.lock.covered]).toEqual([false, true]);
  await device.enter('active');
  await user.lock.checkCode('1234', 'change');
  await user.lock.setCode('');
  await device.enter('background');
  expect([showsMain(user), device.lock.covered]).toEqual([true, false]);
});
