import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { colors } from '../constants/theme';

const MANIFEST = {
  id: '/',
  name: 'Attendance',
  short_name: 'Attendance',
  description: 'Clock in and out, read announcements and make requests.',
  start_url: '/',
  scope: '/',
  display: 'standalone',
  orientation: 'portrait',
  theme_color: colors.brand,
  background_color: colors.brand,
  icons: [192, 512].flatMap((size) =>
    ['any', 'maskable'].map((purpose) => ({
      src: `/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    })),
  ),
};

/** Gives the web build a manifest, and a service worker that stores the build's own files and nothing else. */
export async function makeInstallable(outDir: string): Promise<void> {
  writeFileSync(join(outDir, 'manifest.webmanifest'), JSON.stringify(MANIFEST));
  const { warnings } = await generateSW({
    swDest: join(outDir, 'sw.js'),
    globDirectory: outDir,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // The fonts lie under assets/node_modules, which Workbox leaves out by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 4_000_000,
    dontCacheBustURLsMatching: /^(assets|_expo)\//,
    navigateFallback: 'index.html',
    // The server answers these itself, and has no page for a path with a dot.
    navigateFallbackDenylist: [/^\/(api|console)([/?]|$)/i, /^[^?]*\./],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // Workbox only warns of a file that it leaves out, and the app would then not start offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
