// Builds the server, the app's web version and the console into dist/, skipping each one whose sources are unchanged.
// Name targets to build only those: `npm run build -- server`. `routes` writes the types of the app's links.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { bundleServer } from './bundleServer';
import { splitBundle } from './splitBundle';

interface Target {
  sources: string[];
  build(outDir: string): void | Promise<void>;
}

const SHARED_SOURCES = ['domain', 'constants', 'package-lock.json', 'scripts/build.ts'];
const STAMPS = '.cache/build';

function filesIn(path: string): string[] {
  if (!existsSync(path)) return [];
  return statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path];
}

function run(command: string): void {
  execSync(command, { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } });
}

function compress(outDir: string): void {
  for (const file of filesIn(outDir).filter((name) => /\.(js|css|ttf|svg)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

const targets: Record<string, Target> = {
  server: {
    sources: ['backend', 'scripts/bundleServer.ts'],
    build(outDir) {
      bundleServer(outDir);
      chmodSync(join(outDir, 'cli.js'), 0o755);
    },
  },
  app: {
    sources: [
      ...['app', 'components', 'hooks', 'contexts', 'services', 'assets', 'public'],
      ...['index.ts', 'app.config.ts', 'metro.config.js', 'babel.config.js'],
      ...['scripts/splitBundle.ts', 'scripts/installable.ts', 'scripts/metroTransformer.js'],
    ],
    async build(outDir) {
      run(`npx expo export --platform web --output-dir ${outDir}`);
      splitBundle(outDir);
      // Workbox is slow to load, and most starts build nothing.
      await (await import('./installable')).makeInstallable(outDir);
      compress(outDir);
    },
  },
  openapi: {
    sources: ['scripts/openApi.ts', 'package.json'],
    build: (outDir) => run(`npx tsx scripts/openApi.ts ${outDir}`),
  },
  console: {
    sources: ['console', 'assets'],
    build(outDir) {
      run(`npx vite build console --outDir ../${outDir} --logLevel warn`);
      compress(outDir);
    },
  },
};

async function buildIfChanged(name: string, target: Target): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [...target.sources, ...SHARED_SOURCES].flatMap(filesIn).sort()) {
    hash.update(file).update(readFileSync(file));
  }
  const [digest, stamp, outDir] = [hash.digest('hex'), join(STAMPS, name), `dist/${name}`];
  if (existsSync(outDir) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  console.log(`Building the ${name}`);
  rmSync(stamp, { force: true });
  rmSync(outDir, { recursive: true, force: true });
  await target.build(outDir);
  writeFileSync(stamp, digest);
}

async function main(wanted: string[]): Promise<void> {
  mkdirSync(STAMPS, { recursive: true });
  // This is Expo's command for writing .expo/types without a dev server.
  if (wanted.includes('routes')) run('npx expo customize tsconfig.json');
  for (const [name, target] of Object.entries(targets)) {
    if (wanted.length === 0 || wanted.includes(name)) await buildIfChanged(name, target);
  }
}

void main(process.argv.slice(2));
