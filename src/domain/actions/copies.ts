import type { Entry, Item } from '../book/model';
import type { Moment } from './moment';

/** A copy has a new id, one starting entry, and is not a favourite. */
export function copyOfItem({ now, newId }: Moment, original: Item): { item: Item; entry: Entry } {
  const item = { ...original, id: newId(), favoriteMark: 0, updatedAt: now };
  const { id: itemId, amount, comment } = item;
  return { item, entry: { id: newId(), itemId, amount, comment, recordedAt: now, kind: 'add' } };
}
