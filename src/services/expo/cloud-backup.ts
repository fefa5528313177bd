import { requireOptionalNativeModule } from 'expo';

interface BackupExclusionModule {
  excludeDirectory(pathOrUri: string): void;
}

/**
 * Creates the directory and keeps it out of iCloud backups, through `modules/backup-exclusion`. That module is
 * absent in Expo Go, and on Android, where `allowBackup: false` covers all of the app's storage.
 */
export function excludeFromCloudBackup(pathOrUri: string): void {
  requireOptionalNativeModule<BackupExclusionModule>('BackupExclusion')?.excludeDirectory(pathOrUri);
}
