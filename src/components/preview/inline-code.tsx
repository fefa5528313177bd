import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { FONTS, TEXT_STYLES } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  code: string;
}

export function InlineCode({ code }: Props): ReactNode {
  return <Text style={[styles.code, { backgroundColor: usePalette().separator }]}>{code}</Text>;
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONTS.mono,
    fontSize: TEXT_STYLES.code.fontSize,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.mark,
  },
});
