import type { Cents } from '../amounts/cents';
import type { Instant } from '../time';
import type { Settings } from './settings';

/** The id under which the favourites tab is opened or pinned. It is not a stored tab. */
export const FAVORITES = 'favorites';

export interface Tab {
  id: string;
  name: string;
  /** Null follows the tab's position. */
  colorIndex: number | null;
  position: number;
  createdAt: Instant;
}

/** What the user sets on an item. */
export interface ItemFields {
  id: string;
  /** A trashed item keeps the id of a deleted tab. */
  tabId: string;
  name: string;
  currencySymbol: string;
  comment: string;
  includeInTotal: boolean;
  /** 0 for none, else the mark's style. */
  favoriteMark: number;
  favIncludeInTotal: boolean;
  position: number;
  favoritePosition: number;
  updatedAt: Instant;
  deletedAt: Instant | null;
}

/** What an item's history says of it. The repository works it out; nothing else writes it. */
export interface Standing {
  id: string;
  /** The amount and date of the latest entry. */
  amount: Cents;
  recordedAt: Instant;
  /** The amount of the entry before the latest. */
  previousAmount: Cents | null;
  /** The balance at the end of last month. */
  monthEndAmount: Cents | null;
}

export type Item = ItemFields & Standing;

export interface Entry {
  id: string;
  itemId: string;
  amount: Cents;
  comment: string;
  recordedAt: Instant;
  kind: 'add' | 'update';
}

/** An entry with the amount of the one before it by date. */
export interface EntryLine extends Entry {
  previousAmount: Cents | null;
  /** Rises in the order of writing, which settles entries at the same instant. */
  seq: number;
}

/** One item's entries, oldest first, in the compact form that graphs need. */
export interface Timeline {
  times: number[];
  /** Cents, which for one item fit a safe integer. Add them as bigint. */
  amounts: number[];
}

/** All that Main shows. Tabs are in order, and items include those in the trash. */
export interface Book {
  tabs: Tab[];
  items: Item[];
  settings: Settings;
}

/** All stored data. Entries are in the order in which they were written. */
export interface Archive {
  tabs: Tab[];
  items: ItemFields[];
  history: Entry[];
  settings: Settings;
}
