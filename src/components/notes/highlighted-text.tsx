import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FONTS } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import type { TextSegment } from '@/lib/search/snippet';

interface Props {
  segments: TextSegment[];
}

export function HighlightedText({ segments }: Props): ReactNode {
  const palette = usePalette();
  const matchStyle = [styles.match, { color: palette.primary, backgroundColor: palette.primaryContainer }];
  return segments.map(({ text, isMatch }, index) => (
    <Text key={index} style={isMatch && matchStyle}>
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  match: { fontFamily: FONTS.semibold },
});
