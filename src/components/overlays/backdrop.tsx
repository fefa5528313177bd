import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/layout';
import { useBackHandler } from '@/hooks/use-back-handler';
import { usePalette } from '@/hooks/use-palette';

export const OVERLAY_ENTER_ANIMATION = FadeIn.duration(DURATIONS_MS.dialog);

interface Props {
  /** Handles a tap and Android's Back. Without it, both do nothing. */
  onDismiss?: () => void;
  isTransparent?: boolean;
}

export function Backdrop({ onDismiss, isTransparent = false }: Props): ReactNode {
  const palette = usePalette();
  useBackHandler(onDismiss);
  return (
    <Animated.View
      entering={OVERLAY_ENTER_ANIMATION}
      style={[StyleSheet.absoluteFill, !isTransparent && { backgroundColor: palette.backdrop }]}
    >
      <Pressable
        role="button"
        aria-label="Close"
        aria-hidden={!onDismiss}
        style={StyleSheet.absoluteFill}
        onPress={() => onDismiss?.()}
      />
    </Animated.View>
  );
}
