import { createAppStoreBilling } from '@/src/device/billing/appStore';
import { createPlayBilling } from '@/src/device/billing/play';

/** A native module that gives one reply to every call, except those named in `others`. */
function moduleReplying<Reply>(reply: Reply, others: Record<string, Reply> = {}) {
  const call = (name: string) => jest.fn().mockResolvedValue(others[name] ?? reply);
  return {
    getProduct: call('getProduct'),
    purchase: call('purchase'),
    getPurchases: call('getPurchases'),
    acknowledge: call('acknowledge'),
    sync: call('sync'),
    addListener: jest.fn(),
  };
}

describe('the App Store', () => {
  const good = { id: '7', verified: true, revoked: false };
  const refunded = { ...good, id: '6', revoked: true };

  test.each([
    [
      { status: 'ok', transactions: [good] },
      { kind: 'owned', receipt: '7' },
    ],
    [
      { status: 'ok', transactions: [refunded, good] },
      { kind: 'owned', receipt: '7' },
    ],
    [{ status: 'ok', transactions: [refunded] }, { kind: 'unowned' }],
    [{ status: 'ok', transactions: [{ ...good, verified: false }] }, { trouble: 'unverified' }],
    [{ status: 'ok', transactions: [{ ...refunded, verified: false }] }, { trouble: 'unverified' }],
    [{ status: 'ok', transactions: [] }, { kind: 'unknown' }],
    [{ status: 'pending' }, { kind: 'pending' }],
    [{ status: 'userCancelled' }, { kind: 'cancelled' }],
    [{ status: 'networkError' }, { trouble: 'unreachable' }],
    [{ status: 'notAvailableInStorefront' }, { trouble: 'notOnSale' }],
    [{ status: 'productUnavailable' }, { trouble: 'notOnSale' }],
    [{ status: 'purchaseNotAllowed' }, { trouble: 'notAllowed' }],
    [
      { status: 'unknown', message: 'No luck' },
      { trouble: 'other', message: 'No luck' },
    ],
  ])('%j is %j', async (reply, answer) => {
    const billing = createAppStoreBilling(moduleReplying(reply), 'product');
    for (const call of ['purchase', 'check', 'restore'] as const)
      expect(await billing[call]()).toMatchObject(answer);
  });

  test('only Restore asks the user to sign in, and the price is the store’s text', async () => {
    const store = moduleReplying({ status: 'ok', price: '¥400' });
    const billing = createAppStoreBilling(store, 'product');
    expect(await billing.getProduct()).toEqual({ kind: 'onSale', price: '¥400' });
    await billing.check();
    expect(store.sync).not.toHaveBeenCalled();
    await billing.restore();
    expect(store.sync).toHaveBeenCalledTimes(1);
  });
});

describe('Google Play', () => {
  const paid = { token: 't', state: 1, acknowledged: false };

  test.each([
    [[paid], { kind: 'owned', receipt: 't' }],
    [[{ ...paid, acknowledged: true }], { kind: 'owned', receipt: null }],
    [[{ ...paid, state: 2 }], { kind: 'pending' }],
    [[{ ...paid, state: 0 }], { kind: 'unknown' }],
    [[], { kind: 'unowned' }],
  ])('the purchases %j are %j', async (purchases, answer) => {
    const billing = createPlayBilling(moduleReplying({ code: 0, purchases }), 'product');
    expect([await billing.purchase(), await billing.restore()]).toEqual([answer, answer]);
  });

  test.each(
    Object.entries({
      unreachable: [-3, -1, 2, 12],
      notAllowed: [-2, 3],
      notOnSale: [4],
      other: [5, 6, 8, 99],
    }),
  )('the trouble is "%s" for the codes %j', async (trouble, codes) => {
    for (const code of codes) {
      const billing = createPlayBilling(moduleReplying({ code, purchases: [] }), 'product');
      for (const call of ['getProduct', 'purchase', 'check'] as const)
        expect(await billing[call]()).toEqual({ kind: 'failed', trouble });
      await expect(billing.acknowledge('t')).rejects.toThrow(String(code));
    }
  });

  test.each([
    [1, 'cancelled'],
    [7, 'owned'],
    [0, 'owned'],
  ])('a sheet that ends with only the code %i is %s', async (code, kind) => {
    const store = moduleReplying(
      { code: 0, purchases: [paid] },
      { purchase: { code, purchases: [] } },
    );
    expect(await createPlayBilling(store, 'product').purchase()).toMatchObject({ kind });
  });
});
