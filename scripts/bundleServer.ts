import { buildSync } from 'esbuild';

/** Each `…Main.ts` is a thread or a process that the server starts, and gets a file of its own. */
export function bundleServer(outdir: string, ...moreEntries: string[]): void {
  buildSync({
    entryPoints: ['backend/src/cli.ts', 'backend/src/services/**/*Main.ts', ...moreEntries],
    entryNames: '[name]',
    outdir,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    supported: { 'dynamic-import': false },
  });
}
