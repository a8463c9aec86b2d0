import { decimalText } from '../amounts/display';
import { latestByItem } from '../book/entries';
import type { Archive } from '../book/model';
import type { Instant } from '../time';
import { BACKUP_VERSION } from './problem';

const iso = (at: Instant): string => new Date(at).toISOString();

export function writeBackupJson({ tabs, items, history, settings }: Archive, now: Instant): string {
  const latest = latestByItem(history);
  return JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt: iso(now),
    tabs: tabs.map((tab) => ({ ...tab, createdAt: iso(tab.createdAt) })),
    items: items.map((item) => ({
      id: item.id,
      tabId: item.tabId,
      name: item.name,
      amount: decimalText(latest.get(item.id)?.amount ?? 0n),
      currencySymbol: item.currencySymbol,
      comment: item.comment,
      includeInTotal: item.includeInTotal,
      favoriteMark: item.favoriteMark,
      favIncludeInTotal: item.favIncludeInTotal,
      position: item.position,
      favoritePosition: item.favoritePosition,
      updatedAt: iso(item.updatedAt),
      deletedAt: item.deletedAt === null ? null : iso(item.deletedAt),
    })),
    history: history.map((entry) => ({
      ...entry,
      amount: decimalText(entry.amount),
      recordedAt: iso(entry.recordedAt),
    })),
    settings: {
      ...settings,
      currencyPresets: settings.currencyPresets ?? undefined,
      adsRemoved: undefined,
      appIcon: undefined,
    },
  });
}
