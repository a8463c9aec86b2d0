import type { Billing, StoreAnswer, StoreFailure } from '@/src/ports/billing';
import type { Switches } from '../switches';

export type Holding = 'none' | 'pending' | 'paid' | 'acknowledged';

/** What the store remembers apart from the app, and how it is told to behave. */
export interface StoreAccount {
  holding: Holding;
  command: Switches['billing'];
}

const UNREACHABLE: StoreFailure = { kind: 'failed', trouble: 'unreachable' };
const REFUSED: StoreFailure = {
  kind: 'failed',
  trouble: 'other',
  message: 'The test store declined this request.',
};

/** A waiting payment is approved by the command `success`, and declined by `cancel`. */
function holdingOn({ holding, command }: StoreAccount): Holding {
  if (command === 'refunded' || (command === 'cancel' && holding === 'pending')) return 'none';
  if (command === 'success' && holding === 'pending') return 'paid';
  return command === 'owned' && holding !== 'acknowledged' ? 'paid' : holding;
}

export function createFakeStore(account: StoreAccount, onUpdate: Billing['onUpdate']): Billing {
  function answer(): StoreAnswer {
    if (account.holding === 'none') return { kind: 'unowned' };
    if (account.holding === 'pending') return { kind: 'pending' };
    return { kind: 'owned', receipt: account.holding === 'paid' ? 'receipt' : null };
  }

  async function check(): Promise<StoreAnswer> {
    if (account.command === 'unreachable') return UNREACHABLE;
    account.holding = holdingOn(account);
    return answer();
  }

  const restore = async (): Promise<StoreAnswer> =>
    account.command === 'error' ? REFUSED : check();

  return {
    check,
    restore,
    onUpdate,
    getProduct: async () =>
      account.command === 'unreachable' ? UNREACHABLE : { kind: 'onSale', price: '$2.99' },
    async purchase() {
      if (account.command === 'cancel') return { kind: 'cancelled' };
      const before = await restore();
      if (before.kind !== 'unowned') return before;
      account.holding = account.command === 'pending' ? 'pending' : 'paid';
      return answer();
    },
    async acknowledge() {
      if (account.command === 'unreachable') throw new Error('The store is unreachable');
      if (account.holding === 'paid') account.holding = 'acknowledged';
    },
  };
}
