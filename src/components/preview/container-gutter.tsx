import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import type { BlockContainer } from '@/lib/markdown/preview-block';

import { AppText } from '../ui/app-text';

interface Props {
  container: BlockContainer;
  /** The top margin of the block's text, with which a list marker aligns. */
  textMarginTop: number;
}

/** The quote bar, list marker or indentation that one ancestor adds before a block. */
export function ContainerGutter({ container, textMarginTop }: Props): ReactNode {
  const palette = usePalette();
  if (container.type === 'quote')
    return <View style={[styles.quoteBar, { backgroundColor: palette.primary }]} />;
  return (
    <View style={[styles.listGutter, { marginTop: textMarginTop }]}>
      {container.marker !== undefined && (
        <AppText variant="previewBody" color="textMuted">
          {container.marker === 'bullet' ? '•' : `${container.marker}.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quoteBar: { width: 3 },
  listGutter: { minWidth: SPACING.lg + SPACING.xs, alignItems: 'center' },
});
