import { createBackupFile, isBackupEmpty, type Backup, type ImportMode } from '@/lib/backup/backup';
import type { ProgressListener } from '@/lib/batches';
import type { InputFile, OutputFile } from '@/lib/files/file';
import { readMarkdownFiles, type SkippedFile } from '@/lib/markdown-files/read-markdown-files';
import { createMarkdownArchive } from '@/lib/markdown-files/write-markdown-files';
import type { Preferences } from '@/lib/preferences';
import { UserFacingError } from '@/lib/user-facing-error';
import type { OutputDirectory } from '@/services/app-services';

import type { CommandDependencies } from '../command-dependencies';
import { writeSafetyCopy } from './safety-copies';

/** The share of a Markdown import's progress that reading the files stands for. */
const READ_PROGRESS_WEIGHT = 0.25;

export interface MarkdownImportSummary {
  importedCount: number;
  skippedFiles: SkippedFile[];
}

interface BackupImport {
  backup: Backup;
  mode: ImportMode;
  /** Written to the safety copy. */
  currentPreferences: Preferences;
}

export interface TransferCommands {
  countNotes(): Promise<number>;
  exportBackupFile(preferences: Preferences, onProgress?: ProgressListener): Promise<OutputFile>;
  saveBackupFile(file: OutputFile, directory: OutputDirectory): Promise<void>;
  importBackup(request: BackupImport, onProgress?: ProgressListener): Promise<void>;
  exportMarkdownArchive(onProgress?: ProgressListener): Promise<OutputFile>;
  importMarkdownFiles(files: InputFile[], onProgress?: ProgressListener): Promise<MarkdownImportSummary>;
}

export function createTransferCommands({
  repository,
  queryClient,
  drafts,
  services,
}: CommandDependencies): TransferCommands {
  async function createSafetyCopy(preferences: Preferences): Promise<void> {
    const backup = await repository.exportBackup(preferences);
    if (isBackupEmpty(backup)) return;
    try {
      await writeSafetyCopy(services, backup);
    } catch (cause) {
      throw new UserFacingError(
        `safety copy of ${backup.notes.length} notes was not written`,
        'Jotick couldn’t save a copy of your current notes first. Free up some storage and try again.',
        { cause },
      );
    }
  }

  return {
    countNotes: () => repository.countNotes(),

    async exportBackupFile(preferences, onProgress) {
      return createBackupFile(
        await drafts.runExclusive(() => repository.exportBackup(preferences, onProgress)),
      );
    },

    async saveBackupFile(file, directory) {
      await directory.writeFile(file);
      await repository.recordDirectoryBackup();
      await queryClient.invalidateQueries();
    },

    async importBackup({ backup, mode, currentPreferences }, onProgress) {
      await drafts.runExclusive(async () => {
        if (mode === 'replace') await createSafetyCopy(currentPreferences);
        await repository.importBackup(backup, mode, onProgress);
      });
      await queryClient.invalidateQueries();
    },

    async exportMarkdownArchive(onProgress) {
      const backup = await drafts.runExclusive(() => repository.exportBackup());
      if (isBackupEmpty(backup))
        throw new UserFacingError('notes and quickTodos are empty', 'There are no notes to export yet.');
      return createMarkdownArchive(backup, onProgress);
    },

    async importMarkdownFiles(files, onProgress) {
      const { notes, skippedFiles } = await readMarkdownFiles(files, (fraction) =>
        onProgress?.(fraction * READ_PROGRESS_WEIGHT),
      );
      const duplicates = await drafts.runExclusive(() =>
        repository.importMarkdownNotes(notes, (fraction) =>
          onProgress?.(READ_PROGRESS_WEIGHT + fraction * (1 - READ_PROGRESS_WEIGHT)),
        ),
      );
      return {
        importedCount: notes.length - duplicates.length,
        skippedFiles: [
          ...skippedFiles,
          ...duplicates.map(({ path }) => ({ path, reason: 'Already in your notes' })),
        ],
      };
    },
  };
}
