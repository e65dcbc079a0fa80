// Checks the output of `npm run export`, the generated native configuration and the lock file.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 5_000_000;
const MAX_MEDIA_BYTES = 12_000_000;

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

interface NativeConfiguration {
  ios: { infoPlist: Record<string, unknown> & { UIBackgroundModes: string[] } };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

function readJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(file, 'utf8'));
}

function sumFileSizes(files: string[]): number {
  return files.reduce((byteCount, file) => byteCount + statSync(file).size, 0);
}

function checkBundle(platform: string, { bundle, assets }: PlatformMetadata): void {
  const { sources } = readJson<{ sources: string[] }>(`dist/${bundle}.map`);
  assert(sources.includes('/src/app.tsx'), `The ${platform} source map lacks /src/app.tsx.`);
  const devSources = sources.filter((source) => /^\/(dev|test|e2e)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle holds development code.`);

  const bundleBytes = sumFileSizes([`dist/${bundle}`]);
  const mediaBytes = sumFileSizes([
    ...assets.filter(({ ext }) => ext !== 'ttf').map(({ path }) => `dist/${path}`),
    ...globSync('assets/alarms/*'),
  ]);
  console.log(`${platform}: bundle ${bundleBytes} bytes, media ${mediaBytes} bytes`);
  assert(
    bundleBytes <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`,
  );
  assert(mediaBytes <= MAX_MEDIA_BYTES, `The ${platform} media exceeds ${MAX_MEDIA_BYTES} bytes.`);
}

function checkNativeConfiguration(): void {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  });
  const { ios, android }: NativeConfiguration = JSON.parse(output)._internal.modResults;

  assert(ios.infoPlist.UIBackgroundModes.includes('audio'), 'UIBackgroundModes lacks "audio".');
  // expo-dev-client's build phase removes the local network description from release builds.
  const usageKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(usageKeys, ['NSLocationWhenInUseUsageDescription']);

  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(JSON.stringify(android.manifest), /"android:foregroundServiceType":"mediaPlayback"/);
  console.log('Native configuration: background audio is on; no unused permission.');
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', PlatformMetadata> }>(
  'dist/metadata.json',
);
checkNativeConfiguration();
checkBundle('ios', fileMetadata.ios);
checkBundle('android', fileMetadata.android);
assert.doesNotMatch(
  readFileSync('package-lock.json', 'utf8'),
  /"resolved": "https?:/,
  'package-lock.json names a registry.',
);
