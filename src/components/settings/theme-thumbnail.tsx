import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTES, THUMBNAIL_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import type { ThemePreference } from '@/lib/preferences';

interface Props {
  theme: ThemePreference;
}

export function ThemeThumbnail({ theme }: Props): ReactNode {
  return (
    <View
      style={[
        styles.thumbnail,
        { backgroundColor: PALETTES[theme === 'dark' ? 'dark' : 'light'].background },
      ]}
    >
      {theme === 'system' && <View style={styles.darkHalf} />}
      <View style={[styles.line, styles.headingLine]} />
      <View style={styles.line} />
      <View style={[styles.line, styles.shortLine]} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    height: 56,
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.chip,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  darkHalf: {
    position: 'absolute',
    top: -SPACING.xxxl,
    bottom: -SPACING.xxxl,
    left: '50%',
    right: -SPACING.xxl,
    backgroundColor: PALETTES.dark.background,
    transform: [{ rotate: '20deg' }],
  },
  line: { height: 5, borderRadius: SPACING.xxs, backgroundColor: THUMBNAIL_COLORS.text },
  headingLine: { width: '70%', backgroundColor: THUMBNAIL_COLORS.heading },
  shortLine: { width: '50%' },
});
