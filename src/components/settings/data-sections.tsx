import type { ReactNode } from 'react';

import { openTrash } from '@/hooks/navigation';
import { useToday } from '@/hooks/use-today';
import { formatDateAndTime, formatDaysAgo } from '@/lib/dates/date-labels';
import { formatCount } from '@/lib/text/format-count';
import { SAFETY_COPY_RETENTION_DAYS } from '@/store/transfer/safety-copies';
import { useLastDirectoryBackupTime, useSafetyCopies } from '@/store/transfer/transfer-queries';

import { SettingsRow } from './settings-row';
import { SettingsSection } from './settings-section';
import { useExportActions } from './use-export-actions';
import { useImportActions } from './use-import-actions';
import { useTransferRunner } from './use-transfer-runner';

export function DataSections(): ReactNode {
  const today = useToday();
  const { isBusy, runTransfer } = useTransferRunner();
  const { shareBackup, saveBackupToDirectory, shareMarkdownArchive } = useExportActions(runTransfer);
  const { importPickedBackup, importSafetyCopy, importMarkdownFiles } = useImportActions(runTransfer);
  const lastBackupTime = useLastDirectoryBackupTime().data;
  const safetyCopiesQuery = useSafetyCopies();
  const safetyCopies = safetyCopiesQuery.data ?? [];

  return (
    <>
      <SettingsSection
        title="Backup"
        helpText="Your notes stay on this phone. A backup that you export is the only other copy."
      >
        <SettingsRow icon="upload" label="Export backup" isDisabled={isBusy} onPress={shareBackup} />
        <SettingsRow
          icon="folder"
          label="Save to a folder"
          detail={
            lastBackupTime
              ? `Last saved ${formatDaysAgo(lastBackupTime, today)}`
              : 'Keep a backup in your files'
          }
          isDisabled={isBusy}
          onPress={saveBackupToDirectory}
        />
        <SettingsRow icon="download" label="Import backup" isDisabled={isBusy} onPress={importPickedBackup} />
      </SettingsSection>

      {(safetyCopies.length > 0 || safetyCopiesQuery.isError) && (
        <SettingsSection
          title="Before Replace all"
          helpText={`Tap a copy to bring back what you had. Each one is kept for ${SAFETY_COPY_RETENTION_DAYS} days.`}
        >
          {safetyCopiesQuery.isError && (
            <SettingsRow
              icon="alert-triangle"
              label="Couldn’t list the copies"
              detail="Tap to retry"
              onPress={safetyCopiesQuery.refetchData}
            />
          )}
          {safetyCopies.map((copy) => (
            <SettingsRow
              key={copy.file.name}
              icon="rotate-ccw"
              label={formatDateAndTime(copy.createdAt, today)}
              detail={formatCount(copy.noteCount, 'note')}
              isDisabled={isBusy}
              onPress={() => importSafetyCopy(copy)}
            />
          ))}
        </SettingsSection>
      )}

      <SettingsSection title="Notes">
        <SettingsRow
          icon="file-plus"
          label="Import Markdown files"
          isDisabled={isBusy}
          onPress={importMarkdownFiles}
        />
        <SettingsRow
          icon="archive"
          label="Export as Markdown"
          isDisabled={isBusy}
          onPress={shareMarkdownArchive}
        />
        <SettingsRow icon="trash-2" label="Trash" onPress={openTrash} />
      </SettingsSection>
    </>
  );
}
