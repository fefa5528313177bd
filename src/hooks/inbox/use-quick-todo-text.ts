import { useState, type Dispatch, type SetStateAction } from 'react';

import { MAX_QUICK_TODO_LENGTH, QUICK_TODO_FULL_MESSAGE } from '@/lib/inbox/inbox-item';

import { useToast } from '../use-toast';

interface QuickTodoText {
  text: string;
  setText: Dispatch<SetStateAction<string>>;
  /** Rejects an edit that passes the limit, with a warning. `maxLength` would cut a paste silently. */
  handleTextChange: (text: string) => void;
}

export function useQuickTodoText(initialText: string): QuickTodoText {
  const { showToast } = useToast();
  const [text, setText] = useState(initialText);

  function handleTextChange(nextText: string): void {
    if (nextText.length > MAX_QUICK_TODO_LENGTH)
      showToast({ tone: 'error', message: QUICK_TODO_FULL_MESSAGE });
    else setText(nextText.replace(/[\r\n]+/g, ' '));
  }

  return { text, setText, handleTextChange };
}
