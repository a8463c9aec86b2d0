import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const copy = mkdtempSync(path.join(tmpdir(), 'aridaka-prebuild-'));
const generated = (file: string) => readFileSync(path.join(copy, file), 'utf8');
const found = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), ([, name]) => name);

function linked(platform: string): { packageName: string; projects: { sourceDir: string }[] }[] {
  return JSON.parse(
    execSync(`npx expo-modules-autolinking resolve --json -p ${platform}`).toString(),
  ).modules;
}

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'])
    cpSync(name, path.join(copy, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
  execSync('npm run expo -- prebuild --no-install', { cwd: copy, stdio: 'pipe' });
}, 180_000);

afterAll(() => rmSync(copy, { recursive: true }));

test('autolinking finds our modules', () => {
  const names = (platform: string) => linked(platform).map(({ packageName }) => packageName);
  expect(names('apple')).toEqual(expect.arrayContaining(['store-billing', 'expo-widgets']));
  expect(names('android')).toEqual(expect.arrayContaining(['store-billing', 'balances-widget']));
});

test('Android gets only the permissions that the app needs, and no automatic backup', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  const ofLibraries = linked('android')
    .flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`),
    )
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
  const asked = new Set(
    found(manifest + ofLibraries.join(), /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g),
  );
  for (const blocked of found(manifest, /(\w+)" tools:node="remove"/g)) asked.delete(blocked);

  expect([...asked].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
});

test('iOS gets one entitlement, the Face ID text in both languages, and a privacy manifest', () => {
  expect(found(generated('ios/Aridaka/Aridaka.entitlements'), /<key>(.+)<\/key>/g)).toEqual([
    'com.apple.security.application-groups',
  ]);
  expect(
    found(generated('ios/Aridaka/Info.plist'), /(\w+UsageDescription|\w+LiveActivities)/g),
  ).toEqual(['NSFaceIDUsageDescription']);
  expect(generated('ios/Aridaka/Supporting/en.lproj/InfoPlist.strings')).toContain(
    'Face ID unlocks',
  );
  expect(generated('ios/Aridaka/Supporting/ja.lproj/InfoPlist.strings')).toContain(
    'Face IDを使います',
  );
  expect(generated('ios/Aridaka/PrivacyInfo.xcprivacy')).toMatch(
    /NSPrivacyTracking<\/key>\s*<false/,
  );
});

test('both projects have the widget and each icon that Settings offers', () => {
  const icons = found(readFileSync('src/constants/appIcons.ts', 'utf8'), /([A-Z][a-z]+): /g);
  expect(
    found(generated('android/app/src/main/AndroidManifest.xml'), /"\.MainActivity(\w+)"/g),
  ).toEqual(icons);
  for (const icon of icons) {
    expect(generated(`ios/Aridaka/Images.xcassets/${icon}.appiconset/Contents.json`)).toContain(
      '1024x1024',
    );
    expect(
      generated(`android/app/src/main/res/mipmap-anydpi-v26/ic_launcher_${icon.toLowerCase()}.xml`),
    ).toContain('<adaptive-icon');
  }
  expect(generated('ios/ExpoWidgetsTarget/Balances.swift')).toContain('.systemSmall');
});
