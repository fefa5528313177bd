import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useQuickTodoText } from '@/hooks/inbox/use-quick-todo-text';
import { useToast } from '@/hooks/use-toast';
import type { QuickTodoItem } from '@/lib/inbox/inbox-item';
import { useAppStore } from '@/store/app-store';

import { IconButton } from '../ui/icon-button';
import { TextField } from '../ui/text-field';

interface Props {
  onAdded: (item: QuickTodoItem) => void;
}

export function QuickAddField({ onAdded }: Props): ReactNode {
  const { inboxCommands } = useAppStore();
  const { reportFailure } = useToast();
  const { text, setText, handleTextChange } = useQuickTodoText('');

  async function submitText(): Promise<void> {
    if (text.trim() === '') {
      Keyboard.dismiss();
      return;
    }
    // The field clears at once so that the next to-do can be typed, and gets the text back after a failure.
    setText('');
    const isAdded = await reportFailure(inboxCommands.addQuickTodo(text.trim()).then(onAdded));
    if (!isAdded) setText((newerText) => `${text} ${newerText}`.trim());
  }

  return (
    <TextField
      label="Add a quick to-do"
      icon="plus"
      iconColor="primary"
      value={text}
      onChangeText={handleTextChange}
      enterKeyHint="done"
      submitBehavior="submit"
      onSubmitEditing={submitText}
      trailingButton={
        <IconButton icon="corner-down-left" iconColor="primary" label="Add to-do" onPress={submitText} />
      }
    />
  );
}
