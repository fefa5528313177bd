import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TEXT_STYLES } from '@/constants/typography';
import { useDraftField } from '@/store/drafts/use-drafts';

import { AppTextInput } from '../ui/app-text-input';

const PLACEHOLDER = 'Start with a title.\n\nLines that begin with - [ ] or TODO: appear in your Inbox.';

interface Props extends Omit<ComponentProps<typeof AppTextInput>, 'label'> {
  noteId: string;
}

/** The only component that renders on a keystroke. It grows with its text; the parent scrolls. */
export function MarkdownInput({ noteId, ...inputProps }: Props): ReactNode {
  return (
    <AppTextInput
      multiline
      label="Note text"
      placeholder={PLACEHOLDER}
      value={useDraftField(noteId, 'body') ?? ''}
      scrollEnabled={false}
      textAlignVertical="top"
      textBreakStrategy="simple"
      style={styles.input}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_STYLES.editor, position: 'relative', flexGrow: 1 },
});
