import type { AppStoreModule, AppStoreReply } from '@/modules/store-billing';
import type { Billing, StoreAnswer, StoreFailure } from '@/src/ports/billing';

const TROUBLES: Record<string, StoreFailure['trouble']> = {
  networkError: 'unreachable',
  notAvailableInStorefront: 'notOnSale',
  productUnavailable: 'notOnSale',
  purchaseNotAllowed: 'notAllowed',
};

function failureOf({ status, message }: AppStoreReply): StoreFailure {
  return { kind: 'failed', trouble: TROUBLES[status] ?? 'other', message };
}

function answerOf(reply: AppStoreReply): StoreAnswer {
  const { status, transactions = [] } = reply;
  if (status === 'pending') return { kind: 'pending' };
  if (status === 'userCancelled') return { kind: 'cancelled' };
  if (status !== 'ok') return failureOf(reply);
  const held = transactions.find(({ verified, revoked }) => verified && !revoked);
  if (held) return { kind: 'owned', receipt: held.id };
  if (transactions.some(({ verified }) => !verified))
    return { kind: 'failed', trouble: 'unverified' };
  return { kind: transactions.length === 0 ? 'unknown' : 'unowned' };
}

export function createAppStoreBilling(store: AppStoreModule, productId: string): Billing {
  const check = async (): Promise<StoreAnswer> => answerOf(await store.getPurchases(productId));
  return {
    check,
    async getProduct() {
      const reply = await store.getProduct(productId);
      return reply.price ? { kind: 'onSale', price: reply.price } : failureOf(reply);
    },
    purchase: async () => answerOf(await store.purchase(productId)),
    async restore() {
      const synced = await store.sync();
      return synced.status === 'ok' ? check() : answerOf(synced);
    },
    acknowledge: (receipt) => store.acknowledge(receipt),
    onUpdate: (listener) => void store.addListener('onStoreUpdate', listener),
  };
}
