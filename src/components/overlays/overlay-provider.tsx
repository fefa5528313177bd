import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/layout';
import { OverlayContext } from '@/hooks/use-overlay';

import { ToastHost } from './toast-host';

const EXIT_ANIMATION = FadeOut.duration(DURATIONS_MS.dialog);

/** Draws overlays in the app's own view tree: iOS cannot present a picker or share sheet while a `Modal` closes. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [overlay, setOverlay] = useState<ReactElement | null>(null);

  function replaceOverlay(nextOverlay: ReactElement | null): void {
    if (nextOverlay) Keyboard.dismiss();
    setOverlay(nextOverlay);
  }

  return (
    <OverlayContext value={replaceOverlay}>
      <View aria-hidden={overlay !== null} collapsable={false} style={styles.content}>
        {children}
        <View style={styles.toastLayer}>
          <ToastHost />
        </View>
      </View>
      {overlay && (
        <Animated.View accessibilityViewIsModal exiting={EXIT_ANIMATION} style={StyleSheet.absoluteFill}>
          {overlay}
        </Animated.View>
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toastLayer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
});
