import { use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { isOpenableUrl } from '@/lib/markdown/links';

import { PreviewContext } from './preview-context';

type Props = PropsWithChildren<{ url: string }>;

export function InlineLink({ url, children }: Props): ReactNode {
  const palette = usePalette();
  const { onOpenUrl } = use(PreviewContext);
  if (!onOpenUrl || !isOpenableUrl(url)) return children;
  return (
    <Text role="link" style={[styles.link, { color: palette.primary }]} onPress={() => onOpenUrl(url)}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
