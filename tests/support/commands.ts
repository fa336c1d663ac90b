import { execFile } from 'node:child_process';
import { COMMAND } from './bundleDir';
import { PASSWORD } from './company';

/** Runs the `attendance` command with these settings. */
export function attendance(settings: Record<string, string>, ...args: string[]) {
  const env = { ...process.env, ...settings, ADMIN_PASSWORD: PASSWORD };
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(process.execPath, [COMMAND, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });
}
