// Bundles the app for Android and iOS, which catches imports that only the web accepts, and checks its permissions.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

interface Introspection {
  ios: { infoPlist: Record<string, unknown> & { UIBackgroundModes?: string[] } };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

const UNWANTED_ON_ANDROID = ['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO', 'ACTIVITY_RECOGNITION'];
const UNWANTED_ON_IOS = /LocationAlways|Microphone|Motion/;

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
// Hermes's compiler has no build for Linux on Arm.
execSync('npx expo export --platform android --platform ios --no-bytecode --output-dir .cache/native', { env });

const config = execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' });
const { ios, android } = (JSON.parse(config) as { _internal: { modResults: Introspection } })._internal.modResults;

const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
const entriesFor = (name: string): typeof declared =>
  declared.filter((entry) => entry['android:name'] === `android.permission.${name}`);
assert.equal(entriesFor('ACCESS_FINE_LOCATION').length, 1, 'Android must ask for the position.');
for (const name of UNWANTED_ON_ANDROID) {
  // A library's own manifest is merged in at build time, so being absent here is not enough.
  assert.deepEqual(
    entriesFor(name).map((entry) => entry['tools:node']),
    ['remove'],
    `Android must block ${name}.`,
  );
}

assert.ok(ios.infoPlist.NSLocationWhenInUseUsageDescription, 'iOS must ask for the position.');
assert.deepEqual(
  Object.keys(ios.infoPlist).filter((key) => UNWANTED_ON_IOS.test(key)),
  [],
);
assert.ok(!ios.infoPlist.UIBackgroundModes?.includes('location'), 'iOS must not read the position in the background.');
console.log('The Android and iOS bundles build, and ask for no background location, microphone or motion.');
