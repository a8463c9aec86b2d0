import { updateItem, type BalanceInput } from '@/src/domain/actions/balances';
import { recordById } from '@/src/domain/book/lookup';
import type { Entry, EntryLine } from '@/src/domain/book/model';
import type { Patch } from '@/src/domain/book/patch';
import { Refusal } from '@/src/domain/refusal';
import { dayEnd, type Instant } from '@/src/domain/time';
import type { Repository } from '@/src/ports/repository';
import type { BookService } from './book';

/** Reads the history, and runs the actions that depend on it. */
export interface HistoryService extends Pick<Repository, 'listEntries' | 'timelines'> {
  /** The entry that gives an item's balance at the end of a day, if it had one. */
  balanceOn(itemId: string, day: Instant): Promise<EntryLine | undefined>;
  saveBalance(itemId: string, input: BalanceInput): Promise<Patch>;
  changeEntry(entry: Entry): Promise<Patch>;
  deleteEntry(entry: Entry): Promise<Patch>;
}

export function createHistoryService(repository: Repository, book: BookService): HistoryService {
  async function balanceOn(itemId: string, day: Instant): Promise<EntryLine | undefined> {
    return (await repository.listEntries({ itemId, to: dayEnd(day), limit: 1 }))[0];
  }

  return {
    listEntries: (query) => repository.listEntries(query),
    timelines: (itemIds) => repository.timelines(itemIds),
    balanceOn,
    saveBalance: (itemId, input) =>
      book.run(async (moment) => {
        const standing =
          input.asOf === null
            ? recordById(moment.book.items, itemId)
            : await balanceOn(itemId, input.asOf);
        return updateItem(moment, itemId, input, standing);
      }),
    changeEntry: (entry) => book.run(() => ({ entries: [entry] })),
    deleteEntry: (entry) =>
      book.run(async () => {
        const entries = await repository.listEntries({ itemId: entry.itemId, limit: 2 });
        if (entries.length < 2) throw new Refusal('onlyEntry');
        return { removedEntries: [entry] };
      }),
  };
}
