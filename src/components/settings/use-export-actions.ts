import { useToast } from '@/hooks/use-toast';
import { MAX_IMPORT_BYTES, type OutputFile } from '@/lib/files/file';
import { useAppStore } from '@/store/app-store';
import { usePreferences } from '@/store/preferences-provider';
import { useServices } from '@/store/services-context';

import type { TransferRunner } from './use-transfer-runner';
import { useDialogs } from '../overlays/use-dialogs';

interface ExportActions {
  shareBackup: () => void;
  saveBackupToDirectory: () => void;
  shareMarkdownArchive: () => void;
}

export function useExportActions(runTransfer: TransferRunner): ExportActions {
  const { files } = useServices();
  const { transferCommands } = useAppStore();
  const { preferences } = usePreferences();
  const { showMessage, runWithProgress } = useDialogs();
  const { showToast } = useToast();

  async function exportBackupFile(): Promise<OutputFile> {
    const file = await runWithProgress('Exporting…', (onProgress) =>
      transferCommands.exportBackupFile(preferences, onProgress),
    );
    if (file.bytes.byteLength > MAX_IMPORT_BYTES) {
      await showMessage(
        'This backup is over 100 MB',
        'It holds all your notes, but Jotick can’t import a file this large. Delete notes you no longer need and export again.',
      );
    }
    return file;
  }

  async function shareBackup(): Promise<void> {
    await files.shareFile(await exportBackupFile());
  }

  async function saveBackupToDirectory(): Promise<void> {
    const directory = await files.pickDirectory();
    if (!directory) return;
    await transferCommands.saveBackupFile(await exportBackupFile(), directory);
    showToast({ message: 'Backup saved' });
  }

  async function shareMarkdownArchive(): Promise<void> {
    await files.shareFile(await runWithProgress('Exporting…', transferCommands.exportMarkdownArchive));
  }

  return {
    shareBackup: () => runTransfer('Couldn’t export the backup', shareBackup),
    saveBackupToDirectory: () => runTransfer('Couldn’t save the backup', saveBackupToDirectory),
    shareMarkdownArchive: () => runTransfer('Couldn’t export your notes', shareMarkdownArchive),
  };
}
