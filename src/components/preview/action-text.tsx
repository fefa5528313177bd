import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { removeDueDate } from '@/lib/actions/due-date';

import { InlineMarkdown } from './inline-markdown';
import { AppText } from '../ui/app-text';

interface Props extends Pick<ComponentProps<typeof AppText>, 'variant' | 'numberOfLines'> {
  text: string;
  isDone: boolean;
}

export function ActionText({ text, isDone, ...textProps }: Props): ReactNode {
  return (
    <AppText
      color={isDone ? 'textMuted' : 'textPrimary'}
      style={[styles.text, isDone && styles.done]}
      {...textProps}
    >
      <InlineMarkdown source={removeDueDate(text)} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  done: { textDecorationLine: 'line-through' },
});
