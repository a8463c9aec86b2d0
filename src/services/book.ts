import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Moment } from '@/src/domain/actions/moment';
import type { Archive, Book } from '@/src/domain/book/model';
import { applyPatch, type Patch } from '@/src/domain/book/patch';
import { DEFAULT_SETTINGS } from '@/src/domain/book/settings';
import { createQueue } from '@/src/domain/queue';
import { lastMonthEnd, type Instant } from '@/src/domain/time';
import type { Ports } from '@/src/ports';
import { NewerDataError } from '@/src/ports/repository';

export interface BookState {
  status: 'opening' | 'ready' | 'damaged' | 'newer';
  book: Book;
  /** The time of the last write, launch or return. Screens count "today" from it. */
  now: Instant;
}

/** Works out what one user action changes. It may throw a `Refusal`. */
export type Action<Args extends unknown[]> = (
  moment: Moment,
  ...args: Args
) => Patch | Promise<Patch>;

export interface BookService {
  state: StoreApi<BookState>;
  /** Never rejects: a failure shows in `status`. */
  open(): Promise<{ created: boolean }>;
  /** Stores the action's patch, and only then shows it. Actions run one at a time. */
  run<Args extends unknown[]>(action: Action<Args>, ...args: Args): Promise<Patch>;
  /** Replaces all data in one transaction. Data that could not be opened is set aside first. */
  replace(archiveFor: (book: Book) => Archive, onProgress?: (share: number) => void): Promise<void>;
}

export function createBookService({
  repository,
  clock,
  newId,
  lifecycle,
}: Pick<Ports, 'repository' | 'clock' | 'newId' | 'lifecycle'>): BookService {
  const queue = createQueue();
  const state = createStore<BookState>(() => ({
    status: 'opening',
    book: { tabs: [], items: [], settings: DEFAULT_SETTINGS },
    now: clock.now(),
  }));
  let monthEnd = 0;

  async function load(): Promise<void> {
    const now = clock.now();
    const book = await repository.load(lastMonthEnd(now));
    monthEnd = lastMonthEnd(now);
    state.setState({ status: 'ready', book, now });
  }

  /** A new month, or a new time zone, changes each item's month-end balance. */
  async function followCalendar(): Promise<void> {
    if (lastMonthEnd(clock.now()) !== monthEnd) await load();
  }

  lifecycle.onChange((phase) => {
    if (phase !== 'active' || state.getState().status !== 'ready') return;
    state.setState({ now: clock.now() });
    // If this fails, the next action tries again and reports it.
    queue(followCalendar).catch(() => undefined);
  });

  return {
    state,
    open: () =>
      queue(async () => {
        try {
          const opening = await repository.open();
          await load();
          return opening;
        } catch (error) {
          state.setState({ status: error instanceof NewerDataError ? 'newer' : 'damaged' });
          return { created: false };
        }
      }),
    run: (action, ...args) =>
      queue(async () => {
        if (state.getState().status !== 'ready') throw new Error('The data is not open');
        await followCalendar();
        const { book } = state.getState();
        const now = clock.now();
        const patch = await action({ book, now, newId }, ...args);
        const standings = await repository.commit(patch, monthEnd);
        state.setState({ book: applyPatch(book, patch, standings), now });
        return patch;
      }),
    replace: (archiveFor, onProgress) =>
      queue(async () => {
        const { status, book } = state.getState();
        if (status !== 'ready') {
          await repository.setAside();
          await repository.open();
        }
        await repository.replaceAll(archiveFor(book), onProgress);
        // The book in memory is now out of date, so nothing may be written from it.
        monthEnd = 0;
        await load();
      }),
  };
}
