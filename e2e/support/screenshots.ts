import { mkdirSync } from 'node:fs';

/** Where a picture of this name is saved. None is, unless SCREENSHOTS names a folder. */
export function screenshotPath(name: string) {
  const dir = process.env.SCREENSHOTS;
  if (dir) mkdirSync(dir, { recursive: true });
  return dir && `${dir}/${name}.png`;
}
