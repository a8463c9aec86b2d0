import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** iOS also reports the empty keyboard of the amount field, and a hardware keyboard's bar. */
const LEAST_HEIGHT = 120;

export function useKeyboardShown(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => Keyboard.isVisible() && (Keyboard.metrics()?.height ?? 0) > LEAST_HEIGHT,
  );
}
