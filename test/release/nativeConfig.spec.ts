import { expect, test } from '@playwright/test';
import { execSync } from 'node:child_process';

/** Android grants these at installation, without asking. */
const INSTALL_TIME_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.MODIFY_AUDIO_SETTINGS'];

let android;
let ios;

test.describe.configure({ mode: 'default' });

test.beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  ({ android, ios } = JSON.parse(
    execSync('npx expo config --type introspect --json', { env }),
  )._internal.modResults);
});

test('Android asks for the microphone only', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'])
    .filter((name) => !INSTALL_TIME_PERMISSIONS.includes(name));
  expect(permissions).toEqual(['android.permission.RECORD_AUDIO']);
});

test('iOS asks for the microphone only', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys).toEqual(['NSMicrophoneUsageDescription']);
});

test('Android’s cloud backup is off', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android’s storage cap is raised', () => {
  const { value } = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(value).toBe('512');
});
