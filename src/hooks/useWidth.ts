import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

type Measuring = Pick<ViewProps, 'onLayout'> & { ref: RefObject<View | null> };

/** A view's width, known before its first frame, and the props that measure it. */
export function useWidth(): [number, Measuring] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  // A hidden screen measures 0, and should find its content unchanged on return.
  const follow = (measured = 0): void => setWidth((last) => Math.floor(measured) || last);
  useLayoutEffect(() => follow(ref.current?.getBoundingClientRect().width), []);
  return [width, { ref, onLayout: ({ nativeEvent }) => follow(nativeEvent.layout.width) }];
}
