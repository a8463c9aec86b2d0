import fc from 'fast-check';
import { MAX_CENTS } from '@/src/constants/limits';
import { addItem } from '@/src/domain/actions/balances';
import * as items from '@/src/domain/actions/items';
import { changeSettings } from '@/src/domain/actions/settings';
import * as tabs from '@/src/domain/actions/tabs';
import * as trash from '@/src/domain/actions/trash';
import { SORT_MODES } from '@/src/domain/book/settings';
import type { User } from '../support/user';

const DAY = 86_400_000;

interface RefEntry {
  id: string;
  at: number;
  amount: bigint;
}
interface RefItem {
  id: string;
  tabId: string;
  counted: boolean;
  marked: boolean;
  trashed: boolean;
  entries: RefEntry[];
}

/** The simplest account of what the user has done. Entries are in the order written. */
export interface Reference {
  tabIds: string[];
  items: RefItem[];
}

export function latestOf(entries: RefEntry[], until = Infinity) {
  let latest: RefEntry | undefined;
  for (const entry of entries)
    if (entry.at <= until && (!latest || entry.at >= latest.at)) latest = entry;
  return latest;
}

interface Turn {
  user: User;
  ref: Reference;
  now: number;
  item: RefItem;
  tabId: string;
  pick: number;
  amount: bigint;
  /** Noon of an earlier day. */
  day: number;
}

const texts = { name: 'Item', currencySymbol: '¥', comment: '' };

function born(
  { ref }: Turn,
  tabId: string,
  entry: { id: string; itemId: string },
  at: number,
  amount: bigint,
  counted = true,
) {
  ref.items.push({
    id: entry.itemId,
    tabId,
    counted,
    marked: false,
    trashed: false,
    entries: [{ id: entry.id, at, amount }],
  });
}

async function overwrite(
  { user, item, amount }: Turn,
  asOf: number | null,
  at: number,
  until: number,
) {
  const before = latestOf(item.entries, until);
  const { entries } = await user.history.saveBalance(item.id, { ...texts, amount, asOf });
  if (before?.amount === amount) return;
  item.entries.push({ id: entries![0].id, at: Math.max(at, before?.at ?? at), amount });
}

/** Each step does one thing in the app and, only if that succeeded, the same in the reference. */
const STEPS: Record<
  string,
  [needs: 'nothing' | 'tab' | 'item' | 'trashed', (turn: Turn) => Promise<unknown>]
> = {
  addTab: [
    'nothing',
    async ({ user, ref }) => ref.tabIds.push((await user.addTab('Tab')).tabs![0].id),
  ],
  sort: [
    'nothing',
    ({ user, pick }) => user.run(changeSettings, { sortMode: SORT_MODES[pick % 7] }),
  ],
  add: [
    'tab',
    async (turn) => {
      const { user, tabId, amount, pick, day, now } = turn;
      const asOf = pick % 2 ? day : null;
      const { entries } = await user.run(addItem, tabId, { ...texts, amount, asOf }, 'Main');
      born(turn, tabId, entries![0], asOf ?? now, amount);
    },
  ],
  editTab: [
    'tab',
    ({ user, tabId, pick }) => user.run(tabs.editTab, tabId, { colorIndex: pick % 10 }),
  ],
  reorderTab: ['tab', ({ user, tabId, pick }) => user.run(tabs.reorderTab, tabId, pick % 3)],
  duplicateTab: [
    'tab',
    async (turn) => {
      const { user, ref, tabId, now } = turn;
      const patch = await user.run(tabs.duplicateTab, tabId, '2');
      const copyId = patch.tabs![0].id;
      ref.tabIds.push(copyId);
      ref.items
        .filter((item) => item.tabId === tabId && !item.trashed)
        .forEach((item, index) =>
          born(
            turn,
            copyId,
            patch.entries![index],
            now,
            latestOf(item.entries)!.amount,
            item.counted,
          ),
        );
    },
  ],
  deleteTab: [
    'tab',
    async ({ user, ref, tabId }) => {
      await user.run(tabs.deleteTab, tabId);
      ref.tabIds = ref.tabIds.filter((id) => id !== tabId);
      for (const item of ref.items) item.trashed ||= item.tabId === tabId;
    },
  ],
  update: ['item', (turn) => overwrite(turn, null, turn.now, Infinity)],
  backdate: ['item', (turn) => overwrite(turn, turn.day, turn.day, turn.day + DAY / 2 - 1)],
  changeEntry: [
    'item',
    async ({ user, item, pick, amount, day }) => {
      const entry = item.entries[pick % item.entries.length];
      await user.history.changeEntry({
        id: entry.id,
        itemId: item.id,
        amount,
        recordedAt: day,
        comment: '',
        kind: 'update',
      });
      Object.assign(entry, { amount, at: day });
    },
  ],
  deleteEntry: [
    'item',
    async ({ user, item, pick }) => {
      if (item.entries.length === 1) return;
      const entry = (await user.history.listEntries({ itemId: item.id }))[
        pick % item.entries.length
      ];
      await user.history.deleteEntry(entry);
      item.entries = item.entries.filter(({ id }) => id !== entry.id);
    },
  ],
  duplicate: [
    'item',
    async (turn) => {
      const { user, item, now } = turn;
      const { entries } = await user.run(items.duplicateItem, item.id);
      born(turn, item.tabId, entries![0], now, latestOf(item.entries)!.amount, item.counted);
    },
  ],
  move: [
    'item',
    ({ user, item, tabId }) =>
      user.run(items.moveItem, item.id, tabId).then(() => (item.tabId = tabId)),
  ],
  select: [
    'item',
    ({ user, item }) =>
      user.run(items.toggleCounted, item.id, item.tabId).then(() => (item.counted = !item.counted)),
  ],
  mark: [
    'item',
    ({ user, item, pick }) =>
      user.run(items.markItem, item.id, pick % 6).then(() => (item.marked = pick % 6 > 0)),
  ],
  reorder: [
    'item',
    ({ user, item, pick }) => user.run(items.reorderItem, item.tabId, item.id, pick % 3),
  ],
  trash: [
    'item',
    ({ user, item }) => user.run(trash.trashItem, item.id).then(() => (item.trashed = true)),
  ],
  restore: [
    'trashed',
    async ({ user, ref, item }) => {
      await user.run(trash.restoreItem, item.id, 'Restored');
      item.trashed = false;
      if (ref.tabIds.includes(item.tabId)) return;
      item.tabId = user.tabId('Restored');
      ref.tabIds = [...new Set([...ref.tabIds, item.tabId])];
    },
  ],
  purge: [
    'trashed',
    ({ user, ref, item }) =>
      user.run(trash.purgeItem, item.id).then(() => ref.items.splice(ref.items.indexOf(item), 1)),
  ],
};

export const STEP_NAMES = Object.keys(STEPS);

export const anyStep = fc.record({
  name: fc.constantFrom(
    ...STEP_NAMES,
    'addTab',
    'add',
    'add',
    'add',
    'update',
    'update',
    'backdate',
  ),
  pick: fc.nat(100),
  amount: fc.oneof(fc.bigInt(-2n, 2n), fc.bigInt(-MAX_CENTS, MAX_CENTS)),
  daysAgo: fc.oneof(fc.constant(20), fc.integer({ min: 1, max: 90 })),
});

type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

export async function play(user: User, ref: Reference, { name, pick, amount, daysAgo }: Step) {
  const [needs, act] = STEPS[name];
  const candidates = ref.items.filter((item) => item.trashed === (needs === 'trashed'));
  const item = candidates[pick % candidates.length];
  const tabId = ref.tabIds[pick % ref.tabIds.length];
  if (!{ nothing: true, tab: tabId, item, trashed: item }[needs]) return;
  const now = user.ports.clock.now();
  await act({
    user,
    ref,
    now,
    item,
    tabId,
    pick,
    amount,
    day: new Date(now - daysAgo * DAY).setHours(12, 0, 0, 0),
  });
}
