import { createContext, useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, { FadeOut, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/layout';
import { useMountedLayoutHandler } from '@/hooks/use-mounted-layout-handler';
import { useRequiredContext } from '@/store/use-required-context';

type KeyedRows = readonly { key: string }[];

/** `settledRowsRef` differs from `rows` from each data change until the list's layout has settled. */
export const ListRowsContext = createContext<{
  rows: KeyedRows;
  settledRowsRef: RefObject<KeyedRows>;
} | null>(null);

const EXIT_ANIMATION = FadeOut.duration(DURATIONS_MS.row);

interface Props extends ViewProps {
  index: number;
  style: ViewStyle & { top: number };
}

/**
 * Slides a row to its new position, or fades a new row in. A layout transition cannot do this: it would also
 * animate each cell that the list recycles while scrolling.
 */
export function ListCell({ index, style, onLayout, children, ...viewProps }: Props): ReactNode {
  const handleLayout = useMountedLayoutHandler(onLayout);
  const { rows, settledRowsRef } = useRequiredContext(ListRowsContext, 'ListRowsContext');
  const rowKey = rows.at(index)?.key;
  const { top } = style;
  const previousRef = useRef<{ rowKey?: string; top: number }>({ top });
  const offset = useSharedValue(0);
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: offset.get() }],
  }));

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { rowKey, top };
    if (rows === settledRowsRef.current) return;
    if (previous.rowKey !== rowKey) {
      opacity.set(0);
      opacity.set(withTiming(1, { duration: DURATIONS_MS.row }));
    } else if (previous.top !== top) {
      offset.set((current) => current + previous.top - top);
      offset.set(withTiming(0, { duration: DURATIONS_MS.row }));
    }
  }, [rows, settledRowsRef, rowKey, top, offset, opacity]);

  return (
    <Animated.View {...viewProps} style={style} exiting={EXIT_ANIMATION} onLayout={handleLayout}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </Animated.View>
  );
}
