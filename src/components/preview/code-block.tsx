import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from '../ui/app-text';

interface Props {
  code: string;
  isFrontMatter: boolean;
  isFirstPart: boolean;
  isLastPart: boolean;
}

export function CodeBlock({ code, isFrontMatter, isFirstPart, isLastPart }: Props): ReactNode {
  const palette = usePalette();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[
        styles.block,
        isFirstPart && styles.firstPart,
        isLastPart && styles.lastPart,
        { backgroundColor: palette.surface },
      ]}
      contentContainerStyle={[
        styles.content,
        isFirstPart && styles.firstContent,
        isLastPart && styles.lastContent,
      ]}
    >
      <AppText selectable variant="code" color={isFrontMatter ? 'textMuted' : 'textPrimary'}>
        {code}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  block: { borderCurve: 'continuous' },
  firstPart: {
    marginTop: SPACING.sm,
    borderTopLeftRadius: RADII.segment,
    borderTopRightRadius: RADII.segment,
  },
  lastPart: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.segment,
    borderBottomRightRadius: RADII.segment,
  },
  content: { paddingHorizontal: SPACING.lg },
  firstContent: { paddingTop: SPACING.md },
  lastContent: { paddingBottom: SPACING.md },
});
