import { memo, use, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AstRenderer, tokensToAST, type RenderRules } from 'react-native-markdown-display';

import { parseInlineTokens } from '@/lib/markdown/inline-tokens';

import { Emphasis } from './emphasis';
import { ImagePlaceholder } from './image-placeholder';
import { InlineCode } from './inline-code';
import { InlineLink } from './inline-link';
import { PreviewContext } from './preview-context';

// None of the library's default rules is used: they fetch images and open links of any scheme.
const RENDER_RULES: RenderRules = {
  body: (_node, children) => children,
  text: (node) => node.content,
  text_special: (node) => node.content,
  softbreak: () => '\n',
  hardbreak: () => '\n',
  strong: (node, children) => (
    <Emphasis key={node.key} isBold>
      {children}
    </Emphasis>
  ),
  em: (node, children) => (
    <Emphasis key={node.key} isItalic>
      {children}
    </Emphasis>
  ),
  s: (node, children) => (
    <Text key={node.key} style={styles.strikethrough}>
      {children}
    </Text>
  ),
  code_inline: (node) => <InlineCode key={node.key} code={node.content} />,
  link: (node, children) => (
    <InlineLink key={node.key} url={node.attributes.href}>
      {children}
    </InlineLink>
  ),
  image: (node, children) => (
    <ImagePlaceholder key={node.key}>{children.length > 0 ? children : 'Image'}</ImagePlaceholder>
  ),
};

const renderer = new AstRenderer(RENDER_RULES, {});

interface Props {
  source: string;
}

/** Renders inline Markdown inside a `Text`. Memoized, because the library creates new keys on each parse. */
export const InlineMarkdown = memo(function InlineMarkdown({ source }: Props): ReactNode {
  const { references } = use(PreviewContext);
  const tokens = parseInlineTokens(source, references);
  return tokens ? renderer.renderNode({ type: 'body', children: tokensToAST(tokens) }, []) : source;
});

const styles = StyleSheet.create({
  strikethrough: { textDecorationLine: 'line-through' },
});
