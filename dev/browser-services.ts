import type { AppServices } from '@/services/app-services';

import { version } from '../package.json';
import { openBrowserDatabase } from './browser-database';
import { BrowserDatePicker } from './browser-date-picker';
import { browserFileService } from './browser-file-service';

/** Stand-ins for the phone's services. A browser has no haptics, and no system theme to override. */
export const browserServices: AppServices = {
  openDatabase: openBrowserDatabase,
  getCurrentTime: () => new Date(),
  createId: () => crypto.randomUUID(),
  keyValueStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  },
  files: browserFileService,
  datePicker: { hasOwnDialog: false, Picker: BrowserDatePicker },
  appVersion: version,
  setSystemTheme: () => undefined,
  playHapticFeedback: async () => undefined,
  openUrl: async (url) => {
    window.open(url, '_blank', 'noopener');
  },
  shareText: (text) =>
    browserFileService.shareFile({
      name: 'note.txt',
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(text),
    }),
  logError: (error) => console.info(error),
};
