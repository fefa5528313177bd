import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, RADII, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

const FADE_DURATION_MS = 400;

interface Props {
  top: number;
  height: number;
}

/** A view behind the input. A styled span cannot do this: iOS ignores its updates if the text has emoji. */
export function LineHighlight({ top, height }: Props): ReactNode {
  const palette = usePalette();
  const [phase, setPhase] = useState<'visible' | 'fading' | 'ended'>('visible');
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(phase === 'visible' ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  useEffect(() => {
    const fadeTimer = setTimeout(() => setPhase('fading'), DURATIONS_MS.lineHighlight - FADE_DURATION_MS);
    const endTimer = setTimeout(() => setPhase('ended'), DURATIONS_MS.lineHighlight);
    return () => {
      clearTimeout(fadeTimer);
      clearTimeout(endTimer);
    };
  }, []);

  if (phase === 'ended') return null;
  return (
    <Animated.View
      testID="line-highlight"
      style={[styles.highlight, { top, height, backgroundColor: palette.primaryContainer }, fadeStyle]}
    />
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    left: -SPACING.sm,
    right: -SPACING.sm,
    borderRadius: RADII.chip,
    pointerEvents: 'none',
  },
});
