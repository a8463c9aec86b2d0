import type { Archive, Book, EntryLine, Standing, Timeline } from '@/src/domain/book/model';
import type { Patch } from '@/src/domain/book/patch';
import type { Instant } from '@/src/domain/time';

export interface EntryQuery {
  itemId?: string;
  /** Both ends are included. */
  from?: Instant;
  to?: Instant;
  /** Continues a listing after this entry. */
  afterId?: string;
  limit?: number;
}

/** The stored data comes from a later release, and must be left as it is. */
export class NewerDataError extends Error {}

/**
 * The stored tabs, items, entries and settings. Each call is one transaction, and calls take
 * effect in the order made. `monthEnd` is the instant that `monthEndAmount` is read at.
 */
export interface Repository {
  /** Comes first, and may be repeated after a failure. `created` says that nothing was stored. */
  open(): Promise<{ created: boolean }>;
  load(monthEnd: Instant): Promise<Book>;
  /** Returns the new standing of each item whose history changed. */
  commit(patch: Patch, monthEnd: Instant): Promise<Standing[]>;
  /** Newest first, without the entries of trashed items. */
  listEntries(query: EntryQuery): Promise<EntryLine[]>;
  /** One for each id, in the same order. */
  timelines(itemIds: readonly string[]): Promise<Timeline[]>;
  countEntries(): Promise<number>;
  readArchive(): Promise<Archive>;
  /** `onProgress` is given the share done, from 0 to 1. */
  replaceAll(archive: Archive, onProgress?: (share: number) => void): Promise<void>;
  /** Keeps data that cannot be opened under another name, so that `open` starts afresh. */
  setAside(): Promise<void>;
}
