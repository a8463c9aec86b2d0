import type { Billing } from '@/src/ports/billing';
import { switches, type Switches } from '../switches';
import { createFakeStore, type Holding } from './fakeStore';

const KEY = 'stand-in.store';

export function createBrowserBilling(): Billing {
  const account = {
    get command(): Switches['billing'] {
      return switches.getState().billing;
    },
    get holding(): Holding {
      return (localStorage.getItem(KEY) ?? 'none') as Holding;
    },
    set holding(holding) {
      localStorage.setItem(KEY, holding);
    },
  };
  return createFakeStore(account, (listener) =>
    switches.subscribe((now, before) => now.billing !== before.billing && listener()),
  );
}
