import { requireOptionalNativeModule } from 'expo';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, Platform, Share } from 'react-native';

import { expoServices } from '../expo-services';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/SQLite', openDatabaseAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

describe('openDatabase', () => {
  it('opens a private connection that leaves FTS5 statements to SQLite', async () => {
    await expoServices.openDatabase();

    expect(openDatabaseAsync).toHaveBeenLastCalledWith('jotick.db', {
      useNewConnection: true,
      finalizeUnusedStatementsBeforeClosing: false,
    });
  });

  it('excludes the database directory from cloud backup', async () => {
    const excludeDirectory = jest.fn();
    jest.mocked(requireOptionalNativeModule).mockReturnValueOnce({ excludeDirectory });

    await expoServices.openDatabase();

    expect(excludeDirectory).toHaveBeenCalledWith('/SQLite');
  });

  it('rejects if the file cannot be opened', async () => {
    jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('unable to open database file'));

    await expect(expoServices.openDatabase()).rejects.toThrow('unable to open');
  });
});

it('hands the color scheme back to the system for the System theme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  expoServices.setSystemTheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

it('plays a haptic that needs no permission', async () => {
  await expoServices.playHapticFeedback();

  expect(Platform.OS === 'android' ? performAndroidHapticsAsync : impactAsync).toHaveBeenCalledTimes(1);
});

it('resolves if the user dismisses a text share', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expect(expoServices.shareText('Unsaved text')).resolves.toBeUndefined();
});
