import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { packages } from '../package-lock.json';

const configuration = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
);
const { android, ios } = configuration._internal.modResults;
const { manifest } = android.manifest;

/** Maven dependencies also have manifests, which only a Gradle build shows: see docs/building.md. */
async function readLibraryManifests() {
  const paths = Object.keys(packages)
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((path) => path.startsWith('node_modules/') && existsSync(path));
  const documents = await Promise.all(
    paths.map((path) => AndroidConfig.Manifest.readAndroidManifestAsync(path)),
  );
  return documents.map((document) => document.manifest);
}

/** Returns the permissions that remain once Gradle has merged `manifests`. */
function mergePermissions(manifests) {
  const declarations = manifests.flatMap((source) => source['uses-permission'] ?? []);
  const names = new Set(declarations.map(({ $: attributes }) => attributes['android:name']));
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
  }
  return [...names].sort();
}

describe('permissions', () => {
  it('are exactly those that the app uses on Android', async () => {
    jest.useRealTimers();

    expect(mergePermissions([manifest, ...(await readLibraryManifests())])).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('are limited to adding photos on iOS', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });
});

describe('background audio', () => {
  it('has its iOS background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('audio');
  });

  it('has its Android media playback service', () => {
    expect(manifest.application[0].service.map(({ $: attributes }) => attributes)).toContainEqual(
      expect.objectContaining({
        'android:name': 'expo.modules.audio.service.AudioControlsService',
        'android:foregroundServiceType': 'mediaPlayback',
      }),
    );
  });
});

describe('the lokdhara: scheme', () => {
  it('is registered on Android', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];

    expect(filters.flatMap(({ data = [] }) => data)).toEqual([
      { $: { 'android:scheme': 'lokdhara' } },
    ]);
  });

  it('is registered on iOS', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('lokdhara');
  });
});

describe('the API address', () => {
  function runExpo(commandArguments, environment) {
    return spawnSync('npx', ['expo', ...commandArguments], {
      encoding: 'utf8',
      env: { ...process.env, EXPO_NO_DOTENV: '1', NODE_ENV: '', ...environment },
    });
  }

  // Gradle and Xcode run export:embed to bundle a release.
  it.each(['', 'http://api.example'])('stops a release bundle when it is "%s"', (apiUrl) => {
    const { status, stderr } = runExpo(
      [
        'export:embed',
        '--platform',
        'android',
        '--dev',
        'false',
        '--bundle-output',
        'build/refused.bundle',
      ],
      { EXPO_PUBLIC_API_URL: apiUrl },
    );

    expect(status).toBe(1);
    expect(stderr).toContain(
      `A release build requires EXPO_PUBLIC_API_URL to be an https:// address; got "${apiUrl}".`,
    );
  });

  it.each([
    ['https://api.example', 'production'],
    ['http://api.example:8082', 'development'],
  ])('may be %s in a %s build', (apiUrl, mode) => {
    expect(runExpo(['config'], { EXPO_PUBLIC_API_URL: apiUrl, NODE_ENV: mode }).status).toBe(0);
  });
});
