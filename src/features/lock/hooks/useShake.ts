import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '@/src/hooks/useServices';

/** Why the last try came to nothing. Each try makes a new one, even with the same words. */
export interface Rebuff {
  text: string;
  shakes: boolean;
}

const SWINGS = [-12, 12, -8, 8, 0];

type ShakeStyle = ReturnType<typeof useAnimatedStyle<{ transform: { translateX: number }[] }>>;

/** Announces each rebuff, and returns the style that shakes the pad for it. */
export function useShake(rebuff: Rebuff | null): ShakeStyle {
  const { haptics } = useServices().ports;
  const shift = useSharedValue(0);
  useEffect(() => {
    if (!rebuff) return;
    AccessibilityInfo.announceForAccessibility(rebuff.text);
    if (!rebuff.shakes) return;
    haptics.play('error');
    shift.set(withSequence(...SWINGS.map((to) => withTiming(to, { duration: 60 }))));
  }, [haptics, rebuff, shift]);
  return useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
}
