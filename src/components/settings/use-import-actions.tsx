import { useOverlay } from '@/hooks/use-overlay';
import { useToast } from '@/hooks/use-toast';
import { formatBackupSummary, type Backup, type ImportMode } from '@/lib/backup/backup';
import { readBackupFile } from '@/lib/backup/parse-backup';
import type { InputFile } from '@/lib/files/file';
import { useAppStore } from '@/store/app-store';
import { usePreferences } from '@/store/preferences-provider';
import { useServices } from '@/store/services-context';
import type { SafetyCopy } from '@/store/transfer/safety-copies';

import { ImportBackupDialog } from './import-backup-dialog';
import { ImportSummaryDialog } from './import-summary-dialog';
import type { TransferRunner } from './use-transfer-runner';
import { useDialogs } from '../overlays/use-dialogs';

/** Parsing or unzipping a file of this size blocks rendering for a noticeable time. */
const LARGE_FILE_BYTES = 500_000;

function isLargeFile(file: InputFile): boolean {
  return (file.byteLength ?? Infinity) > LARGE_FILE_BYTES;
}

interface ImportActions {
  importPickedBackup: () => void;
  importSafetyCopy: (copy: SafetyCopy) => void;
  importMarkdownFiles: () => void;
}

export function useImportActions(runTransfer: TransferRunner): ImportActions {
  const { files } = useServices();
  const { transferCommands } = useAppStore();
  const { preferences, setPreference } = usePreferences();
  const { requestValue } = useOverlay();
  const { runWithProgress } = useDialogs();
  const { showToast, reportFailure } = useToast();

  async function applySettings({ settings }: Backup): Promise<void> {
    await setPreference('theme', settings.theme);
    await setPreference('inboxFilter', settings.inboxFilter);
  }

  async function importBackupFile(file: InputFile, maxByteLength?: number): Promise<void> {
    const backup = await runWithProgress(
      'Reading the backup…',
      () => readBackupFile(file, maxByteLength),
      isLargeFile(file),
    );
    const currentNoteCount = await transferCommands.countNotes();
    const mode = await requestValue<ImportMode>((closeOverlay) => (
      <ImportBackupDialog backup={backup} currentNoteCount={currentNoteCount} onClose={closeOverlay} />
    ));
    if (!mode) return;

    await runWithProgress('Importing…', (onProgress) =>
      transferCommands.importBackup({ backup, mode, currentPreferences: preferences }, onProgress),
    );
    showToast({ message: `${mode === 'merge' ? 'Merged' : 'Imported'} ${formatBackupSummary(backup)}` });
    if (mode === 'replace')
      await reportFailure(applySettings(backup), 'Your notes were imported, but not your settings.');
  }

  async function importPickedBackup(): Promise<void> {
    const file = (await files.pickFiles({ allowMultiple: false })).at(0);
    if (file) await importBackupFile(file);
  }

  async function importMarkdownFiles(): Promise<void> {
    const pickedFiles = await files.pickFiles({ allowMultiple: true });
    if (pickedFiles.length === 0) return;
    const summary = await runWithProgress(
      'Importing…',
      (onProgress) => transferCommands.importMarkdownFiles(pickedFiles, onProgress),
      pickedFiles.some(isLargeFile),
    );
    await requestValue((closeOverlay) => <ImportSummaryDialog summary={summary} onClose={closeOverlay} />);
  }

  return {
    importPickedBackup: () => runTransfer('Couldn’t import this backup', importPickedBackup),
    // `maxByteLength` is unlimited, so that a Replace can always be reverted.
    importSafetyCopy: (copy) =>
      runTransfer('Couldn’t import this copy', () => importBackupFile(copy.file, Infinity)),
    importMarkdownFiles: () => runTransfer('Couldn’t import these files', importMarkdownFiles),
  };
}
