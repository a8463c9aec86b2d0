import { createStore, type StoreApi } from 'zustand/vanilla';
import { changeSettings } from '@/src/domain/actions/settings';
import { createQueue } from '@/src/domain/queue';
import type { Ports } from '@/src/ports';
import type { StoreAnswer, StoreFailure, StoreOffer } from '@/src/ports/billing';
import type { BookService } from './book';
import type { LockService } from './lock';

/** `unsaved`: it is paid for, but could not be stored. The next check tries again. */
export type PurchaseOutcome = StoreAnswer | { kind: 'unsaved' };

export interface PurchaseState {
  /** Null while the store is being asked. */
  offer: StoreOffer | null;
  busy: 'purchase' | 'restore' | null;
  /** How the last Buy or Restore ended, or a payment found to be waiting. */
  outcome: PurchaseOutcome | null;
}

export interface PurchaseService {
  state: StoreApi<PurchaseState>;
  /** Checks ownership silently: now, on each return, and when the store reports a change. */
  start(): void;
  /** Asks the store afresh, for a screen that has just opened. */
  refresh(): Promise<void>;
  /** Does nothing while an earlier request is under way. */
  request(call: 'purchase' | 'restore'): Promise<void>;
}

const failed = (): StoreFailure => ({ kind: 'failed', trouble: 'other' });

/** A payment has been made, and the ads have yet to go. */
export const isWaiting = (outcome: PurchaseOutcome | null): boolean =>
  outcome?.kind === 'pending' || outcome?.kind === 'unsaved';

export function createPurchaseService(
  { billing, lifecycle }: Ports,
  book: BookService,
  { errand }: LockService,
): PurchaseService {
  const state = createStore<PurchaseState>(() => ({ offer: null, busy: null, outcome: null }));
  const queue = createQueue();
  let grants = 0;

  function setAdsRemoved(adsRemoved: boolean): Promise<boolean> {
    return queue(async () => {
      if (book.state.getState().book.settings.adsRemoved !== adsRemoved)
        await book.run(changeSettings, { adsRemoved });
      return true;
    }).catch(() => false);
  }

  /** Asks the store, and makes the ads follow its answer. */
  async function follow(ask: () => Promise<StoreAnswer>): Promise<PurchaseOutcome> {
    const grantsBefore = grants;
    const answer = await ask().catch(failed);
    const unpaid = answer.kind === 'unowned' || answer.kind === 'pending';
    // An answer from before a purchase must not take that purchase away.
    if (unpaid && grants === grantsBefore) await setAdsRemoved(false);
    if (answer.kind !== 'owned') return answer;
    grants += 1;
    if (!(await setAdsRemoved(true))) return { kind: 'unsaved' };
    // The store repeats the receipt until this succeeds, so each check is a retry.
    if (answer.receipt !== null) billing.acknowledge(answer.receipt).catch(() => undefined);
    return answer;
  }

  async function checkSilently(): Promise<void> {
    const shown = state.getState().outcome;
    const found = await follow(() => billing.check());
    if (state.getState().outcome !== shown) return;
    if (isWaiting(found)) state.setState({ outcome: found });
    else if (isWaiting(shown) && (found.kind === 'owned' || found.kind === 'unowned'))
      state.setState({ outcome: null });
  }

  return {
    state,
    start() {
      billing.onUpdate(checkSilently);
      lifecycle.onChange(
        (phase) => phase === 'active' && !state.getState().busy && checkSilently(),
      );
      void checkSilently();
    },
    async refresh() {
      state.setState({ offer: null, outcome: null });
      void checkSilently();
      state.setState({ offer: await billing.getProduct().catch(failed) });
    },
    async request(call) {
      if (state.getState().busy) return;
      state.setState({ busy: call, outcome: null });
      state.setState({ outcome: await follow(() => errand(() => billing[call]())), busy: null });
    },
  };
}
