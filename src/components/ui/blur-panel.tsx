import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useAppColorScheme, usePalette } from '@/hooks/use-palette';

interface Props extends ViewProps {
  /** `GlassView` stops rendering under an ancestor whose opacity changes, so such a panel uses blur. */
  hasFadingAncestor?: boolean;
}

export function BlurPanel({ hasFadingAncestor = false, style, children, ...viewProps }: Props): ReactNode {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const canUseGlass = !hasFadingAncestor && isLiquidGlassAvailable() && isGlassEffectAPIAvailable();

  return (
    <View style={[styles.panel, style]} {...viewProps}>
      {canUseGlass ? (
        <GlassView colorScheme={colorScheme} style={styles.layer} />
      ) : (
        <BlurView intensity={80} tint={colorScheme} style={styles.layer} />
      )}
      <View
        style={[
          styles.layer,
          styles.tint,
          { backgroundColor: palette.glassTint, borderColor: palette.separator },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.card, borderCurve: 'continuous', boxShadow: FLOATING_SHADOW },
  layer: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  tint: { borderWidth: StyleSheet.hairlineWidth },
});
