import { MAX_CENTS } from '@/src/constants/limits';
import type { Archive, Entry, ItemFields, Tab } from '@/src/domain/book/model';
import { DEFAULT_SETTINGS } from '@/src/domain/book/settings';
import type { Instant } from '@/src/domain/time';
import { SAMPLE_COMMENTS, SAMPLE_ITEMS, SAMPLE_TABS } from './sampleWords';

const SHAPES = {
  usual: { tabs: 3, items: 12, entries: 300, years: 2 },
  heavy: { tabs: 10, items: 100, entries: 10_000, years: 10 },
  tenfold: { tabs: 50, items: 1000, entries: 100_000, years: 10 },
  wide: { tabs: 1, items: 1000, entries: 10_000, years: 10 },
  deep: { tabs: 1, items: 1, entries: 20_000, years: 10 },
  /** The longest names and the largest amounts, in two symbols. */
  extreme: { tabs: 3, items: 12, entries: 120, years: 2 },
};

export type SampleName = keyof typeof SHAPES;

const YEAR = 365 * 86_400_000;

/** The Lehmer generator: the same numbers, from 0 to 1, on every run. */
function seededRandom(): () => number {
  let state = 20_270_107;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function numbered<T extends { name: string }>(list: readonly T[], index: number): T {
  const round = Math.floor(index / list.length);
  const base = list[index % list.length] as T;
  return round === 0 ? base : { ...base, name: `${base.name} ${round + 1}` };
}

function stretched({ tabs, items, history, settings }: Archive): Archive {
  const fill = (text: string, length: number): string =>
    `${text} `.padEnd(length, '三井住友信託銀行 Wm').trim();
  const comment = fill('A long comment', 200);
  return {
    tabs: tabs.map((tab) => ({ ...tab, name: fill(tab.name, 20) })),
    items: items.map((item, index) => ({
      ...item,
      name: fill(item.name, 40),
      comment,
      currencySymbol: index % 4 === 1 ? 'MOP$' : '¥',
    })),
    history: history.map((entry, index) => ({
      ...entry,
      comment,
      amount: (MAX_CENTS - BigInt(index)) * (index % 3 === 0 ? -1n : 1n),
    })),
    settings: { ...settings, fontSize: 'l', showTime: true },
  };
}

/** A believable household's data, which ends at `now`. */
export function sampleArchive(name: SampleName, now: Instant): Archive {
  const shape = SHAPES[name];
  const random = seededRandom();
  const newId = (): string =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x{3,4}/g, ({ length }) =>
      Math.floor((1 + random()) * 0x10000)
        .toString(16)
        .slice(-length),
    );
  const span = shape.years * YEAR;
  const perItem = shape.entries / shape.items;
  const perTab = shape.items / shape.tabs;
  const tabs: Tab[] = [];
  const items: ItemFields[] = [];
  const history: Entry[] = [];

  for (let index = 0; index < shape.items; index += 1) {
    if (index % perTab === 0) {
      tabs.push({
        ...numbered(SAMPLE_TABS, tabs.length),
        id: newId(),
        colorIndex: null,
        position: tabs.length,
        createdAt: now - span,
      });
    }
    const { name: itemName, typical } = numbered(SAMPLE_ITEMS, index);
    const itemId = newId();
    const entries = Array.from({ length: perItem }, (_, step): Entry => {
      const level = 0.6 + (0.4 * step) / perItem + 0.12 * random();
      return {
        id: newId(),
        itemId,
        amount: BigInt(Math.round(typical * level)) * 100n,
        comment: SAMPLE_COMMENTS[Math.floor(random() * SAMPLE_COMMENTS.length * 2)] ?? '',
        recordedAt: Math.round(now - span + ((step + random()) / perItem) * span),
        kind: step === 0 ? 'add' : 'update',
      };
    });
    const { comment, recordedAt } = entries.at(-1) as Entry;
    history.push(...entries);
    items.push({
      id: itemId,
      tabId: (tabs.at(-1) as Tab).id,
      name: itemName,
      currencySymbol: '¥',
      comment,
      includeInTotal: index % 9 !== 3,
      favoriteMark: index < 60 && index % 5 === 0 ? 1 : 0,
      favIncludeInTotal: true,
      position: index % perTab,
      favoritePosition: index,
      updatedAt: recordedAt,
      deletedAt: null,
    });
  }
  history.sort((a, b) => a.recordedAt - b.recordedAt);
  const archive = { tabs, items, history, settings: DEFAULT_SETTINGS };
  return name === 'extreme' ? stretched(archive) : archive;
}
