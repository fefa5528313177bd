import Database from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

import type { InputFile, OutputFile } from '@/lib/files/file';
import type { AppServices } from '@/services/app-services';

import { createInputFile } from './fixtures';
import { createSqliteConnection, type StatementListener } from './sqlite-connection';

/** The state of a phone that outlives the app: its storage, and what the app handed to the system. */
export function createTestDevice() {
  return {
    database: new Database(':memory:'),
    onStatement: undefined as StatementListener | undefined,
    keyValues: new Map<string, string>(),
    safetyCopies: new Map<string, Uint8Array>(),
    /** What the next file picker returns. */
    pickedFiles: [] as InputFile[],
    sharedFiles: [] as OutputFile[],
    savedFiles: [] as OutputFile[],
    sharedTexts: [] as string[],
    openedUrls: [] as string[],
    systemThemes: [] as string[],
    loggedErrors: [] as unknown[],
    hapticCount: 0,
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

export function createTestServices(device: TestDevice): AppServices {
  return {
    openDatabase: async () => ({
      ...createSqliteConnection(device.database, (sql, parameters) => device.onStatement?.(sql, parameters)),
      // Closing an in-memory database would erase it.
      close: async () => undefined,
    }),
    getCurrentTime: () => new Date(),
    createId: () => randomUUID(),
    keyValueStorage: {
      getItem: async (key) => device.keyValues.get(key) ?? null,
      setItem: async (key, value) => void device.keyValues.set(key, value),
    },
    files: {
      pickFiles: async () => device.pickedFiles,
      pickDirectory: async () => ({ writeFile: async (file) => void device.savedFiles.push(file) }),
      shareFile: async (file) => void device.sharedFiles.push(file),
      deleteSharedFiles: async () => void device.sharedFiles.splice(0),
      safetyCopyDirectory: {
        writeFile: async (file) => void device.safetyCopies.set(file.name, file.bytes),
        listFiles: async () => [...device.safetyCopies].map(([name, bytes]) => createInputFile(name, bytes)),
        deleteFile: async (name) => void device.safetyCopies.delete(name),
      },
    },
    datePicker: { hasOwnDialog: false, Picker: () => null },
    appVersion: '1.2.3',
    setSystemTheme: (theme) => void device.systemThemes.push(theme),
    playHapticFeedback: async () => void (device.hapticCount += 1),
    openUrl: async (url) => void device.openedUrls.push(url),
    shareText: async (text) => void device.sharedTexts.push(text),
    logError: (error) => void device.loggedErrors.push(error),
  };
}
