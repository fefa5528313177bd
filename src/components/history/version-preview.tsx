import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { closeNoteHistory } from '@/hooks/navigation';
import { useBottomMargin } from '@/hooks/use-bottom-margin';
import { useToast } from '@/hooks/use-toast';
import { useAppStore } from '@/store/app-store';

import { MarkdownPreview } from '../preview/markdown-preview';
import { Button } from '../ui/button';

interface Props {
  noteId: string;
  versionId: number;
  body: string;
}

export function VersionPreview({ noteId, versionId, body }: Props): ReactNode {
  const { noteCommands } = useAppStore();
  const { showToast, reportFailure } = useToast();
  const paddingBottom = useBottomMargin();

  async function restoreVersion(): Promise<void> {
    closeNoteHistory();
    if (await reportFailure(noteCommands.restoreNoteVersion(noteId, versionId))) {
      showToast({ message: 'Restored. The text it replaced is in History.' });
    }
  }

  return (
    <>
      <MarkdownPreview body={body} />
      <View style={[styles.footer, { paddingBottom }]}>
        <Button label="Restore this version" onPress={restoreVersion} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg },
});
