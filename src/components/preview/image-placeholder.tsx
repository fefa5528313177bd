import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';

import { Icon } from '../ui/icon';

/** Shows an image's alt text. Loading the image would tell its server that the note was opened. */
export function ImagePlaceholder({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  return (
    <Text style={[styles.placeholder, { color: palette.textMuted, backgroundColor: palette.surface }]}>
      <Icon name="image" size="label" color="textMuted" /> {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  placeholder: { fontSize: TEXT_STYLES.secondary.fontSize, padding: SPACING.xs, borderRadius: RADII.mark },
});
