import { latestByItem } from '../book/entries';
import { FAVORITES, type Entry } from '../book/model';
import { BACKUP_VERSION, BackupProblem } from './problem';
import { readContent, type BackupContent } from './shape';
import { isRecord } from './values';

const DEEPEST = 32;
/** More objects and lists than the largest backup has records. */
const MOST_CONTAINERS = 1_500_000;

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupProblem('encoding');
  }
}

/** Refuses brackets that would cost `JSON.parse` gigabytes, before it sees them. */
function checkBrackets(text: string): void {
  let depth = 0;
  let opened = 0;
  let quoted = false;
  for (let at = 0; at < text.length; at += 1) {
    const character = text[at];
    if (character === '"') quoted = !quoted;
    else if (quoted) at += Number(character === '\\');
    else if (character === ']' || character === '}') depth -= 1;
    else if (
      (character === '[' || character === '{') &&
      (++depth > DEEPEST || ++opened > MOST_CONTAINERS)
    )
      throw new BackupProblem('notABackup');
  }
}

function jsonOf(text: string): unknown {
  if (text.trim() === '') throw new BackupProblem('empty');
  checkBrackets(text);
  try {
    return JSON.parse(text);
  } catch {
    // UTF-16 without a byte order mark can pass for UTF-8.
    throw new BackupProblem(/^\0*\{\0/.test(text) ? 'encoding' : 'notJson');
  }
}

function idsOf(list: string, records: readonly { id: string }[]): Set<string> {
  const ids = new Set<string>();
  records.forEach(({ id }, index) => {
    if (ids.has(id) || id === FAVORITES)
      throw new BackupProblem('repeatedId', `${list}[${index}].id`);
    ids.add(id);
  });
  return ids;
}

function checkReferences({ tabs, items, history }: BackupContent): void {
  const tabIds = idsOf('tabs', tabs);
  const itemIds = idsOf('items', items);
  idsOf('history', history);
  const homeless = items.findIndex(
    ({ tabId, deletedAt }) => tabId === FAVORITES || (deletedAt === null && !tabIds.has(tabId)),
  );
  if (homeless >= 0) throw new BackupProblem('missingReference', `items[${homeless}].tabId`);
  const stray = history.findIndex(({ itemId }) => !itemIds.has(itemId));
  if (stray >= 0) throw new BackupProblem('missingReference', `history[${stray}].itemId`);
}

/** An entry for each item whose amount is not that of its latest. */
function missingEntries({ items, history }: BackupContent, newId: () => string): Entry[] {
  const latest = latestByItem(history);
  return items.flatMap(({ id: itemId, amount, comment, updatedAt }) => {
    const last = latest.get(itemId);
    if (last?.amount === amount) return [];
    const recordedAt = Math.max(updatedAt, last?.recordedAt ?? updatedAt);
    return [{ id: newId(), itemId, amount, comment, recordedAt, kind: last ? 'update' : 'add' }];
  });
}

/** Checks a backup's JSON whole. It throws a `BackupProblem` at the first fault. */
export function readBackupJson(bytes: Uint8Array, newId: () => string): BackupContent {
  const json = jsonOf(textOf(bytes));
  const version = isRecord(json) ? json.version : undefined;
  if (typeof version === 'number' && version > BACKUP_VERSION) throw new BackupProblem('newer');
  if (version !== BACKUP_VERSION) throw new BackupProblem('notABackup');
  const content = readContent(json);
  checkReferences(content);
  return { ...content, history: content.history.concat(missingEntries(content, newId)) };
}
