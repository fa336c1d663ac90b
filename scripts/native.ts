// Writes android/ and ios/ anew from app.config.ts and the build settings. Arguments go to `expo prebuild`.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const packageFile = readFileSync('package.json');
// Ctrl+C then ends only Expo, and the line after it still runs.
process.on('SIGINT', () => undefined);
const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'prebuild', '--clean', '--no-install', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1', ...process.env } },
);
// Expo lists itself and React Native under `dependencies`, which here are those that the server is installed with.
writeFileSync('package.json', packageFile);
process.exitCode = status ?? 1;
