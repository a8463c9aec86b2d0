import type { PlayModule, PlayReply } from '@/modules/store-billing';
import type { Billing, StoreAnswer, StoreFailure } from '@/src/ports/billing';

const CODE = {
  SERVICE_TIMEOUT: -3,
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
};
const STATE = { PURCHASED: 1, PENDING: 2 };

/** Play's own message is for developers, so the app words each code itself. */
const TROUBLES: Record<number, StoreFailure['trouble']> = {
  [CODE.SERVICE_TIMEOUT]: 'unreachable',
  [CODE.SERVICE_DISCONNECTED]: 'unreachable',
  [CODE.SERVICE_UNAVAILABLE]: 'unreachable',
  [CODE.NETWORK_ERROR]: 'unreachable',
  [CODE.FEATURE_NOT_SUPPORTED]: 'notAllowed',
  [CODE.BILLING_UNAVAILABLE]: 'notAllowed',
  [CODE.ITEM_UNAVAILABLE]: 'notOnSale',
};

function failureOf(code: number): StoreFailure {
  return { kind: 'failed', trouble: TROUBLES[code] ?? 'other' };
}

function answerOf({ code, purchases = [] }: PlayReply): StoreAnswer {
  if (code === CODE.USER_CANCELED) return { kind: 'cancelled' };
  if (code !== CODE.OK) return failureOf(code);
  const paid = purchases.find(({ state }) => state === STATE.PURCHASED);
  if (paid) return { kind: 'owned', receipt: paid.acknowledged ? null : paid.token };
  if (purchases.some(({ state }) => state === STATE.PENDING)) return { kind: 'pending' };
  return { kind: purchases.length === 0 ? 'unowned' : 'unknown' };
}

export function createPlayBilling(store: PlayModule, productId: string): Billing {
  const check = async (): Promise<StoreAnswer> => answerOf(await store.getPurchases(productId));
  return {
    check,
    restore: check,
    async getProduct() {
      const { code, price } = await store.getProduct(productId);
      return price ? { kind: 'onSale', price } : failureOf(code);
    },
    async purchase() {
      const reply = await store.purchase(productId);
      const answer = answerOf(reply);
      // Only a query says what is owned.
      return reply.code === CODE.ITEM_ALREADY_OWNED || answer.kind === 'unowned' ? check() : answer;
    },
    async acknowledge(receipt) {
      const { code } = await store.acknowledge(receipt);
      if (code !== CODE.OK) throw new Error(`Play answered ${code}`);
    },
    onUpdate: (listener) => void store.addListener('onStoreUpdate', listener),
  };
}
