import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Appearance, Linking, Platform, Share } from 'react-native';

import type { AppServices } from '../app-services';
import { openExpoDatabase } from './expo-database';
import { expoFileService } from './expo-file-service';
import { systemDatePicker } from './system-date-picker';

function playHapticFeedback(): Promise<void> {
  // On Android, impactAsync needs the VIBRATE permission, which the app blocks.
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
    : impactAsync(ImpactFeedbackStyle.Light);
}

export const expoServices: AppServices = {
  openDatabase: openExpoDatabase,
  getCurrentTime: () => new Date(),
  createId: randomUUID,
  keyValueStorage: AsyncStorage,
  files: expoFileService,
  datePicker: systemDatePicker,
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  setSystemTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  playHapticFeedback,
  openUrl: (url) => Linking.openURL(url),
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  logError: (error) => console.info(error),
};
