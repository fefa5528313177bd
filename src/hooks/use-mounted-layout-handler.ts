import { useLayoutEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';

/** Drops a layout event that arrives after unmount. FlashList throws on one whose index no longer exists. */
export function useMountedLayoutHandler(onLayout: ViewProps['onLayout']): ViewProps['onLayout'] {
  const isMountedRef = useRef(false);

  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (event) => {
    if (isMountedRef.current) onLayout?.(event);
  };
}
