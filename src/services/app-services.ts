import type { ComponentType } from 'react';

import type { ColorScheme } from '@/constants/colors';
import type { RepositoryDependencies } from '@/lib/database/open-repository';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { InputFile, OutputFile } from '@/lib/files/file';
import type { ThemePreference } from '@/lib/preferences';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface OutputDirectory {
  /** Rejects, and leaves no file behind, unless every byte was written. */
  writeFile(file: OutputFile): Promise<void>;
}

/** A directory in the app's own storage, which is excluded from cloud backup. */
export interface PrivateDirectory extends OutputDirectory {
  listFiles(): Promise<InputFile[]>;
  deleteFile(name: string): Promise<void>;
}

export interface FileService {
  /** Resolves to no files if the user cancels. */
  pickFiles(options: { allowMultiple: boolean }): Promise<InputFile[]>;
  /** Resolves to `null` if the user cancels. */
  pickDirectory(): Promise<OutputDirectory | null>;
  /** Resolves in the same way whether the user shares or cancels. */
  shareFile(file: OutputFile): Promise<void>;
  /** Deletes the temporary files of earlier shares, which their targets may read after `shareFile` resolves. */
  deleteSharedFiles(): Promise<void>;
  safetyCopyDirectory: PrivateDirectory;
}

export interface DatePickerProps {
  date: CalendarDate;
  colorScheme: ColorScheme;
  onDateChange: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface DatePickerService {
  /** Whether `Picker` opens a dialog with its own buttons, instead of drawing in place. */
  hasOwnDialog: boolean;
  Picker: ComponentType<DatePickerProps>;
}

/** Everything that the app needs from its host. Each entry point supplies its own implementation. */
export interface AppServices extends RepositoryDependencies {
  keyValueStorage: KeyValueStorage;
  files: FileService;
  datePicker: DatePickerService;
  appVersion: string;
  /** Applies the theme to what the system draws, such as the keyboard and pickers. */
  setSystemTheme: (theme: ThemePreference) => void;
  playHapticFeedback: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  /** Shares without writing a file, so it works while the disk is full. */
  shareText: (text: string) => Promise<void>;
  /** Writes to the device log. Nothing leaves the phone. */
  logError: (error: unknown) => void;
}
