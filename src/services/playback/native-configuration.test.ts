import { execFileSync } from 'node:child_process';

const configuration = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
);
const { android, ios } = configuration._internal.modResults;
const { manifest } = android.manifest;
const androidPermissions = manifest['uses-permission']
  .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
  .map(({ $: attributes }) => attributes['android:name']);

it('declares the iOS audio background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('audio');
});

it('declares the Android media playback service', () => {
  expect(manifest.application[0].service.map(({ $: attributes }) => attributes)).toContainEqual(
    expect.objectContaining({
      'android:name': 'expo.modules.audio.service.AudioControlsService',
      'android:foregroundServiceType': 'mediaPlayback',
    }),
  );
});

it.each(['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'])('requests %s', (name) => {
  expect(androidPermissions).toContain(`android.permission.${name}`);
});

it('requests no microphone permission', () => {
  expect(androidPermissions).not.toContain('android.permission.RECORD_AUDIO');
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});
