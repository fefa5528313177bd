import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useQuickTodoText } from '@/hooks/inbox/use-quick-todo-text';
import { useBackgroundListener } from '@/hooks/use-background-listener';
import { usePalette } from '@/hooks/use-palette';
import { useToast } from '@/hooks/use-toast';
import type { QuickTodoItem } from '@/lib/inbox/inbox-item';
import { useAppStore } from '@/store/app-store';

import { AppTextInput } from '../ui/app-text-input';

interface Props {
  item: QuickTodoItem;
  onFinish: () => void;
}

/** Edits a quick to-do in its row. Emptying the text keeps the stored one. */
export function QuickTodoEditor({ item, onFinish }: Props): ReactNode {
  const palette = usePalette();
  const { inboxCommands } = useAppStore();
  const { reportFailure } = useToast();
  const { text, handleTextChange } = useQuickTodoText(item.text);

  async function saveText(): Promise<boolean> {
    const trimmedText = text.trim();
    if (trimmedText === '' || trimmedText === item.text) return true;
    return reportFailure(inboxCommands.setQuickTodoText(item, trimmedText));
  }

  async function submitText(): Promise<void> {
    if (await saveText()) onFinish();
  }

  // A focused input that unmounts fires no blur.
  const handleUnmount = useEffectEvent(() => {
    void saveText();
    onFinish();
  });
  useEffect(() => () => handleUnmount(), []);
  useBackgroundListener(saveText);

  return (
    <AppTextInput
      autoFocus
      label="Edit quick to-do"
      value={text}
      onChangeText={handleTextChange}
      enterKeyHint="done"
      onSubmitEditing={submitText}
      onBlur={submitText}
      style={[styles.input, { backgroundColor: palette.background, borderColor: palette.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    marginVertical: SPACING.sm,
    marginRight: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.chip,
  },
});
