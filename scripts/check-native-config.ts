import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './expo-command';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const BLOCKED_PERMISSIONS = [
  'INTERNET',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];
const GRANTED_PERMISSION_PATTERN = /<uses-permission(?![^>]*tools:node="remove")/;

const EXPECTED_CONTENTS: Record<string, RegExp[]> = {
  [MANIFEST_PATH]: [
    /android:allowBackup="false"/,
    ...BLOCKED_PERMISSIONS.map((name) => new RegExp(`permission\\.${name}"[^>]*tools:node="remove"`)),
  ],
  'android/app/build.gradle': [/applicationId 'app\.jotick\.notes'/, /android\.splits\.abi/],
  'android/gradle.properties': [
    /^android\.enableMinifyInReleaseBuilds=true$/m,
    /^android\.enableShrinkResourcesInReleaseBuilds=true$/m,
    /^expo\.gif\.enabled=false$/m,
    /^expo\.webp\.enabled=false$/m,
  ],
  'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml': [/<monochrome /],
  'android/app/src/main/res/values-night/colors.xml': [/"splashscreen_background">#000000</],
  'ios/Jotick.xcodeproj/project.pbxproj': [/PRODUCT_BUNDLE_IDENTIFIER = "?app\.jotick\.notes/],
  'ios/Jotick/Info.plist': [/UIUserInterfaceStyle<\/key>\s*<string>Automatic/, /UIApplicationSceneManifest/],
};

function checkGeneratedFiles(projectDirectory: string): void {
  for (const [filePath, patterns] of Object.entries(EXPECTED_CONTENTS)) {
    const content = readFileSync(path.join(projectDirectory, filePath), 'utf8');
    for (const pattern of patterns) assert.match(content, pattern, `${filePath} does not match ${pattern}`);
  }
  assert.doesNotMatch(
    readFileSync(path.join(projectDirectory, MANIFEST_PATH), 'utf8'),
    GRANTED_PERMISSION_PATTERN,
  );
}

function checkBackupExclusionLinked(): void {
  const commandArguments = [
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--platform',
    'apple',
    '--json',
  ];
  const output = execFileSync(process.execPath, commandArguments, { encoding: 'utf8' });
  assert.match(output, /BackupExclusionModule/, 'autolinking does not list BackupExclusionModule');
}

/** Prebuild only writes template files, so it needs no native SDK. It runs on a copy because it edits package.json. */
async function checkNativeConfig(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'jotick-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS)
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
    await runExpo(['prebuild', '--no-install'], {
      projectDirectory,
      environment: { APP_VARIANT: 'release' },
    });
    checkGeneratedFiles(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
  checkBackupExclusionLinked();
  console.log('The native configuration is as expected.');
}

void checkNativeConfig();
