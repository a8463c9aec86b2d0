import type { Cents } from '../amounts/cents';
import type { Entry, EntryLine } from './model';

type Dated = Pick<EntryLine, 'recordedAt' | 'seq'>;

export function newestFirst(a: Dated, b: Dated): number {
  return b.recordedAt - a.recordedAt || b.seq - a.seq;
}

/** The entry that an edit would make the item's latest, if that is not the latest already. */
export function latestAfterEdit(
  newestTwo: readonly EntryLine[],
  edited: EntryLine,
): EntryLine | undefined {
  const others = newestTwo.filter((entry) => entry.id !== edited.id);
  const [latest] = [...others, edited].sort(newestFirst);
  return latest?.id === newestTwo[0]?.id ? undefined : latest;
}

/** The change from the entry before, or null for an item's first entry. */
export function differenceOf({
  amount,
  previousAmount,
}: Pick<EntryLine, 'amount' | 'previousAmount'>): Cents | null {
  return previousAmount === null ? null : amount - previousAmount;
}

/** Each item's latest entry, of entries given in the order written. */
export function latestByItem(history: readonly Entry[]): Map<string, Entry> {
  const latest = new Map<string, Entry>();
  for (const entry of history) {
    if (entry.recordedAt >= (latest.get(entry.itemId)?.recordedAt ?? -Infinity))
      latest.set(entry.itemId, entry);
  }
  return latest;
}
