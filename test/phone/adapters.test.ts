import { setAlternateAppIcon } from 'expo-alternate-app-icons';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as authentication from 'expo-local-authentication';
import { getCalendars, getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import * as capture from 'expo-screen-capture';
import { deleteItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { requireAndroidWidget } from '@/modules/balances-widget';
import { deviceBiometrics } from '@/src/device/biometrics';
import { deviceClipboard } from '@/src/device/clipboard';
import { deviceDatabaseFile } from '@/src/device/databaseFile';
import { deviceFiles } from '@/src/device/files';
import { deviceHasher } from '@/src/device/hasher';
import { deviceHomeScreen } from '@/src/device/homeScreen';
import { iosWidget } from '@/src/device/iosWidget';
import { readDeviceLocale } from '@/src/device/locale';
import { createSwitcherCover } from '@/src/device/switcherCover';
import { deviceVault } from '@/src/device/vault';
import record from '../formats/lock-v1.json';

jest.mock('expo-clipboard');
jest.mock('expo-localization');
jest.mock('expo-document-picker');
jest.mock('expo-local-authentication');
jest.mock('expo-print');
jest.mock('expo-screen-capture');
jest.mock('expo-sharing');

const onIos = Platform.OS === 'ios';

describe('biometrics', () => {
  const words = { prompt: 'Unlock', cancel: 'Cancel' };

  test.each(
    Object.entries({
      cancelled: ['user_cancel', 'app_cancel', 'system_cancel', 'user_fallback', 'timeout'],
      lockedOut: ['lockout'],
      unavailable: ['not_available', 'not_enrolled', 'passcode_not_set'],
      failed: [
        'authentication_failed',
        'unable_to_process',
        'no_space',
        'invalid_context',
        'unknown',
      ],
    }),
  )('are %s after %j', async (answer, errors) => {
    for (const error of errors) {
      jest.mocked(authentication.authenticateAsync).mockResolvedValue({ success: false, error });
      expect(await deviceBiometrics.authenticate(words)).toBe(answer);
    }
  });

  test('take neither the device’s PIN nor a weak sensor', async () => {
    jest.mocked(authentication.authenticateAsync).mockResolvedValue({ success: true });
    expect(await deviceBiometrics.authenticate(words)).toBe('passed');
    expect(authentication.authenticateAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        disableDeviceFallback: true,
        biometricsSecurityLevel: 'strong',
        cancelLabel: 'Cancel',
      }),
    );
  });

  test('that are enrolled below the strong level are a lockout on iOS, and too weak on Android', async () => {
    jest.mocked(authentication.isEnrolledAsync).mockResolvedValue(true);
    jest
      .mocked(authentication.getEnrolledLevelAsync)
      .mockResolvedValueOnce(2)
      .mockResolvedValueOnce(3);
    expect([await deviceBiometrics.isAvailable(), await deviceBiometrics.isAvailable()]).toEqual([
      onIos,
      true,
    ]);
  });
});

test('the hash is that of the released lock record', async () => {
  expect(await deviceHasher.hash('001234', record.salt, record.cost)).toBe(record.hash);
  expect(deviceHasher.newSalt()).toMatch(/^[0-9a-f]{32}$/);
});

test('an erasure that the keychain ignores is a failure', async () => {
  await deviceVault.write('record');
  jest.mocked(deleteItemAsync).mockResolvedValueOnce();
  await expect(deviceVault.write(null)).rejects.toThrow('kept the record');
  await deviceVault.write(null);
  expect(await deviceVault.read()).toBeNull();
});

test('the switcher’s cover can be renewed, and then lifted', async () => {
  const keys = new Set<string | undefined>();
  jest
    .mocked(capture.preventScreenCaptureAsync)
    .mockImplementation(async (key) => void keys.add(key));
  jest
    .mocked(capture.allowScreenCaptureAsync)
    .mockImplementation(async (key) => void keys.delete(key));
  jest
    .mocked(capture.enableAppSwitcherProtectionAsync)
    .mockImplementation(async () => void keys.add('blur'));
  jest
    .mocked(capture.disableAppSwitcherProtectionAsync)
    .mockImplementation(async () => void keys.delete('blur'));
  const cover = createSwitcherCover();
  await Promise.all([cover(true), cover(true)]);
  expect([keys.size, keys.has('blur')]).toEqual([1, onIos]);
  await cover(false);
  expect(keys.size).toBe(0);
});

test('files are shared under their own names, and none is left after clearing', async () => {
  const printed = new File(Paths.cache, 'Print', 'random.pdf');
  printed.create({ intermediates: true });
  printed.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });
  await deviceFiles.sharePdf('a.pdf', '<p>');
  for (const content of ['longer', 'short']) await deviceFiles.share('a.csv', 'text/csv', content);
  const shared = jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri));
  expect(shared.map((file) => `${file.name} ${file.textSync()}`)).toEqual([
    'a.pdf %PDF',
    'a.csv short',
    'a.csv short',
  ]);

  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ canceled: false, assets: [shared[0]] });
  expect(await deviceFiles.pick()).toBeNull();
  expect(await (await deviceFiles.pick())!.read()).toHaveLength(4);
  await deviceFiles.clearTemporary();
  expect(Paths.cache.list()).toEqual([]);
});

test('a database is set aside with its journal', async () => {
  const folder = new Directory('file:///data/SQLite');
  for (const name of ['aridaka.db', 'aridaka.db-journal'])
    new File(folder, name).create({ intermediates: true });
  await deviceDatabaseFile.setAside();
  expect(folder.list().map(({ name }) => name.replace(/\d+/, 'N'))).toEqual([
    'unopened-N.db',
    'unopened-N.db-journal',
  ]);
});

test('the snapshot goes to this platform’s widget, and the icon to the system', async () => {
  const content = { lines: [], emptyText: 'Choose' };
  await deviceHomeScreen.showInWidgets(content);
  await deviceHomeScreen.setIcon('Night');
  expect(onIos ? iosWidget.updateSnapshot : requireAndroidWidget().show).toHaveBeenCalledWith(
    onIos ? content : JSON.stringify(content),
  );
  expect(setAlternateAppIcon).toHaveBeenCalledWith('Night');
});

test('a clipboard that refuses the text is a failure', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);
  await expect(deviceClipboard.copy('25')).rejects.toThrow('refused');
});

test('a locale that tells no currency, clock or week still gives one', () => {
  jest
    .mocked(getLocales)
    .mockReturnValue([{ languageTag: 'en', currencySymbol: null, currencyCode: null }]);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);
  expect(readDeviceLocale()).toEqual({
    languageTags: ['en'],
    currencySymbol: '',
    uses24HourClock: true,
    firstWeekday: 0,
  });
});
