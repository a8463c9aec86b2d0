import { useStore } from 'zustand';
import { tabToShow } from '@/src/domain/book/lookup';
import { useServices } from './useServices';

/** The tab that is open on Main: a tab's id, `FAVORITES`, or null before there is any tab. */
export function useOpenTabId(): string | null {
  const { book, preferences } = useServices();
  const wantedId = useStore(preferences.state, (state) => state.openTabId);
  return useStore(book.state, (state) => tabToShow(state.book, wantedId));
}
