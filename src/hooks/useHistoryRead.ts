import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Item } from '@/src/domain/book/model';
import type { HistoryService } from '@/src/services/history';
import { useBook } from './useBook';
import { useServices } from './useServices';

interface Answer<T> {
  key: string;
  items: Item[];
  value?: T;
  error?: unknown;
}

/**
 * Reads from the history while the screen is in view, and again when any item changes. `key`
 * names what is read: the result is undefined until the first answer for that key. A failed read
 * is thrown to the screen's fault boundary.
 */
export function useHistoryRead<T>(
  key: string,
  read: (history: HistoryService) => Promise<T>,
): T | undefined {
  const { history } = useServices();
  const { items } = useBook().book;
  const [answer, setAnswer] = useState<Answer<T>>();
  const needed = useIsFocused() && !(answer?.key === key && answer.items === items);
  const start = useEffectEvent(() => read(history));

  useEffect(() => {
    if (!needed) return;
    let wanted = true;
    start().then(
      (value) => wanted && setAnswer({ key, items, value }),
      (error: unknown) => wanted && setAnswer({ key, items, error }),
    );
    return () => {
      wanted = false;
    };
  }, [needed, key, items]);

  if (answer?.error) throw answer.error;
  return answer?.key === key ? answer.value : undefined;
}
