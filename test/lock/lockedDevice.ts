import { isConcealed } from '@/src/domain/lock/machine';
import { createDevice } from '../support/device';
import type { User } from '../support/user';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

export const showsMain = (user: User) => !isConcealed(user.lock.state.getState());

/** A phone with the passcode 1234, and the app still open after setting it. */
export async function withPasscode(keepLoginMinutes = 0) {
  const device = createDevice();
  const user = await device.launch();
  await user.add('Savings', 120_000);
  await user.lock.setCode('1234');
  await user.lock.checkCode('1234', 'change');
  await user.lock.setKeepLogin(keepLoginMinutes);
  return { device, user };
}

export async function atLogin() {
  const { device } = await withPasscode();
  return { device, user: await device.launch() };
}

export async function failFiveTimes(user: User) {
  for (let tries = 0; tries < 5; tries += 1)
    await user.lock.checkCode('0000', tries % 2 ? 'change' : 'login');
}
