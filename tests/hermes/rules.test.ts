import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { zoneTable } from '@/backend/src/zoneRules';
import { findHermes } from '@/scripts/programs';
import { addCompany, jakarta, ok } from '../support/company';
import { scratchDir, startServer } from '../support/server';

/** Compiles a program as Metro would for Hermes, runs it there, and gives the JSON that it prints. */
function runOnHermes(contents: string) {
  const [bundle] = buildSync({ stdin: { contents, resolveDir: __dirname }, bundle: true, write: false }).outputFiles;
  const file = join(scratchDir(), 'program.js');
  const preset = ['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }];
  writeFileSync(file, transformSync(bundle!.text, { filename: file, configFile: false, presets: [preset] })!.code!);
  return JSON.parse(execFileSync(findHermes()!, ['-w', file], { encoding: 'utf8' }));
}

test('the rules of dates, zones and clocking give the right answers on Hermes, which has no Intl here', async () => {
  const server = await startServer({ time: jakarta('2027-01-11 08:00') });
  const me = await ok((await (await addCompany(server)).addPerson()).api.get('/me'));
  const zones = { ...me.zones, ...zoneTable(['America/Vancouver', 'Europe/London'], server.now()) };
  const printed = runOnHermes(`
    import { answers } from './rules';
    const engine = [typeof HermesInternal, typeof Intl];
    print(JSON.stringify({ engine, ...answers(${JSON.stringify(me)}, ${JSON.stringify(zones)}) }));
  `);
  expect(printed).toEqual({
    engine: ['object', 'undefined'],
    dates: [true, false, 1, '2026-12'],
    words: ['January 2027', '11 Jan 2027, 00:30'],
    vancouver: '09:30',
    repeatedHour: '2027-10-31T00:30:00.000Z',
    office: [{ date: '2027-01-11', workedMinutes: 469, lateness: 'late', within: [true, false] }],
    night: [{ date: '2027-01-11', workedMinutes: 455, lateness: null, within: [true, true, true, true] }],
    nightsToday: '2027-01-11',
    reminder: jakarta('2027-01-11 21:50'),
  });
});
