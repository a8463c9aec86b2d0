import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '@/src/domain/book/settings';
import type { BookState } from '@/src/services/book';
import { useServices } from './useServices';

const ignoreChanges = (): (() => void) => () => undefined;

/** The book, for a screen. One that is out of view costs a save nothing, and catches up on return. */
export function useBook(): BookState {
  const { state } = useServices().book;
  const focused = useIsFocused();
  const current = useSyncExternalStore(focused ? state.subscribe : ignoreChanges, state.getState);
  const [lastSeen, see] = useState(current);
  if (focused && lastSeen !== current) see(current);
  return focused ? current : lastSeen;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().book.state, ({ book }) => book.settings[key]);
}
