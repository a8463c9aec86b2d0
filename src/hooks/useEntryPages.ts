import { useRef, useState } from 'react';
import type { EntryLine } from '@/src/domain/book/model';
import { useHistoryRead } from './useHistoryRead';
import { useServices } from './useServices';

const PAGE = 60;

interface EntryPages {
  /** Undefined until the first page is read. */
  entries: EntryLine[] | undefined;
  loadMore: () => void;
}

/** The entries of one item or of all, newest first, a page at a time. */
export function useEntryPages(itemId?: string): EntryPages {
  const { history } = useServices();
  // After a change, as many entries are read again as were shown, so the list keeps its place.
  const asked = useRef(PAGE);
  const head = useHistoryRead(`entries of ${itemId}`, () =>
    history.listEntries({ itemId, limit: asked.current }),
  );
  const [longer, setLonger] = useState<{ head: EntryLine[] | undefined; entries: EntryLine[] }>();
  const entries = longer && longer.head === head ? longer.entries : head;

  function loadMore(): void {
    if (entries?.length !== asked.current) return;
    asked.current += PAGE;
    history.listEntries({ itemId, afterId: entries.at(-1)?.id, limit: PAGE }).then(
      (page) => setLonger({ head, entries: [...entries, ...page] }),
      () => (asked.current = entries.length),
    );
  }

  return { entries, loadMore };
}
