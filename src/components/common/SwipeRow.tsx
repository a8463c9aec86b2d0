import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useLatest } from '@/src/hooks/useLatest';
import { makeStyles } from '@/src/hooks/useLook';
import { useServices } from '@/src/hooks/useServices';
import type { Surface } from '@/src/ports/surface';
import type { Unsubscribe } from '@/src/ports/system';

const REACH = 72;
const ENOUGH = 24;

function swipeGesture(
  shift: SharedValue<number>,
  surface: Surface,
  onSwipe: () => void,
): PanGesture {
  let release: Unsubscribe | undefined;
  const handlers = {
    claim(): void {
      release = surface.claimTouch();
    },
    follow({ translationX }: { translationX: number }): void {
      shift.set(Math.max(-REACH, Math.min(REACH, translationX)));
    },
    finish({ translationX }: { translationX: number }, completed: boolean): void {
      release?.();
      shift.set(withTiming(0));
      if (completed && Math.abs(translationX) >= ENOUGH) onSwipe();
    },
  };
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-14, 14])
    .onStart(handlers.claim)
    .onUpdate(handlers.follow)
    .onEnd(handlers.finish);
}

interface Props {
  onSwipe: () => void;
  children: ReactNode;
}

/** A row that follows a sideways swipe a little way, springs back, and reports it. */
export function SwipeRow({ onSwipe, children }: Props): ReactElement {
  const styles = useStyles();
  const { surface } = useServices().ports;
  const shift = useSharedValue(0);
  const latest = useLatest(onSwipe);
  const [gesture] = useState(() => swipeGesture(shift, surface, () => latest()()));
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.under}>
        <Animated.View style={[styles.row, shifted]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colors) => ({
  under: { backgroundColor: colors.accentSoft },
  row: { backgroundColor: colors.surface },
}));
