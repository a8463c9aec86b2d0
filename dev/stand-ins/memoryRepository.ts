import { newestFirst } from '@/src/domain/book/entries';
import type { Archive, EntryLine, Standing } from '@/src/domain/book/model';
import { itemsWithChangedHistory, mergeById, type Patch } from '@/src/domain/book/patch';
import { DEFAULT_SETTINGS } from '@/src/domain/book/settings';
import type { Instant } from '@/src/domain/time';
import type { Repository } from '@/src/ports/repository';

/** The data, with each item's entries oldest first. */
type Indexed = Archive & { lines: Map<string, EntryLine[]> };

function indexed(archive: Archive): Indexed {
  const lines = new Map<string, EntryLine[]>(archive.items.map((item) => [item.id, []]));
  const dated = archive.history.map((entry, seq) => ({ ...entry, seq })).sort(newestFirst);
  for (const entry of dated.reverse()) {
    const earlier = lines.get(entry.itemId);
    if (!earlier) throw new Error(`An entry names the missing item ${entry.itemId}`);
    earlier.push({ ...entry, previousAmount: earlier.at(-1)?.amount ?? null });
  }
  return { ...archive, lines };
}

function standingIn({ lines }: Indexed, id: string, monthEnd: Instant): Standing {
  const entries = lines.get(id) ?? [];
  const latest = entries.at(-1);
  if (!latest) throw new Error(`Item ${id} has no entry`);
  const { amount, recordedAt, previousAmount } = latest;
  const monthEndAmount = entries.findLast((entry) => entry.recordedAt <= monthEnd)?.amount ?? null;
  return { id, amount, recordedAt, previousAmount, monthEndAmount };
}

function patched({ tabs, items, history, settings }: Archive, patch: Patch): Archive {
  const removedEntryIds = patch.removedEntries?.map((entry) => entry.id);
  return {
    tabs: mergeById(tabs, patch.tabs, patch.removedTabIds),
    items: mergeById(items, patch.items, patch.removedItemIds),
    history: mergeById(history, patch.entries, removedEntryIds).filter(
      (entry) => !patch.removedItemIds?.includes(entry.itemId),
    ),
    settings: { ...settings, ...patch.settings },
  };
}

const EMPTY: Archive = { tabs: [], items: [], history: [], settings: DEFAULT_SETTINGS };

/** Keeps in memory what the SQL repository keeps on disk, and is tested against it. */
export function createMemoryRepository(): Repository {
  let data = indexed(EMPTY);
  let openings = 0;
  const orderedTabs = (): Archive['tabs'] => data.tabs.toSorted((a, b) => a.position - b.position);

  return {
    open: async () => ({ created: ++openings === 1 }),
    load: async (monthEnd) => ({
      tabs: orderedTabs(),
      items: data.items.map((item) => ({ ...item, ...standingIn(data, item.id, monthEnd) })),
      settings: data.settings,
    }),
    async commit(patch, monthEnd) {
      const next = indexed(patched(data, patch));
      const standings = itemsWithChangedHistory(patch).map((id) => standingIn(next, id, monthEnd));
      data = next;
      return standings;
    },
    async listEntries({ itemId, from = -Infinity, to = Infinity, afterId, limit }) {
      const listed = data.items
        .filter((item) => item.deletedAt === null && item.id === (itemId ?? item.id))
        .flatMap((item) => data.lines.get(item.id) ?? [])
        .filter((entry) => entry.recordedAt >= from && entry.recordedAt <= to)
        .sort(newestFirst);
      return listed.slice(listed.findIndex((entry) => entry.id === afterId) + 1).slice(0, limit);
    },
    timelines: async (itemIds) =>
      itemIds.map((id) => ({
        times: data.lines.get(id)?.map((entry) => entry.recordedAt) ?? [],
        amounts: data.lines.get(id)?.map((entry) => Number(entry.amount)) ?? [],
      })),
    countEntries: async () => data.history.length,
    readArchive: async () => ({
      tabs: orderedTabs(),
      items: data.items,
      history: data.history,
      settings: data.settings,
    }),
    async replaceAll(archive) {
      data = indexed(archive);
    },
    async setAside() {
      data = indexed(EMPTY);
    },
  };
}
