import { useCallback, useLayoutEffect, useRef } from 'react';

/** A lasting way to read the newest value, for a gesture that is built once. */
export function useLatest<T>(value: T): () => T {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return useCallback(() => latest.current, []);
}
