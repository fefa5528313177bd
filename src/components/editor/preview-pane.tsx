import type { ReactNode, Ref } from 'react';

import { usePreviewBody } from '@/hooks/editor/use-preview-body';
import { useToast } from '@/hooks/use-toast';
import { ACTION_CHANGED_MESSAGE, toggleActionInBody } from '@/lib/actions/edit-action';
import type { ExtractedAction } from '@/lib/actions/extract-actions';
import { useAppStore } from '@/store/app-store';

import { MarkdownPreview, type PreviewHandle } from '../preview/markdown-preview';

interface Props {
  ref: Ref<PreviewHandle>;
  noteId: string;
  initialLineIndex: number;
  onReplaceText: (text: string) => void;
}

export function PreviewPane({ ref, noteId, initialLineIndex, onReplaceText }: Props): ReactNode {
  const { drafts } = useAppStore();
  const { showToast } = useToast();
  const { body, refreshBody } = usePreviewBody(noteId);

  function toggleAction(action: ExtractedAction): void {
    const result = toggleActionInBody(drafts.getDraftBody(noteId), action);
    if (result) {
      onReplaceText(result.body);
      void drafts.flushDrafts();
    } else {
      showToast({ tone: 'error', message: ACTION_CHANGED_MESSAGE });
    }
    refreshBody();
  }

  return (
    <MarkdownPreview
      ref={ref}
      body={body}
      initialLineIndex={initialLineIndex}
      onToggleAction={toggleAction}
    />
  );
}
