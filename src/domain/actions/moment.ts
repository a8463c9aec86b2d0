import type { Book } from '../book/model';
import type { Instant } from '../time';

/** What an action may know: the book as it stands, the time, and a source of ids. */
export interface Moment {
  book: Book;
  now: Instant;
  newId: () => string;
}
