// Draws the PNG icons in assets/ and public/ from assets/mark.svg: `npx tsx scripts/icons.ts`.
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { colors } from '../constants/theme';
import { findChromium } from './programs';

const GROUND = `linear-gradient(135deg, ${colors.brand}, ${colors.brandLight})`;
const ICONS = [
  { name: 'assets/icon', size: 1024, zoom: 1.25, ground: GROUND },
  { name: 'assets/favicon', size: 96, zoom: 1.5, ground: GROUND },
  { name: 'assets/mark', size: 1024, zoom: 1, ground: 'none' },
  { name: 'assets/notification', size: 96, zoom: 1.7, ground: 'none' },
  // Every phone downloads these, and a flat ground makes them far smaller.
  ...[180, 192, 512].map((size) => ({ name: `public/icon-${size}`, size, zoom: 1.25, ground: colors.brand })),
];

async function drawIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, zoom, ground } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const style = `body { margin: 0; overflow: hidden; background: ${ground} } svg { display: block; scale: ${zoom} }`;
    await page.setContent(`<style>${style}</style>${mark}`);
    await page.screenshot({ path: `${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
