import { useState } from 'react';
import { Gesture, type TapGesture } from 'react-native-gesture-handler';
import { DOUBLE_TAP_MS } from '@/src/constants/tokens';
import { useLatest } from './useLatest';

type Listener = (point: { x: number; y: number }) => void;

function doubleTapGesture(listener: () => Listener): TapGesture {
  const handlers = { tapped: (point: { x: number; y: number }): void => listener()(point) };
  return Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDuration(DOUBLE_TAP_MS)
    .maxDistance(24)
    .onStart(handlers.tapped);
}

export function useDoubleTap(onDoubleTap: Listener): TapGesture {
  const listener = useLatest(onDoubleTap);
  return useState(() => doubleTapGesture(listener))[0];
}
