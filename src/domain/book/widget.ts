import { liveItems } from './lookup';
import type { Book, Item } from './model';

/** In the order chosen. A deleted item leaves its slot. */
export function widgetItems(book: Book): Item[] {
  return book.settings.widgetItemIds.flatMap(
    (id) => liveItems(book).find((item) => item.id === id) ?? [],
  );
}
