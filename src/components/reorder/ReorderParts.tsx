import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

interface SlotProps {
  axis: 'x' | 'y';
  shift: number | null;
  /** Its row is the lifted one. */
  vacant: boolean;
  children: ReactNode;
}

/** Holds one row of a list that can be reordered, and slides it aside for the lifted one. */
export function ReorderSlot({ axis, shift, vacant, children }: SlotProps): ReactElement {
  const still = useReducedMotion();
  const moved = shift !== null && {
    opacity: vacant ? 0 : 1,
    transform: [axis === 'x' ? { translateX: shift } : { translateY: shift }],
    transitionProperty: 'transform' as const,
    transitionDuration: still ? 0 : 140,
  };
  return <Animated.View style={moved || undefined}>{children}</Animated.View>;
}

interface LiftedProps {
  axis: 'x' | 'y';
  position: SharedValue<number>;
  children: ReactNode;
}

/** The picture of the lifted row, under the finger. */
export function LiftedRow({ axis, position, children }: LiftedProps): ReactElement {
  const placed = useAnimatedStyle(() => ({
    transform: [
      axis === 'x' ? { translateX: position.get() } : { translateY: position.get() },
      { scale: 1.03 },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.lifted, axis === 'y' && styles.across, placed]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  across: { right: 0 },
});
