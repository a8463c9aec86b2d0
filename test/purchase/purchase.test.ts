import fc from 'fast-check';
import type { StoreAnswer } from '@/src/ports/billing';
import { createDevice, settled } from '../support/device';
import type { User } from '../support/user';

const adFree = (user: User) => user.read().settings.adsRemoved;
const outcome = (user: User) => user.purchase.state.getState().outcome;

async function buying(command: 'success' | 'pending') {
  const device = createDevice();
  device.store.command = command;
  const user = await device.launch();
  await user.purchase.request('purchase');
  return { device, user };
}

test('a purchase is stored before it is acknowledged, and a second tap starts nothing', async () => {
  const device = createDevice();
  const user = await device.launch();
  const purchase = jest.spyOn(device.billing, 'purchase');
  const storedFirst: boolean[] = [];
  jest
    .spyOn(device.billing, 'acknowledge')
    .mockImplementation(async () => void storedFirst.push(adFree(user)));
  await Promise.all([user.purchase.request('purchase'), user.purchase.request('purchase')]);
  expect([purchase.mock.calls.length, storedFirst]).toEqual([1, [true]]);
});

test('neither an unreachable store, an error nor an empty answer takes a purchase away', async () => {
  const { device } = await buying('success');
  device.store.command = 'unreachable';
  device.wait(48 * 3_600_000);
  const user = await device.launch();
  await user.purchase.request('restore');
  expect(outcome(user)).toMatchObject({ trouble: 'unreachable' });
  jest
    .spyOn(device.billing, 'check')
    .mockRejectedValueOnce(new Error())
    .mockResolvedValueOnce({ kind: 'unknown' });
  for (let round = 0; round < 2; round += 1) await device.stepAway(1);
  expect(adFree(user)).toBe(true);
});

test('a refund brings the ads back on the next return', async () => {
  const { device, user } = await buying('success');
  device.store.command = 'refunded';
  await device.stepAway(1);
  expect(adFree(user)).toBe(false);
});

test('buying what the account already owns removes the ads', async () => {
  const device = createDevice();
  const user = await device.launch();
  device.store.holding = 'acknowledged';
  await user.purchase.request('purchase');
  expect(adFree(user)).toBe(true);
});

test('a payment approved while the app was closed is granted, and acknowledged with a retry', async () => {
  const { device, user } = await buying('pending');
  expect([adFree(user), outcome(await device.launch())]).toEqual([false, { kind: 'pending' }]);
  device.store.command = 'success';
  jest.spyOn(device.billing, 'acknowledge').mockRejectedValueOnce(new Error());
  expect([adFree(await device.launch()), device.store.holding]).toEqual([true, 'paid']);
  await device.launch();
  expect(device.store.holding).toBe('acknowledged');
});

test('after a pending payment is declined, Buy works again', async () => {
  const { device, user } = await buying('pending');
  device.store.command = 'cancel';
  await device.stepAway(1);
  expect([adFree(user), outcome(user)]).toEqual([false, null]);
  device.store.command = 'success';
  await user.purchase.request('purchase');
  expect(adFree(user)).toBe(true);
});

test('launch does not wait for the store, and its late answer cannot undo a purchase', async () => {
  const device = createDevice();
  let answer!: (late: StoreAnswer) => void;
  jest
    .spyOn(device.billing, 'check')
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const user = await device.launch();
  await user.purchase.request('purchase');
  answer({ kind: 'unowned' });
  await settled();
  expect(adFree(user)).toBe(true);
});

test('whoever paid ends up without ads and acknowledged, and nobody else does', async () => {
  const step = fc.record({
    act: fc.constantFrom('purchase', 'purchase', 'restore', 'return', 'relaunch', 'dieAfterPaying'),
    command: fc.constantFrom(
      'success',
      'cancel',
      'error',
      'owned',
      'pending',
      'refunded',
      'unreachable',
    ),
    writesFail: fc.boolean(),
    acknowledgingFails: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step),
      fc.constantFrom('success', 'cancel', 'pending'),
      async (steps, last) => {
        const device = createDevice();
        const { store, billing, file } = device;
        const { acknowledge } = billing;
        let user = await device.launch();
        let everPaid = false;

        for (const { act, command, writesFail, acknowledgingFails } of steps) {
          store.command = command;
          billing.acknowledge = acknowledgingFails
            ? () => Promise.reject(new Error())
            : acknowledge;
          file.beforeStatement = (sql) => {
            if (writesFail && sql === 'COMMIT') throw new Error('disk full');
          };
          if (act === 'purchase' || act === 'restore') await user.purchase.request(act);
          if (act === 'return') await device.stepAway(1);
          if (act === 'dieAfterPaying') await billing.purchase();
          if (act === 'dieAfterPaying' || act === 'relaunch') user = await device.launch();
          everPaid ||= store.holding === 'paid' || store.holding === 'acknowledged';
          if (!everPaid) expect(adFree(user)).toBe(false);
          if (store.holding === 'acknowledged') expect(adFree(user)).toBe(true);
        }

        file.beforeStatement = () => {};
        billing.acknowledge = acknowledge;
        store.command = last;
        user = await device.launch();
        expect(store.holding).not.toBe('paid');
        expect(adFree(user)).toBe(store.holding === 'acknowledged');
        file.dispose();
      },
    ),
    { seed: 51, numRuns: 400 },
  );
});
