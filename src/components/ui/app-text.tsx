import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'textPrimary', style, ...textProps }: Props): ReactNode {
  const palette = usePalette();
  return <Text style={[TEXT_STYLES[variant], { color: palette[color] }, style]} {...textProps} />;
}
