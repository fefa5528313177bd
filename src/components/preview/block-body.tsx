import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import type { PreviewBlock } from '@/lib/markdown/preview-block';

import { ActionBlock } from './action-block';
import { CodeBlock } from './code-block';
import { Emphasis } from './emphasis';
import { InlineMarkdown } from './inline-markdown';
import { TableBlock } from './table-block';
import { AppText } from '../ui/app-text';

const HEADING_VARIANTS: Record<number, TextVariant | undefined> = {
  1: 'previewHeading1',
  2: 'previewHeading2',
};

interface Props {
  block: PreviewBlock;
}

export function BlockBody({ block }: Props): ReactNode {
  const palette = usePalette();
  const { content, containers, lineIndex, isFirstPart, isLastPart } = block;
  const color = containers.some((container) => container.type === 'quote') ? 'textMuted' : 'textPrimary';

  switch (content.type) {
    case 'paragraph': {
      const margin = containers.length === 0 ? SPACING.sm : SPACING.xs;
      const margins = { marginTop: isFirstPart ? SPACING.xs : 0, marginBottom: isLastPart ? margin : 0 };
      return (
        <AppText variant="previewBody" color={color} style={margins}>
          <InlineMarkdown source={content.source} />
        </AppText>
      );
    }
    case 'heading':
      return (
        <AppText
          role="heading"
          variant={HEADING_VARIANTS[content.level] ?? 'previewHeading3'}
          color={color}
          style={lineIndex > 0 && styles.laterHeading}
        >
          <Emphasis isBold>
            <InlineMarkdown source={content.source} />
          </Emphasis>
        </AppText>
      );
    case 'action':
      return <ActionBlock action={content.action} />;
    case 'code':
      return (
        <CodeBlock
          key={lineIndex}
          code={content.code}
          isFrontMatter={content.isFrontMatter}
          isFirstPart={isFirstPart}
          isLastPart={isLastPart}
        />
      );
    case 'table':
      return <TableBlock key={lineIndex} columns={content.columns} rows={content.rows} />;
    case 'rule':
      return <View style={[styles.rule, { backgroundColor: palette.separator }]} />;
  }
}

const styles = StyleSheet.create({
  laterHeading: { marginTop: SPACING.md },
  rule: { height: SPACING.xxs, marginVertical: SPACING.lg },
});
