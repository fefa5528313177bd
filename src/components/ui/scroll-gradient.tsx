import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  edge: 'top' | 'bottom';
  height?: number;
}

/** Fades scrolling content into the background at one edge of its parent. */
export function ScrollGradient({ edge, height = SPACING.sm }: Props): ReactNode {
  const { background, backgroundTransparent } = usePalette();
  return (
    <LinearGradient
      colors={edge === 'top' ? [background, backgroundTransparent] : [backgroundTransparent, background]}
      style={[styles.gradient, styles[edge], { height }]}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
