import { addItem, type BalanceInput } from '@/src/domain/actions/balances';
import { addTab } from '@/src/domain/actions/tabs';
import { sumOf } from '@/src/domain/amounts/sum';
import { listedItems } from '@/src/domain/book/order';
import { countedItems } from '@/src/domain/book/totals';
import type { Services } from '@/src/services';

/** `cents('-12.5')` is -1250n. */
export function cents(amount: string | number) {
  const [whole, fraction = ''] = String(amount).split('.');
  return BigInt(whole + fraction.padEnd(2, '0'));
}

/** The services, with shorthands that speak of items and tabs by name. */
export function userOf(services: Services) {
  const read = () => services.book.state.getState().book;
  const item = (name: string) => read().items.find((each) => each.name === name)!;
  const tabId = (name: string) => read().tabs.find((each) => each.name === name)?.id ?? name;

  return {
    ...services,
    read,
    item,
    tabId,
    question: () => services.notices.state.getState().question?.title,
    run: services.book.run,
    addTab: (name: string) => services.book.run(addTab, name),
    add(
      name: string,
      amount: string | number,
      { tab = '', ...rest }: Partial<BalanceInput> & { tab?: string } = {},
    ) {
      const input = {
        name,
        amount: cents(amount),
        currencySymbol: '',
        comment: '',
        asOf: null,
        ...rest,
      };
      return services.book.run(addItem, tabId(tab), input, 'Main');
    },
    set(name: string, amount: string | number, rest: Partial<BalanceInput> = {}) {
      const { id, currencySymbol, comment } = item(name);
      return services.history.saveBalance(id, {
        name,
        amount: cents(amount),
        currencySymbol,
        comment,
        asOf: null,
        ...rest,
      });
    },
    async restore(file: string | Uint8Array) {
      const bytes = new Uint8Array(typeof file === 'string' ? Buffer.from(file) : file);
      await services.backup.restore(
        await services.backup.read({ size: bytes.length, read: async () => bytes }),
      );
    },
    archive: () => services.ports.repository.readArchive(),
    entries: (name: string) => services.history.listEntries({ itemId: item(name).id }),
    names: (tab = 'Main') => listedItems(read(), tabId(tab)).map((each) => each.name),
    /** A tab's total as shown or, without a tab, the grand total. */
    total(tab?: string) {
      const sum = sumOf(countedItems(read(), tab === undefined ? null : tabId(tab)));
      return services.formats.amount(sum.amount, sum.currencySymbol);
    },
  };
}

export type User = ReturnType<typeof userOf>;
