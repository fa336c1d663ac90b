// Installs the packed product in an empty folder and uses it. Arguments, such as a git URL, go to `npm install`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import axios from 'axios';
import { SAMPLE_PASSWORD, sampleTap } from '@/bench/support/seed';
import { startProcess } from '@/bench/support/server';
import { scratchDir } from '@/bench/support/stores';

function pack(dir: string): string {
  const name = execFileSync('npm', ['pack', '--silent', '--pack-destination', dir], { encoding: 'utf8' });
  return join(dir, name.trim().split('\n').at(-1) ?? '');
}

async function main(): Promise<void> {
  const dir = scratchDir();
  const npm = (...args: string[]): unknown => execFileSync('npm', args, { cwd: dir, stdio: 'inherit' });
  writeFileSync(join(dir, 'package.json'), '{}');
  npm('pkg', 'set', '--json', 'allowScripts.better-sqlite3=true', 'allowScripts.bcrypt=true');
  npm('install', ...(process.argv.length > 2 ? process.argv.slice(2) : [pack(dir)]));

  const command = join(dir, 'node_modules/.bin/attendance');
  const env = { DATA_DIR: join(dir, 'data'), DATABASE_URL: '', PORT: '0', ADMIN_PASSWORD: SAMPLE_PASSWORD };
  const email = 'admin@sample.example';
  const company = ['--name=Sample Company', '--timezone=Asia/Jakarta', '--currency=USD'];
  const admin = ['--admin-name=Sample Administrator', `--admin-email=${email}`];
  execFileSync(command, ['create-company', ...company, ...admin], { cwd: dir, env: { ...process.env, ...env } });
  const server = await startProcess([command, 'serve'], env);
  const web = axios.create({ baseURL: server.url, proxy: false });

  for (const path of ['/', '/console']) {
    const scripts = (await web.get<string>(path)).data.match(/(?<=<script[^>]* src=")[^"]+/g);
    assert.ok(scripts, `${path} names no script.`);
    for (const script of scripts) assert.match(String((await web.get(script)).headers['content-type']), /javascript/);
  }
  const { token } = (await web.post<{ token: string }>('/api/auth/login', { email, password: SAMPLE_PASSWORD })).data;
  web.defaults.headers.common.Authorization = `Bearer ${token}`;
  const tap = { ...sampleTap('in', Date.now()), note: 'Sample note' };
  assert.equal((await web.post('/api/attendance-events', tap)).status, 201);

  // An import runs a second program of the package.
  const form = new FormData();
  const table =
    'Employee No,Full Name,Email,Department,Position,Join Date\n007,Sample Employee,e@sample.example,Operations,Associate,2026-01-05';
  form.set('file', new Blob([table]), 'employees.csv');
  await web.post('/api/admin/employees/import', form);
  assert.equal((await web.get<{ total: number }>('/api/admin/employees')).data.total, 2);

  await server.stop();
  console.log('The installed package serves the app and the console, and takes a clock-in and an import.');
}

void main();
