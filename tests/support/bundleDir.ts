import { join } from 'node:path';

export const BUNDLE_DIR = join(__dirname, '../../.cache/tests/server');
export const COMMAND = join(BUNDLE_DIR, 'cli.js');
