// Bundles the app for Android and iOS, which catches imports that only the web accepts. Then generates both native
// projects from sample settings, in a scratch folder, and checks what they hold. Nothing is compiled.
import assert from 'node:assert/strict';
import { execFileSync, execSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const SCRATCH = resolve('.cache/native');
const SETTINGS = {
  APP_ID: 'example.sample.attendance',
  SERVER_URL: 'https://attendance.sample.example',
  BUILD_NUMBER: '42',
  APPLE_TEAM_ID: 'SAMPLE1234',
  ANDROID_KEYSTORE: 'sample.keystore',
  ANDROID_KEYSTORE_PASSWORD: 'sample secret',
};
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const read = (path: string): string => readFileSync(join(SCRATCH, path), 'utf8');

function generateProjects(): void {
  for (const path of ['package.json', 'app.config.ts', 'assets', 'constants', 'domain', 'scripts']) {
    cpSync(path, join(SCRATCH, path), { recursive: true });
  }
  writeFileSync(join(SCRATCH, SETTINGS.ANDROID_KEYSTORE), '');
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/native.ts'], {
    cwd: SCRATCH,
    env: { ...env, ...SETTINGS },
  });
  assert.equal(read('package.json'), readFileSync('package.json', 'utf8'), 'package.json must stay as it is.');
}

function checkAndroid(): void {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  for (const name of ['ACCESS_FINE_LOCATION', 'SCHEDULE_EXACT_ALARM']) {
    assert.ok(manifest.includes(`permission.${name}"/>`), `Android must declare ${name}.`);
  }
  for (const name of ['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO', 'ACTIVITY_RECOGNITION']) {
    // A library's own manifest is merged in at build time, so being absent here is not enough.
    assert.ok(manifest.includes(`permission.${name}" tools:node="remove"`), `Android must block ${name}.`);
  }
  const slipLink = 'android:scheme="https" android:host="attendance.sample.example" android:path="/welcome"';
  assert.ok(manifest.includes(slipLink), 'A slip’s link must open the Android app.');

  const gradle = read('android/app/build.gradle');
  assert.match(gradle, /versionCode 42\b/);
  assert.ok(gradle.includes(`file('${join(SCRATCH, SETTINGS.ANDROID_KEYSTORE)}')`), 'Android must name the key.');
  assert.equal(gradle.match(/(?<=signingConfig signingConfigs\.)\w+/g)?.at(-1), 'release');
  assert.ok(!gradle.includes(SETTINGS.ANDROID_KEYSTORE_PASSWORD), 'No file may hold the key’s password.');
}

function checkIos(): void {
  const info = read('ios/Attendance/Info.plist');
  assert.match(info, /NSLocationWhenInUseUsageDescription/, 'iOS must ask for the position.');
  assert.doesNotMatch(info, /LocationAlways|Microphone|<string>location</, 'iOS must not track or listen.');
  assert.match(info, /NSMotionUsageDescription/, 'The App Store refuses a build without a motion purpose.');
  assert.match(info, /UIApplicationSceneManifest/, 'Built with Xcode 27, an app without scenes crashes at launch.');
  assert.match(info, /CFBundleVersion<\/key>\s*<string>42</);

  // The background task is registered by a subscriber that Expo's own launch method calls.
  const delegate = read('ios/Attendance/AppDelegate.swift');
  assert.match(delegate, /ExpoReactNativeFactoryProvider/);
  assert.match(delegate, /super\.application\(application, didFinishLaunchingWithOptions/);
  assert.match(info, /BGTaskSchedulerPermittedIdentifiers/);
  assert.match(info, /<string>processing</);

  assert.match(read('ios/Attendance.xcodeproj/project.pbxproj'), /DEVELOPMENT_TEAM = "?SAMPLE1234/);
  assert.match(read('ios/Attendance/Attendance.entitlements'), /applinks:attendance\.sample\.example/);
}

rmSync(SCRATCH, { recursive: true, force: true });
execSync('npx expo export --platform android --platform ios --no-bytecode --output-dir .cache/native/bundles', { env });
generateProjects();
checkAndroid();
checkIos();
console.log('The Android and iOS bundles build, and both projects hold the right permissions, links and signing.');
